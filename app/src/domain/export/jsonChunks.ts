import { parseChunked } from '@discoveryjs/json-ext';

const MIN_CHUNK_LENGTH = 65_536;

/** Yields the text of `JSON.stringify(value)`, each array as one chunk. No field may be undefined. */
export function* stringifyInChunks(value: unknown): Generator<string> {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    yield JSON.stringify(value);
    return;
  }
  yield '{';
  for (const [index, [key, field]] of Object.entries(value).entries()) {
    yield `${index > 0 ? ',' : ''}${JSON.stringify(key)}:`;
    yield* stringifyInChunks(field);
  }
  yield '}';
}

/**
 * A chunk ends with a brace, never inside a number: parseChunked drops a chunk's leading whitespace,
 * and would read a damaged `8 0` as 80.
 */
function findChunkEnd(text: string, start: number): number {
  const braceIndex = text.indexOf('}', start + MIN_CHUNK_LENGTH - 1);
  return braceIndex === -1 ? text.length : braceIndex + 1;
}

/** `JSON.parse` that awaits `completeStep` after each chunk, with the parsed fraction of `text`. */
export async function parseInChunks(
  text: string,
  completeStep: (fraction: number) => Promise<void>,
): Promise<unknown> {
  async function* splitText(): AsyncGenerator<string> {
    let start = 0;
    while (start < text.length) {
      const end = findChunkEnd(text, start);
      yield text.slice(start, end);
      await completeStep(end / text.length);
      start = end;
    }
  }

  // Without onRootValue, parseChunked resolves to a partial value for a text that is truncated
  // after a bracket.
  const rootValues: unknown[] = [];
  await parseChunked(splitText, { onRootValue: (value) => rootValues.push(value) });
  if (rootValues.length !== 1) throw new SyntaxError('text is not one complete JSON value');
  return rootValues[0];
}
