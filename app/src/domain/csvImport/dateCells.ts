import { addDays, type LocalDate } from '../dates/localDate';
import { MAX_PARSED_CELL_LENGTH } from './cells';
import { parseTime, parseUtcOffset, UTC, type ClockTime } from './timeCells';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MINIMUM_YEAR = 1900;
/** Two-digit years from this one are in the 1900s. */
const CENTURY_PIVOT_YEAR = 70;
const SPREADSHEET_EPOCH = '1899-12-30';
const MINUTES_PER_DAY = 1440;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const TRAILING_TIME_PATTERN =
  /(?:T|,?\s+(?:at\s+)?)(\d{1,2}[:.]\d{2}[\d:.,]*(?:\s*[ap]\.?\s?m\.?)?|\d{1,2}\s*[ap]m)\s*(Z|(?:UTC|GMT)?[+-][\d:]+|UTC|[a-z]{2,3}T)?$/i;
/** "Jan 10-16" is a week, not 10 January 2016. */
const DAY_RANGE_PATTERN = /^[a-z]+\.?\s+\d{1,2}\s*-\s*\d{1,2}$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const UNIX_TIME_PATTERN = /^1\d{9}(\d{3})?$/;
const SPREADSHEET_SERIAL_PATTERN = /^[34]\d{4}([.,]\d+)?$/;

/** A date cell as it is written, before any conversion between time zones. */
export interface DateCell {
  date: LocalDate;
  time?: ClockTime;
  utcOffset?: string;
  /** Set for Unix time, whose seconds are part of a record's id. */
  instant?: Date;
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
  if (DAY_RANGE_PATTERN.test(text)) return null;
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

function parseUnixTime(text: string): DateCell {
  const instant = new Date(Number(text.padEnd(13, '0')));
  return {
    date: instant.toISOString().slice(0, 10),
    time: { hour: instant.getUTCHours(), minute: instant.getUTCMinutes(), isExact: true },
    utcOffset: UTC,
    instant,
  };
}

function parseSpreadsheetSerial(text: string): DateCell {
  const minuteCount = Math.floor(
    Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY * 60) / 60,
  );
  const date = addDays(SPREADSHEET_EPOCH, Math.floor(minuteCount / MINUTES_PER_DAY));
  if (/^\d+$/.test(text)) return { date };
  const hour = Math.floor(minuteCount / 60) % 24;
  return { date, time: { hour, minute: minuteCount % 60, isExact: true } };
}

/** Parses a date with an optional time. `order` applies only where the spelling leaves it open. */
export function parseDateCell(text: string, order: DateOrder): DateCell | null {
  if (text.length > MAX_PARSED_CELL_LENGTH) return null;
  if (UNIX_TIME_PATTERN.test(text)) return parseUnixTime(text);
  if (SPREADSHEET_SERIAL_PATTERN.test(text)) return parseSpreadsheetSerial(text);

  const timeMatch = TRAILING_TIME_PATTERN.exec(text);
  const date = parseDate(text.slice(0, timeMatch?.index), order);
  if (date === null) return null;
  if (!timeMatch) return { date };

  const [, timeText = '', zoneText = ''] = timeMatch;
  const time = parseTime(timeText);
  const utcOffset = parseUtcOffset(zoneText);
  // A zone's abbreviation, such as EST, names no single offset, so its time is read as local.
  const isInvalidOffset = utcOffset === undefined && /\d/.test(zoneText);
  return time && !isInvalidOffset ? { date, time, utcOffset } : null;
}

export function isDateCell(text: string): boolean {
  return text !== '' && DATE_ORDERS.some((order) => parseDateCell(text, order) !== null);
}
