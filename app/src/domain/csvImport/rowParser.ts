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
  const hasExtraCells = cells.length > columns.length;
  const hasNumericNote = columns.some(
    ({ role, index }) => role === 'note' && /^\d+$/.test(cells[index] ?? ''),
  );
  // In a row that omits its empty note, the decimals of "84,2" fill the note's column.
  const hasDecimalsAsNote = columns.some(
    ({ role, index }) =>
      (role === 'weight' || role === 'glucose') &&
      columns[index + 1]?.role === 'note' &&
      /^\d+,\d{1,2}$/.test(`${cells[index]},${cells[index + 1]}`),
  );
  return (
    hasDecimalsAsNote ||
    (hasExtraCells && (hasNumericNote || cells.slice(columns.length).some(Boolean)))
  );
}

function getTimeText(row: Row, { index }: Column, columns: Column[]): string {
  const text = getCell(row, index);
  const hasDayPeriod = text !== '' && columns[index + 1]?.role === 'dayPeriod';
  return hasDayPeriod ? `${text} ${getCell(row, index + 1)}`.trim() : text;
}

function getNote(row: Row, columns: Column[]): string {
  return columns
    .filter(({ role }) => role === 'note')
    .map(({ index }) => getCell(row, index).replace(FORMULA_ESCAPE_PATTERN, ''))
    .filter(Boolean)
    .join('; ');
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
  const dateColumns = columns.filter(({ role }) => role === 'date');
  let isInOtherTable = false;

  /** Returns the columns of the table that holds `column`. Each further date column starts one. */
  function getTableColumns(column: Column): Column[] {
    const startIndexes = dateColumns.slice(1).map(({ index }) => index);
    return columns.slice(
      startIndexes.findLast((index) => index < column.index),
      startIndexes.find((index) => index > column.index),
    );
  }

  function parseDate(row: Row, column?: Column): { date: ReadingTime } | { reason: string } {
    const text = getCell(row, column?.index);
    if (text === '') return { reason: 'The date is missing.' };
    const date = parseDateCell(text, dateOrder);
    return date ? { date } : { reason: `“${text}” isn’t a date that Sorrel can read.` };
  }

  /** Of several time columns, the nearest one before the reading applies. */
  function parseReadingTime(
    row: Row,
    tableColumns: Column[],
    column: Column,
  ): { time: ReadingTime } | { reason: string } {
    const dateResult = parseDate(row, findColumn(tableColumns, 'date'));
    if ('reason' in dateResult) return dateResult;
    const { date } = dateResult;
    const timeColumns = tableColumns.filter(({ role }) => role === 'time');
    const timeColumn = timeColumns.findLast(({ index }) => index < column.index) ?? timeColumns[0];
    const text = timeColumn ? getTimeText(row, timeColumn, columns) : '';
    const localTime = parseTime(text);
    if (text !== '' && localTime === null)
      return { reason: `“${text}” isn’t a time that Sorrel can read.` };
    const time = localTime === null ? date : { localDate: date.localDate, localTime };
    return getInstant(time) > now ? { reason: 'The date or time is in the future.' } : { time };
  }

  function parseReadings(row: Row, readings: ReadingCells[]): ParsedRow {
    const results = readings.map((reading) => {
      const { kind, column } = reading;
      const tableColumns = getTableColumns(column);
      const note = getNote(row, tableColumns);
      const timeResult = parseReadingTime(row, tableColumns, column);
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
    const dateResult = parseDate(row, dateColumns[0]);
    if ('reason' in dateResult && isHeaderRow(row.cells)) {
      isInOtherTable = columns.some(({ header, index }) => header !== (row.cells[index] ?? ''));
      if (!isInOtherTable) return { measurements: [], reasons: [] };
    }

    if (isInOtherTable)
      return rejectRow('This is part of a second table. Save that table as its own file.');
    if (hasShiftedCells(row, columns)) {
      return rejectRow('It has more values than there are columns. Check for an extra comma.');
    }
    if (readings.length > 0) return parseReadings(row, readings);
    return rejectRow(
      'reason' in dateResult ? dateResult.reason : 'It has no reading that Sorrel tracks.',
    );
  };
}
