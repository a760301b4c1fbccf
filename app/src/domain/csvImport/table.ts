import Papa from 'papaparse';

import { CsvImportError, MAX_CSV_ROW_COUNT } from './csvImportError';
import { isDateCell } from './dateCells';
import { countHeaderRoles } from './headers';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const MINIMUM_HEADER_ROLE_COUNT = 2;
const BLANK_CELL_PATTERN = /^([-–—]*|n\/?a|#n\/a|null|nan)$/i;

export interface Row {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** Empty strings if the file has no header row. */
  headers: string[];
  /** The rows below the header that are not empty. */
  rows: Row[];
}

interface TableStart {
  delimiter: string;
  headers: string[];
  firstDataIndex: number;
  /** The number of recognized columns. */
  score: number;
}

/** Returns an empty string for an absent cell and for a placeholder such as "-" or "N/A". */
export function getCell({ cells }: Row, columnIndex: number | undefined): string {
  const cell = columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
  return BLANK_CELL_PATTERN.test(cell) ? '' : cell;
}

export function isHeaderRow(cells: string[]): boolean {
  return countHeaderRoles(cells) >= MINIMUM_HEADER_ROLE_COUNT && !cells.some(isDateCell);
}

function trimCells(cells: string[]): string[] {
  return cells.map((cell) => cell.trim());
}

function isDataRow(cells: string[]): boolean {
  return (
    cells.some(isDateCell) &&
    cells.filter((cell) => /^\d/.test(cell) || isDateCell(cell)).length >= 2
  );
}

function findTableStart(text: string, delimiter: string): TableStart | undefined {
  const rows = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
    trimCells,
  );
  const dataIndex = rows.findIndex(isDataRow);
  const headerIndex = rows.findIndex(isHeaderRow);
  const headers = rows[headerIndex];
  if (headers) {
    return {
      delimiter,
      headers,
      firstDataIndex: headerIndex + 1,
      score: countHeaderRoles(headers),
    };
  }

  // The headers are absent or unknown, so the user will assign the columns.
  const dataCells = rows[dataIndex];
  if (!dataCells) return undefined;
  const previousCells = rows.slice(0, dataIndex).findLast((cells) => cells.some(Boolean)) ?? [];
  const hasHeaders = previousCells.filter(Boolean).length > 1 && !previousCells.some(isDateCell);
  return {
    delimiter,
    headers: hasHeaders ? previousCells : dataCells.map(() => ''),
    firstDataIndex: dataIndex,
    score: 1,
  };
}

/** Parses row by row, so that it stops at the first row beyond MAX_CSV_ROW_COUNT. */
function parseRows(text: string, { delimiter, firstDataIndex }: TableStart): Row[] {
  const rows: Row[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      rowNumber += 1;
      // An unbalanced quotation mark merges the following rows into one cell.
      const quoteError = errors.find(({ type }) => type === 'Quotes');
      if (quoteError) throw new CsvImportError('invalidQuotes', quoteError.message, { rowNumber });

      const cells = trimCells(data);
      if (rowNumber > firstDataIndex && cells.some(Boolean)) rows.push({ rowNumber, cells });
      if (rows.length > MAX_CSV_ROW_COUNT)
        throw new CsvImportError('tooManyRows', `text has more than ${MAX_CSV_ROW_COUNT} rows`);
    },
  });
  return rows;
}

/** Papa Parse's own delimiter detection is misled by title rows and decimal commas. */
export function parseTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, '\n');
  const [start] = DELIMITERS.flatMap((delimiter) => findTableStart(text, delimiter) ?? []).sort(
    (first, second) => second.score - first.score,
  );
  if (!start) throw new CsvImportError('noTable', 'text has no header row and no dated row');

  const rows = parseRows(text, start);
  if (rows.length === 0) throw new CsvImportError('noTable', 'text has no row below its header');
  return { headers: start.headers, rows };
}
