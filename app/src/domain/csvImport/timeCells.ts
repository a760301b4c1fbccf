import { MAX_PARSED_CELL_LENGTH } from './cells';

export const UTC = 'Z';

const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h](\d{2})(?:[:.]\d{2}(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m\.?|uhr)?$/i;
/** A spreadsheet's unformatted time: 0.25 is 06:00, but TIME_PATTERN would read it as 00:25. */
const DAY_FRACTION_PATTERN = /^0\.\d+$/;
const UTC_OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i;

const DAY_PERIODS = ['AM', 'PM', 'Morning', 'Afternoon', 'Evening', 'Night'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

/** The first and last hour that a time on the 12-hour clock can mean in each period. */
const HOUR_RANGES: Record<DayPeriod, [number, number]> = {
  AM: [1, 11],
  PM: [12, 23],
  Morning: [1, 12],
  Afternoon: [12, 19],
  Evening: [16, 23],
  Night: [18, 23],
};

export interface ClockTime {
  hour: number;
  minute: number;
  /** False for a time such as 7:30, which can be on the 12-hour clock. */
  isExact: boolean;
}

export function parseTime(text: string): ClockTime | null {
  if (text.length > MAX_PARSED_CELL_LENGTH || DAY_FRACTION_PATTERN.test(text)) return null;
  const [, hourText, minuteText, period] = TIME_PATTERN.exec(text) ?? [];
  if (!minuteText && !period) return null;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (hour > (period ? 12 : 23) || minute > 59) return null;
  if (!period) return { hour, minute, isExact: hour === 0 || hour > 12 };
  return { hour: (hour % 12) + (period.toLowerCase() === 'p' ? 12 : 0), minute, isExact: true };
}

export function parseDayPeriod(text: string): DayPeriod | undefined {
  const name = text.replace(/[.\s]/g, '').toLowerCase();
  return DAY_PERIODS.find((period) => period.toLowerCase() === name);
}

export function isInDayPeriod(hour: number, period: DayPeriod): boolean {
  const [firstHour, lastHour] = HOUR_RANGES[period];
  return hour >= firstHour && hour <= lastHour;
}

/** Returns null if `period` does not determine the hour, as for 12:15 under "AM". */
export function applyDayPeriod(time: ClockTime, period: DayPeriod | undefined): ClockTime | null {
  if (time.isExact || !period) return time;
  const hour = [time.hour % 12, (time.hour % 12) + 12].find((candidate) =>
    isInDayPeriod(candidate, period),
  );
  return hour === undefined ? null : { ...time, hour, isExact: true };
}

/** Returns the suffix of an ISO 8601 time: `UTC`, or an offset such as "+01:00". */
export function parseUtcOffset(text: string): string | undefined {
  if (/^(z|utc|gmt)$/i.test(text)) return UTC;
  const [, sign, hours = '', minutes = '00'] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  return sign && `${sign}${hours.padStart(2, '0')}:${minutes}`;
}
