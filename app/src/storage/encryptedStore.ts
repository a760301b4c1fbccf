import { z } from 'zod';

import type { Adapters } from '@/platform/adapters';
import type { KeyValueStore } from '@/platform/keyValueStore';

import { readJson } from './storageContext';
import { StorageError } from './storageError';

/** Increment on any change to a stored schema after a release, and migrate in `checkFormatVersion`. */
export const STORE_FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

const KEYCHAIN_ENTRY_NAME = 'storeEncryptionKey';
/** MMKV takes the key's UTF-8 bytes as the AES-256 key: 24 bytes are 32 base64 characters. */
const KEY_BYTE_COUNT = 24;
const FINGERPRINT_LENGTH = 16;

/** An unencrypted store that holds store ids only. It tells a first launch from a lost key. */
const REGISTRY_ID = 'registry';
const ACTIVE_STORE_ID_KEY = 'activeStoreId';
const ERASED_STORE_KEY_PREFIX = 'erasedStores/';

export type EncryptedStoreAdapters = Pick<
  Adapters,
  'cryptography' | 'keyValueStoreFactory' | 'secureStore'
>;

function openRegistry({ keyValueStoreFactory }: EncryptedStoreAdapters): KeyValueStore {
  return keyValueStoreFactory.openStore({ id: REGISTRY_ID });
}

async function loadEncryptionKey(
  { cryptography, secureStore }: EncryptedStoreAdapters,
  { canCreateKey }: { canCreateKey: boolean },
): Promise<string | null> {
  try {
    const storedKey = await secureStore.getItem(KEYCHAIN_ENTRY_NAME);
    if (storedKey !== null || !canCreateKey) return storedKey;

    const createdKey = btoa(String.fromCharCode(...cryptography.getRandomBytes(KEY_BYTE_COUNT)));
    await secureStore.setItem(KEYCHAIN_ENTRY_NAME, createdKey);
    return createdKey;
  } catch (cause) {
    throw new StorageError(
      'keyUnavailable',
      `Cannot access keychain entry "${KEYCHAIN_ENTRY_NAME}"`,
      {
        cause,
      },
    );
  }
}

function checkFormatVersion(store: KeyValueStore): void {
  const version = readJson(store, FORMAT_VERSION_KEY, z.int().positive());
  if (version === undefined) {
    throw new StorageError('corruptData', `Key "${FORMAT_VERSION_KEY}" is absent`);
  }
  if (version > STORE_FORMAT_VERSION) {
    throw new StorageError(
      'newerFormat',
      `Store format version ${version} exceeds the supported version ${STORE_FORMAT_VERSION}`,
    );
  }
}

/** Opens the store, and creates it and its key on first launch. Rejects with a StorageError. */
export async function openEncryptedStore(adapters: EncryptedStoreAdapters): Promise<KeyValueStore> {
  const registry = openRegistry(adapters);
  const activeStoreId = registry.getString(ACTIVE_STORE_ID_KEY);
  const isFirstLaunch = activeStoreId === undefined;

  const encryptionKey = await loadEncryptionKey(adapters, { canCreateKey: isFirstLaunch });
  if (encryptionKey === null) {
    throw new StorageError('keyMissing', `The keychain has no key for store "${activeStoreId}"`);
  }

  // MMKV opens a file with a wrong key as empty, and the next write destroys it. An id derived
  // from the key makes that impossible.
  const digest = await adapters.cryptography.hashSha256(encryptionKey);
  const id = `records-${digest.slice(0, FINGERPRINT_LENGTH)}`;
  if (!isFirstLaunch && id !== activeStoreId) {
    throw new StorageError(
      'keyMissing',
      `The keychain's key does not match store "${activeStoreId}"`,
    );
  }

  const store = adapters.keyValueStoreFactory.openStore({ id, encryptionKey });
  if (isFirstLaunch && store.getAllKeys().length === 0) {
    store.set(FORMAT_VERSION_KEY, JSON.stringify(STORE_FORMAT_VERSION));
  }
  checkFormatVersion(store);
  if (isFirstLaunch) registry.set(ACTIVE_STORE_ID_KEY, id);
  return store;
}

/** Destroys the key, which makes the store unreadable. The next open creates an empty store. */
export async function eraseEncryptedStore(adapters: EncryptedStoreAdapters): Promise<void> {
  const registry = openRegistry(adapters);
  const activeStoreId = registry.getString(ACTIVE_STORE_ID_KEY);
  await adapters.secureStore.deleteItem(KEYCHAIN_ENTRY_NAME);
  if (activeStoreId === undefined) return;
  registry.set(ERASED_STORE_KEY_PREFIX + activeStoreId, activeStoreId);
  registry.remove(ACTIVE_STORE_ID_KEY);
}

/** Deletes the files of erased stores. Call it before this process opens an encrypted store. */
export function deleteErasedStores(adapters: EncryptedStoreAdapters): void {
  const registry = openRegistry(adapters);
  for (const key of registry.getAllKeys()) {
    if (!key.startsWith(ERASED_STORE_KEY_PREFIX)) continue;
    adapters.keyValueStoreFactory.deleteStore(key.slice(ERASED_STORE_KEY_PREFIX.length));
    registry.remove(key);
  }
}
