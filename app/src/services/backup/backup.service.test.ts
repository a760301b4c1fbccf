import { TEST_EMAIL } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';

import { createDetails } from '@/domain/reminders/reminders.fixture';

import {
  createBackedUpDevice,
  createRestoredDevice,
  createServer,
  createSyncedPair,
  openDevice,
  openSignedInDevice,
  TEST_PASSPHRASE,
} from './backup.fixture';

const NEW_PASSPHRASE = 'blue mountain kettle';

describe('restore', () => {
  test('needs no Pro', async () => {
    const { server } = await createBackedUpDevice();

    const device = await createRestoredDevice(server, { isPro: false });

    expect(device.listWeights()).toEqual([80]);
  });

  test('prefers the backed-up profile to the one from onboarding', async () => {
    const device = await openSignedInDevice((await createBackedUpDevice()).server);
    device.adapters.clock.setNow(new Date('2027-03-01T09:00'));
    device.profile.updateProfile({});

    await device.backup.restore(TEST_PASSPHRASE);

    expect(device.database.profiles.listAll()).toMatchObject([{ birthYear: 1970 }]);
  });

  test('keeps a newer profile on a device that synced before', async () => {
    const device = await createBackedUpDevice();
    await device.backup.turnOff();
    device.profile.updateProfile({ birthYear: 1980 });

    await device.backup.restore(TEST_PASSPHRASE);

    expect(device.database.profiles.listAll()).toMatchObject([{ birthYear: 1980 }]);
  });

  test('with a wrong passphrase changes nothing', async () => {
    const device = await openSignedInDevice((await createBackedUpDevice()).server);
    const expectedStorage = new Map(device.adapters.storage as Map<string, string>);

    await expect(device.backup.restore(NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'wrongPassphrase',
    });
    expect(device.adapters.storage).toEqual(expectedStorage);
  });

  test.each<[string, string, (archive: Uint8Array) => Uint8Array]>([
    ['a truncated archive', 'damagedArchive', (archive) => archive.slice(0, -1)],
    ['an empty archive', 'damagedArchive', () => new Uint8Array(0)],
    [
      'a changed ciphertext byte',
      'damagedArchive',
      (archive) => archive.with(60, archive[60]! ^ 1),
    ],
    ['a newer archive version', 'newerFormat', (archive) => archive.with(4, 2)],
    ['a scrypt cost of 2^60', 'damagedArchive', (archive) => archive.with(5, 60)],
  ])('of %s rejects with %s and changes nothing', async (_, code, alterArchive) => {
    const { server } = await createBackedUpDevice();
    server.replaceArchive(TEST_EMAIL, alterArchive(server.getArchive(TEST_EMAIL)!));
    const device = await openSignedInDevice(server);
    const expectedStorage = new Map(device.adapters.storage as Map<string, string>);

    await expect(device.backup.restore(TEST_PASSPHRASE)).rejects.toMatchObject({ code });
    expect(device.adapters.storage).toEqual(expectedStorage);
  });

  test.each([0, 1, 2, 3])(
    'that stops after %i writes completes when run again',
    async (writeCount) => {
      const { server } = await createBackedUpDevice();
      const { adapters, backup } = await openSignedInDevice(server);
      adapters.keyValueStoreFactory.failWritesAfter(writeCount);
      await expect(backup.restore(TEST_PASSPHRASE)).rejects.toThrow('write failure');
      const restarted = await openDevice(server, { storage: adapters.storage });

      await restarted.backup.restore(TEST_PASSPHRASE);

      expect(restarted.listWeights()).toEqual([80]);
      expect(restarted.database.profiles.listAll()).toMatchObject([{ birthYear: 1970 }]);
    },
  );

  test('asks for the notification permission when it brings a reminder', async () => {
    const first = await createBackedUpDevice();
    first.reminders.schedules.createReminder(createDetails());
    await first.backup.sync();
    const device = await openSignedInDevice(first.server);
    const requestSpy = jest.spyOn(device.reminders.notifications, 'requestPermission');

    await device.backup.restore(TEST_PASSPHRASE);

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });
});

describe('a new passphrase', () => {
  test('create needs Pro', async () => {
    const { backup } = await openSignedInDevice(createServer(), { isPro: false });

    await expect(backup.create(TEST_PASSPHRASE)).rejects.toMatchObject({ code: 'proRequired' });
  });

  test('create never replaces a backup with another passphrase', async () => {
    const { server } = await createBackedUpDevice();
    const expectedArchive = server.getArchive(TEST_EMAIL);
    const { backup } = await openSignedInDevice(server);

    await expect(backup.create(NEW_PASSPHRASE)).rejects.toMatchObject({ code: 'conflict' });
    expect(server.getArchive(TEST_EMAIL)).toEqual(expectedArchive);
  });

  test('create joins a backup with the same passphrase', async () => {
    const device = await openSignedInDevice((await createBackedUpDevice()).server);

    await device.backup.create(TEST_PASSPHRASE);

    expect([device.getLinkState(), device.listWeights()]).toEqual(['active', [80]]);
  });

  test('a failed replace keeps the old backup', async () => {
    const { server } = await createBackedUpDevice();
    const { backup } = await openSignedInDevice(server);
    server.failCalls('uploadBackup', new ApiError('network', 'Offline.'));

    await expect(backup.replace(NEW_PASSPHRASE)).rejects.toThrow();
    expect((await createRestoredDevice(server)).listWeights()).toEqual([80]);
  });

  test('replace stops a device with the old key', async () => {
    const first = await createBackedUpDevice();
    await (await openSignedInDevice(first.server)).backup.replace(NEW_PASSPHRASE);

    await expect(first.backup.sync()).rejects.toMatchObject({ code: 'passphraseNeeded' });
    expect(first.getLinkState()).toBe('passphraseNeeded');
  });

  test("changePassphrase keeps another device's records", async () => {
    const { first, second, server } = await createSyncedPair();
    second.addWeight(81);
    await second.backup.sync();

    await first.backup.changePassphrase(NEW_PASSPHRASE);

    const third = await openSignedInDevice(server);
    await third.backup.restore(NEW_PASSPHRASE);
    expect(third.listWeights()).toEqual([80, 81]);
  });

  test('changePassphrase can be repeated after the response to its upload was lost', async () => {
    const { adapters, backup, getLinkState } = await createBackedUpDevice();
    const { createApi } = adapters.server;
    const apiSpy = jest.spyOn(adapters.server, 'createApi').mockImplementation((token) => ({
      ...createApi(token),
      async uploadBackup(upload) {
        await createApi(token).uploadBackup(upload);
        throw new ApiError('timeout', 'No response.');
      },
    }));
    await expect(backup.changePassphrase(NEW_PASSPHRASE)).rejects.toThrow();
    apiSpy.mockRestore();

    await backup.changePassphrase(NEW_PASSPHRASE);

    expect(getLinkState()).toBe('active');
  });

  test('changePassphrase rejects if another device set a different passphrase', async () => {
    const { first, second } = await createSyncedPair();
    await second.backup.changePassphrase('red valley saucepan');

    await expect(first.backup.changePassphrase(NEW_PASSPHRASE)).rejects.toMatchObject({
      code: 'passphraseNeeded',
    });
  });

  test('the passphrase is stored nowhere', async () => {
    const { storage } = (await createBackedUpDevice()).adapters;

    expect([...storage.keys()].map((key) => storage.get(key)).join()).not.toContain(
      TEST_PASSPHRASE,
    );
  });
});
