import { addDays, getMonth, type LocalDate, type LocalMonth } from '../dates/localDate';

/**
 * Counts the consecutive days with a log that end today or yesterday.
 * `listLogsOfMonth` is called only for the months that the streak reaches.
 */
export function countStreakDays(
  today: LocalDate,
  listLogsOfMonth: (month: LocalMonth) => readonly { localDate: LocalDate }[],
): number {
  const loggedDatesByMonth = new Map<LocalMonth, Set<LocalDate>>();

  function hasLog(date: LocalDate): boolean {
    const month = getMonth(date);
    const loggedDates =
      loggedDatesByMonth.get(month) ?? new Set(listLogsOfMonth(month).map((log) => log.localDate));
    loggedDatesByMonth.set(month, loggedDates);
    return loggedDates.has(date);
  }

  let dayCount = 0;
  for (
    let date = hasLog(today) ? today : addDays(today, -1);
    hasLog(date);
    date = addDays(date, -1)
  ) {
    dayCount += 1;
  }
  return dayCount;
}
