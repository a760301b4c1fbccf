import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../dates/localDate';
import { removeFloatError } from '../numbers/precision';
import { countRangeDays } from './chartPeriod';

const MAX_DAILY_BAR_COUNT = 45;
const MAX_WEEKLY_BAR_COUNT = 60;

export interface PeriodTotal extends DateRange {
  total: number;
}

/** Returns 1, or the whole number of weeks that keeps the bars of `range` readable. */
export function getBarDayCount(range: DateRange): number {
  const dayCount = countRangeDays(range);
  return dayCount <= MAX_DAILY_BAR_COUNT ? 1 : 7 * Math.ceil(dayCount / 7 / MAX_WEEKLY_BAR_COUNT);
}

/**
 * Sums `entries`, which must lie in `range`, into periods of `dayCount` days, oldest first. Periods
 * are counted back from the end of `range`, so only the first can be shorter.
 */
export function sumByPeriod(
  entries: readonly { localDate: LocalDate; value1: number }[],
  range: DateRange,
  dayCount: number,
): PeriodTotal[] {
  const periods = Array.from(
    { length: Math.ceil(countRangeDays(range) / dayCount) },
    (_, index) => {
      const endDate = addDays(range.endDate, -index * dayCount);
      const startDate = addDays(endDate, 1 - dayCount);
      return {
        startDate: startDate < range.startDate ? range.startDate : startDate,
        endDate,
        total: 0,
      };
    },
  );
  for (const { localDate, value1 } of entries) {
    const period = periods[Math.floor(countDaysBetween(localDate, range.endDate) / dayCount)]!;
    period.total = removeFloatError(period.total + value1);
  }
  return periods.reverse();
}
