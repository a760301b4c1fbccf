import type { z } from 'zod';

import type { Clock } from '@/platform/clock';
import type { KeyValueStore } from '@/platform/keyValueStore';

import type { ChangeTracker } from './changeTracker';
import { StorageError } from './storageError';
import type { SyncedTable } from './syncedTable';

/** What collections and local values need from the database that holds them. */
export interface StorageContext {
  changeTracker: ChangeTracker;
  clock: Clock;
  /** Every collection adds itself, by name. */
  syncedTables: Map<string, SyncedTable>;
  createId(): string;
  /** Throws if the database is not open. */
  getStore(): KeyValueStore;
  /** Calls `listener` when the underlying store is replaced, which invalidates every cache. */
  addResetListener(listener: () => void): void;
}

/** Returns undefined for an absent key. Throws a StorageError for an unreadable value. */
export function readJson<T>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): T | undefined {
  const text = store.getString(key);
  if (text === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new StorageError('corruptData', `The value of key "${key}" is unreadable`, { cause });
  }
}
