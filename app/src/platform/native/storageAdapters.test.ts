import * as ExpoSecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import { nativeKeyValueStoreFactory } from './keyValueStoreFactory';
import { nativeSecureStore } from './secureStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('openStore requests AES-256 and recovery on a checksum error', () => {
  nativeKeyValueStoreFactory.openStore({ id: 'records-1', encryptionKey: 'key' });

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'records-1',
    encryptionKey: 'key',
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

test('setItem stores an entry that is readable while the phone is locked', async () => {
  await nativeSecureStore.setItem('name', 'value');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('getItem rejects when the keychain read fails', async () => {
  jest.mocked(ExpoSecureStore.getItemAsync).mockRejectedValue(new Error('locked'));

  await expect(nativeSecureStore.getItem('name')).rejects.toThrow('locked');
});
