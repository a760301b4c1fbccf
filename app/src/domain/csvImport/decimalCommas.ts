import { getCell, type Row } from './cells';
import type { Column } from './columns';
import type { ColumnRole } from './headers';
import { findInSteps, type Steps } from './steps';

// In a comma-separated file that was typed by hand, an unquoted 84,2 becomes two cells.

const DECIMAL_ROLES: ColumnRole[] = ['weight', 'remainingPounds', 'glucose', 'alcohol', 'value'];

/** Two neighbouring cells that can be one number. */
export interface DecimalCommaChoice {
  column: Column;
  integerText: string;
  fractionText: string;
}

function isSplitNumber({ cells }: Row, { role, index }: Column): boolean {
  return (
    DECIMAL_ROLES.includes(role) &&
    /^\d+$/.test(cells[index] ?? '') &&
    /^\d{1,2}$/.test(cells[index + 1] ?? '')
  );
}

/** Returns true if the row's values cannot all be in their own columns. */
export function hasShiftedCells(row: Row, columns: Column[], delimiter: string): boolean {
  const { cells } = row;
  if (cells.slice(columns.length).some(Boolean)) return true;
  return (
    delimiter === ',' &&
    columns.some(({ role, index }) => {
      if (role !== 'note' || !/^\d+$/.test(cells[index] ?? '')) return false;
      const previousColumn = columns[index - 1];
      return (
        cells.length > columns.length || (previousColumn && isSplitNumber(row, previousColumn))
      );
    })
  );
}

/** The second cell can be a fraction if nothing validates it, or if the row has an excess cell. */
function hasSuspectFraction(row: Row, column: Column, columns: Column[]): boolean {
  return columns[column.index + 1]?.role === 'ignored' || row.cells.length > columns.length;
}

function isPossiblyOneNumber(row: Row, column: Column, columns: Column[]): boolean {
  return (
    isSplitNumber(row, column) &&
    (hasSuspectFraction(row, column, columns) || getCell(row, column.index + 1).length === 1)
  );
}

/** Returns true if a number of `column` gives its row an excess cell, which no spreadsheet writes. */
function* hasOverflowingNumber(rows: Row[], column: Column, columns: Column[]): Steps<boolean> {
  const overflowingRow = yield* findInSteps(
    rows,
    (row) => row.cells.length > columns.length && isSplitNumber(row, column),
  );
  if (!overflowingRow) return false;
  // Some programs end every row with a delimiter.
  const irregularRow = yield* findInSteps(
    rows,
    ({ cells }) => cells.length !== overflowingRow.cells.length || cells.at(-1) !== '',
  );
  return irregularRow !== undefined;
}

/** Returns true if `column` has no decimals, and the next column has nothing but single digits. */
function* isFollowedByTenths(rows: Row[], { index, unitId }: Column): Steps<boolean> {
  // Meters show mg/dL in whole numbers.
  if (unitId === 'mg/dL') return false;
  const otherRow = yield* findInSteps(
    rows,
    (row) => /\d[.,]\d/.test(getCell(row, index)) || !/^\d?$/.test(getCell(row, index + 1)),
  );
  return otherRow === undefined;
}

/** Returns an example of what the user must decide, or undefined if the file determines it. */
export function* findDecimalCommaChoice(
  rows: Row[],
  columns: Column[],
): Steps<DecimalCommaChoice | undefined> {
  for (const column of columns.filter(({ role }) => DECIMAL_ROLES.includes(role))) {
    const { index } = column;
    const hasOverflow = yield* hasOverflowingNumber(rows, column, columns);
    if (!hasOverflow && !(yield* isFollowedByTenths(rows, column))) continue;

    const row = yield* findInSteps(
      rows,
      (candidate) =>
        isPossiblyOneNumber(candidate, column, columns) &&
        (hasOverflow ||
          (hasSuspectFraction(candidate, column, columns) &&
            getCell(candidate, index + 1) !== '0')) &&
        !hasShiftedCells(candidate, columns, ','),
    );
    if (row)
      return { column, integerText: getCell(row, index), fractionText: getCell(row, index + 1) };
  }
  return undefined;
}

export function joinDecimalCommas(row: Row, columns: Column[]): Row {
  const joinedRow = { ...row, cells: [...row.cells] };
  for (const column of columns) {
    if (!isPossiblyOneNumber(joinedRow, column, columns)) continue;
    const { cells } = joinedRow;
    cells.splice(column.index, 2, cells.slice(column.index, column.index + 2).join(','));
  }
  return joinedRow;
}
