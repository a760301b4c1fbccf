import type { Adapters } from '@/platform/adapters';
import type { KeyValueStore } from '@/platform/keyValueStore';

import { createChangeTracker } from './changeTracker';
import {
  deleteErasedStores,
  eraseEncryptedStore,
  openEncryptedStore,
  type EncryptedStoreAdapters,
} from './encryptedStore';
import type { StorageContext } from './storageContext';

export type StorageAdapters = EncryptedStoreAdapters & Pick<Adapters, 'clock'>;

export interface StoreConnection extends StorageContext {
  /** Opens the store once, however many callers await it. A rejected call can be repeated. */
  open(): Promise<void>;
  /** Destroys every record and the key, and opens an empty store. */
  erase(): Promise<void>;
}

export function createStoreConnection(adapters: StorageAdapters): StoreConnection {
  const resetListeners: (() => void)[] = [];
  let store: KeyValueStore | undefined;
  let openPromise: Promise<void> | undefined;
  let hasAttemptedOpen = false;

  async function openStore(): Promise<void> {
    if (!hasAttemptedOpen) deleteErasedStores(adapters);
    hasAttemptedOpen = true;
    const isReplacement = store !== undefined;
    store = await openEncryptedStore(adapters);
    if (isReplacement) resetListeners.forEach((listener) => listener());
  }

  function open(): Promise<void> {
    openPromise ??= openStore().catch((error: unknown) => {
      openPromise = undefined;
      throw error;
    });
    return openPromise;
  }

  function getStore(): KeyValueStore {
    if (!store) throw new Error('The store is not open: await open() first');
    return store;
  }

  return {
    changeTracker: createChangeTracker(getStore),
    clock: adapters.clock,
    syncedTables: new Map(),
    createId: adapters.cryptography.createUuid,
    addResetListener: (listener) => resetListeners.push(listener),
    getStore,
    open,

    async erase() {
      await eraseEncryptedStore(adapters);
      openPromise = undefined;
      await open();
    },
  };
}
