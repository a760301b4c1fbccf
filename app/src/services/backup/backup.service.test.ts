import { FAKE_SIGN_IN_CODE } from '@dev/fakes/fakeServer';
import { TEST_EMAIL } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';

import { findDose } from '@/domain/reminders/doseQueries';
import { createDetails } from '@/domain/reminders/reminders.fixture';

import {
  createBackedUpDevice,
  createRestoredDevice,
  createServer,
  createSyncedPair,
  openDevice,
  openSignedInDevice,
  runBeforeUpload,
  TEST_PASSPHRASE,
  type Device,
} from './backup.fixture';

const NEW_PASSPHRASE = 'blue mountain kettle';

async function syncInOrder(...devices: Device[]) {
  for (const device of devices) await device.backup.sync();
}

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

describe('sync', () => {
  test('propagates a deletion on one device and an addition on the other', async () => {
    const { first, second } = await createSyncedPair();
    first.weights.remove(first.weights.findLatest()!);
    second.addWeight(81);

    await syncInOrder(first, second, first);

    expect([first.listWeights(), second.listWeights()]).toEqual([[81], [81]]);
  });

  test('keeps a taken dose that another device snoozed later', async () => {
    const { first, second } = await createSyncedPair();
    const { id } = first.reminders.schedules.createReminder(createDetails());
    await syncInOrder(first, second);
    const slot = { reminderId: id, localDate: '2027-01-16', time: '08:00' };
    first.adapters.clock.setNow(new Date('2027-01-16T08:02'));
    first.reminders.doses.recordDose(slot, 'taken');
    second.adapters.clock.setNow(new Date('2027-01-16T08:05'));
    expect(second.reminders.doses.snoozeDose(slot)).not.toBeNull();

    await syncInOrder(first, second, first);

    const now = new Date('2027-01-16T08:06');
    const statuses = [first, second].map(({ database }) => findDose(database, slot, now)?.status);
    expect(statuses).toEqual(['taken', 'taken']);
  });

  test('removes the medication log of a dose that another device skipped later', async () => {
    const { first, second } = await createSyncedPair();
    const { id } = first.reminders.schedules.createReminder(createDetails());
    await syncInOrder(first, second);
    const slot = { reminderId: id, localDate: '2027-01-16', time: '08:00' };
    first.adapters.clock.setNow(new Date('2027-01-16T08:02'));
    first.reminders.doses.recordDose(slot, 'taken');
    second.adapters.clock.setNow(new Date('2027-01-16T08:05'));
    second.reminders.doses.recordDose(slot, 'skipped');

    await syncInOrder(first, second, first);

    expect([first, second].map(({ database }) => database.actionLogs.listAll())).toEqual([[], []]);
  });

  test("schedules another device's reminder", async () => {
    const { first, second } = await createSyncedPair();
    first.reminders.schedules.createReminder(createDetails());

    await syncInOrder(first, second);

    expect(await second.adapters.notifications.listScheduled()).toHaveLength(1);
  });

  test('transfers nothing when nothing changed, also after a restart', async () => {
    const { first, second, server } = await createSyncedPair();
    const restarted = await openDevice(server, { storage: second.adapters.storage });

    await syncInOrder(first, restarted);

    expect([server.countCalls('uploadBackup'), server.countCalls('downloadBackup')]).toEqual([
      1, 1,
    ]);
  });

  test('does not upload what it has just downloaded', async () => {
    const { first, second, server } = await createSyncedPair();
    first.addWeight(81);

    await syncInOrder(first, second);

    expect(server.countCalls('uploadBackup')).toBe(2);
  });

  test('merges again when another device uploads first', async () => {
    const { first, second } = await createSyncedPair();
    first.addWeight(81);
    second.addWeight(82);
    runBeforeUpload(first, second.backup.sync);

    await syncInOrder(first, second);

    expect(second.listWeights()).toEqual([80, 81, 82]);
  });

  test('uploads an edit made during an upload the next time', async () => {
    const { first, second } = await createSyncedPair();
    first.addWeight(81);
    runBeforeUpload(first, () => first.addWeight(82));

    await syncInOrder(first, first, second);

    expect(second.listWeights()).toEqual([80, 81, 82]);
  });

  test('uploads records that an older archive on the server lacks', async () => {
    const { first, second, server } = await createSyncedPair();
    const olderArchive = server.getArchive(TEST_EMAIL)!;
    first.addWeight(81);
    await first.backup.sync();
    server.replaceArchive(TEST_EMAIL, olderArchive);

    await syncInOrder(first, second);

    expect(second.listWeights()).toEqual([80, 81]);
  });

  test('keeps changes pending after a failed upload', async () => {
    const device = await createBackedUpDevice();
    device.addWeight(81);
    device.server.failCalls('uploadBackup', new ApiError('network', 'Offline.'));

    await expect(device.backup.sync()).rejects.toMatchObject({ code: 'network' });
    expect(device.backup.hasPendingChanges.getSnapshot()).toBe(true);
  });

  test('uploads nothing without Pro', async () => {
    const { server } = await createBackedUpDevice();
    const device = await createRestoredDevice(server, { isPro: false });
    device.addWeight(81);

    await device.backup.sync();

    expect(server.countCalls('uploadBackup')).toBe(1);
  });

  test('never overwrites an archive from a newer version', async () => {
    const device = await createBackedUpDevice();
    const newerArchive = device.server.getArchive(TEST_EMAIL)!.with(4, 2);
    device.server.replaceArchive(TEST_EMAIL, newerArchive);
    device.addWeight(81);

    await expect(device.backup.sync()).rejects.toMatchObject({ code: 'newerFormat' });
    expect(device.server.getArchive(TEST_EMAIL)).toEqual(newerArchive);
  });

  test('stops when the backup is deleted during its upload', async () => {
    const { first, second, server } = await createSyncedPair();
    second.addWeight(81);
    runBeforeUpload(second, first.backup.deleteBackup);

    await expect(second.backup.sync()).rejects.toMatchObject({ code: 'backupMissing' });
    expect([second.getLinkState(), server.getArchive(TEST_EMAIL)]).toEqual(['backupMissing', null]);
  });

  test('uploads nothing to a different account', async () => {
    const device = await createBackedUpDevice();
    await device.account.verifyCode('grace@example.com', FAKE_SIGN_IN_CODE);

    await expect(device.backup.sync()).rejects.toThrow();
    expect(device.server.getArchive('grace@example.com')).toBeNull();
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

  test('the passphrase is stored nowhere', async () => {
    const { storage } = (await createBackedUpDevice()).adapters;

    expect([...storage.keys()].map((key) => storage.get(key)).join()).not.toContain(
      TEST_PASSPHRASE,
    );
  });
});
