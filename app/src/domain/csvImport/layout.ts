import type { Row } from './cells';
import { detectColumns, findColumn, findMissingColumn, type Column } from './columns';
import { CsvImportError, MAX_CSV_READING_COUNT } from './csvImportError';
import type { DateOrder } from './dateCells';
import { resolveDateColumns, type DateColumnChoice } from './dateColumns';
import { detectDateOrder, type DateOrderChoice } from './dateOrder';
import {
  findDecimalCommaChoice,
  joinDecimalCommas,
  type DecimalCommaChoice,
} from './decimalCommas';
import type { ColumnRole } from './headers';
import { findPersonChoice, type PersonChoice } from './personChoice';
import { createReadingLister, type ReadingCells } from './readingCells';
import { forEachInSteps, scaleSteps, type Steps } from './steps';
import type { Table } from './table';
import { detectUnit, UNIT_CHOICE_KINDS, type UnitChoice, type UnitChoiceKind } from './unitChoice';

/** The user's answers. Each overrides what is detected. */
export interface CsvCorrections {
  /** By column index. */
  columnRoles?: Record<number, ColumnRole>;
  dateOrder?: DateOrder;
  unitIds?: Partial<Record<UnitChoiceKind, string>>;
  /** Whether the cells 84 and 2 of a comma-separated file are the number 84,2. */
  hasUnquotedDecimalCommas?: boolean;
  personName?: string;
}

/** How the file is read, after the corrections. */
export interface CsvLayout {
  columns: Column[];
  /** Null if no date depends on the order of day and month. */
  dateOrder: DateOrderChoice | null;
  units: UnitChoice[];
}

export type CsvAmbiguity =
  | { type: 'dateColumn'; choice: DateColumnChoice }
  | { type: 'columns'; missingColumn: 'date' | 'reading' }
  | { type: 'columnRole'; column: Column }
  | { type: 'person'; choice: PersonChoice }
  | { type: 'decimalComma'; choice: DecimalCommaChoice }
  | { type: 'dateOrder'; choice: DateOrderChoice }
  | { type: 'unit'; choice: UnitChoice };

interface ReadingRow {
  row: Row;
  readings: ReadingCells[];
}

interface LayoutDetection {
  layout: CsvLayout;
  /** The first question that `corrections` leaves open. */
  ambiguity?: CsvAmbiguity;
  readingRows: ReadingRow[];
  /** Before the corrections. */
  detectedUnitIds: Partial<Record<UnitChoiceKind, string>>;
}

export function mergeCorrections(
  previous: CsvCorrections,
  changes: CsvCorrections,
): CsvCorrections {
  return {
    ...previous,
    ...changes,
    columnRoles: { ...previous.columnRoles, ...changes.columnRoles },
    unitIds: { ...previous.unitIds, ...changes.unitIds },
  };
}

function* findColumnAmbiguity(
  { rows, delimiter }: Table,
  columns: Column[],
  { personName, hasUnquotedDecimalCommas }: CsvCorrections,
): Steps<CsvAmbiguity | undefined> {
  const missingColumn = findMissingColumn(columns);
  if (missingColumn) return { type: 'columns', missingColumn };
  const column = columns.find(({ isAmbiguous }) => isAmbiguous);
  if (column) return { type: 'columnRole', column };

  const personChoice = personName === undefined && (yield* findPersonChoice(rows, columns));
  if (personChoice) return { type: 'person', choice: personChoice };

  if (delimiter !== ',' || hasUnquotedDecimalCommas !== undefined) return undefined;
  const choice = yield* findDecimalCommaChoice(rows, columns);
  return choice && { type: 'decimalComma', choice };
}

function findFormatAmbiguity({ dateOrder, units }: CsvLayout): CsvAmbiguity | undefined {
  if (dateOrder && !dateOrder.order) return { type: 'dateOrder', choice: dateOrder };
  const choice = units.find(({ unitId, rowUnitIds }) => !unitId && !rowUnitIds);
  return choice && { type: 'unit', choice };
}

function* listReadingRows(
  rows: Row[],
  columns: Column[],
  { hasUnquotedDecimalCommas }: CsvCorrections,
): Steps<{ readingRows: ReadingRow[]; allReadings: ReadingCells[] }> {
  const listReadings = createReadingLister(columns);
  const readingRows: ReadingRow[] = [];
  const allReadings: ReadingCells[] = [];
  yield* forEachInSteps(rows, (splitRow) => {
    const row = hasUnquotedDecimalCommas ? joinDecimalCommas(splitRow, columns) : splitRow;
    const readings = listReadings(row);
    readingRows.push({ row, readings });
    allReadings.push(...readings);
    if (allReadings.length > MAX_CSV_READING_COUNT)
      throw new CsvImportError(
        'tooManyReadings',
        `text has over ${MAX_CSV_READING_COUNT} readings`,
      );
  });
  return { readingRows, allReadings };
}

export function* detectLayout(table: Table, corrections: CsvCorrections): Steps<LayoutDetection> {
  const { rows } = table;
  const detectedColumns = detectColumns(table, corrections.columnRoles);
  const { columns, choice } = yield* scaleSteps(resolveDateColumns(rows, detectedColumns), 0, 0.1);
  const columnAmbiguity: CsvAmbiguity | undefined =
    choice && findColumn(columns, 'date')
      ? { type: 'dateColumn', choice }
      : yield* scaleSteps(findColumnAmbiguity(table, columns, corrections), 0.1, 0.1);

  const { readingRows, allReadings } = yield* scaleSteps(
    listReadingRows(rows, columns, corrections),
    0.1,
    0.8,
  );
  const dateOrder = yield* scaleSteps(detectDateOrder(rows, columns), 0.8, 1);
  const units: UnitChoice[] = [];
  for (const kind of UNIT_CHOICE_KINDS) {
    const unit = yield* scaleSteps(detectUnit(kind, allReadings, columns), 1, 1);
    if (unit) units.push(unit);
  }

  const layout: CsvLayout = {
    columns,
    dateOrder: dateOrder && { ...dateOrder, order: corrections.dateOrder ?? dateOrder.order },
    units: units.map((unit) => ({
      ...unit,
      unitId: corrections.unitIds?.[unit.kind] ?? unit.unitId,
    })),
  };
  return {
    layout,
    ambiguity: columnAmbiguity ?? findFormatAmbiguity(layout),
    readingRows,
    detectedUnitIds: Object.fromEntries(units.map(({ kind, unitId }) => [kind, unitId])),
  };
}
