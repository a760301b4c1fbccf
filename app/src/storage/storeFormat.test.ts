import { openTestStore } from '@dev/testing/openTestStore';

import { countRecords } from '@/domain/records/recordSet';

import STORE_V1 from './fixtures/store-v1.json';

async function openVersion1Store() {
  const { database } = await openTestStore({ storage: new Map(Object.entries(STORE_V1)) });
  return database;
}

test('a store of version 1 keeps every record', async () => {
  const database = await openVersion1Store();

  expect(countRecords((await database.records.readSnapshot()).recordSet)).toBe(35);
  expect(database.measurements.weight.findLatest()).toMatchObject({
    value1: 72.4,
    note: 'Лактулоза',
  });
});

test('a store of version 1 keeps its local values', async () => {
  const database = await openVersion1Store();

  expect(database.preferences.getSnapshot().theme).toBe('dark');
  expect(database.account.getSnapshot()?.email).toBe('ada@example.com');
  expect(database.backupLink.getSnapshot()?.state).toBe('active');
  expect(database.proOwnership.getSnapshot()).toBe('owned');
});
