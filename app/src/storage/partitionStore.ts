import { z } from 'zod';

import { localDateSchema, type LocalDate } from '@/domain/dates/localDate';
import type { SyncedRecord } from '@/domain/records/record';
import type { LocatedEntry } from '@/domain/records/recordSet';

import { readJson, type StorageContext } from './storageContext';

const pendingMoveSchema = z.object({
  id: z.string(),
  sourcePartition: z.string(),
  targetPartition: z.string(),
});
type PendingMove = z.infer<typeof pendingMoveSchema>;

/** A tombstone has no `localDate`. */
function collectDates(entries: readonly object[]): Set<LocalDate> {
  const dates = new Set<LocalDate>();
  for (const entry of entries) if ('localDate' in entry) dates.add(entry.localDate as LocalDate);
  return dates;
}

/** Validates each distinct date once and no other field, which is several times faster. */
const partitionDatesSchema = z
  .custom<object[]>(Array.isArray)
  .transform(collectDates)
  .pipe(z.set(localDateSchema));

/** The records and tombstones of one collection, stored as one JSON array per partition. */
export interface PartitionStore<Entry extends SyncedRecord> {
  /** Returns the partition names in ascending order. */
  listPartitions(): string[];
  /** No write mutates the returned array. */
  listEntries(partition: string): readonly Entry[];
  /** Returns the dates that have a record, without loading the records. No write mutates the set. */
  listDates(partition: string): ReadonlySet<LocalDate>;
  /** Finds an entry that was in `lastKnownPartition` at any time during this process. */
  locateEntry(id: string, lastKnownPartition: string): LocatedEntry<Entry> | undefined;
  /** Replaces the entries that have the same id in place and appends the others, in one write. */
  upsertEntries(partition: string, entries: Entry[]): void;
  /** Writes `entry` to `targetPartition`, and removes its id from `sourcePartition`. */
  moveEntry(entry: Entry, sourcePartition: string, targetPartition: string): void;
}

interface PartitionStoreOptions<Entry> {
  name: string;
  entrySchema: z.ZodType<Entry>;
  /** Discards stored values that derive from `partition`, so that no interruption leaves them stale. */
  onBeforeWrite?(partition: string): void;
}

export function createPartitionStore<Entry extends SyncedRecord>(
  context: StorageContext,
  { name, entrySchema, onBeforeWrite }: PartitionStoreOptions<Entry>,
): PartitionStore<Entry> {
  const partitionSchema = z.array(entrySchema);
  const keyPrefix = `records/${name}/`;
  const pendingMoveKey = `pendingMoves/${name}`;
  const entriesByPartition = new Map<string, readonly Entry[]>();
  const datesByPartition = new Map<string, ReadonlySet<LocalDate>>();
  /** An open form or an undo action can hold the key that a record had before a merge moved it. */
  const movedPartitionsById = new Map<string, string>();
  let partitionNames: string[] | undefined;
  /** Undefined until it is read. */
  let pendingMove: PendingMove | null | undefined;

  context.addResetListener(() => {
    entriesByPartition.clear();
    datesByPartition.clear();
    movedPartitionsById.clear();
    partitionNames = undefined;
    pendingMove = undefined;
  });

  function readEntries(partition: string): readonly Entry[] {
    const entries =
      entriesByPartition.get(partition) ??
      readJson(context.getStore(), keyPrefix + partition, partitionSchema) ??
      [];
    entriesByPartition.set(partition, entries);
    return entries;
  }

  function readDates(partition: string): ReadonlySet<LocalDate> {
    const entries = entriesByPartition.get(partition);
    const dates = entries
      ? collectDates(entries)
      : (readJson(context.getStore(), keyPrefix + partition, partitionDatesSchema) ?? new Set());
    datesByPartition.set(partition, dates);
    return dates;
  }

  function writeEntries(partition: string, entries: readonly Entry[]): void {
    onBeforeWrite?.(partition);
    context.changeTracker.recordChange();
    context.getStore().set(keyPrefix + partition, JSON.stringify(entries));
    entriesByPartition.set(partition, entries);
    datesByPartition.delete(partition);
    if (!partitionNames?.includes(partition)) partitionNames = undefined;
  }

  function writeChangedEntries(partition: string, changedEntries: Entry[]): void {
    const entries = [...readEntries(partition), ...changedEntries];
    writeEntries(partition, [...new Map(entries.map((entry) => [entry.id, entry])).values()]);
  }

  // A move takes two partition writes, the target first. The pending move marks the source copy as
  // stale between them, so that a read of the source partition alone does not return it.

  function readPendingMove(): PendingMove | null {
    if (pendingMove === undefined) {
      pendingMove = readJson(context.getStore(), pendingMoveKey, pendingMoveSchema) ?? null;
    }
    return pendingMove;
  }

  function listEntries(partition: string): readonly Entry[] {
    const move = readPendingMove();
    const entries = readEntries(partition);
    const hasStaleCopy =
      move?.sourcePartition === partition &&
      readEntries(move.targetPartition).some(({ id }) => id === move.id);
    return hasStaleCopy ? entries.filter(({ id }) => id !== move.id) : entries;
  }

  function completePendingMove(): void {
    const move = readPendingMove();
    if (!move) return;
    writeEntries(move.sourcePartition, listEntries(move.sourcePartition));
    context.getStore().remove(pendingMoveKey);
    pendingMove = null;
  }

  return {
    listEntries,

    listDates(partition) {
      if (readPendingMove()?.sourcePartition === partition) {
        return collectDates(listEntries(partition));
      }
      return datesByPartition.get(partition) ?? readDates(partition);
    },

    listPartitions() {
      partitionNames ??= context
        .getStore()
        .getAllKeys()
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length))
        .sort();
      return partitionNames;
    },

    locateEntry(id, lastKnownPartition) {
      const partition = movedPartitionsById.get(id) ?? lastKnownPartition;
      const entry = listEntries(partition).find((candidate) => candidate.id === id);
      return entry && { entry, partition };
    },

    upsertEntries(partition, entries) {
      completePendingMove();
      writeChangedEntries(partition, entries);
    },

    moveEntry(entry, sourcePartition, targetPartition) {
      completePendingMove();
      // The write of the target partition already hides the entry in the source partition.
      onBeforeWrite?.(sourcePartition);
      const move: PendingMove = { id: entry.id, sourcePartition, targetPartition };
      context.getStore().set(pendingMoveKey, JSON.stringify(move));
      pendingMove = move;
      writeChangedEntries(targetPartition, [entry]);
      movedPartitionsById.set(entry.id, targetPartition);
      completePendingMove();
    },
  };
}
