import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { TimeChart } from '@/components/charts/TimeChart';
import { DetailCard } from '@/components/DetailCard';
import { Text } from '@/components/Text';
import type { ReportColumn, ReportSection } from '@/domain/reports/report';
import { getSectionTitle } from '@/domain/reports/reportTexts';

import { SECTION_APPEARANCES } from '../sectionAppearance';

const CHART_HEIGHT = 112;
const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 30;

/** A table is too wide for a phone, so each cell follows the label of its column. */
function TableRow({ columns, cells }: { columns: ReportColumn[]; cells: string[] }): ReactElement {
  return (
    <View accessible className="border-t border-separator py-2.5">
      <Text variant="label">{cells[0]}</Text>
      <View className="flex-row flex-wrap gap-x-3">
        {columns.map(
          ({ label, unit, isValue }, index) =>
            index > 0 &&
            cells[index] !== '' && (
              <Text key={label} variant="caption" className="max-w-full">
                {label}{' '}
                <Text
                  variant="caption"
                  className={isValue ? 'font-semibold text-foreground' : 'text-foreground'}
                >
                  {unit === undefined ? cells[index] : `${cells[index]} ${unit}`}
                </Text>
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

export function SectionCard({
  section: { id, caption, chart, table },
}: {
  section: ReportSection;
}): ReactElement {
  const { icon, tone } = SECTION_APPEARANCES[id];
  const title = getSectionTitle(id);
  const model = useMemo(() => chart && { ...chart, tone }, [chart, tone]);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenRowCount = table.rows.length - rowCount;

  return (
    <DetailCard icon={icon} tone={tone} title={title}>
      <Text variant="caption">{caption}</Text>
      {model && (
        <View>
          <TimeChart model={model} height={CHART_HEIGHT} />
          {model.legend !== undefined && <Text variant="footnote">{model.legend}</Text>}
        </View>
      )}
      <View className="-mb-2">
        {table.rows.slice(0, rowCount).map((cells, index) => (
          <TableRow key={index} columns={table.columns} cells={cells} />
        ))}
      </View>
      {hiddenRowCount > 0 && (
        <Button
          label={`Show more (${hiddenRowCount})`}
          accessibleLabel={`Show more: ${title}`}
          variant="secondary"
          isCompact
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </DetailCard>
  );
}
