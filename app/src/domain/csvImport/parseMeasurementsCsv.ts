import { detectColumns, findMissingColumn, type Column } from './columns';
import type { DateOrder } from './dateCells';
import { detectDateOrder, type DateOrderChoice } from './dateOrder';
import type { ColumnRole } from './headers';
import { createReadingLister, type ReadingCells } from './readingCells';
import { createRowParser } from './rowParser';
import { getCell, parseTable } from './table';
import { detectUnit, UNIT_CHOICE_KINDS, type UnitChoice, type UnitChoiceKind } from './unitChoice';
import type { CsvMeasurement } from './validateReading';

/** The user's answers. Each overrides what is detected. */
export interface CsvCorrections {
  /** By column index. */
  columnRoles?: Record<number, ColumnRole>;
  dateOrder?: DateOrder;
  unitIds?: Partial<Record<UnitChoiceKind, string>>;
}

/** How the file is read, after the corrections. */
export interface CsvLayout {
  columns: Column[];
  /** Null if no date depends on the order of day and month. */
  dateOrder: DateOrderChoice | null;
  units: UnitChoice[];
}

export type CsvAmbiguity =
  | { type: 'columns'; missingColumn: 'date' | 'reading' }
  | { type: 'dateOrder'; choice: DateOrderChoice }
  | { type: 'unit'; choice: UnitChoice };

export interface RejectedRow {
  rowNumber: number;
  cells: string[];
  /** In the user's words. */
  reason: string;
  /** True if another reading of the row is valid, and is among the measurements. */
  isPartial: boolean;
}

export type CsvParseResult =
  | { layout: CsvLayout; ambiguity: CsvAmbiguity }
  | { layout: CsvLayout; measurements: CsvMeasurement[]; rejectedRows: RejectedRow[] };

function findAmbiguity({ columns, dateOrder, units }: CsvLayout): CsvAmbiguity | undefined {
  const missingColumn = findMissingColumn(columns);
  if (missingColumn) return { type: 'columns', missingColumn };
  if (dateOrder && !dateOrder.order) return { type: 'dateOrder', choice: dateOrder };
  const choice = units.find(({ unitId, rowUnitIds }) => !unitId && !rowUnitIds);
  return choice && { type: 'unit', choice };
}

/** `parseMeasurementsCsv` for a caller that must not block. It yields the completed fraction. */
export function* parseMeasurementsCsvInSteps(
  text: string,
  corrections: CsvCorrections,
  now: Date,
): Generator<number, CsvParseResult> {
  const table = parseTable(text);
  const { rows } = table;
  const columns = detectColumns(table, corrections.columnRoles);

  const listReadings = createReadingLister(columns);
  const readingsByRow: ReadingCells[][] = [];
  for (const row of rows) {
    readingsByRow.push(listReadings(row));
    yield 0;
  }

  const readings = readingsByRow.flat();
  const dateColumns = columns.filter(({ role }) => role === 'date');
  const dateOrder = detectDateOrder(
    dateColumns.flatMap(({ index }) => rows.map((row) => getCell(row, index))),
  );
  const units = UNIT_CHOICE_KINDS.flatMap((kind) => detectUnit(kind, readings, columns) ?? []);
  const layout: CsvLayout = {
    columns,
    dateOrder: dateOrder && { ...dateOrder, order: corrections.dateOrder ?? dateOrder.order },
    units: units.map((unit) => ({
      ...unit,
      unitId: corrections.unitIds?.[unit.kind] ?? unit.unitId,
    })),
  };
  const ambiguity = findAmbiguity(layout);
  if (ambiguity) return { layout, ambiguity };

  const parseRow = createRowParser({
    columns,
    dateOrder: layout.dateOrder?.order ?? 'dayFirst',
    detectedUnitIds: Object.fromEntries(units.map(({ kind, unitId }) => [kind, unitId])),
    correctedUnitIds: corrections.unitIds ?? {},
    now,
  });
  const measurements: CsvMeasurement[] = [];
  const rejectedRows: RejectedRow[] = [];
  for (const [index, row] of rows.entries()) {
    const parsedRow = parseRow(row, readingsByRow[index] ?? []);
    measurements.push(...parsedRow.measurements);
    if (parsedRow.reasons.length > 0) {
      rejectedRows.push({
        ...row,
        reason: parsedRow.reasons.join(' '),
        isPartial: parsedRow.measurements.length > 0,
      });
    }
    yield (index + 1) / rows.length;
  }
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
  const steps = parseMeasurementsCsvInSteps(text, corrections, now);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
