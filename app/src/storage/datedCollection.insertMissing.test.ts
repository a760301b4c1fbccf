import { openTestStore } from '@dev/testing/openTestStore';

import type { Database } from './database';

const WATER_LOG = {
  id: 'imported-log',
  actionTypeId: 'water',
  loggedAt: '2027-01-15T09:00:00.000Z',
  localDate: '2027-01-15',
  localTime: '09:00',
} as const;

async function openDatabaseWithLog(now?: string): Promise<Database> {
  const { database } = await openTestStore({ now });
  database.actionLogs.insertMissing([WATER_LOG]);
  return database;
}

async function mergeRecords(source: Database, target: Database): Promise<void> {
  await target.records.merge((await source.records.readSnapshot()).recordSet);
}

test('insertMissing counts a repeated id once', async () => {
  const { actionLogs } = (await openTestStore()).database;

  expect(actionLogs.insertMissing([WATER_LOG, WATER_LOG])).toBe(1);
});

test('insertMissing does not restore a deleted record', async () => {
  const { actionLogs } = await openDatabaseWithLog();
  actionLogs.remove(WATER_LOG);

  actionLogs.insertMissing([WATER_LOG]);

  expect(actionLogs.listAll()).toEqual([]);
});

test('insertMissing finds a record that moved to another month before a restart', async () => {
  const { adapters, database } = await openTestStore();
  database.actionLogs.insertMissing([WATER_LOG]);
  database.actionLogs.replace(WATER_LOG, { ...WATER_LOG, localDate: '2026-11-02' });
  const { actionLogs } = (await openTestStore({ storage: adapters.storage })).database;

  actionLogs.insertMissing([WATER_LOG]);

  expect(actionLogs.listAll()).toMatchObject([{ localDate: '2026-11-02' }]);
});

test('a deletion wins the merge against a later insert on another device', async () => {
  const first = await openDatabaseWithLog('2027-01-15T10:00');
  first.actionLogs.remove(WATER_LOG);
  const second = await openDatabaseWithLog('2027-02-01T10:00');

  await mergeRecords(second, first);
  await mergeRecords(first, second);

  expect([first.actionLogs.listAll(), second.actionLogs.listAll()]).toEqual([[], []]);
});

test('a move wins the merge against a later insert on another device', async () => {
  const first = await openDatabaseWithLog('2027-01-15T10:00');
  first.actionLogs.replace(WATER_LOG, { ...WATER_LOG, localDate: '2026-11-02' });
  const second = await openDatabaseWithLog('2027-02-01T10:00');

  await mergeRecords(first, second);

  expect(second.actionLogs.listAll()).toMatchObject([{ localDate: '2026-11-02' }]);
});
