import { addDays, getMonth, type LocalDate, type LocalMonth } from '../dates/localDate';

/** Consecutive logged days within one month. */
interface Run {
  endDate: LocalDate;
  dayCount: number;
  /** The day before the run's first. */
  precedingDate: LocalDate;
}

/** A tap replaces one month's set, so a streak of any length recounts only that month. */
const lastRunsByMonthDates = new WeakMap<ReadonlySet<LocalDate>, Run>();

function findRun(monthDates: ReadonlySet<LocalDate>, endDate: LocalDate): Run {
  const lastRun = lastRunsByMonthDates.get(monthDates);
  if (lastRun?.endDate === endDate) return lastRun;

  const run = { endDate, dayCount: 0, precedingDate: endDate };
  while (monthDates.has(run.precedingDate)) {
    run.dayCount += 1;
    run.precedingDate = addDays(run.precedingDate, -1);
  }
  lastRunsByMonthDates.set(monthDates, run);
  return run;
}

/**
 * Counts the consecutive days with a log that end today or yesterday. `listLoggedDates` is called
 * only for the months that the streak reaches, and must not mutate a set that it has returned.
 */
export function countStreakDays(
  today: LocalDate,
  listLoggedDates: (month: LocalMonth) => ReadonlySet<LocalDate>,
): number {
  let dayCount = 0;
  let endDate = listLoggedDates(getMonth(today)).has(today) ? today : addDays(today, -1);
  while (true) {
    const run = findRun(listLoggedDates(getMonth(endDate)), endDate);
    if (run.dayCount === 0) return dayCount;
    dayCount += run.dayCount;
    endDate = run.precedingDate;
  }
}
