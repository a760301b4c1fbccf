import { isDateCell } from './dateCells';
import { parseHeader, parseUnitId, ROLE_KINDS } from './headers';

const MINIMUM_HEADER_ROLE_COUNT = 2;

export interface HeaderRows {
  /** One row, two rows for a header with groups or units, or none. */
  headerRows: string[][];
  firstDataIndex: number;
  /** The number of recognized roles, or 1 if the user must assign the columns. */
  score: number;
}

function countHeaderRoles(cells: string[]): number {
  return new Set(cells.map((cell) => parseHeader(cell).role).filter((role) => role !== 'ignored'))
    .size;
}

export function isHeaderRow(cells: string[]): boolean {
  return countHeaderRoles(cells) >= MINIMUM_HEADER_ROLE_COUNT && !cells.some(isDateCell);
}

export function isDataRow(cells: string[]): boolean {
  return (
    cells.some(isDateCell) &&
    cells.filter((cell) => /^\d/.test(cell) || isDateCell(cell)).length >= 2
  );
}

/** A title has one cell, in the first column. */
function isLabelRow(cells: string[]): boolean {
  return (
    cells.slice(1).some(Boolean) && !cells.some((cell) => /^\d/.test(cell) || isDateCell(cell))
  );
}

function isReadingHeader(cell: string): boolean {
  return ROLE_KINDS[parseHeader(cell).role] !== undefined;
}

/** Returns true if `cells` put units or names, such as "kg" or "Sys", below readings' headers. */
function isSubheaderRow(cells: string[], headers: string[]): boolean {
  return (
    isLabelRow(cells) && headers.some((header, index) => cells[index] && isReadingHeader(header))
  );
}

/** Returns true if `cells` label readings' columns, or name a column that has no header. */
function isGroupRow(cells: string[], headers: string[]): boolean {
  // A preamble such as "Name,Anna" starts in the first column.
  const canBePreamble = cells[0] !== '';
  return (
    isLabelRow(cells) &&
    headers.some((header, index) => {
      if (header === '') return Boolean(cells[index]);
      const isRepeated = headers.indexOf(header) < index;
      return isReadingHeader(header) && (isRepeated || (!canBePreamble && cells[index]));
    })
  );
}

/** Returns one header per column. A merged cell of the upper row is saved only in its first column. */
export function mergeHeaderRows([upperCells = [], lowerCells]: string[][]): string[] {
  if (!lowerCells) return upperCells;
  let groupLabel = '';
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    const lowerCell = lowerCells[index] ?? '';
    groupLabel = upperCells[index] || (lowerCell && lowerCells[index - 1] ? groupLabel : '');
    const unitId = parseUnitId(lowerCell);
    const isRepeatedUnit = unitId !== undefined && unitId === parseHeader(groupLabel).unitId;
    return isRepeatedUnit ? groupLabel : `${groupLabel} ${lowerCell}`.trim();
  });
}

function findKnownHeaderRows(rows: string[][]): HeaderRows | undefined {
  const firstIndex = rows.findIndex(isHeaderRow);
  if (firstIndex === -1) return undefined;

  // A preamble such as "Weight unit,kg" can precede the header, which names more roles.
  const dataIndex = rows.findIndex((cells, index) => index > firstIndex && isDataRow(cells));
  const scores = rows.slice(firstIndex, Math.max(dataIndex, firstIndex + 1)).map(countHeaderRoles);
  const score = Math.max(...scores);
  const index = firstIndex + scores.indexOf(score);

  const [above = [], headers = [], below = []] = [rows[index - 1], rows[index], rows[index + 1]];
  if (isSubheaderRow(below, headers))
    return { headerRows: [headers, below], firstDataIndex: index + 2, score };
  const headerRows = isGroupRow(above, headers) ? [above, headers] : [headers];
  return { headerRows, firstDataIndex: index + 1, score };
}

function findUnknownHeaderRows(rows: string[][]): HeaderRows | undefined {
  const firstDataIndex = rows.findIndex(isDataRow);
  if (firstDataIndex === -1) return undefined;
  const cells = rows.slice(0, firstDataIndex).findLast((row) => row.some(Boolean)) ?? [];
  const hasHeaders = cells.filter(Boolean).length > 1 && !cells.some(isDateCell);
  return { headerRows: hasHeaders ? [cells] : [], firstDataIndex, score: 1 };
}

/** `rows` are the first rows of a file. Returns undefined if they have no header and no date. */
export function findHeaderRows(rows: string[][]): HeaderRows | undefined {
  return findKnownHeaderRows(rows) ?? findUnknownHeaderRows(rows);
}
