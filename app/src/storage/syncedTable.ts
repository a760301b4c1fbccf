import type { z } from 'zod';

import { isTombstone, type SyncedRecord, type Tombstone } from '@/domain/records/record';
import {
  indexEntriesById,
  supersedesEntry,
  type LocatedEntry,
  type PartitionedEntries,
} from '@/domain/records/recordSet';

import type { PartitionStore } from './partitionStore';

export interface MergeCounts {
  /** Records that were absent or deleted on this device. */
  addedCount: number;
  updatedCount: number;
  deletedCount: number;
}

interface TableMergeOptions {
  /** Incremented for every change that the user can see. */
  counts: MergeCounts;
  /** Takes every incoming entry, also one that is older than this device's. */
  prefersIncoming: boolean;
  /** Awaited after each partition. Local writes can happen meanwhile. */
  completeStep(): Promise<void>;
}

/** One collection, as the record set sees it. */
export interface SyncedTable {
  listPartitions(): string[];
  /** Reads the partition into the cache. */
  loadPartition(partition: string): void;
  readEntries(): PartitionedEntries;
  /** Returns the entry and the partition that it belongs in. Throws if either is invalid. */
  parseEntry(value: unknown, partition: string): LocatedEntry;
  /** `incoming` holds results of `parseEntry`, each id once. */
  mergeEntries(incoming: PartitionedEntries, options: TableMergeOptions): Promise<void>;
}

interface SyncedTableOptions<T extends SyncedRecord> {
  store: PartitionStore<T | Tombstone>;
  entrySchema: z.ZodType<T | Tombstone>;
  partitionPattern: RegExp;
  getPartition(record: T): string;
  onChange(): void;
}

function sumCounts({ addedCount, updatedCount, deletedCount }: MergeCounts): number {
  return addedCount + updatedCount + deletedCount;
}

function countChange(counts: MergeCounts, entry: SyncedRecord, previous?: SyncedRecord): void {
  const wasPresent = previous !== undefined && !isTombstone(previous);
  if (!isTombstone(entry)) counts[wasPresent ? 'updatedCount' : 'addedCount'] += 1;
  else if (wasPresent) counts.deletedCount += 1;
}

export function createSyncedTable<T extends SyncedRecord>({
  store,
  entrySchema,
  partitionPattern,
  getPartition,
  onChange,
}: SyncedTableOptions<T>): SyncedTable {
  type Entry = T | Tombstone;

  function readEntries(): PartitionedEntries {
    return Object.fromEntries(
      store.listPartitions().map((partition) => [partition, store.listEntries(partition)]),
    );
  }

  /** Synchronous, so that no local write falls between a comparison and its write. */
  function mergePartition(
    partition: string,
    entries: readonly Entry[],
    initialEntriesById: Map<string, LocatedEntry>,
    { counts, prefersIncoming }: TableMergeOptions,
  ): void {
    const localEntriesById = indexEntriesById({ [partition]: store.listEntries(partition) });
    const changedEntries: Entry[] = [];

    for (const entry of entries) {
      const initial = initialEntriesById.get(entry.id);
      const local =
        localEntriesById.get(entry.id) ??
        (initial && store.locateEntry(entry.id, initial.partition));
      if (!prefersIncoming && !supersedesEntry({ entry, partition }, local)) continue;

      countChange(counts, entry, local?.entry);
      if (local && local.partition !== partition) {
        store.moveEntry(entry, local.partition, partition);
      } else {
        changedEntries.push(entry);
      }
    }
    if (changedEntries.length > 0) store.upsertEntries(partition, changedEntries);
  }

  return {
    readEntries,
    listPartitions: store.listPartitions,
    loadPartition: (partition) => void store.listEntries(partition),

    parseEntry(value, partition) {
      const entry = entrySchema.parse(value);
      if (!isTombstone(entry)) return { entry, partition: getPartition(entry) };
      if (partitionPattern.test(partition)) return { entry, partition };
      throw new RangeError(`Partition "${partition}" does not match ${partitionPattern}`);
    },

    async mergeEntries(incoming, options) {
      const initialEntriesById = indexEntriesById(readEntries());
      const initialChangeCount = sumCounts(options.counts);
      try {
        for (const [partition, entries] of Object.entries(incoming)) {
          mergePartition(partition, entries as readonly Entry[], initialEntriesById, options);
          await options.completeStep();
        }
      } finally {
        // Once per collection: a notification per month would render the screen as often.
        if (sumCounts(options.counts) > initialChangeCount) onChange();
      }
    },
  };
}
