/** No date, time, value or known header is longer. It bounds the work of every pattern. */
export const MAX_PARSED_CELL_LENGTH = 80;
const MAX_DISPLAYED_CELL_LENGTH = 40;
const PLACEHOLDER_PATTERN = /^([-–—]*|n\/?a|#n\/a|null|nan)$/i;

export interface Row {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export function isPlaceholder(cell: string): boolean {
  return cell.length <= MAX_PARSED_CELL_LENGTH && PLACEHOLDER_PATTERN.test(cell);
}

/** Returns an empty string for an absent cell and for a placeholder such as "-" or "N/A". */
export function getCell({ cells }: Row, columnIndex: number | undefined): string {
  const cell = columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
  return isPlaceholder(cell) ? '' : cell;
}

export function truncateCell(text: string): string {
  return text.length > MAX_DISPLAYED_CELL_LENGTH
    ? `${text.slice(0, MAX_DISPLAYED_CELL_LENGTH)}…`
    : text;
}

export function quoteCell(text: string): string {
  return `“${truncateCell(text)}”`;
}
