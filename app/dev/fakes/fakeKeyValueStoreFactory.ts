import type { KeyValueStoreFactory } from '@/platform/keyValueStore';

import type { StringStorage } from './stringStorage';

export interface FakeKeyValueStoreFactory extends KeyValueStoreFactory {
  /** Lets `writeCount` more writes succeed, and makes every later one throw. */
  failWritesAfter(writeCount: number): void;
  allowWrites(): void;
}

/** Stores plaintext under the key `store/<id>/<key>` of `storage`. */
export function createFakeKeyValueStoreFactory(storage: StringStorage): FakeKeyValueStoreFactory {
  let remainingWriteCount = Infinity;

  function countWrite(): void {
    if (remainingWriteCount <= 0) throw new Error('Simulated storage write failure');
    remainingWriteCount -= 1;
  }

  function listStorageKeys(prefix: string): string[] {
    return [...storage.keys()].filter((key) => key.startsWith(prefix));
  }

  return {
    openStore({ id }) {
      const prefix = `store/${id}/`;
      return {
        getString: (key) => storage.get(prefix + key),
        getAllKeys: () => listStorageKeys(prefix).map((key) => key.slice(prefix.length)),
        set(key, value) {
          countWrite();
          storage.set(prefix + key, value);
        },
        remove(key) {
          countWrite();
          storage.delete(prefix + key);
        },
      };
    },
    deleteStore(id) {
      listStorageKeys(`store/${id}/`).forEach((key) => storage.delete(key));
    },
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
  };
}
