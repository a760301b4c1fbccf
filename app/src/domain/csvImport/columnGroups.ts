import { filterColumns, findColumn, isReadingColumn, type Column } from './columns';
import { isDateCell } from './dateCells';
import type { ColumnRole } from './headers';

const BIRTH_DATE_HEADER_PATTERN = /birth|born|\bd\.?o\.?b\b/i;

/** Returns true for a date column, and for a column of dates under an unknown header. */
export function isDateCandidate({ role, header, exampleText, isCorrected }: Column): boolean {
  if (role !== 'ignored' || isCorrected) return role === 'date';
  // A plain number is a date only under a header that says so.
  return (
    !BIRTH_DATE_HEADER_PATTERN.test(header) &&
    !/^\d+([.,]\d+)?$/.test(exampleText) &&
    isDateCell(exampleText)
  );
}

function canBeTable(columns: Column[]): boolean {
  return columns.some(isDateCandidate) && columns.some(isReadingColumn);
}

/** Starts a group at each column for which `isStart` holds, given the group so far. */
function splitColumns(
  columns: Column[],
  isStart: (column: Column, group: Column[], remainingColumns: Column[]) => boolean,
): Column[][] {
  const groups: Column[][] = [];
  for (const [index, column] of columns.entries()) {
    const group = groups.at(-1);
    if (group && !isStart(column, group, columns.slice(index))) group.push(column);
    else groups.push([column]);
  }
  return groups;
}

function isEmptyColumn({ header, exampleText }: Column): boolean {
  return header === '' && exampleText === '';
}

function splitAtEmptyColumns(columns: Column[]): Column[][] {
  return splitColumns(columns, (column, group, remainingColumns) => {
    if (!isEmptyColumn(column)) return false;
    const endIndex = remainingColumns.findIndex((next, index) => index > 0 && isEmptyColumn(next));
    const nextBlock = remainingColumns.slice(1, endIndex === -1 ? undefined : endIndex);
    return nextBlock.some(isDateCandidate) && canBeTable(group) && canBeTable(remainingColumns);
  });
}

function getPart(column: Column): ColumnRole | 'reading' {
  return isReadingColumn(column) ? 'reading' : column.role;
}

function hasDateAndReading(columns: Column[]): boolean {
  return findColumn(columns, 'date') !== undefined && columns.some(isReadingColumn);
}

/** Tables that touch each start as the first one does: with a date, a time or a reading. */
function splitTouchingTables(columns: Column[]): Column[][] {
  const parts = columns.map(getPart).filter((part) => ['date', 'time', 'reading'].includes(part));
  // With readings on both sides of the dates, the order of the columns doesn't determine the tables.
  if (parts[0] === 'reading' && parts.at(-1) === 'reading') return [columns];

  return splitColumns(
    columns,
    (column, group, remainingColumns) =>
      getPart(column) === parts[0] &&
      hasDateAndReading(group) &&
      hasDateAndReading(remainingColumns),
  );
}

/** Returns the columns of each of the tables that stand side by side. Most files have one. */
export function groupColumns(columns: Column[]): Column[][] {
  return splitAtEmptyColumns(columns).flatMap(splitTouchingTables);
}

/**
 * Returns the column of `role` that belongs to `readingColumn`. That is the one for the same part of
 * the day, or else the nearest one on the side on which the group's first reading has its own.
 */
export function findRelatedColumn(
  group: Column[],
  readingColumn: Column,
  role: ColumnRole,
): Column | undefined {
  const candidates = filterColumns(group, role);
  const samePeriodColumns = candidates.filter(
    ({ dayPeriod }) => dayPeriod && dayPeriod === readingColumn.dayPeriod,
  );
  if (samePeriodColumns.length === 1) return samePeriodColumns[0];

  const firstIndex = group.find((column) => column.role === role || isReadingColumn(column))?.index;
  return candidates[0]?.index === firstIndex
    ? candidates.findLast(({ index }) => index < readingColumn.index)
    : (candidates.find(({ index }) => index > readingColumn.index) ?? candidates.at(-1));
}
