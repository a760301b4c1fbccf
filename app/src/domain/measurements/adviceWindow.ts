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

export interface FlaggedReading extends TimedReading {
  flags: Flag[];
}

function getAgeHours({ takenAt }: TimedReading, now: Date): number {
  return (now.getTime() - Date.parse(takenAt)) / millisecondsInHour;
}

/** Advice such as "have sugar now" is wrong for an older reading, which keeps only its flag. */
export function isAdviceCurrent(reading: TimedReading, now: Date): boolean {
  return getAgeHours(reading, now) <= ADVICE_HOURS[reading.kind];
}

/**
 * Returns the flag whose advice opens when `reading` is saved. Advice that is still current from
 * `previousReading` is repeated only if it links to Warning signs. The weekly alcohol flag opens none.
 */
export function findAdviceFlag(
  reading: FlaggedReading,
  previousReading: FlaggedReading | undefined,
  now: Date,
): Flag | undefined {
  if (reading.kind === 'alcohol' || getAgeHours(reading, now) > IMMEDIATE_ADVICE_HOURS) {
    return undefined;
  }
  const advisedFlags =
    previousReading && isAdviceCurrent(previousReading, now) ? previousReading.flags : [];
  return reading.flags.find(
    (flag) => flag.linksToWarningSigns || !advisedFlags.some(({ id }) => id === flag.id),
  );
}
