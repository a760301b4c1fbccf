import { z } from 'zod';

import { groupItems } from '@/domain/lists/groupItems';
import {
  indexEntriesById,
  RecordSetError,
  supersedesEntry,
  type LocatedEntry,
  type PartitionedEntries,
  type RecordSet,
} from '@/domain/records/recordSet';

import { STORE_FORMAT_VERSION } from './encryptedStore';
import type { ProgressOptions } from './progress';
import type { StorageContext } from './storageContext';
import type { MergeCounts, SyncedTable } from './syncedTable';
import { createStoreTimeSlicer, createTimeSlicer } from './timeSlicer';

const versionSchema = z.object({ formatVersion: z.int().positive() });
const collectionsSchema = z.object({
  collections: z.record(z.string(), z.record(z.string(), z.array(z.unknown()))),
});

export interface MergeOptions extends ProgressOptions {
  /** Takes the incoming profile even if this device's is newer, as it is after onboarding. */
  prefersIncomingProfile?: boolean;
}

interface RecordSnapshot {
  recordSet: RecordSet;
  /** The ChangeTracker's revision at the instant of the snapshot. */
  revision: number;
}

/**
 * Every synced collection at once, for backup, export and import. Each call yields to the UI, and
 * rejects if the store is erased meanwhile.
 *
 * @example
 * const text = JSON.stringify((await database.records.readSnapshot()).recordSet);
 * const counts = await database.records.merge(await database.records.parse(JSON.parse(text)));
 */
export interface RecordSetStore {
  /** Returns the records and tombstones as they are at one instant. */
  readSnapshot(options?: ProgressOptions): Promise<RecordSnapshot>;
  /** Validates untrusted JSON and writes nothing. Rejects with a RecordSetError. */
  parse(value: unknown, options?: ProgressOptions): Promise<RecordSet>;
  /**
   * Merges a result of `parse`: the last write wins per id. An edit made meanwhile competes like any
   * other. An interrupted merge loses nothing, and repeating it completes it.
   */
  merge(recordSet: RecordSet, options?: MergeOptions): Promise<MergeCounts>;
  /** Returns whether merging `source` into `target` would change `target`. */
  hasNewerEntries(source: RecordSet, target: RecordSet): Promise<boolean>;
}

interface RecordSetStoreOptions {
  profileCollectionName: string;
  /** Restores the rules between collections after a merge. */
  repairRecords(yieldToUi: () => Promise<void>): Promise<void>;
}

interface Task {
  yieldToUi(): Promise<void>;
  /** Reports progress, then yields. */
  completeStep(): Promise<void>;
}

function countPartitions(collections: Record<string, object>): number {
  return Object.values(collections).reduce((count, value) => count + Object.keys(value).length, 0);
}

function parseValue<T>(parse: () => T, description: string): T {
  try {
    return parse();
  } catch (cause) {
    throw new RecordSetError('invalid', `${description} violates its schema`, { cause });
  }
}

