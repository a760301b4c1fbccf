import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import type { KeyValueStoreFactory } from '../keyValueStore';

export const nativeKeyValueStoreFactory: KeyValueStoreFactory = {
  // The defaults are AES-128, and discarding the whole file after one checksum error.
  openStore: ({ id, encryptionKey }) =>
    createMMKV({
      id,
      encryptionKey,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    }),
  deleteStore: (id) => deleteMMKV(id),
};
