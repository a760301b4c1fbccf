import { Gunzip, Gzip, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { concatenateBytes } from '@/domain/backup/bytes';
import type { RecordSet } from '@/domain/records/recordSet';
import type { ProgressOptions } from '@/storage/recordSetStore';
import { createTimeSlicer } from '@/storage/timeSlicer';

// The payload is gzipped JSON Lines: the format version, then one line per partition. No step
// handles more than a line or a chunk, so a record set of any size never blocks the UI.

const NEWLINE_BYTE = 0x0a;
const COMPRESSION_LEVEL = 3;
const INPUT_CHUNK_LENGTH = 16_384;

const firstLineSchema = z.object({ formatVersion: z.unknown() });
const partitionLineSchema = z.object({
  collection: z.string(),
  partition: z.string(),
  entries: z.unknown(),
});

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
  const yieldIfDue = createTimeSlicer();

  for (const [index, line] of lines.entries()) {
    gzip.push(strToU8(`${JSON.stringify(line)}\n`), index === lines.length - 1);
    onProgress?.((index + 1) / lines.length);
    await yieldIfDue();
  }
  return concatenateBytes(chunks);
}

/** Returns a record set that is not yet validated. Rejects if `payload` is malformed. */
export async function decodePayload(
  payload: Uint8Array,
  { onProgress }: ProgressOptions = {},
): Promise<unknown> {
  const lines: unknown[] = [];
  let remainder: Uint8Array = new Uint8Array(0);
  const gunzip = new Gunzip((chunk) => {
    remainder = concatenateBytes([remainder, chunk]);
    let lineEnd = remainder.indexOf(NEWLINE_BYTE);
    while (lineEnd !== -1) {
      lines.push(JSON.parse(strFromU8(remainder.subarray(0, lineEnd))));
      remainder = remainder.subarray(lineEnd + 1);
      lineEnd = remainder.indexOf(NEWLINE_BYTE);
    }
  });
  const yieldIfDue = createTimeSlicer();

  for (let offset = 0; offset < payload.length; offset += INPUT_CHUNK_LENGTH) {
    const end = Math.min(payload.length, offset + INPUT_CHUNK_LENGTH);
    gunzip.push(payload.subarray(offset, end), end === payload.length);
    onProgress?.(end / payload.length);
    await yieldIfDue();
  }
  if (remainder.length > 0) throw new SyntaxError('The last line has no newline');

  const collections: Record<string, Record<string, unknown>> = {};
  for (const line of lines.slice(1)) {
    const { collection, partition, entries } = partitionLineSchema.parse(line);
    collections[collection] = { ...collections[collection], [partition]: entries };
  }
  return { formatVersion: firstLineSchema.parse(lines[0]).formatVersion, collections };
}
