import { createTestAdapters } from '@dev/testing/createTestAdapters';
import { openTestStore } from '@dev/testing/openTestStore';

import { EMPTY_PROFILE } from '@/domain/profile/profile';

import { createStoreConnection } from './storeConnection';

async function createUsedDevice() {
  const storage = new Map<string, string>();
  const device = await openTestStore({ storage });
  device.database.profiles.save({ ...EMPTY_PROFILE, birthYear: 1970 });
  return { ...device, storage };
}

type UsedDevice = Awaited<ReturnType<typeof createUsedDevice>>;

test('the first open passes a 32-character key from the keychain to the store', async () => {
  const adapters = createTestAdapters();
  const openSpy = jest.spyOn(adapters.keyValueStoreFactory, 'openStore');

  await createStoreConnection(adapters).open();

  const encryptionKey = await adapters.secureStore.getItem('storeEncryptionKey');
  expect(encryptionKey).toHaveLength(32);
  expect(openSpy).toHaveBeenLastCalledWith({
    id: expect.stringMatching(/^records-/),
    encryptionKey,
  });
});

test('concurrent open calls create one key', async () => {
  const adapters = createTestAdapters();
  const setItemSpy = jest.spyOn(adapters.secureStore, 'setItem');
  const connection = createStoreConnection(adapters);

  await Promise.all([connection.open(), connection.open()]);

  expect(setItemSpy).toHaveBeenCalledTimes(1);
});

test.each<[string, string, (device: UsedDevice) => unknown]>([
  [
    'a failed key read',
    'keyUnavailable',
    ({ adapters }) => adapters.secureStore.setAvailable(false),
  ],
  ['an absent key', 'keyMissing', ({ adapters }) => adapters.secureStore.clearItems()],
  [
    'a different key',
    'keyMissing',
    ({ adapters }) => adapters.secureStore.setItem('storeEncryptionKey', 'x'.repeat(32)),
  ],
  [
    'an absent format version',
    'corruptData',
    ({ connection }) => connection.getStore().remove('formatVersion'),
  ],
  [
    'a newer format version',
    'newerFormat',
    ({ connection }) => connection.getStore().set('formatVersion', '2'),
  ],
])('%s rejects with %s and writes nothing', async (_, code, applyFault) => {
  const device = await createUsedDevice();
  await applyFault(device);
  const expectedStorage = new Map(device.storage);

  await expect(createStoreConnection(device.adapters).open()).rejects.toMatchObject({ code });
  expect(device.storage).toEqual(expectedStorage);
});

test('open succeeds on a retry after the keychain recovers', async () => {
  const { adapters } = await createUsedDevice();
  const connection = createStoreConnection(adapters);
  adapters.secureStore.setAvailable(false);
  await expect(connection.open()).rejects.toThrow();
  adapters.secureStore.setAvailable(true);

  await connection.open();

  expect(connection.getStore().getAllKeys()).toContain('records/profiles/all');
});

test.each([0, 1])(
  'a first launch that stops after %i writes opens on the next launch',
  async (writeCount) => {
    const adapters = createTestAdapters();
    adapters.keyValueStoreFactory.failWritesAfter(writeCount);
    await expect(createStoreConnection(adapters).open()).rejects.toThrow();

    const { database } = await openTestStore({ storage: adapters.storage });

    expect(database.profiles.listAll()).toEqual([]);
  },
);

test('a lost registry reopens the existing store', async () => {
  const { adapters, storage } = await createUsedDevice();
  adapters.keyValueStoreFactory.deleteStore('registry');

  const { database } = await openTestStore({ storage });

  expect(database.profiles.listAll()).toMatchObject([{ birthYear: 1970 }]);
});

test('erase empties collections that were already read', async () => {
  const { connection, database } = await createUsedDevice();

  await connection.erase();

  expect(database.profiles.listAll()).toEqual([]);
});

test('the launch after erase deletes the erased store', async () => {
  const { connection, storage } = await createUsedDevice();
  await connection.erase();

  await openTestStore({ storage });

  expect([...storage.values()].join()).not.toContain('birthYear');
});
