import { FAKE_SIGN_IN_CODE } from '@dev/fakes/fakeServer';
import { TEST_EMAIL } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';

import { createDetails } from '@/domain/reminders/reminders.fixture';

import { createBackedUpDevice, createSyncedPair } from './backup.fixture';

test('deleteEverything removes the account and the records', async () => {
  const device = await createBackedUpDevice();

  await device.deletion.deleteEverything();

  expect([device.server.hasAccount(TEST_EMAIL), device.listWeights()]).toEqual([false, []]);
});

test('deleteEverything leaves only a new store key in the keychain', async () => {
  const { adapters, deletion } = await createBackedUpDevice();
  const previousKey = await adapters.secureStore.getItem('storeEncryptionKey');

  await deletion.deleteEverything();

  const entryNames = [...adapters.storage.keys()].filter((key) => key.startsWith('keychain/'));
  expect(entryNames).toEqual(['keychain/storeEncryptionKey']);
  expect(await adapters.secureStore.getItem('storeEncryptionKey')).not.toBe(previousKey);
});

test('deleteEverything removes scheduled and delivered notifications', async () => {
  const { adapters, deletion, reminders } = await createBackedUpDevice();
  reminders.schedules.createReminder(createDetails());
  await reminders.notifications.requestPermission();
  adapters.clock.setNow(new Date('2027-01-16T08:01'));
  adapters.notifications.deliverDue();
  expect(await adapters.notifications.listDelivered()).toHaveLength(1);

  await deletion.deleteEverything();

  expect(await adapters.notifications.listScheduled()).toEqual([]);
  expect(await adapters.notifications.listDelivered()).toEqual([]);
});

test.each(['deleteBackup', 'deleteAccount'] as const)(
  'a failed %s leaves the records on the phone',
  async (callName) => {
    const device = await createBackedUpDevice();
    device.server.failCalls(callName, new ApiError('network', 'Offline.'));

    await expect(device.deletion.deleteEverything()).rejects.toMatchObject({ code: 'network' });
    expect(device.listWeights()).toEqual([80]);
  },
);

test('another device cannot upload the deleted backup, even after signing in again', async () => {
  const { first, second, server } = await createSyncedPair();
  second.addWeight(81);
  await first.deletion.deleteEverything();
  await expect(second.backup.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  await second.account.verifyCode(TEST_EMAIL, FAKE_SIGN_IN_CODE);

  await expect(second.backup.sync()).rejects.toThrow();
  expect(server.getArchive(TEST_EMAIL)).toBeNull();
});

test('signOutAndErase keeps the backup', async () => {
  const { deletion, server } = await createBackedUpDevice();
  const expectedArchive = server.getArchive(TEST_EMAIL);

  await deletion.signOutAndErase();

  expect(server.getArchive(TEST_EMAIL)).toEqual(expectedArchive);
});

test('a sync that is running during an erase restores no record', async () => {
  const { first, second } = await createSyncedPair();
  first.addWeight(81);
  await first.backup.sync();
  const { parse } = second.database.records;
  jest.spyOn(second.database.records, 'parse').mockImplementation(async (value) => {
    await second.deletion.signOutAndErase();
    return parse(value);
  });

  await expect(second.backup.sync()).rejects.toThrow('session ended');
  expect(second.listWeights()).toEqual([]);
});

test('Pro is still owned after an erase', async () => {
  const { deletion, pro } = await createBackedUpDevice();

  await deletion.deleteEverything();

  expect(pro.isPro()).toBe(true);
});
