import { openTestStore } from '@dev/testing/openTestStore';

import { getTrailingRange, listDates } from '@/domain/dates/localDate';
import { countStreakDays } from '@/domain/habits/streak';

import { createLogDraft, createWeightDraft } from './records.fixture';

const TODAY = '2027-01-15';

/** Returns a store with empty caches, a ten-year streak and a weight. */
async function restartWithStreak() {
  const { adapters, database } = await openTestStore();
  const dates = listDates(getTrailingRange(TODAY, 3650));
  database.actionLogs.saveMany(
    dates.map((localDate) => ({ ...createLogDraft('water'), localDate })),
  );
  database.measurements.weight.save(createWeightDraft(80));

  const restarted = await openTestStore({ storage: adapters.storage });
  const { actionLogs } = restarted.database;
  const getString = jest.spyOn(restarted.connection.getStore(), 'getString');
  return {
    actionLogs,
    getString,
    countStreak: () => countStreakDays(TODAY, actionLogs.listDates),
    listReadKeys: () => getString.mock.calls.map(([key]) => key),
  };
}

test('a ten-year streak reads only action logs', async () => {
  const { countStreak, listReadKeys } = await restartWithStreak();

  expect(countStreak()).toBe(3650);
  expect(listReadKeys().filter((key) => !key.includes('/actionLogs'))).toEqual([]);
});

test('after a tap, a ten-year streak is counted without a read', async () => {
  const { actionLogs, countStreak, getString, listReadKeys } = await restartWithStreak();
  countStreak();
  actionLogs.save(createLogDraft('walk'));
  getString.mockClear();

  expect(countStreak()).toBe(3650);
  expect(listReadKeys()).toEqual([]);
});

test('deleting the only log of a day in an earlier month ends the streak there', async () => {
  const { actionLogs, countStreak } = await restartWithStreak();
  countStreak();

  actionLogs.listRange(getTrailingRange('2026-12-20', 1)).forEach(actionLogs.remove);

  expect(countStreak()).toBe(26);
});
