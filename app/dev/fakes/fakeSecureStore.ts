import type { SecureStore } from '@/platform/secureStore';

import type { StringStorage } from './stringStorage';

const KEY_PREFIX = 'keychain/';
const IS_UNAVAILABLE_KEY = 'isKeychainUnavailable';

export interface FakeSecureStore extends SecureStore {
  isAvailable(): boolean;
  /** While unavailable, every call rejects. */
  setAvailable(isAvailable: boolean): void;
  /** Deletes every entry, as a restore of the phone without its keychain does. */
  clearItems(): void;
}

export function createFakeSecureStore(storage: StringStorage): FakeSecureStore {
  function isAvailable(): boolean {
    return storage.get(IS_UNAVAILABLE_KEY) !== 'true';
  }

  function assertAvailable(): void {
    if (!isAvailable()) throw new Error('Simulated keychain failure');
  }

  return {
    isAvailable,
    setAvailable: (value) => storage.set(IS_UNAVAILABLE_KEY, String(!value)),
    clearItems() {
      const keys = [...storage.keys()].filter((key) => key.startsWith(KEY_PREFIX));
      keys.forEach((key) => storage.delete(key));
    },
    async getItem(key) {
      assertAvailable();
      return storage.get(KEY_PREFIX + key) ?? null;
    },
    async setItem(key, value) {
      assertAvailable();
      storage.set(KEY_PREFIX + key, value);
    },
    async deleteItem(key) {
      assertAvailable();
      storage.delete(KEY_PREFIX + key);
    },
  };
}