export function createRecordSetStore(
  context: StorageContext,
  { profileCollectionName, repairRecords }: RecordSetStoreOptions,
): RecordSetStore {
  const { syncedTables } = context;

  function startTask(stepCount: number, { onProgress }: ProgressOptions = {}): Task {
    const yieldToUi = createStoreTimeSlicer(context);
    let completedStepCount = 0;

    return {
      yieldToUi,
      completeStep() {
        completedStepCount += 1;
        onProgress?.(Math.min(1, completedStepCount / stepCount));
        return yieldToUi();
      },
    };
  }

  function getTable(name: string): SyncedTable {
    const table = syncedTables.get(name);
    if (table) return table;
    // Ignoring it would remove the collection from the backup at the next upload.
    throw new RecordSetError('newerFormat', `Collection "${name}" is unknown`);
  }

  function countLocalPartitions(): number {
    const tables = [...syncedTables.values()];
    return tables.reduce((count, table) => count + table.listPartitions().length, 0);
  }

  async function loadPartitions({ completeStep }: Task): Promise<void> {
    for (const table of syncedTables.values()) {
      for (const partition of table.listPartitions()) {
        table.loadPartition(partition);
        await completeStep();
      }
    }
  }

  async function parseCollection(
    name: string,
    valuesByPartition: Record<string, unknown[]>,
    { completeStep }: Task,
  ): Promise<PartitionedEntries> {
    const table = getTable(name);
    const entriesById = new Map<string, LocatedEntry>();
    for (const [partition, values] of Object.entries(valuesByPartition)) {
      const locatedEntries = parseValue(
        () => values.map((value) => table.parseEntry(value, partition)),
        `An entry of collection "${name}"`,
      );
      for (const located of locatedEntries) {
        const { id } = located.entry;
        if (supersedesEntry(located, entriesById.get(id))) entriesById.set(id, located);
      }
      await completeStep();
    }
    const groups = groupItems([...entriesById.values()], ({ partition }) => partition);
    return Object.fromEntries(
      [...groups].map(([partition, group]) => [partition, group.map(({ entry }) => entry)]),
    );
  }

  return {
    async readSnapshot(options) {
      await loadPartitions(startTask(countLocalPartitions(), options));
      // Synchronous from here, so that a record that changes month appears exactly once.
      const collections = Object.fromEntries(
        [...syncedTables].map(([name, table]) => [name, table.readEntries()]),
      );
      return {
        recordSet: { formatVersion: STORE_FORMAT_VERSION, collections },
        revision: context.changeTracker.getRevision(),
      };
    },

    async parse(value, options) {
      const { formatVersion } = parseValue(() => versionSchema.parse(value), 'formatVersion');
      if (formatVersion > STORE_FORMAT_VERSION) {
        throw new RecordSetError(
          'newerFormat',
          `formatVersion ${formatVersion} exceeds the supported version ${STORE_FORMAT_VERSION}`,
        );
      }
      const input = parseValue(() => collectionsSchema.parse(value), 'collections').collections;
      const task = startTask(countPartitions(input), options);
      const collections: RecordSet['collections'] = {};
      for (const [name, valuesByPartition] of Object.entries(input)) {
        collections[name] = await parseCollection(name, valuesByPartition, task);
      }
      return { formatVersion, collections };
    },

    async merge({ collections }, options = {}) {
      const task = startTask(countLocalPartitions() + countPartitions(collections), options);
      const counts: MergeCounts = { addedCount: 0, updatedCount: 0, deletedCount: 0 };
      const { [profileCollectionName]: profiles = {}, ...otherCollections } = collections;
      const { completeStep } = task;

      const profileTable = getTable(profileCollectionName);
      const mergeProfile = (): Promise<void> =>
        profileTable.mergeEntries(profiles, {
          counts,
          completeStep,
          prefersIncoming: options.prefersIncomingProfile ?? false,
        });

      await loadPartitions(task);
      // A first profile ends onboarding, so it is merged last. Any other is merged first, because
      // the records of an interrupted merge can change `prefersIncomingProfile` for its repetition.
      const hasProfile = profileTable.listPartitions().length > 0;
      if (hasProfile) await mergeProfile();
      for (const [name, entries] of Object.entries(otherCollections)) {
        await getTable(name).mergeEntries(entries, {
          counts,
          completeStep,
          prefersIncoming: false,
        });
      }
      await repairRecords(task.yieldToUi);
      if (!hasProfile) await mergeProfile();
      return counts;
    },

    async hasNewerEntries(source, target) {
      const yieldIfDue = createTimeSlicer();
      for (const [name, partitions] of Object.entries(source.collections)) {
        const targetEntriesById = indexEntriesById(target.collections[name] ?? {});
        for (const [partition, entries] of Object.entries(partitions)) {
          const isNewer = entries.some((entry) =>
            supersedesEntry({ entry, partition }, targetEntriesById.get(entry.id)),
          );
          if (isNewer) return true;
          await yieldIfDue();
        }
      }
      return false;
    },
  };
}
