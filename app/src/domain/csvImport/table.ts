import { getCell, type Row } from './cells';
import { CsvImportError, MAX_CSV_COLUMN_COUNT, MAX_CSV_ROW_COUNT } from './csvImportError';
import { findHeaderRows, isDataRow, mergeHeaderRows, type HeaderRows } from './headerRows';
import { splitRows, type SplitRow } from './splitRows';
import type { Steps } from './steps';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
/** With a wrong delimiter, a quotation mark can make the whole file one row. */
const HEADER_SEARCH_LENGTH = 64 * 1024;
const ROWS_PER_STEP = 50;

export interface Table {
  delimiter: string;
  /** As the file has them. */
  headerRows: string[][];
  /** One per column. Empty strings if the file has no header row. */
  headers: string[];
  /** The first value in each column, by column index. */
  exampleTexts: Record<number, string>;
  /** The rows below the header that are not empty. */
  rows: Row[];
  /** The rows above the header that have a date and a value. */
  precedingRows: Row[];
}

function listFirstRows(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  for (const { cells, rowNumber } of splitRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)) {
    rows.push(cells.slice(0, MAX_CSV_COLUMN_COUNT));
    if (rowNumber === HEADER_SEARCH_ROW_COUNT) break;
  }
  return rows;
}

/** Papa Parse's own delimiter detection is misled by title rows and decimal commas. */
function findTableStart(text: string): HeaderRows & { delimiter: string } {
  const [start] = DELIMITERS.flatMap((delimiter) => {
    const headerRows = findHeaderRows(listFirstRows(text, delimiter));
    return headerRows ? { ...headerRows, delimiter } : [];
  }).sort((first, second) => second.score - first.score);
  if (!start) throw new CsvImportError('noTable', 'text has no header row and no dated row');
  return start;
}

/** A spreadsheet can pad every row with thousands of empty cells, which this removes. */
function validateRow({ rowNumber, cells, hasInvalidQuotes }: SplitRow): Row {
  if (hasInvalidQuotes)
    throw new CsvImportError('invalidQuotes', 'A quotation mark is unbalanced', { rowNumber });
  if (cells.slice(MAX_CSV_COLUMN_COUNT).some(Boolean))
    throw new CsvImportError('tooManyColumns', `text has over ${MAX_CSV_COLUMN_COUNT} columns`);
  return { rowNumber, cells: cells.slice(0, MAX_CSV_COLUMN_COUNT) };
}

export function* parseTable(fileText: string): Steps<Table> {
  // Files that were concatenated have a byte-order mark each.
  const text = fileText.replace(/\r\n?/g, '\n').replace(/\uFEFF/g, '');
  const { delimiter, headerRows, firstDataIndex } = findTableStart(text);

  const rows: Row[] = [];
  const precedingRows: Row[] = [];
  const exampleTexts: Record<number, string> = {};
  for (const splitRow of splitRows(text, delimiter)) {
    const row = validateRow(splitRow);
    if (row.rowNumber % ROWS_PER_STEP === 0) yield splitRow.endIndex / text.length;
    if (row.rowNumber <= firstDataIndex) {
      if (isDataRow(row.cells)) precedingRows.push(row);
    } else if (row.cells.some(Boolean)) {
      rows.push(row);
      for (const index of row.cells.keys()) exampleTexts[index] ||= getCell(row, index);
    }
    if (rows.length > MAX_CSV_ROW_COUNT)
      throw new CsvImportError('tooManyRows', `text has over ${MAX_CSV_ROW_COUNT} rows`);
  }

  const [firstRow] = rows;
  if (!firstRow) throw new CsvImportError('noTable', 'text has no row below its header');
  const headers =
    headerRows.length > 0 ? mergeHeaderRows(headerRows) : firstRow.cells.map(() => '');
  return { delimiter, headerRows, headers, exampleTexts, rows, precedingRows };
}
