import type { DateFormatter } from '../dates/dateFormatter';
import type { DateRange } from '../dates/localDate';
import { FLAG_THRESHOLDS, WEEKLY_ALCOHOL_LIMIT_UNITS } from '../measurements/flags';
import {
  MEASUREMENT_QUANTITIES,
  type Measurement,
  type MeasurementKind,
} from '../measurements/measurement';
import {
  findExtremes,
  formatMeasurement,
  getMeasurementUnit,
  sumValues,
} from '../measurements/measurementDisplay';
import { roundToDecimals } from '../numbers/precision';
import type { UnitPreferences } from '../profile/profile';
import { formatCount } from '../text/formatCount';
import { getDisplayParts } from '../units/quantity';
import type { ChartData } from './chartData';
import { countRangeDays } from './chartPeriod';
import { getBarDayCount, sumByPeriod } from './periodTotals';
import { createPositionScale } from './timeSeries';

interface MeasurementChartInput {
  kind: MeasurementKind;
  /** The measurements of `range`, oldest first. */
  measurements: Measurement[];
  range: DateRange;
  units: UnitPreferences;
  dateFormatter: DateFormatter;
}

/** In canonical units. */
const MIN_AXIS_SPANS: Record<MeasurementKind, number> = {
  weight: 3,
  bp: 40,
  glucose: 3,
  alcohol: 4,
  hr: 20,
};

const LEGENDS: Partial<Record<MeasurementKind, string>> = {
  bp: 'The dashed lines mark an elevated reading.',
  glucose: 'Readings outside the dashed lines are low or high.',
};

export function getMeasurementLabel(kind: MeasurementKind): string {
  return kind === 'bp' ? 'Blood pressure' : MEASUREMENT_QUANTITIES[kind].label;
}

function createAlcoholChart({
  measurements,
  range,
  dateFormatter,
}: MeasurementChartInput): ChartData {
  const dayCount = getBarDayCount(range);
  const periods = sumByPeriod(measurements, range, dayCount);
  const getPosition = createPositionScale(range);
  // A bar of several weeks shows its weekly average, so that the weekly threshold still applies.
  const isAveraged = dayCount > 7;
  const points = periods.map((period) => ({
    position: (getPosition(period.startDate) + getPosition(period.endDate)) / 2,
    value: roundToDecimals(
      isAveraged ? (period.total * 7) / countRangeDays(period) : period.total,
      1,
    ),
  }));

  return {
    shape: 'bars',
    range,
    series: [measurements.length > 0 ? points : []],
    thresholds: dayCount > 1 ? [WEEKLY_ALCOHOL_LIMIT_UNITS] : [],
    minAxisSpan: MIN_AXIS_SPANS.alcohol,
    legend: dayCount === 1 ? 'Units a day' : 'Units a week. Above the dashed line is high.',
    summary: `Alcohol chart, ${dateFormatter.formatRange(range)}: ${formatCount(sumValues(measurements), 'unit')} in all.`,
    formatAxisValue: String,
    getPointLabel: (index) => ({
      title: `${formatCount(points[index]!.value, 'unit')}${isAveraged ? ' a week' : ''}`,
      caption:
        dayCount === 1
          ? dateFormatter.formatDate(periods[index]!.endDate)
          : dateFormatter.formatRange(periods[index]!),
    }),
  };
}

function formatReadingSummary({
  kind,
  measurements,
  range,
  units,
  dateFormatter,
}: MeasurementChartInput): string {
  const heading = `${getMeasurementLabel(kind)} chart, ${dateFormatter.formatRange(range)}`;
  const latest = measurements.at(-1);
  if (!latest) return `${heading}: no readings.`;
  const { lowest, highest } = findExtremes(measurements);
  const [lowestText, highestText, latestText] = [lowest, highest, latest].map((reading) =>
    formatMeasurement(reading, units),
  );
  return `${heading}: ${formatCount(measurements.length, 'reading')}. Lowest ${lowestText}, highest ${highestText}, latest ${latestText}.`;
}

export function createMeasurementChart(input: MeasurementChartInput): ChartData {
  const { kind, measurements, range, units, dateFormatter } = input;
  if (kind === 'alcohol') return createAlcoholChart(input);

  const unit = getMeasurementUnit(kind, units);
  // The axis of a compound unit counts its minor part, so that ticks fall on whole pounds.
  const factor = unit.factor / (unit.minor?.countPerMajor ?? 1);
  const getPosition = createPositionScale(range);
  const valueKeys = kind === 'bp' ? (['value1', 'value2'] as const) : (['value1'] as const);

  return {
    shape: 'line',
    range,
    series: valueKeys.map((key) =>
      measurements.map((measurement) => ({
        position: getPosition(measurement.localDate, measurement.localTime),
        value: (measurement[key] ?? 0) / factor,
      })),
    ),
    thresholds:
      kind === 'bp' || kind === 'glucose'
        ? FLAG_THRESHOLDS[kind].map((value) => value / factor)
        : [],
    minAxisSpan: MIN_AXIS_SPANS[kind] / factor,
    legend: LEGENDS[kind],
    summary: formatReadingSummary(input),
    formatAxisValue(value) {
      const [major, minor] = getDisplayParts(value * factor, unit);
      return minor
        ? `${major.text}${major.symbol} ${minor.text}`
        : String(roundToDecimals(value, unit.decimalCount));
    },
    getPointLabel(index) {
      const measurement = measurements[index]!;
      return {
        title: formatMeasurement(measurement, units),
        caption: `${dateFormatter.formatDate(measurement.localDate)}, ${dateFormatter.formatTime(measurement.localTime)}`,
      };
    },
  };
}
