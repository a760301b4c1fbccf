import { BAND_LABELS, CALCULATOR_TEXTS } from '@content/calculatorTexts';

import type { Score } from '../calculators/calculation';
import { formatScore } from '../calculators/scoreDisplay';
import type { DateFormatter } from '../dates/dateFormatter';
import { MEASUREMENT_QUANTITIES, type Measurement } from '../measurements/measurement';
import { roundToDecimals } from '../numbers/precision';
import type { UnitPreferences } from '../profile/profile';
import { formatCount } from '../text/formatCount';
import { formatQuantity, getUnit } from '../units/quantity';

export const ALCOHOL_SUMMARY_DAY_COUNT = 7;

export interface LatestResults {
  /** The latest of each kind. */
  scores: readonly Score[];
  /** The latest of each kind except alcohol. */
  measurements: readonly Measurement[];
  /** The entries of the last `ALCOHOL_SUMMARY_DAY_COUNT` days. */
  alcoholEntries: readonly Measurement[];
}

function formatScoreLine(score: Score): string {
  const band = BAND_LABELS[score.band].toLowerCase();
  return `${CALCULATOR_TEXTS[score.kind].name} ${formatScore(score)}, ${band}`;
}

function formatMeasurementLine(
  { kind, value1, value2 }: Measurement,
  units: UnitPreferences,
): string {
  if (kind === 'bp') return `Blood pressure ${value1}/${value2} mmHg`;
  const quantity = MEASUREMENT_QUANTITIES[kind];
  const unitId = kind === 'weight' || kind === 'glucose' ? units[kind] : undefined;
  return `${quantity.label} ${formatQuantity(value1, getUnit(quantity, unitId))}`;
}

function formatAlcoholLine(entries: readonly Measurement[]): string {
  const unitCount = roundToDecimals(
    entries.reduce((sum, { value1 }) => sum + value1, 0),
    1,
  );
  return `Last ${ALCOHOL_SUMMARY_DAY_COUNT} days: Alcohol ${formatCount(unitCount, 'unit')}`;
}

/** Returns null if there is no result. Notes are never included. */
export function formatResultsSummary(
  { scores, measurements, alcoholEntries }: LatestResults,
  units: UnitPreferences,
  { formatDate }: DateFormatter,
): string | null {
  const lines = [
    ...scores.map((score) => `${formatDate(score.localDate)}: ${formatScoreLine(score)}`),
    ...measurements.map(
      (measurement) =>
        `${formatDate(measurement.localDate)}: ${formatMeasurementLine(measurement, units)}`,
    ),
    ...(alcoholEntries.length > 0 ? [formatAlcoholLine(alcoholEntries)] : []),
  ];
  return lines.length === 0 ? null : ['My latest results:', ...lines].join('\n• ');
}
