import { z } from 'zod';

import type { LocalDate } from '@/domain/dates/localDate';
import { groupItems } from '@/domain/lists/groupItems';
import {
  EPOCH_UPDATED_AT,
  getNextUpdatedAt,
  isTombstone,
  tombstoneSchema,
  type Draft,
  type SyncedRecord,
  type Tombstone,
} from '@/domain/records/record';

import { createPartitionStore } from './partitionStore';
import type { StorageContext } from './storageContext';
import { createSyncedTable } from './syncedTable';

/** The local reads and writes of one collection. Creating it adds the collection to the record set. */
export interface PartitionTable<T extends SyncedRecord> {
  /** Returns the partition names in ascending order. */
  listPartitions(): string[];
  /** Returns the partition's records, without tombstones, in the order of `compareRecords`. */
  listRecords(partition: string): readonly T[];
  /** Returns the dates that have a record. */
  listDates(partition: string): ReadonlySet<LocalDate>;
  findRecord(id: string, partition: string): T | undefined;
  /** Inserts or replaces a record. `sourcePartition` is where the caller last saw it. */
  saveRecord(draft: Draft<T>, partition: string, sourcePartition?: string): T;
  /** Inserts or replaces records in one write. */
  saveRecords(drafts: Draft<T>[], partition: string): void;
  /** Inserts the drafts whose id no partition holds, as a record or a tombstone. Returns their count. */
  insertMissingRecords(drafts: (Draft<T> & { id: string })[]): number;
  /** Replaces a record with a tombstone. Does nothing if there is no such record. */
  removeRecord(id: string, partition: string): void;
}

interface PartitionTableOptions<T> {
  name: string;
  schema: z.ZodType<T>;
  /** Matches every valid partition name. */
  partitionPattern: RegExp;
  getPartition(record: T): string;
  /** The default is insertion order. */
  compareRecords?(first: T, second: T): number;
  onBeforeWrite?(partition: string): void;
  onChange(): void;
}

export function createPartitionTable<T extends SyncedRecord>(
  context: StorageContext,
  {
    name,
    schema,
    partitionPattern,
    getPartition,
    compareRecords,
    onBeforeWrite,
    onChange,
  }: PartitionTableOptions<T>,
): PartitionTable<T> {
  const entrySchema: z.ZodType<T | Tombstone> = z.union([schema, tombstoneSchema]);
  const store = createPartitionStore(context, { name, entrySchema, onBeforeWrite });
  const recordsByEntries = new WeakMap<readonly SyncedRecord[], readonly T[]>();
  context.addResetListener(onChange);
  context.syncedTables.set(
    name,
    createSyncedTable<T>({ store, entrySchema, partitionPattern, getPartition, onChange }),
  );

  function createRecord(draft: Draft<T>, previousEntry: SyncedRecord | undefined): T {
    const updatedAt = getNextUpdatedAt(context.clock.getNow(), previousEntry?.updatedAt);
    return schema.parse({ ...draft, id: draft.id ?? context.createId(), updatedAt });
  }

  function selectRecords(entries: readonly (T | Tombstone)[]): readonly T[] {
    const records = entries.filter((entry): entry is T => !isTombstone(entry));
    if (compareRecords) records.sort(compareRecords);
    recordsByEntries.set(entries, records);
    return records;
  }

  function omitStoredRecords(records: T[], partitions: Iterable<string>): T[] {
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const partition of partitions) {
      if (recordsById.size === 0) break;
      for (const { id } of store.listEntries(partition)) recordsById.delete(id);
    }
    return [...recordsById.values()];
  }

  return {
    listPartitions: store.listPartitions,
    listDates: store.listDates,

    listRecords(partition) {
      const entries = store.listEntries(partition);
      return recordsByEntries.get(entries) ?? selectRecords(entries);
    },

    findRecord(id, partition) {
      const entry = store.locateEntry(id, partition)?.entry;
      return entry === undefined || isTombstone(entry) ? undefined : entry;
    },

    saveRecord(draft, partition, sourcePartition = partition) {
      const previous =
        draft.id === undefined ? undefined : store.locateEntry(draft.id, sourcePartition);
      const record = createRecord(draft, previous?.entry);
      try {
        if (previous && previous.partition !== partition) {
          store.moveEntry(record, previous.partition, partition);
        } else {
          store.upsertEntries(partition, [record]);
        }
      } finally {
        // A move that fails after its first partition write has already taken effect.
        onChange();
      }
      return record;
    },

    saveRecords(drafts, partition) {
      const entriesById = new Map(store.listEntries(partition).map((entry) => [entry.id, entry]));
      const records = drafts.map((draft) =>
        createRecord(draft, draft.id === undefined ? undefined : entriesById.get(draft.id)),
      );
      store.upsertEntries(partition, records);
      onChange();
    },

    insertMissingRecords(drafts) {
      const records = drafts.map((draft) =>
        schema.parse({ ...draft, updatedAt: EPOCH_UPDATED_AT }),
      );
      // The records' own partitions come first, so that a repeated insert reads no other.
      const partitions = new Set([...records.map(getPartition), ...store.listPartitions()]);
      const missingRecords = omitStoredRecords(records, partitions);
      try {
        for (const [partition, group] of groupItems(missingRecords, getPartition)) {
          store.upsertEntries(partition, group);
        }
      } finally {
        if (missingRecords.length > 0) onChange();
      }
      return missingRecords.length;
    },

    removeRecord(id, partition) {
      const current = store.locateEntry(id, partition);
      if (!current || isTombstone(current.entry)) return;
      const updatedAt = getNextUpdatedAt(context.clock.getNow(), current.entry.updatedAt);
      store.upsertEntries(current.partition, [{ id, updatedAt, isDeleted: true }]);
      onChange();
    },
  };
}
