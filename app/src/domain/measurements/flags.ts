import {
  addDays,
  getTrailingRange,
  isInRange,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import { removeFloatError } from '../numbers/precision';
import { GLUCOSE } from '../units/bodyQuantities';
import { getUnit } from '../units/quantity';
import type { Measurement } from './measurement';

export type FlagId =
  | 'bpElevated'
  | 'bpVeryHigh'
  | 'glucoseHigh'
  | 'glucoseLow'
  | 'glucoseVeryLow'
  | 'weightLoss'
  | 'weightGain'
  | 'weightRapidGain'
  | 'alcoholHigh';

export interface Flag {
  id: FlagId;
  severity: 'warning' | 'urgent';
  /** The text of a chip beside the value. */
  label: string;
  linksToWarningSigns: boolean;
}

const FLAG_PROPERTIES: Record<FlagId, Omit<Flag, 'id'>> = {
  bpElevated: { severity: 'warning', label: 'Elevated', linksToWarningSigns: false },
  bpVeryHigh: { severity: 'urgent', label: 'Very high', linksToWarningSigns: true },
  glucoseHigh: { severity: 'warning', label: 'High', linksToWarningSigns: false },
  glucoseLow: { severity: 'warning', label: 'Low', linksToWarningSigns: true },
  glucoseVeryLow: { severity: 'urgent', label: 'Very low', linksToWarningSigns: true },
  weightLoss: { severity: 'warning', label: 'Down over 5%', linksToWarningSigns: false },
  weightGain: { severity: 'warning', label: 'Up over 5%', linksToWarningSigns: false },
  weightRapidGain: { severity: 'warning', label: 'Fast gain', linksToWarningSigns: true },
  alcoholHigh: { severity: 'warning', label: 'High', linksToWarningSigns: true },
};

const ELEVATED_BP = { systolic: 140, diastolic: 90 };
const VERY_HIGH_BP = { systolic: 180, diastolic: 120 };

const HIGH_GLUCOSE_MMOL_L = 11.1;
// The low thresholds are defined in mg/dL: 70 mg/dL is 3.89 mmol/L, so 3.9 mmol/L is not low.
const MG_DL_FACTOR = getUnit(GLUCOSE, 'mg/dL').factor;
const LOW_GLUCOSE_MMOL_L = removeFloatError(70 * MG_DL_FACTOR);
const VERY_LOW_GLUCOSE_MMOL_L = removeFloatError(54 * MG_DL_FACTOR);

/** The values that a chart marks, in canonical units. */
export const FLAG_THRESHOLDS = {
  bp: [ELEVATED_BP.diastolic, ELEVATED_BP.systolic],
  glucose: [LOW_GLUCOSE_MMOL_L, HIGH_GLUCOSE_MMOL_L],
};

const WEIGHT_CHANGE_DAY_COUNT = 30;
const WEIGHT_LOSS_RATIO = 0.95;
const WEIGHT_GAIN_RATIO = 1.05;
const RAPID_GAIN_DAY_COUNT = 7;
const RAPID_GAIN_KG = 2.3;

const ALCOHOL_DAY_COUNT = 7;
export const WEEKLY_ALCOHOL_LIMIT_UNITS = 14;

type DatedValue = Pick<Measurement, 'value1' | 'localDate'>;
type WeightReading = Pick<Measurement, 'value1' | 'localDate' | 'takenAt'>;

function createFlag(id: FlagId): Flag {
  return { id, ...FLAG_PROPERTIES[id] };
}

/** Either number is enough to reach a threshold. Returns the most severe flag only. */
export function getBloodPressureFlags(systolic: number, diastolic: number): Flag[] {
  if (systolic >= VERY_HIGH_BP.systolic || diastolic >= VERY_HIGH_BP.diastolic) {
    return [createFlag('bpVeryHigh')];
  }
  if (systolic >= ELEVATED_BP.systolic || diastolic >= ELEVATED_BP.diastolic) {
    return [createFlag('bpElevated')];
  }
  return [];
}

/** Returns the most severe flag only. */
export function getGlucoseFlags(glucoseMmolL: number): Flag[] {
  const value = removeFloatError(glucoseMmolL);
  if (value < VERY_LOW_GLUCOSE_MMOL_L) return [createFlag('glucoseVeryLow')];
  if (value < LOW_GLUCOSE_MMOL_L) return [createFlag('glucoseLow')];
  if (value > HIGH_GLUCOSE_MMOL_L) return [createFlag('glucoseHigh')];
  return [];
}

/** Returns the flags that need no other record, which only blood pressure and glucose have. */
export function getReadingFlags({
  kind,
  value1,
  value2,
}: Pick<Measurement, 'kind' | 'value1' | 'value2'>): Flag[] {
  if (kind === 'bp' && value2 !== null) return getBloodPressureFlags(value1, value2);
  if (kind === 'glucose') return getGlucoseFlags(value1);
  return [];
}

/** Returns the dates whose weights `getWeightFlags` needs for a weight taken on `date`. */
export function getWeightComparisonRange(date: LocalDate): DateRange {
  return { startDate: addDays(date, -WEIGHT_CHANGE_DAY_COUNT), endDate: date };
}

function listEarlierValues(
  weight: WeightReading,
  weights: readonly WeightReading[],
  dayCount: number,
): number[] {
  const startDate = addDays(weight.localDate, -dayCount);
  return weights
    .filter(({ localDate, takenAt }) => localDate >= startDate && takenAt < weight.takenAt)
    .map(({ value1 }) => value1);
}

/**
 * Compares `weight` with each earlier entry of `weights`, which can be in any order and can include
 * `weight` itself and later entries. The most important flag is first.
 */
export function getWeightFlags(weight: WeightReading, weights: readonly WeightReading[]): Flag[] {
  const gainsKg = listEarlierValues(weight, weights, RAPID_GAIN_DAY_COUNT).map((earlierKg) =>
    removeFloatError(weight.value1 - earlierKg),
  );
  const ratios = listEarlierValues(weight, weights, WEIGHT_CHANGE_DAY_COUNT).map((earlierKg) =>
    removeFloatError(weight.value1 / earlierKg),
  );

  const flags: Flag[] = [];
  if (gainsKg.some((gainKg) => gainKg >= RAPID_GAIN_KG)) flags.push(createFlag('weightRapidGain'));
  if (ratios.some((ratio) => ratio > WEIGHT_GAIN_RATIO)) flags.push(createFlag('weightGain'));
  if (ratios.some((ratio) => ratio < WEIGHT_LOSS_RATIO)) flags.push(createFlag('weightLoss'));
  return flags;
}

/** Returns the 7 days that end on `endDate`. */
export function getAlcoholWeekRange(endDate: LocalDate): DateRange {
  return getTrailingRange(endDate, ALCOHOL_DAY_COUNT);
}

/** Sums the units of the 7 days that end on `endDate`. Entries of other dates are ignored. */
export function sumWeeklyAlcoholUnits(entries: readonly DatedValue[], endDate: LocalDate): number {
  const range = getAlcoholWeekRange(endDate);
  const totalUnits = entries
    .filter(({ localDate }) => isInRange(localDate, range))
    .reduce((sum, { value1 }) => sum + value1, 0);
  return removeFloatError(totalUnits);
}

export function getAlcoholFlags(weeklyUnits: number): Flag[] {
  const isAboveLimit = removeFloatError(weeklyUnits) > WEEKLY_ALCOHOL_LIMIT_UNITS;
  return isAboveLimit ? [createFlag('alcoholHigh')] : [];
}
