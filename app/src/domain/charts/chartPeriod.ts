import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';

/** The trailing days that a chart shows without Pro. */
export const FREE_CHART_DAY_COUNT = 30;

export type ChartPeriod =
  { kind: 'trailing'; dayCount: number } | { kind: 'all' } | { kind: 'fixed'; range: DateRange };

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** `firstDate` is the date of the earliest record. All time is at least the free range. */
export function getPeriodRange(
  period: ChartPeriod,
  today: LocalDate,
  firstDate: LocalDate = today,
): DateRange {
  if (period.kind === 'fixed') return period.range;
  if (period.kind === 'trailing') return getTrailingRange(today, period.dayCount);
  const { startDate } = getTrailingRange(today, FREE_CHART_DAY_COUNT);
  return { startDate: firstDate < startDate ? firstDate : startDate, endDate: today };
}

/** Returns the range of the same length that ends the day before `range` starts. */
export function getPreviousRange(range: DateRange): DateRange {
  return getTrailingRange(addDays(range.startDate, -1), countRangeDays(range));
}

/** Moves `range` by its own length, but never past `today`. */
export function stepPeriod(range: DateRange, direction: -1 | 1, today: LocalDate): ChartPeriod {
  const dayCount = countRangeDays(range);
  const endDate = addDays(range.endDate, direction * dayCount);
  return endDate >= today
    ? { kind: 'trailing', dayCount }
    : { kind: 'fixed', range: getTrailingRange(endDate, dayCount) };
}
