import { getCell, type Row } from './cells';
import { findColumn, isReadingColumn, type Column } from './columns';
import { parseDateCell, type DateOrder } from './dateCells';
import { hasShiftedCells } from './decimalCommas';
import { isHeaderRow } from './headerRows';
import { parseHeader, SUMMARY_LABEL_PATTERN } from './headers';
import { describeInvalidDate } from './readingTime';
import type { Table } from './table';

export interface RowClassifierOptions {
  table: Table;
  columns: Column[];
  dateOrder: DateOrder;
  personName: string | undefined;
}

type RowClassification =
  { type: 'readings' | 'repeatedHeader' } | { type: 'rejected'; reason: string };

function rejectRow(reason: string): RowClassification {
  return { type: 'rejected', reason };
}

/** A calculated or planned value is labelled in the row's first cell or its kind column. */
function hasSummaryLabel(row: Row, columns: Column[]): boolean {
  return [columns[0], findColumn(columns, 'kind')].some(
    (column) => column?.role !== 'note' && SUMMARY_LABEL_PATTERN.test(getCell(row, column?.index)),
  );
}

function isRepeatedHeader({ cells }: Row, { headerRows }: Table): boolean {
  return headerRows.some((headers) =>
    headers.every((header, index) => header.toLowerCase() === (cells[index] ?? '').toLowerCase()),
  );
}

/** `row` has no date. Unknown headers show as words in the readings' columns. */
function isStartOfOtherTable(row: Row, columns: Column[], isAfterEmptyRow: boolean): boolean {
  const isSummaryTitle = row.cells.filter(Boolean).length === 1 && hasSummaryLabel(row, columns);
  if (isSummaryTitle || isHeaderRow(row.cells)) return true;

  const readingTexts = columns
    .filter(isReadingColumn)
    .map(({ index }) => getCell(row, index))
    .filter(Boolean);
  const hasOnlyWords =
    readingTexts.length > 0 && readingTexts.every((text) => /^[^\d#]/.test(text));
  const hasDateHeader =
    parseHeader(getCell(row, findColumn(columns, 'date')?.index)).role === 'date';
  return hasOnlyWords && (hasDateHeader || isAfterEmptyRow);
}

/** Returns a function to call with each row in order. It tells whether the row's readings count. */
export function createRowClassifier({
  table,
  columns,
  dateOrder,
  personName,
}: RowClassifierOptions): (row: Row, hasReadings: boolean) => RowClassification {
  const dateColumn = findColumn(columns, 'date');
  const personColumn = findColumn(columns, 'person');
  let isInOtherTable = false;
  let previousRowNumber = Infinity;

  return (row, hasReadings) => {
    const isAfterEmptyRow = row.rowNumber > previousRowNumber + 1;
    previousRowNumber = row.rowNumber;
    const dateText = getCell(row, dateColumn?.index);
    const hasDate = parseDateCell(dateText, dateOrder) !== null;
    if (!hasDate && isRepeatedHeader(row, table)) {
      isInOtherTable = false;
      return { type: 'repeatedHeader' };
    }

    isInOtherTable ||= !hasDate && isStartOfOtherTable(row, columns, isAfterEmptyRow);
    if (isInOtherTable)
      return rejectRow('This is part of a second table. Save that table as its own file.');
    if (hasShiftedCells(row, columns, table.delimiter))
      return rejectRow('It has more values than there are columns. Check for an extra comma.');
    if (
      personColumn &&
      personName &&
      getCell(row, personColumn.index).toLowerCase() !== personName.toLowerCase()
    )
      return rejectRow('It doesn’t have the name that you chose.');
    if (hasSummaryLabel(row, columns))
      return rejectRow('It’s a total, an average or a goal, not a reading.');
    if (hasReadings) return { type: 'readings' };
    return rejectRow(
      hasDate ? 'It has no reading that Sorrel tracks.' : describeInvalidDate(dateText),
    );
  };
}
