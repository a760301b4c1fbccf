import { millisecondsInHour } from 'date-fns/constants';

import type { Flag } from './flags';
import type { Measurement, MeasurementKind } from './measurement';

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

export interface FlaggedReading extends TimedReading, Pick<Measurement, 'value1' | 'updatedAt'> {
  flags: Flag[];
}

function getAgeHours({ takenAt }: TimedReading, now: Date): number {
  return (now.getTime() - Date.parse(takenAt)) / millisecondsInHour;
}

/** Advice such as "have sugar now" is wrong for an older reading, which keeps only its flag. */
export function isAdviceCurrent(reading: TimedReading, now: Date): boolean {
  return getAgeHours(reading, now) <= ADVICE_HOURS[reading.kind];
}

/** False for a backdated reading, and for an imported one, whose `updatedAt` precedes `takenAt`. */
function wasAdvisedOnSave(reading: FlaggedReading): boolean {
  const ageHours = getAgeHours(reading, new Date(reading.updatedAt));
  return ageHours >= 0 && ageHours <= IMMEDIATE_ADVICE_HOURS;
}

/** Returns the flags of `previousReading` whose advice the user has seen and that covers `reading`. */
function listAdvisedFlags(
  reading: FlaggedReading,
  previousReading: FlaggedReading,
  now: Date,
): Flag[] {
  // High glucose has one flag for every level, and its advice names the signs of an emergency.
  const isGlucoseRising = reading.kind === 'glucose' && reading.value1 > previousReading.value1;
  const isAdvised = wasAdvisedOnSave(previousReading) && isAdviceCurrent(previousReading, now);
  return isAdvised && !isGlucoseRising ? previousReading.flags : [];
}

/**
 * Returns the flag whose advice opens when `reading` is saved. Advice that `previousReading` has
 * given is repeated only if it links to Warning signs. The weekly alcohol flag opens none.
 */
export function findAdviceFlag(
  reading: FlaggedReading,
  previousReading: FlaggedReading | undefined,
  now: Date,
): Flag | undefined {
  if (reading.kind === 'alcohol' || getAgeHours(reading, now) > IMMEDIATE_ADVICE_HOURS) {
    return undefined;
  }
  const advisedFlags = previousReading ? listAdvisedFlags(reading, previousReading, now) : [];
  return reading.flags.find(
    (flag) => flag.linksToWarningSigns || !advisedFlags.some(({ id }) => id === flag.id),
  );
}
