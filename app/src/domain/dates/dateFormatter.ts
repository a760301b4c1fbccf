import {
  addDays,
  getYear,
  type DateRange,
  type LocalDate,
  type LocalMonth,
  type LocalTime,
} from './localDate';

/** The examples are for the language tag "en-GB". */
export interface DateFormatter {
  /** "15 Jan 2027" */
  formatDate(date: LocalDate): string;
  /** "Friday 15 January" */
  formatLongDay(date: LocalDate): string;
  /** "15 Jan" */
  formatShortDay(date: LocalDate): string;
  /** "Today", "Yesterday", "Tomorrow", "Tue 12 Jan", or "12 Jan 2026" in another year. */
  formatRelativeDay(date: LocalDate, today: LocalDate): string;
  /** "17 Dec 2026 – 15 Jan 2027" */
  formatRange(range: DateRange): string;
  /** "January 2027" */
  formatMonth(month: LocalMonth): string;
  /** "Jan 2027" */
  formatShortMonth(month: LocalMonth): string;
  /** "F", "Fri" or "Friday". `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** "18:05", or "6:05 pm" on a 12-hour clock. */
  formatTime(time: LocalTime): string;
}

const REFERENCE_SUNDAY = '2023-01-01';

export function createDateFormatter(locale: {
  languageTag: string;
  uses24HourClock: boolean;
}): DateFormatter {
  /** Formats in UTC, where an ISO date string parses, so the device's zone cannot shift the day. */
  function createFormat(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (isoText) => {
      format ??= new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' });
      return format.format(new Date(isoText));
    };
  }

  const formatDate = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatShortDay = createFormat({ day: 'numeric', month: 'short' });
  const formatDayWithWeekday = createFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatMonth = createFormat({ month: 'long', year: 'numeric' });
  const formatShortMonth = createFormat({ month: 'short', year: 'numeric' });
  const formatTime = createFormat(
    locale.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );
  const weekdayFormats = {
    narrow: createFormat({ weekday: 'narrow' }),
    short: createFormat({ weekday: 'short' }),
    long: createFormat({ weekday: 'long' }),
  };

  return {
    formatDate,
    formatShortDay,
    formatLongDay: createFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonth: (month) => formatMonth(`${month}-01`),
    formatShortMonth: (month) => formatShortMonth(`${month}-01`),
    formatWeekday: (weekday, width) => weekdayFormats[width](addDays(REFERENCE_SUNDAY, weekday)),
    formatTime: (time) => formatTime(`${REFERENCE_SUNDAY}T${time}:00Z`),

    formatRange({ startDate, endDate }) {
      const formatStart = getYear(startDate) === getYear(endDate) ? formatShortDay : formatDate;
      return `${formatStart(startDate)} – ${formatDate(endDate)}`;
    },

    formatRelativeDay(date, today) {
      if (date === today) return 'Today';
      if (date === addDays(today, -1)) return 'Yesterday';
      if (date === addDays(today, 1)) return 'Tomorrow';
      return getYear(date) === getYear(today) ? formatDayWithWeekday(date) : formatDate(date);
    },
  };
}
