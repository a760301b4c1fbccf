import {
  addDays,
  toInstant,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '../dates/localDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Midnight has passed on every date up to today, so a row without a time is never in the future. */
const DEFAULT_TIME = '00:00';
const MINIMUM_YEAR = 1900;
/** Two-digit years from this one are in the 1900s. */
const CENTURY_PIVOT_YEAR = 70;
const SPREADSHEET_EPOCH = '1899-12-30';
const MINUTES_PER_DAY = 1440;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h](\d{2})(?:[:.]\d{2}(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m\.?)?$/i;
/** A spreadsheet's unformatted time: 0.25 is 06:00, but TIME_PATTERN would read it as 00:25. */
const DAY_FRACTION_PATTERN = /^0\.\d+$/;
const TRAILING_TIME_PATTERN =
  /(?:T|,?\s+(?:at\s+)?)(\d{1,2}:\d{2}[\d:.,]*(?:\s*[ap]\.?\s?m\.?)?|\d{1,2}\s*[ap]m)\s*(Z|UTC|GMT|[+-]\d{2}(?::?\d{2})?)?$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const UNIX_TIME_PATTERN = /^1\d{9}(\d{3})?$/;
const SPREADSHEET_SERIAL_PATTERN = /^[34]\d{4}([.,]\d+)?$/;

export interface ReadingTime {
  localDate: LocalDate;
  localTime: LocalTime;
  /** Set if the file gives a time zone. */
  instant?: Date;
}

function formatTime(hour: number, minute: number): LocalTime {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

export function parseTime(text: string): LocalTime | null {
  if (DAY_FRACTION_PATTERN.test(text)) return null;
  const [, hourText, minuteText, period] = TIME_PATTERN.exec(text) ?? [];
  if (!minuteText && !period) return null;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (hour > (period ? 12 : 23) || minute > 59) return null;
  if (!period) return formatTime(hour, minute);
  return formatTime((hour % 12) + (period.toLowerCase() === 'p' ? 12 : 0), minute);
}

function createDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  if (!/^(\d{2}|\d{4})$/.test(yearText)) return null;
  let year = Number(yearText);
  if (yearText.length === 2) year += year < CENTURY_PIVOT_YEAR ? 2000 : 1900;
  const monthIndex = Number(monthText) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  const isValid =
    year >= MINIMUM_YEAR &&
    date.getUTCMonth() === monthIndex &&
    date.getUTCDate() === Number(dayText);
  return isValid ? date.toISOString().slice(0, 10) : null;
}

/** Returns the month's number as text, or undefined if `text` is not an English month name. */
function parseMonthName(text: string): string | undefined {
  if (!/^[a-z]{3,}$/.test(text)) return undefined;
  const index = MONTH_NAMES.findIndex((name) => name.startsWith(text));
  return index === -1 ? undefined : String(index + 1);
}

function parseDate(text: string, order: DateOrder): LocalDate | null {
  const parts = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1')
    .split(/[\s,./\-年月日]+/)
    .filter(Boolean);
  if (parts.length !== 3) return null;
  const [first = '', second = '', third = ''] = parts;

  const leadingMonth = parseMonthName(first);
  const middleMonth = parseMonthName(second);
  if (first.length === 4 && !leadingMonth) return createDate(first, middleMonth ?? second, third);
  if (leadingMonth) return createDate(third, leadingMonth, second);
  if (middleMonth) return createDate(third, middleMonth, first);
  if (order === 'dayFirst') return createDate(third, second, first);
  if (order === 'monthFirst') return createDate(third, first, second);
  return createDate(first, second, third);
}

function convertInstant(instant: Date): ReadingTime {
  return { localDate: toLocalDate(instant), localTime: toLocalTime(instant), instant };
}

function parseSpreadsheetSerial(text: string): ReadingTime {
  const minuteCount = Math.floor(
    Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY * 60) / 60,
  );
  return {
    localDate: addDays(SPREADSHEET_EPOCH, Math.floor(minuteCount / MINUTES_PER_DAY)),
    localTime: formatTime(Math.floor(minuteCount / 60) % 24, minuteCount % 60),
  };
}

/**
 * Parses a date with an optional time. `order` applies only where the spelling leaves it open.
 * UTC is converted to the device's time zone. A time with an offset keeps its written clock time.
 */
export function parseDateCell(text: string, order: DateOrder): ReadingTime | null {
  if (UNIX_TIME_PATTERN.test(text)) return convertInstant(new Date(Number(text.padEnd(13, '0'))));
  if (SPREADSHEET_SERIAL_PATTERN.test(text)) return parseSpreadsheetSerial(text);

  const [, timeText, zone] = TRAILING_TIME_PATTERN.exec(text) ?? [];
  const localDate = parseDate(text.replace(TRAILING_TIME_PATTERN, ''), order);
  const localTime = timeText === undefined ? DEFAULT_TIME : parseTime(timeText);
  if (localDate === null || localTime === null) return null;
  if (zone === undefined) return { localDate, localTime };

  if (!/^[+-]/.test(zone)) return convertInstant(new Date(`${localDate}T${localTime}:00Z`));
  const offset = `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}`;
  const instant = new Date(`${localDate}T${localTime}:00${offset}`);
  return Number.isNaN(instant.getTime()) ? null : { localDate, localTime, instant };
}

export function getInstant({ localDate, localTime, instant }: ReadingTime): Date {
  return instant ?? toInstant(localDate, localTime);
}

export function isDateCell(text: string): boolean {
  return DATE_ORDERS.some((order) => parseDateCell(text, order) !== null);
}
