import { z } from 'zod';

import {
  getNextUpdatedAt,
  isTombstone,
  tombstoneSchema,
  type Draft,
  type SyncedRecord,
  type Tombstone,
} from '@/domain/records/record';

import { readJson, type StorageContext } from './storageContext';

const pendingMoveSchema = z.object({
  id: z.string(),
  sourcePartition: z.string(),
  targetPartition: z.string(),
});
type PendingMove = z.infer<typeof pendingMoveSchema>;

/** The records of one collection, stored as one JSON array per partition. */
export interface PartitionTable<T extends SyncedRecord> {
  /** Returns the partition names in ascending order. */
  listPartitions(): string[];
  /** Returns the partition's records, without tombstones. */
  listRecords(partition: string): T[];
  /** Inserts or replaces a record. `sourcePartition` is where it is stored now. */
  saveRecord(draft: Draft<T>, partition: string, sourcePartition?: string): T;
  /** Inserts or replaces records in one write. */
  saveRecords(drafts: Draft<T>[], partition: string): void;
  /** Replaces a record with a tombstone. Does nothing if the partition has no such record. */
  removeRecord(id: string, partition: string): void;
}

export function createPartitionTable<T extends SyncedRecord>(
  context: StorageContext,
  { name, schema, onChange }: { name: string; schema: z.ZodType<T>; onChange(): void },
): PartitionTable<T> {
  type Entry = T | Tombstone;
  const partitionSchema: z.ZodType<Entry[]> = z.array(z.union([schema, tombstoneSchema]));
  const keyPrefix = `records/${name}/`;
  const pendingMoveKey = `pendingMoves/${name}`;
  const entriesByPartition = new Map<string, Entry[]>();
  let partitionNames: string[] | undefined;

  context.addResetListener(() => {
    entriesByPartition.clear();
    partitionNames = undefined;
    onChange();
  });

  function readEntries(partition: string): Entry[] {
    const entries =
      entriesByPartition.get(partition) ??
      readJson(context.getStore(), keyPrefix + partition, partitionSchema) ??
      [];
    entriesByPartition.set(partition, entries);
    return entries;
  }

  function writeEntries(partition: string, entries: Entry[]): void {
    context.getStore().set(keyPrefix + partition, JSON.stringify(entries));
    entriesByPartition.set(partition, entries);
    if (!partitionNames?.includes(partition)) partitionNames = undefined;
  }

  function findEntry(id: string, partition: string): Entry | undefined {
    return readEntries(partition).find((entry) => entry.id === id);
  }

  /** Replaces the entries that have the same id in place, and appends the others. */
  function upsertEntries(partition: string, changedEntries: Entry[]): void {
    const entries = [...readEntries(partition)];
    for (const entry of changedEntries) {
      const index = entries.findIndex(({ id }) => id === entry.id);
      entries[index === -1 ? entries.length : index] = entry;
    }
    writeEntries(partition, entries);
    onChange();
  }

  function createRecord(draft: Draft<T>, partition: string): T {
    const previousEntry = draft.id === undefined ? undefined : findEntry(draft.id, partition);
    const updatedAt = getNextUpdatedAt(context.clock.getNow(), previousEntry?.updatedAt);
    return schema.parse({ ...draft, id: draft.id ?? context.createId(), updatedAt });
  }

  // A move takes two partition writes, the target first. The pending move marks the source copy as
  // stale between them, so that a read of the source partition alone does not return it.

  function readPendingMove(): PendingMove | undefined {
    return readJson(context.getStore(), pendingMoveKey, pendingMoveSchema);
  }

  function listCurrentEntries(partition: string): Entry[] {
    const move = readPendingMove();
    const entries = readEntries(partition);
    return move?.sourcePartition === partition && findEntry(move.id, move.targetPartition)
      ? entries.filter(({ id }) => id !== move.id)
      : entries;
  }

  function completePendingMove(): void {
    const move = readPendingMove();
    if (!move) return;
    writeEntries(move.sourcePartition, listCurrentEntries(move.sourcePartition));
    context.getStore().remove(pendingMoveKey);
  }

  return {
    listPartitions() {
      partitionNames ??= context
        .getStore()
        .getAllKeys()
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length))
        .sort();
      return partitionNames;
    },

    listRecords(partition) {
      return listCurrentEntries(partition).filter((entry): entry is T => !isTombstone(entry));
    },

    saveRecord(draft, partition, sourcePartition = partition) {
      completePendingMove();
      const record = createRecord(draft, sourcePartition);
      if (sourcePartition !== partition) {
        const move: PendingMove = { id: record.id, sourcePartition, targetPartition: partition };
        context.getStore().set(pendingMoveKey, JSON.stringify(move));
      }
      upsertEntries(partition, [record]);
      completePendingMove();
      return record;
    },

    saveRecords(drafts, partition) {
      completePendingMove();
      upsertEntries(
        partition,
        drafts.map((draft) => createRecord(draft, partition)),
      );
    },

    removeRecord(id, partition) {
      completePendingMove();
      const entry = findEntry(id, partition);
      if (!entry || isTombstone(entry)) return;
      const updatedAt = getNextUpdatedAt(context.clock.getNow(), entry.updatedAt);
      upsertEntries(partition, [{ id, updatedAt, isDeleted: true }]);
    },
  };
}
