import type { ReactElement } from 'react';

import { FieldRow } from '@/components/fields/FieldRow';
import { countRangeDays } from '@/domain/charts/chartPeriod';
import type { DateRange } from '@/domain/dates/localDate';
import type { Measurement } from '@/domain/measurements/measurement';
import {
  calculateAverage,
  findExtremes,
  getMeasurementParts,
  sumValues,
} from '@/domain/measurements/measurementDisplay';
import { formatCount } from '@/domain/text/formatCount';
import { useProfile } from '@/stores/useProfile';

import { StatTile } from './StatTile';
import { WeightStats } from './WeightStats';

interface PeriodStatsProps {
  /** The measurements of `range`, oldest first. */
  measurements: Measurement[];
  range: DateRange;
}

function AlcoholStats({ measurements, range }: PeriodStatsProps): ReactElement {
  const dayCount = countRangeDays(range);
  const drinkingDates = new Set(
    measurements.filter(({ value1 }) => value1 > 0).map(({ localDate }) => localDate),
  );
  return (
    <FieldRow>
      <StatTile
        label="Total"
        value={formatCount(sumValues(measurements), 'unit')}
        caption={`in ${formatCount(dayCount, 'day')}`}
      />
      <StatTile
        label="Drinking days"
        value={String(drinkingDates.size)}
        caption={`out of ${dayCount}`}
      />
    </FieldRow>
  );
}

function ReadingStats({
  measurements,
}: Pick<PeriodStatsProps, 'measurements'>): ReactElement | null {
  const { units } = useProfile();
  const average = calculateAverage(measurements, units);
  if (!average) return null;

  const { lowest, highest } = findExtremes(measurements);
  const formatValue = (values: typeof average): string =>
    getMeasurementParts(values, units)[0]!.text;
  return (
    <FieldRow>
      <StatTile
        label="Average"
        value={formatValue(average)}
        caption={formatCount(measurements.length, 'reading')}
      />
      <StatTile
        label="Highest"
        value={formatValue(highest)}
        caption={`Lowest ${formatValue(lowest)}`}
      />
    </FieldRow>
  );
}

/** Two figures about the chart's period. */
export function PeriodStats({ measurements, range }: PeriodStatsProps): ReactElement | null {
  const [first] = measurements;
  const last = measurements.at(-1);
  if (!first || !last) return null;
  if (first.kind === 'weight') return <WeightStats first={first} last={last} />;
  if (first.kind === 'alcohol') return <AlcoholStats measurements={measurements} range={range} />;
  return <ReadingStats measurements={measurements} />;
}
