import { openTestStore } from '@dev/testing/openTestStore';

const WATER_LOG = {
  actionTypeId: 'water',
  loggedAt: '2027-01-15T09:00:00.000Z',
  localDate: '2027-01-15',
  localTime: '09:00',
} as const;
const JANUARY_KEY = 'records/actionLogs/2027-01';

test('a saved record is present after a restart', async () => {
  const { adapters, database } = await openTestStore();
  const log = database.actionLogs.save(WATER_LOG);

  const restarted = await openTestStore({ storage: adapters.storage });

  expect(restarted.database.actionLogs.listAll()).toEqual([log]);
});

test('listRange includes both end dates across months, oldest first', async () => {
  const { actionLogs } = (await openTestStore()).database;
  for (const localDate of ['2027-01-02', '2026-12-29', '2027-01-01', '2026-12-30']) {
    actionLogs.save({ ...WATER_LOG, localDate });
  }

  const logs = actionLogs.listRange({ startDate: '2026-12-30', endDate: '2027-01-01' });

  expect(logs.map(({ localDate }) => localDate)).toEqual(['2026-12-30', '2027-01-01']);
});

test('save writes only the partition of the record', async () => {
  const { connection, database } = await openTestStore();
  database.actionLogs.save({ ...WATER_LOG, localDate: '2026-12-15' });
  const setSpy = jest.spyOn(connection.getStore(), 'set');

  database.actionLogs.save(WATER_LOG);

  expect(setSpy.mock.calls.map(([key]) => key)).toEqual([JANUARY_KEY]);
});

test('save rejects a record that violates the schema', async () => {
  const { actionLogs } = (await openTestStore()).database;

  expect(() => actionLogs.save({ ...WATER_LOG, localDate: '2027-02-30' })).toThrow();
  expect(actionLogs.listAll()).toEqual([]);
});

test('updatedAt increases when the clock has gone back', async () => {
  const { adapters, database } = await openTestStore({ now: '2027-01-15T09:00' });
  const log = database.actionLogs.save(WATER_LOG);
  adapters.clock.setNow(new Date('2020-01-01T00:00'));

  expect(database.actionLogs.save(log).updatedAt).toBe('2027-01-15T09:00:00.001Z');
});

test('remove leaves a tombstone without health values', async () => {
  const { connection, database } = await openTestStore({ now: '2027-01-15T09:00' });
  const log = database.actionLogs.save(WATER_LOG);

  database.actionLogs.remove(log);

  expect(JSON.parse(connection.getStore().getString(JANUARY_KEY)!)).toEqual([
    { id: log.id, updatedAt: '2027-01-15T09:00:00.001Z', isDeleted: true },
  ]);
});

test('findLatest skips a month whose records are all deleted', async () => {
  const { actionLogs } = (await openTestStore()).database;
  const decemberLog = actionLogs.save({ ...WATER_LOG, localDate: '2026-12-15' });
  actionLogs.remove(actionLogs.save(WATER_LOG));

  expect(actionLogs.findLatest()).toEqual(decemberLog);
});

test('a failed write leaves the records unchanged', async () => {
  const { adapters, database } = await openTestStore();
  adapters.keyValueStoreFactory.failWritesAfter(0);

  expect(() => database.actionLogs.save(WATER_LOG)).toThrow();
  expect(database.actionLogs.listAll()).toEqual([]);
});

test.each(['[{"id":', '[{"id":"a"}]'])(
  'the unreadable partition %s is not overwritten',
  async (text) => {
    const { connection, database } = await openTestStore();
    connection.getStore().set(JANUARY_KEY, text);

    expect(() => database.actionLogs.save(WATER_LOG)).toThrow(
      expect.objectContaining({ code: 'corruptData' }),
    );
    expect(connection.getStore().getString(JANUARY_KEY)).toBe(text);
  },
);

test('a write publishes a new snapshot', async () => {
  const { actionLogs } = (await openTestStore()).database;
  const previousSnapshot = actionLogs.getSnapshot();

  actionLogs.save(WATER_LOG);

  expect(actionLogs.getSnapshot()).not.toBe(previousSnapshot);
});

describe.each([
  { writeCount: 0, expectedDate: '2027-01-15', emptyMonth: '2026-12' },
  { writeCount: 1, expectedDate: '2027-01-15', emptyMonth: '2026-12' },
  { writeCount: 2, expectedDate: '2026-12-31', emptyMonth: '2027-01' },
  { writeCount: 3, expectedDate: '2026-12-31', emptyMonth: '2027-01' },
])(
  'a move to another month that stops after $writeCount writes',
  ({ writeCount, expectedDate, emptyMonth }) => {
    async function restartAfterInterruptedMove() {
      const { adapters, database } = await openTestStore();
      const log = database.actionLogs.save(WATER_LOG);
      adapters.keyValueStoreFactory.failWritesAfter(writeCount);
      expect(() => database.actionLogs.replace(log, { ...log, localDate: '2026-12-31' })).toThrow();
      return (await openTestStore({ storage: adapters.storage })).database.actionLogs;
    }

    test('leaves exactly one copy', async () => {
      const actionLogs = await restartAfterInterruptedMove();

      expect(actionLogs.listAll().map(({ localDate }) => localDate)).toEqual([expectedDate]);
    });

    test('leaves no copy in a read of the other month alone', async () => {
      const actionLogs = await restartAfterInterruptedMove();

      expect(actionLogs.listMonth(emptyMonth)).toEqual([]);
    });

    test('leaves no date in the other month', async () => {
      const actionLogs = await restartAfterInterruptedMove();

      expect(actionLogs.listDates(emptyMonth).size).toBe(0);
    });

    test('leaves no copy after the record is removed', async () => {
      const actionLogs = await restartAfterInterruptedMove();

      actionLogs.remove(actionLogs.findLatest()!);

      expect(actionLogs.listAll()).toEqual([]);
    });
  },
);

test('listDates omits the date of a deleted record after a restart', async () => {
  const { adapters, database } = await openTestStore();
  database.actionLogs.save({ ...WATER_LOG, localDate: '2027-01-02' });
  database.actionLogs.remove(database.actionLogs.save({ ...WATER_LOG, localDate: '2027-01-03' }));

  const restarted = await openTestStore({ storage: adapters.storage });

  expect(restarted.database.actionLogs.listDates('2027-01')).toEqual(new Set(['2027-01-02']));
});

test('listDates shows a write that follows an earlier call', async () => {
  const { actionLogs } = (await openTestStore()).database;
  actionLogs.listDates('2027-01');

  actionLogs.save({ ...WATER_LOG, localDate: '2027-01-02' });

  expect(actionLogs.listDates('2027-01')).toEqual(new Set(['2027-01-02']));
});

test.each(['[{"localDate":"January"}]', '[{"localDate":1}]', '[null]', '{}'])(
  'listDates refuses %s',
  async (text) => {
    const { connection, database } = await openTestStore();
    connection.getStore().set(JANUARY_KEY, text);

    expect(() => database.actionLogs.listDates('2027-01')).toThrow('unreadable');
  },
);

test('findEarliestDate skips a month whose records are all deleted', async () => {
  const { actionLogs } = (await openTestStore()).database;
  actionLogs.remove(actionLogs.save({ ...WATER_LOG, localDate: '2026-12-15' }));
  actionLogs.save({ ...WATER_LOG, localDate: '2027-01-09' });
  actionLogs.save({ ...WATER_LOG, localDate: '2027-01-02' });

  expect(actionLogs.findEarliestDate()).toBe('2027-01-02');
});
