import { Gunzip, Gzip, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { concatenateBytes } from '@/domain/backup/bytes';
import type { RecordSet } from '@/domain/records/recordSet';
import type { ProgressOptions } from '@/storage/progress';
import { createTimeSlicer } from '@/storage/timeSlicer';

// The payload is gzipped JSON Lines: the format version, then one line per partition. No step
// handles more than a line or a chunk, so a record set of any size never blocks the UI.

const NEWLINE_BYTE = 0x0a;
const COMPRESSION_LEVEL = 1;
const INPUT_CHUNK_LENGTH = 16_384;
/** Uncompressed. Ten years of daily use take about 14 MB. */
const MAX_BYTE_COUNT = 256 * 1024 * 1024;

const firstLineSchema = z.object({ formatVersion: z.unknown() });
const partitionLineSchema = z.object({
  collection: z.string(),
  partition: z.string(),
  entries: z.unknown(),
});

/** Returns a function that adds to a total, and throws once that exceeds MAX_BYTE_COUNT. */
function createByteCounter(): (bytes: Uint8Array) => void {
  let byteCount = 0;
  return function countBytes({ length }) {
    byteCount += length;
    if (byteCount > MAX_BYTE_COUNT) {
      throw new RangeError(`The uncompressed payload exceeds ${MAX_BYTE_COUNT} bytes`);
    }
  };
}

/** Rejects if `decodePayload` would refuse the result as too large. */
export async function encodePayload(
  { formatVersion, collections }: RecordSet,
  { onProgress }: ProgressOptions = {},
): Promise<Uint8Array> {
  const partitionLines = Object.entries(collections).flatMap(([collection, partitions]) =>
    Object.entries(partitions).map(([partition, entries]) => ({ collection, partition, entries })),
  );
  const lines = [{ formatVersion }, ...partitionLines];
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: COMPRESSION_LEVEL, mtime: 0 }, (chunk) => chunks.push(chunk));
  const countBytes = createByteCounter();
  const yieldIfDue = createTimeSlicer();

  for (const [index, line] of lines.entries()) {
    const bytes = strToU8(`${JSON.stringify(line)}\n`);
    countBytes(bytes);
    for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_LENGTH) {
      gzip.push(bytes.subarray(offset, offset + INPUT_CHUNK_LENGTH));
      await yieldIfDue();
    }
    onProgress?.((index + 1) / lines.length);
  }
  gzip.push(new Uint8Array(0), true);
  return concatenateBytes(chunks);
}

/** Decompresses `payload`, and calls `onLine` with the JSON value of each line. */
async function readLines(
  payload: Uint8Array,
  onLine: (value: unknown) => void,
  { onProgress }: ProgressOptions = {},
): Promise<void> {
  const countBytes = createByteCounter();
  let lineParts: Uint8Array[] = [];
  const gunzip = new Gunzip((chunk) => {
    countBytes(chunk);
    let remainder = chunk;
    let lineEnd = remainder.indexOf(NEWLINE_BYTE);
    while (lineEnd !== -1) {
      const line = concatenateBytes([...lineParts, remainder.subarray(0, lineEnd)]);
      onLine(JSON.parse(strFromU8(line)));
      lineParts = [];
      remainder = remainder.subarray(lineEnd + 1);
      lineEnd = remainder.indexOf(NEWLINE_BYTE);
    }
    if (remainder.length > 0) lineParts.push(remainder);
  });
  const yieldIfDue = createTimeSlicer();

  for (let offset = 0; offset < payload.length; offset += INPUT_CHUNK_LENGTH) {
    const end = Math.min(payload.length, offset + INPUT_CHUNK_LENGTH);
    gunzip.push(payload.subarray(offset, end), end === payload.length);
    onProgress?.(end / payload.length);
    await yieldIfDue();
  }
  if (lineParts.length > 0) throw new SyntaxError('The last line has no newline');
}

/** Returns a record set that is not yet validated. Rejects if `payload` is malformed or too large. */
export async function decodePayload(
  payload: Uint8Array,
  options?: ProgressOptions,
): Promise<unknown> {
  let firstLine: z.infer<typeof firstLineSchema> | undefined;
  const partitionsByCollection = new Map<string, Map<string, unknown>>();

  function addLine(value: unknown): void {
    if (!firstLine) {
      firstLine = firstLineSchema.parse(value);
      return;
    }
    const { collection, partition, entries } = partitionLineSchema.parse(value);
    const partitions = partitionsByCollection.get(collection) ?? new Map<string, unknown>();
    if (partitions.has(partition)) {
      throw new SyntaxError(`Partition "${partition}" of collection "${collection}" is repeated`);
    }
    partitionsByCollection.set(collection, partitions.set(partition, entries));
  }

  await readLines(payload, addLine, options);
  const collections = Object.fromEntries(
    [...partitionsByCollection].map(([name, partitions]) => [name, Object.fromEntries(partitions)]),
  );
  return { ...firstLine, collections };
}
