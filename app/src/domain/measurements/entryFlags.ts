import type { DateRange } from '../dates/localDate';
import {
  getAlcoholFlags,
  getAlcoholWeekRange,
  getReadingFlags,
  getWeightComparisonRange,
  getWeightFlags,
  sumWeeklyAlcoholUnits,
  type Flag,
} from './flags';
import type { Measurement } from './measurement';

/** Returns the flags as of `measurement`. `listRange` reads the measurements of the same kind. */
export function getEntryFlags(
  measurement: Measurement,
  listRange: (range: DateRange) => Measurement[],
): Flag[] {
  const { kind, localDate } = measurement;
  if (kind === 'weight')
    return getWeightFlags(measurement, listRange(getWeightComparisonRange(localDate)));
  if (kind === 'alcohol')
    return getAlcoholFlags(
      sumWeeklyAlcoholUnits(listRange(getAlcoholWeekRange(localDate)), localDate),
    );
  return getReadingFlags(measurement);
}
