import { useMemo, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { summarizeByKind } from '@/domain/csvImport/importSummary';
import { formatNonBreakingDates } from '@/domain/dates/nonBreakingDates';
import type { Measurement } from '@/domain/measurements/measurement';
import { formatMeasurement } from '@/domain/measurements/measurementDisplay';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

/** Shows each kind's dates and latest value, from which a wrong unit or date order is evident. */
export function KindSummaries({ measurements }: { measurements: Measurement[] }): ReactElement {
  const { formatDate, formatRange } = useServices().dateFormatter;
  const { units } = useProfile();
  const summaries = useMemo(() => summarizeByKind(measurements), [measurements]);

  return (
    <ListGroup>
      {summaries.map(({ kind, count, earliest, latest }) => {
        const { label, icon, tone } = MEASUREMENT_APPEARANCES[kind];
        const dateText =
          earliest.localDate === latest.localDate
            ? formatDate(latest.localDate)
            : formatNonBreakingDates(
                formatRange({ startDate: earliest.localDate, endDate: latest.localDate }),
              );
        return (
          <ListRow
            key={kind}
            icon={icon}
            tone={tone}
            title={label}
            description={`${dateText}\nLatest ${formatMeasurement(latest, units)}`}
            trailing={<StatusChip label={count.toLocaleString('en')} tone={tone} />}
          />
        );
      })}
    </ListGroup>
  );
}
