import { parseChunked } from '@discoveryjs/json-ext';

const CHUNK_LENGTH = 65_536;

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

/** `JSON.parse` that awaits `completeStep` after each chunk, with the parsed fraction of `text`. */
export async function parseInChunks(
  text: string,
  completeStep: (fraction: number) => Promise<void>,
): Promise<unknown> {
  async function* splitText(): AsyncGenerator<string> {
    for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
      yield text.slice(offset, offset + CHUNK_LENGTH);
      await completeStep(Math.min(1, (offset + CHUNK_LENGTH) / text.length));
    }
  }

  // Without onRootValue, parseChunked resolves to a partial value for a text that is truncated
  // after a bracket.
  const rootValues: unknown[] = [];
  await parseChunked(splitText, { onRootValue: (value) => rootValues.push(value) });
  if (rootValues.length !== 1) throw new SyntaxError('text is not one complete JSON value');
  return rootValues[0];
}
