import { isPlaceholder } from './cells';
import { isDateCell } from './dateCells';
import { parseHeader, parseUnitId, ROLE_KINDS, SUMMARY_LABEL_PATTERN } from './headers';

const MINIMUM_HEADER_ROLE_COUNT = 2;

export interface HeaderRows {
  /** One row, two rows for a header with groups or units, or none. */
  headerRows: string[][];
  firstDataIndex: number;
  /** The number of recognized roles, with the date counted twice, or 1 if the user must assign the columns. */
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

/** A row with a single cell in the first column is a title. */
function isLabelRow(cells: string[]): boolean {
  return (
    cells.slice(1).some(Boolean) && !cells.some((cell) => /^\d/.test(cell) || isDateCell(cell))
  );
}

function isReadingHeader(cell: string): boolean {
  return ROLE_KINDS[parseHeader(cell).role] !== undefined;
}

function isDateHeader(cell: string): boolean {
  return parseHeader(cell).role === 'date';
}

/** Returns true for a role, a unit, a part of the day, or a word such as "Goal". */
function isKnownLabel(text: string): boolean {
  const { role, dayPeriod } = parseHeader(text);
  return (
    role !== 'ignored' ||
    Boolean(dayPeriod ?? parseUnitId(text)) ||
    SUMMARY_LABEL_PATTERN.test(text)
  );
}

/** A centred title is one phrase, in any column. */
function isTitleRow(cells: string[]): boolean {
  const [text = '', ...otherTexts] = cells.filter(Boolean);
  return otherTexts.length === 0 && text.includes(' ') && !isKnownLabel(text);
}

/** Returns true if `cells` put units or names, such as "kg" or "Sys", below readings' headers. */
function isSubheaderRow(cells: string[], headers: string[]): boolean {
  const labels = cells.filter(
    (cell, index) => !isPlaceholder(cell) && isReadingHeader(headers[index] ?? ''),
  );
  // Unknown words under both the date and the readings are an invalid row.
  const isInvalidRow =
    headers.some((header, index) => cells[index] && isDateHeader(header)) &&
    !labels.some(isKnownLabel);
  return isLabelRow(cells) && labels.length > 0 && !isInvalidRow;
}

/** Returns true if `cells` label readings' columns, or name a column that has no header. */
function isGroupRow(cells: string[], headers: string[]): boolean {
  // A preamble such as "Name,Anna" starts in the first column.
  const canBePreamble = cells[0] !== '' || isTitleRow(cells);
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
  // A title such as "Weight, pulse" names as many, but no date.
  const scores = rows
    .slice(firstIndex, Math.max(dataIndex, firstIndex + 1))
    .map((cells) => countHeaderRoles(cells) + Number(cells.some(isDateHeader)));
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
