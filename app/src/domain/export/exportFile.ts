import { z } from 'zod';

import { isTombstone, timestampSchema } from '../records/record';
import type { RecordSet } from '../records/recordSet';
import { visitDetailsSchema, type VisitDetails } from '../reports/reportOptions';
import { parseInChunks, stringifyInChunks } from './jsonChunks';

const EXPORT_FORMAT = 'sorrel-export';
const EXPORT_VERSION = 1;
export const MAX_IMPORT_BYTE_COUNT = 64 * 1024 * 1024;

/** What a decoder yields for bytes that are not UTF-8. An export holds it only as an escape. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** A file that fails to parse is a damaged export, not a foreign file, if it starts like this. */
const EXPORT_START_PATTERN = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${EXPORT_FORMAT}"`);

export type ImportErrorCode = 'tooLarge' | 'unreadable' | 'foreign' | 'damaged' | 'newerFormat';

/** A refusal of a file, before anything is written. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ImportError';
    this.code = code;
  }
}

const headerSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.unknown().optional(),
});
const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: timestampSchema,
  visitDetails: visitDetailsSchema,
  /** The record set store validates it. */
  records: z.unknown(),
});
export type ExportFile = z.infer<typeof exportFileSchema>;

/** An export holds no deletions and an import applies none, so an import never removes a record. */
export function removeTombstones({ formatVersion, collections }: RecordSet): RecordSet {
  const collectionEntries = Object.entries(collections).map(([name, partitions]) => {
    const partitionEntries = Object.entries(partitions)
      .map(
        ([partition, entries]) =>
          [partition, entries.filter((entry) => !isTombstone(entry))] as const,
      )
      .filter(([, records]) => records.length > 0);
    return [name, Object.fromEntries(partitionEntries)] as const;
  });
  return { formatVersion, collections: Object.fromEntries(collectionEntries) };
}

/** Yields the file's text in chunks of at most one partition. */
export function* formatExportFile(
  recordSet: RecordSet,
  visitDetails: VisitDetails,
  now: Date,
): Generator<string> {
  const file: ExportFile = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    visitDetails,
    records: removeTombstones(recordSet),
  };
  for (const chunk of stringifyInChunks(file)) {
    yield chunk.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
  }
}

/** Validates everything but `records`. Rejects with an ImportError. */
export async function parseExportFile(
  text: string,
  completeStep: (fraction: number) => Promise<void>,
): Promise<ExportFile> {
  // `trimStart` also removes a byte order mark.
  const value = await parseInChunks(text.trimStart(), completeStep).catch((cause: unknown) => {
    const code = EXPORT_START_PATTERN.test(text) ? 'damaged' : 'foreign';
    throw new ImportError(code, 'The file is not valid JSON', { cause });
  });
  const { data: header } = headerSchema.safeParse(value);
  if (!header) throw new ImportError('foreign', `format is not "${EXPORT_FORMAT}"`);
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new ImportError('damaged', 'The file is not valid UTF-8');
  }
  if (typeof header.version === 'number' && header.version > EXPORT_VERSION) {
    throw new ImportError('newerFormat', `version ${header.version} exceeds ${EXPORT_VERSION}`);
  }
  const { data: file, error } = exportFileSchema.safeParse(value);
  if (!file) throw new ImportError('damaged', 'The file violates its schema', { cause: error });
  return file;
}
