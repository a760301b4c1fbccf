import {
  toInstant,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '../dates/localDate';
import { getCell, quoteCell, type Row } from './cells';
import { parseDateCell, type DateCell, type DateOrder } from './dateCells';
import type { ReadingSource } from './readingSources';
import {
  applyDayPeriod,
  isInDayPeriod,
  parseDayPeriod,
  parseTime,
  parseUtcOffset,
  UTC,
} from './timeCells';

/** Midnight has passed on every date up to today, so a row without a time is never in the future. */
const DEFAULT_TIME = '00:00';

export interface ReadingTime {
  localDate: LocalDate;
  localTime: LocalTime;
  takenAt: string;
  /** The time as the file gives it, which is the same in every device's time zone. */
  sourceTime: string;
}

type ReadingTimeResult =
  /** `timeLabel` is a word such as "Evening" that the file gives in place of a time. */
  { time: ReadingTime; timeLabel?: string } | { reason: string };

/** UTC is converted to the device's time zone. A time with an offset keeps its written clock time. */
function createReadingTime({ date, time, utcOffset, instant }: DateCell): ReadingTime {
  const localTime = time
    ? [time.hour, time.minute].map((part) => String(part).padStart(2, '0')).join(':')
    : DEFAULT_TIME;
  if (!time || !utcOffset) {
    const takenAt = toInstant(date, localTime).toISOString();
    return { localDate: date, localTime, takenAt, sourceTime: `${date}T${localTime}` };
  }

  const zonedInstant = instant ?? new Date(`${date}T${localTime}:00${utcOffset}`);
  const takenAt = zonedInstant.toISOString();
  return {
    localDate: utcOffset === UTC ? toLocalDate(zonedInstant) : date,
    localTime: utcOffset === UTC ? toLocalTime(zonedInstant) : localTime,
    takenAt,
    sourceTime: takenAt,
  };
}

/** Returns the date to which a separate time belongs. Midnight stands for a date without a time. */
function getCalendarDate(cell: DateCell): LocalDate {
  return cell.time?.hour || cell.time?.minute ? createReadingTime(cell).localDate : cell.date;
}

export function describeInvalidDate(text: string): string {
  return text === ''
    ? 'The date is missing.'
    : `${quoteCell(text)} isn’t a date that Sorrel can read.`;
}

/** Combines the date, time, AM or PM, and time zone that the cells and their headers give. */
export function parseReadingTime(
  row: Row,
  { column, dateColumn, timeColumn, dayPeriodColumn, timeZoneColumn }: ReadingSource,
  dateOrder: DateOrder,
): ReadingTimeResult {
  const dateText = getCell(row, dateColumn?.index);
  const dateCell = parseDateCell(dateText, dateOrder);
  if (!dateCell) return { reason: describeInvalidDate(dateText) };

  const timeText = getCell(row, timeColumn?.index);
  const periodText = getCell(row, dayPeriodColumn?.index);
  const rowPeriod = parseDayPeriod(periodText) ?? parseDayPeriod(timeText);
  // A column of "Morning" and "Evening" can hold a time in some rows.
  const separateTime = parseTime(timeText) ?? parseTime(periodText);
  if (timeText !== '' && !separateTime && !parseDayPeriod(timeText))
    return { reason: `${quoteCell(timeText)} isn’t a time that Sorrel can read.` };

  const dayPeriod = rowPeriod ?? timeColumn?.dayPeriod ?? column.dayPeriod;
  // A form's timestamp of 08:00 is not the time of its "Evening" reading.
  const isOtherTime =
    dateCell.time && column.dayPeriod && !isInDayPeriod(dateCell.time.hour, column.dayPeriod);
  const writtenTime = separateTime ?? (isOtherTime ? undefined : dateCell.time);
  if (!writtenTime)
    return {
      time: createReadingTime({ date: getCalendarDate(dateCell) }),
      timeLabel: periodText || dayPeriod,
    };
  if (periodText !== '' && !rowPeriod && !parseTime(periodText) && !writtenTime.isExact)
    return { reason: `${quoteCell(periodText)} doesn’t say whether the time is AM or PM.` };

  const utcOffset =
    (separateTime ? timeColumn?.utcOffset : dateCell.utcOffset) ??
    dateColumn?.utcOffset ??
    parseUtcOffset(getCell(row, timeZoneColumn?.index));
  const time = utcOffset === UTC ? writtenTime : applyDayPeriod(writtenTime, dayPeriod);
  if (!time) return { reason: `The time is unclear for “${dayPeriod}”. Add AM or PM to it.` };
  if (!separateTime) return { time: createReadingTime({ ...dateCell, time, utcOffset }) };
  const date = utcOffset ? dateCell.date : getCalendarDate(dateCell);
  return { time: createReadingTime({ date, time, utcOffset }) };
}
