import { FAKE_SIGN_IN_CODE } from '@dev/fakes/fakeServer';
import { TEST_EMAIL } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';

import { findDose } from '@/domain/reminders/doseQueries';
import { createDetails } from '@/domain/reminders/reminders.fixture';

import {
  createBackedUpDevice,
  createRestoredDevice,
  createSyncedPair,
  openDevice,
  runBeforeUpload,
  type Device,
} from './backup.fixture';

async function syncInOrder(...devices: Device[]) {
  for (const device of devices) await device.backup.sync();
}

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

  test('leaves no error after an expired session is renewed', async () => {
    const { account, backup, server } = await createBackedUpDevice();
    server.expireSessions();
    await expect(backup.sync()).rejects.toMatchObject({ code: 'unauthorized' });

    await account.verifyCode(TEST_EMAIL, FAKE_SIGN_IN_CODE);

    expect(backup.activity.getSnapshot().syncError).toBeNull();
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
