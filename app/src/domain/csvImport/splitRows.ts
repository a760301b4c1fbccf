import Papa from 'papaparse';

import type { Row } from './cells';

const CHUNK_LENGTH = 8 * 1024;

export interface SplitRow extends Row {
  /** The index in the text after the row. */
  endIndex: number;
  /** An unbalanced quotation mark merges the following rows into one cell. */
  hasInvalidQuotes: boolean;
}

function parseChunk(chunk: string, delimiter: string): Papa.ParseStepResult<string[]>[] {
  const results: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(chunk, { delimiter, newline: '\n', step: (result) => results.push(result) });
  return results;
}

/** Splits `text`, whose line breaks are "\n", one chunk at a time, so that a caller can pause. */
export function* splitRows(text: string, delimiter: string): Generator<SplitRow> {
  let rowNumber = 0;
  let startIndex = 0;
  let chunkLength = CHUNK_LENGTH;
  for (;;) {
    const isLastChunk = startIndex + chunkLength >= text.length;
    const results = parseChunk(text.slice(startIndex, startIndex + chunkLength), delimiter);
    // The chunk can end inside its last row, so the next chunk starts with that row.
    if (!isLastChunk) results.pop();

    for (const { data, errors, meta } of results) {
      rowNumber += 1;
      yield {
        rowNumber,
        cells: data.map((cell) => cell.trim()),
        endIndex: startIndex + meta.cursor,
        hasInvalidQuotes: errors.some(({ type }) => type === 'Quotes'),
      };
    }
    if (isLastChunk) return;
    startIndex += results.at(-1)?.meta.cursor ?? 0;
    chunkLength = results.length > 0 ? CHUNK_LENGTH : chunkLength * 2;
  }
}
