import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ChoiceChips, type ChoiceOption } from '@/components/fields/ChoiceChips';
import { Field } from '@/components/fields/Field';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { DATE_ORDERS, type DateOrder } from '@/domain/csvImport/dateCells';
import type { DateOrderChoice } from '@/domain/csvImport/dateOrder';
import type { CsvCorrections, CsvLayout } from '@/domain/csvImport/layout';
import { MEASUREMENT_QUANTITIES } from '@/domain/measurements/measurement';

import { DATE_ORDER_LABELS } from '../importTexts';

/** Only a two-digit year can come first. */
function listDateOrderOptions({ options }: DateOrderChoice): ChoiceOption<DateOrder>[] {
  const canYearComeFirst = options.some(({ order }) => order === 'yearFirst');
  return DATE_ORDERS.filter((order) => order !== 'yearFirst' || canYearComeFirst).map((value) => ({
    value,
    label: DATE_ORDER_LABELS[value],
  }));
}

interface FormatCardProps {
  layout: CsvLayout;
  onCorrect(changes: CsvCorrections): void;
}

/** The file's units and date order, where it has any to choose. */
export function FormatCard({
  layout: { units, dateOrder },
  onCorrect,
}: FormatCardProps): ReactElement | null {
  if (units.length === 0 && !dateOrder) return null;
  return (
    <>
      <SectionHeading>How your file is written</SectionHeading>
      <Card className="gap-4">
        {units.map(({ kind, unitId, rowUnitIds }) => {
          const quantity = MEASUREMENT_QUANTITIES[kind];
          const label = `${quantity.label} unit`;
          return (
            <Field key={kind} label={label}>
              {rowUnitIds ? (
                <Text className="text-muted">{[...rowUnitIds, 'as each row says'].join(', ')}</Text>
              ) : (
                <ChoiceChips
                  accessibleLabel={label}
                  options={quantity.units.map(({ id, symbol }) => ({ value: id, label: symbol }))}
                  value={unitId}
                  onChange={(id) => onCorrect({ unitIds: { [kind]: id } })}
                />
              )}
            </Field>
          );
        })}
        {dateOrder && (
          <Field label="Dates" hint={`such as ${dateOrder.exampleText}`}>
            <ChoiceChips
              accessibleLabel="Dates"
              options={listDateOrderOptions(dateOrder)}
              value={dateOrder.order}
              onChange={(order) => onCorrect({ dateOrder: order })}
            />
          </Field>
        )}
      </Card>
    </>
  );
}
