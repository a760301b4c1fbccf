import { getCell, quoteCell, truncateCell, type Row } from './cells';
import { filterColumns, findColumn, type Column } from './columns';
import { parseDateCell, type DateOrder } from './dateCells';
import type { ReadingSource } from './readingSources';
import type { ReadingTime } from './readingTime';
import { findInSteps, type Steps } from './steps';
import { parseTime } from './timeCells';

/** Only the 24-hour clock has a leading zero or an hour above 12. */
const TWENTY_FOUR_HOUR_PATTERN = /^(0|1[3-9]|2\d)[^ap]*$/i;
const AM_PM_PATTERN = /[\d\s][ap]\.?\s?m\.?$/i;

/** Returns the reason to reject a reading whose time lacks its AM or PM. */
export type TwelveHourCheck = (
  row: Row,
  source: ReadingSource,
  time: ReadingTime,
) => string | undefined;

function findMatchingRow(rows: Row[], { index }: Column, pattern: RegExp): Steps<Row | undefined> {
  return findInSteps(rows, (row) => pattern.test(truncateCell(getCell(row, index))));
}

function isOldestFirst(rows: Row[], columns: Column[], dateOrder: DateOrder): boolean {
  const dateIndex = findColumn(columns, 'date')?.index;
  const [firstDate, lastDate] = [rows[0], rows.at(-1)].map(
    (row) => row && parseDateCell(getCell(row, dateIndex), dateOrder)?.date,
  );
  return firstDate !== undefined && lastDate !== undefined && firstDate < lastDate;
}

/**
 * The check takes each reading in order. In a column with no 24-hour time, 7:30 is unclear if other
 * rows have AM or PM, or if it follows 8:00 on the same day of a file that runs oldest first.
 */
export function* createTwelveHourCheck(
  rows: Row[],
  columns: Column[],
  dateOrder: DateOrder,
): Steps<TwelveHourCheck> {
  const twelveHourColumns = new Set<Column>();
  const amPmColumns = new Set<Column>();
  for (const column of filterColumns(columns, 'time')) {
    if (yield* findMatchingRow(rows, column, TWENTY_FOUR_HOUR_PATTERN)) continue;
    twelveHourColumns.add(column);
    if (yield* findMatchingRow(rows, column, AM_PM_PATTERN)) amPmColumns.add(column);
  }
  const isAscending = isOldestFirst(rows, columns, dateOrder);
  const acceptedTimesBySource = new Map<ReadingSource, ReadingTime>();

  return (row, source, time) => {
    const { column, timeColumn, dayPeriodColumn } = source;
    if (!timeColumn || !twelveHourColumns.has(timeColumn)) return undefined;
    const text = getCell(row, timeColumn.index);
    const hasDayPeriod =
      column.dayPeriod ?? timeColumn.dayPeriod ?? getCell(row, dayPeriodColumn?.index);
    if (hasDayPeriod || parseTime(text)?.isExact !== false) return undefined;

    const previous = acceptedTimesBySource.get(source);
    const isOutOfOrder =
      isAscending && previous?.localDate === time.localDate && previous.localTime > time.localTime;
    if (isOutOfOrder || amPmColumns.has(timeColumn))
      return `${quoteCell(text)} could be morning or evening. Add AM or PM to it.`;
    acceptedTimesBySource.set(source, time);
    return undefined;
  };
}
