import type { ReactElement } from 'react';

import { FieldRow } from '@/components/fields/FieldRow';
import { countRangeDays } from '@/domain/charts/chartPeriod';
import type { DateRange } from '@/domain/dates/localDate';
import type { Measurement } from '@/domain/measurements/measurement';
import {
  calculateAverage,
  getMeasurementParts,
  getMeasurementUnit,
  sumValues,
} from '@/domain/measurements/measurementDisplay';
import { formatCount } from '@/domain/text/formatCount';
import { useProfile } from '@/stores/useProfile';

import { StatTile } from './StatTile';
import { WeightStats } from './WeightStats';

/** Two figures about the measurements of the chart's period, which are oldest first. */
export function PeriodStats({
  measurements,
  range,
}: {
  measurements: Measurement[];
  range: DateRange;
}): ReactElement | null {
  const { units } = useProfile();
  const [first] = measurements;
  const last = measurements.at(-1);
  const average = calculateAverage(measurements, units);
  if (!first || !last || !average) return null;
  if (first.kind === 'weight') return <WeightStats first={first} last={last} />;

  if (first.kind === 'alcohol') {
    const drinkingDates = new Set(
      measurements.filter(({ value1 }) => value1 > 0).map(({ localDate }) => localDate),
    );
    return (
      <FieldRow>
        <StatTile
          label="Total"
          value={formatCount(sumValues(measurements), 'unit')}
          caption={`in ${formatCount(countRangeDays(range), 'day')}`}
        />
        <StatTile
          label="Days with a drink"
          value={String(drinkingDates.size)}
          caption={`out of ${countRangeDays(range)}`}
        />
      </FieldRow>
    );
  }

  const { symbol } = getMeasurementUnit(first.kind, units);
  const formatValue = (values: typeof average): string =>
    getMeasurementParts(values, units)[0]!.text;
  const highest = measurements.reduce((current, other) =>
    other.value1 > current.value1 ? other : current,
  );
  return (
    <FieldRow>
      <StatTile
        label="Average"
        value={formatValue(average)}
        caption={formatCount(measurements.length, 'reading')}
      />
      <StatTile label="Highest" value={formatValue(highest)} caption={symbol} />
    </FieldRow>
  );
}
