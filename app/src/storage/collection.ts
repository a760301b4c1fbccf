import type { z } from 'zod';

import type { Draft, SyncedRecord } from '@/domain/records/record';

import { createObservableReader, type Observable } from './observable';
import { createPartitionTable } from './partitionTable';
import type { StorageContext } from './storageContext';

const ONLY_PARTITION = 'all';

interface CollectionReader<T extends SyncedRecord> {
  /** Returns the records in insertion order. */
  listAll(): T[];
  findById(id: string): T | undefined;
}

/** A small set of synced records in one partition. A history belongs in a DatedCollection. */
export interface Collection<T extends SyncedRecord>
  extends CollectionReader<T>, Observable<CollectionReader<T>> {
  /** Inserts the record, or replaces the one with the same id. */
  save(draft: Draft<T>): T;
  remove(id: string): void;
}

export function createCollection<T extends SyncedRecord>(
  context: StorageContext,
  { name, schema }: { name: string; schema: z.ZodType<T> },
): Collection<T> {
  const reader: CollectionReader<T> = {
    listAll: () => [...table.listRecords(ONLY_PARTITION)],
    findById: (id) => reader.listAll().find((record) => record.id === id),
  };
  const { notifyChange, ...observable } = createObservableReader(reader);
  const table = createPartitionTable(context, {
    name,
    schema,
    partitionPattern: new RegExp(`^${ONLY_PARTITION}$`),
    getPartition: () => ONLY_PARTITION,
    onChange: notifyChange,
  });

  return {
    ...reader,
    ...observable,
    save: (draft) => table.saveRecord(draft, ONLY_PARTITION),
    remove: (id) => table.removeRecord(id, ONLY_PARTITION),
  };
}
