import type { MeasurementKind } from '../measurements/measurement';
import { findColumn, type Column } from './columns';
import {
  getInstant,
  parseDateCell,
  parseTime,
  type DateOrder,
  type ReadingTime,
} from './dateCells';
import type { ReadingCells } from './readingCells';
import { getCell, isHeaderRow, type Row } from './table';
import { createReadingValidator, type CsvMeasurement } from './validateReading';

/** Sorrel's export puts an apostrophe before a note that a spreadsheet would evaluate. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

interface RowParserOptions {
  columns: Column[];
  dateOrder: DateOrder;
  detectedUnitIds: Partial<Record<MeasurementKind, string>>;
  correctedUnitIds: Partial<Record<MeasurementKind, string>>;
  now: Date;
}

export interface ParsedRow {
  measurements: CsvMeasurement[];
  /** Why the row, or one of its readings, is rejected. */
  reasons: string[];
}

function rejectRow(reason: string): ParsedRow {
  return { measurements: [], reasons: [reason] };
}

/** An unquoted decimal comma splits a number, and moves the following cells one column on. */
function hasShiftedCells({ cells }: Row, columns: Column[]): boolean {
  if (cells.length <= columns.length) return false;
  const hasNumericNote = columns.some(
    ({ role, index }) => role === 'note' && /^\d+$/.test(cells[index] ?? ''),
  );
  return hasNumericNote || cells.slice(columns.length).some(Boolean);
}

function getTimeText(row: Row, { index }: Column, columns: Column[]): string {
  const text = getCell(row, index);
  const hasDayPeriod = text !== '' && columns[index + 1]?.role === 'dayPeriod';
  return hasDayPeriod ? `${text} ${getCell(row, index + 1)}`.trim() : text;
}

/** Returns a function to call with each row in order, and the readings listed from it. */
export function createRowParser({
  columns,
  dateOrder,
  detectedUnitIds,
  correctedUnitIds,
  now,
}: RowParserOptions): (row: Row, readings: ReadingCells[]) => ParsedRow {
  const validateReading = createReadingValidator(now);
  const dateIndex = findColumn(columns, 'date')?.index;
  const timeColumns = columns.filter(({ role }) => role === 'time');
  const noteColumns = columns.filter(({ role }) => role === 'note');
  let isInOtherTable = false;

  /** Of several time columns, the nearest one before the reading applies. */
  function parseReadingTime(
    row: Row,
    date: ReadingTime,
    column: Column,
  ): { time: ReadingTime } | { reason: string } {
    const timeColumn = timeColumns.findLast(({ index }) => index < column.index) ?? timeColumns[0];
    const text = timeColumn ? getTimeText(row, timeColumn, columns) : '';
    const localTime = parseTime(text);
    if (text !== '' && localTime === null)
      return { reason: `“${text}” isn’t a time that Sorrel can read.` };
    const time = localTime === null ? date : { localDate: date.localDate, localTime };
    return getInstant(time) > now ? { reason: 'The date or time is in the future.' } : { time };
  }

  function parseReadings(row: Row, date: ReadingTime, readings: ReadingCells[]): ParsedRow {
    const notes = noteColumns.map(({ index }) =>
      getCell(row, index).replace(FORMULA_ESCAPE_PATTERN, ''),
    );
    const note = notes.filter(Boolean).join('; ');
    const results = readings.map((reading) => {
      const { kind, column } = reading;
      const timeResult = parseReadingTime(row, date, column);
      if ('reason' in timeResult) return timeResult;
      const defaultUnitId = correctedUnitIds[kind] ?? column.unitId ?? detectedUnitIds[kind];
      return validateReading(reading, { time: timeResult.time, note, defaultUnitId });
    });
    return {
      measurements: results.flatMap((result) =>
        'measurement' in result ? result.measurement : [],
      ),
      reasons: [...new Set(results.flatMap((result) => ('reason' in result ? result.reason : [])))],
    };
  }

  return (row, readings) => {
    const dateText = getCell(row, dateIndex);
    const date = parseDateCell(dateText, dateOrder);
    if (!date && isHeaderRow(row.cells)) {
      isInOtherTable = columns.some(({ header, index }) => header !== (row.cells[index] ?? ''));
      if (!isInOtherTable) return { measurements: [], reasons: [] };
    }

    if (isInOtherTable)
      return rejectRow('This is part of a second table. Save that table as its own file.');
    if (hasShiftedCells(row, columns)) {
      return rejectRow('It has more values than there are columns. Check for an extra comma.');
    }
    if (dateText === '') return rejectRow('The date is missing.');
    if (!date) return rejectRow(`“${dateText}” isn’t a date that Sorrel can read.`);
    if (readings.length === 0) return rejectRow('It has no reading that Sorrel tracks.');
    return parseReadings(row, date, readings);
  };
}
