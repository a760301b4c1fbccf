import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { CsvAmbiguity, CsvCorrections } from '@/domain/csvImport/parseMeasurementsCsv';
import { MEASUREMENT_QUANTITIES } from '@/domain/measurements/measurement';
import { useServices } from '@/stores/useServices';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

import { DATE_ORDER_LABELS, UNIT_NAMES } from '../importTexts';

interface AmbiguityQuestionProps {
  ambiguity: CsvAmbiguity;
  onCorrect(changes: CsvCorrections): void;
}

export function AmbiguityQuestion({ ambiguity, onCorrect }: AmbiguityQuestionProps): ReactElement {
  const { formatDate } = useServices().dateFormatter;

  if (ambiguity.type === 'columns') {
    return (
      <EmptyState
        icon={Columns3}
        title={`Which column has the ${ambiguity.missingColumn === 'date' ? 'dates' : 'readings'}?`}
        body="Tap a column below and choose what it holds."
      />
    );
  }

  if (ambiguity.type === 'dateOrder') {
    const { exampleText, options } = ambiguity.choice;
    return (
      <>
        <EmptyState
          icon={CalendarDays}
          title={`Which date is ${exampleText}?`}
          body="This applies to the whole file."
        />
        <ListGroup>
          {options.map(({ order, date }) => (
            <ListRow
              key={order}
              title={formatDate(date)}
              description={DATE_ORDER_LABELS[order]}
              onPress={() => onCorrect({ dateOrder: order })}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  const { kind, exampleText } = ambiguity.choice;
  const { label, icon, tone } = MEASUREMENT_APPEARANCES[kind];
  return (
    <>
      <EmptyState
        icon={icon}
        tone={tone}
        title={`Which unit is ${label.toLowerCase()} in?`}
        body="The file doesn’t say."
      />
      <ListGroup>
        {MEASUREMENT_QUANTITIES[kind].units.map(({ id, symbol }) => (
          <ListRow
            key={id}
            title={UNIT_NAMES[id] ?? symbol}
            description={`${exampleText} ${symbol}`}
            onPress={() => onCorrect({ unitIds: { [kind]: id } })}
          />
        ))}
      </ListGroup>
    </>
  );
}
