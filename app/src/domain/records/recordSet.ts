import { compareIsoStrings, isTombstone, type SyncedRecord } from './record';

/** A collection's records and tombstones by partition: a month as YYYY-MM, or "all". */
export type PartitionedEntries = Record<string, readonly SyncedRecord[]>;

/** Every synced record and tombstone of a device. It is plain JSON. */
export interface RecordSet {
  formatVersion: number;
  /** By collection name. */
  collections: Record<string, PartitionedEntries>;
}

export type RecordSetErrorCode =
  /** A later release of the app wrote the record set. */
  | 'newerFormat'
  /** The value is not a record set, or one of its records violates its schema. */
  | 'invalid';

export class RecordSetError extends Error {
  readonly code: RecordSetErrorCode;

  constructor(code: RecordSetErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RecordSetError';
    this.code = code;
  }
}

/** A record or tombstone, and where it is stored. */
export interface LocatedEntry<Entry extends SyncedRecord = SyncedRecord> {
  entry: Entry;
  partition: string;
}

function sortKeys(_: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

function compareContent(first: SyncedRecord, second: SyncedRecord): number {
  // Nearly every tie is a record against its own copy, which needs no sorted keys.
  if (first === second || JSON.stringify(first) === JSON.stringify(second)) return 0;
  const firstText = JSON.stringify(first, sortKeys);
  const secondText = JSON.stringify(second, sortKeys);
  if (firstText === secondText) return 0;
  return firstText < secondText ? -1 : 1;
}

/**
 * Returns whether `candidate` wins over `current`, which has the same id. The later `updatedAt`
 * wins. On a tie a record wins over a tombstone, and then the content decides, so that every device
 * picks the same entry.
 */
export function supersedesEntry(
  candidate: LocatedEntry,
  current: LocatedEntry | undefined,
): boolean {
  if (current === undefined) return true;
  const order =
    compareIsoStrings(candidate.entry.updatedAt, current.entry.updatedAt) ||
    Number(isTombstone(current.entry)) - Number(isTombstone(candidate.entry)) ||
    compareIsoStrings(candidate.partition, current.partition) ||
    compareContent(candidate.entry, current.entry);
  return order > 0;
}

export function indexEntriesById(partitions: PartitionedEntries): Map<string, LocatedEntry> {
  const entriesById = new Map<string, LocatedEntry>();
  for (const [partition, entries] of Object.entries(partitions)) {
    for (const entry of entries) entriesById.set(entry.id, { entry, partition });
  }
  return entriesById;
}

/** Returns the number of records, without tombstones. */
export function countRecords({ collections }: RecordSet): number {
  return Object.values(collections)
    .flatMap((partitions) => Object.values(partitions))
    .reduce((count, entries) => count + entries.filter((entry) => !isTombstone(entry)).length, 0);
}
