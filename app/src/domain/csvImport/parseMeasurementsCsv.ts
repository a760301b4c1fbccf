import { getCell, type Row } from './cells';
import { findColumn, type Column } from './columns';
import { isDateCell } from './dateCells';
import { detectLayout, type CsvAmbiguity, type CsvCorrections, type CsvLayout } from './layout';
import { createRowParser } from './rowParser';
import { forEachInSteps, runSteps, scaleSteps, type Steps } from './steps';
import { parseTable, type Table } from './table';
import { createTwelveHourCheck } from './twelveHourTimes';
import type { CsvMeasurement } from './validateReading';

export type { CsvAmbiguity, CsvCorrections, CsvLayout };

export interface RejectedRow extends Row {
  /** In the user's words. */
  reason: string;
  /** True if another reading of the row is valid, and is among the measurements. */
  isPartial: boolean;
}

export type CsvParseResult =
  | { layout: CsvLayout; ambiguity: CsvAmbiguity }
  | { layout: CsvLayout; measurements: CsvMeasurement[]; rejectedRows: RejectedRow[] };

/** Sorting a sheet can move its header below readings. A preamble has its date in another column. */
function rejectPrecedingRows({ precedingRows }: Table, columns: Column[]): RejectedRow[] {
  const dateIndex = findColumn(columns, 'date')?.index;
  return precedingRows
    .filter((row) => isDateCell(getCell(row, dateIndex)))
    .map((row) => ({ ...row, reason: 'It’s above the row of column names.', isPartial: false }));
}

/** `parseMeasurementsCsv` for a caller that must not block. */
export function* parseMeasurementsCsvInSteps(
  text: string,
  corrections: CsvCorrections,
  now: Date,
): Steps<CsvParseResult> {
  const table = yield* scaleSteps(parseTable(text), 0, 0.1);
  const detection = yield* scaleSteps(detectLayout(table, corrections), 0.1, 0.3);
  const { layout, ambiguity, readingRows, detectedUnitIds } = detection;
  if (ambiguity) return { layout, ambiguity };

  const dateOrder = layout.dateOrder?.order ?? 'dayFirst';
  const checkTwelveHourTime = yield* scaleSteps(
    createTwelveHourCheck(table.rows, layout.columns, dateOrder),
    0.3,
    0.3,
  );
  const parseRow = createRowParser({
    table,
    columns: layout.columns,
    dateOrder,
    checkTwelveHourTime,
    detectedUnitIds,
    correctedUnitIds: corrections.unitIds ?? {},
    personName: corrections.personName,
    now,
  });
  const measurements: CsvMeasurement[] = [];
  const rejectedRows = rejectPrecedingRows(table, layout.columns);
  const rowSteps = forEachInSteps(readingRows, ({ row, readings }) => {
    const parsedRow = parseRow(row, readings);
    measurements.push(...parsedRow.measurements);
    if (parsedRow.reasons.length === 0) return;
    const isPartial = parsedRow.measurements.length > 0;
    rejectedRows.push({ ...row, reason: parsedRow.reasons.join(' '), isPartial });
  });
  yield* scaleSteps(rowSteps, 0.3, 1);
  return { layout, measurements, rejectedRows };
}

/**
 * Returns the valid measurements and the rejected rows, or the first ambiguity that `corrections`
 * must resolve. Rows after `now` are rejected. Throws a CsvImportError if `text` holds no table.
 *
 * @example
 * parseMeasurementsCsv('Date,Weight\n2027-01-10,84'); // { ambiguity: { type: 'unit', … } }
 * parseMeasurementsCsv('Date,Weight\n2027-01-10,84', { unitIds: { weight: 'kg' } });
 */
export function parseMeasurementsCsv(
  text: string,
  corrections: CsvCorrections = {},
  now = new Date(),
): CsvParseResult {
  return runSteps(parseMeasurementsCsvInSteps(text, corrections, now));
}
