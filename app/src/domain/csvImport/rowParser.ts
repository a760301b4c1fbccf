import type { MeasurementKind } from '../measurements/measurement';
import { getCell, type Row } from './cells';
import { filterColumns, findColumn, isReadingColumn, type Column } from './columns';
import { parseDateCell, type DateOrder } from './dateCells';
import { hasShiftedCells } from './decimalCommas';
import { isHeaderRow } from './headerRows';
import { parseHeader } from './headers';
import type { ReadingCells } from './readingCells';
import type { ReadingSource } from './readingSources';
import { describeInvalidDate, parseReadingTime } from './readingTime';
import type { Table } from './table';
import { createReadingValidator, type CsvMeasurement } from './validateReading';

/** Sorrel's export puts an apostrophe before a note that a spreadsheet would evaluate. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

interface RowParserOptions {
  table: Table;
  columns: Column[];
  dateOrder: DateOrder;
  detectedUnitIds: Partial<Record<MeasurementKind, string>>;
  correctedUnitIds: Partial<Record<MeasurementKind, string>>;
  personName: string | undefined;
  now: Date;
}

export interface ParsedRow {
  measurements: CsvMeasurement[];
  /** Why the row, or one of its readings, is rejected. */
  reasons: string[];
}

const SKIPPED_ROW: ParsedRow = { measurements: [], reasons: [] };

function rejectRow(reason: string): ParsedRow {
  return { measurements: [], reasons: [reason] };
}

function listNotes(row: Row, { noteColumns }: ReadingSource): string[] {
  return noteColumns.map(({ index }) => getCell(row, index).replace(FORMULA_ESCAPE_PATTERN, ''));
}

/** One time cannot be that of a morning and an evening reading, so it belongs to the first. */
function omitSharedTime(source: ReadingSource, readings: ReadingCells[]): ReadingSource {
  const { dayPeriod } = source.column;
  if (!dayPeriod) return source;
  const firstSource = readings.find(
    (reading) => reading.source.timeColumn === source.timeColumn && reading.source.column.dayPeriod,
  )?.source;
  return firstSource?.column.dayPeriod === dayPeriod
    ? source
    : { ...source, timeColumn: undefined };
}

function isRepeatedHeader({ cells }: Row, { headerRows }: Table): boolean {
  return headerRows.some((headers) =>
    headers.every((header, index) => header.toLowerCase() === (cells[index] ?? '').toLowerCase()),
  );
}

/** Returns a function to call with each row in order, and the readings listed from it. */
export function createRowParser({
  table,
  columns,
  dateOrder,
  detectedUnitIds,
  correctedUnitIds,
  personName,
  now,
}: RowParserOptions): (row: Row, readings: ReadingCells[]) => ParsedRow {
  const validateReading = createReadingValidator(now);
  const nowText = now.toISOString();
  const dateColumns = filterColumns(columns, 'date');
  const readingColumns = columns.filter(isReadingColumn);
  const personColumn = findColumn(columns, 'person');
  let isInOtherTable = false;
  let previousRowNumber = 0;

  function parseReading(row: Row, reading: ReadingCells, readings: ReadingCells[]) {
    const { kind, source } = reading;
    const timeResult = parseReadingTime(row, omitSharedTime(source, readings), dateOrder);
    if ('reason' in timeResult) return timeResult;
    const { time, dayPeriod } = timeResult;
    if (time.takenAt > nowText) return { reason: 'The date or time is in the future.' };
    const note = [dayPeriod, ...listNotes(row, source)].filter(Boolean).join('; ');
    const defaultUnitId = correctedUnitIds[kind] ?? source.column.unitId ?? detectedUnitIds[kind];
    return validateReading(reading, { time, note, defaultUnitId });
  }

  function parseReadings(row: Row, readings: ReadingCells[]): ParsedRow {
    const results = readings.map((reading) => parseReading(row, reading, readings));
    return {
      measurements: results.flatMap((result) =>
        'measurement' in result ? result.measurement : [],
      ),
      reasons: [...new Set(results.flatMap((result) => ('reason' in result ? result.reason : [])))],
    };
  }

  /** `row` has no date. Unknown headers are words in the readings' columns, after an empty row. */
  function isOtherHeader(row: Row, isAfterEmptyRow: boolean): boolean {
    const readingTexts = readingColumns.map(({ index }) => getCell(row, index)).filter(Boolean);
    const hasOnlyWords =
      readingTexts.length > 0 && readingTexts.every((text) => /^[^\d#]/.test(text));
    const hasDateHeader = parseHeader(getCell(row, dateColumns[0]?.index)).role === 'date';
    return (hasOnlyWords && (hasDateHeader || isAfterEmptyRow)) || isHeaderRow(row.cells);
  }

  return (row, readings) => {
    const isAfterEmptyRow = previousRowNumber > 0 && row.rowNumber > previousRowNumber + 1;
    previousRowNumber = row.rowNumber;
    const dateText = getCell(row, dateColumns[0]?.index);
    const hasDate = parseDateCell(dateText, dateOrder) !== null;
    if (!hasDate && isRepeatedHeader(row, table)) {
      isInOtherTable = false;
      return SKIPPED_ROW;
    }

    isInOtherTable ||= !hasDate && isOtherHeader(row, isAfterEmptyRow);
    if (isInOtherTable)
      return rejectRow('This is part of a second table. Save that table as its own file.');
    if (hasShiftedCells(row, columns, table.delimiter))
      return rejectRow('It has more values than there are columns. Check for an extra comma.');
    if (personColumn && personName && getCell(row, personColumn.index) !== personName)
      return rejectRow('It doesn’t have the name that you chose.');
    if (readings.length > 0) return parseReadings(row, readings);
    return rejectRow(
      hasDate ? 'It has no reading that Sorrel tracks.' : describeInvalidDate(dateText),
    );
  };
}
