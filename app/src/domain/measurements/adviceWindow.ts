import type { Measurement, MeasurementKind } from './measurement';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** A reading of this age can need action at once. */
const IMMEDIATE_ADVICE_HOURS = 3;

const ADVICE_HOURS: Record<MeasurementKind, number> = {
  weight: 30 * 24,
  bp: 7 * 24,
  glucose: IMMEDIATE_ADVICE_HOURS,
  alcohol: 7 * 24,
  hr: 0,
};

type TimedReading = Pick<Measurement, 'kind' | 'takenAt'>;

function getAgeHours({ takenAt }: TimedReading, now: Date): number {
  return (now.getTime() - Date.parse(takenAt)) / MILLISECONDS_PER_HOUR;
}

/** Advice such as "have sugar now" is wrong for an older reading, which keeps only its flag. */
export function isAdviceCurrent(reading: TimedReading, now: Date): boolean {
  return getAgeHours(reading, now) <= ADVICE_HOURS[reading.kind];
}

/** True if a flag's advice should interrupt the user on saving. The weekly alcohol flag never does. */
export function isAdviceImmediate(reading: TimedReading, now: Date): boolean {
  return reading.kind !== 'alcohol' && getAgeHours(reading, now) <= IMMEDIATE_ADVICE_HOURS;
}
