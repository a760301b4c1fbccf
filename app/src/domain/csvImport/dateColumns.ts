import { getCell, type Row } from './cells';
import { groupColumns, isDateCandidate } from './columnGroups';
import type { Column } from './columns';
import { DATE_ORDERS, parseDateCell, type DateOrder } from './dateCells';
import { findInSteps, type Steps } from './steps';

/** Date columns of one table that disagree, with their cells in a row in which they do. */
export interface DateColumnChoice {
  rowNumber: number;
  options: { column: Column; text: string }[];
}

function hasSameTime(row: Row, columns: Column[], order: DateOrder): boolean {
  const cells = columns.map(({ index }) => parseDateCell(getCell(row, index), order));
  const dates = new Set(cells.map((cell) => cell?.date));
  const minutes = new Set(
    cells.flatMap((cell) => (cell?.time ? cell.time.hour * 60 + cell.time.minute : [])),
  );
  return dates.size === 1 && minutes.size <= 1;
}

/** Returns the first row at which no single date order has made `columns` agree so far. */
function findDisagreeingRow(rows: Row[], columns: Column[]): Steps<Row | undefined> {
  let orders: DateOrder[] = [...DATE_ORDERS];
  return findInSteps(rows, (row) => {
    const validOrders = orders.filter((order) =>
      columns.some(({ index }) => parseDateCell(getCell(row, index), order)),
    );
    if (validOrders.length > 0)
      orders = validOrders.filter((order) => hasSameTime(row, columns, order));
    return orders.length === 0;
  });
}

/** Of columns that agree, prefers the user's choice, then one with a time of day. */
function selectDateColumn(candidates: Column[]): Column | undefined {
  return (
    candidates.find(({ isCorrected }) => isCorrected) ??
    candidates.find(({ exampleText }) =>
      DATE_ORDERS.some((order) => parseDateCell(exampleText, order)?.time),
    ) ??
    candidates[0]
  );
}

/** Leaves each table one date column, or returns the choice that the user must make first. */
export function* resolveDateColumns(
  rows: Row[],
  columns: Column[],
): Steps<{ columns: Column[]; choice?: DateColumnChoice }> {
  const resolvedColumns: Column[] = [];
  for (const group of groupColumns(columns)) {
    const candidates = group.filter(isDateCandidate);
    const isDecided = candidates.length <= 1 || candidates.some(({ isCorrected }) => isCorrected);
    const row = isDecided ? undefined : yield* findDisagreeingRow(rows, candidates);
    if (row) {
      const options = candidates.map((column) => ({ column, text: getCell(row, column.index) }));
      return { columns, choice: { rowNumber: row.rowNumber, options } };
    }

    const dateColumn = selectDateColumn(candidates);
    for (const column of group) {
      const role = column === dateColumn ? 'date' : 'ignored';
      resolvedColumns.push(candidates.includes(column) ? { ...column, role } : column);
    }
  }
  return { columns: resolvedColumns };
}
