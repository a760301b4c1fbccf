import { countStreakDays } from '@/domain/habits/streak';
import { MEASUREMENT_KINDS } from '@/domain/measurements/measurement';
import { isDoseActionLog } from '@/domain/reminders/adherenceEvent';
import { createServices } from '@/services/createServices';
import type { Database } from '@/storage/database';

import { createTestAdapters } from '../testing/createTestAdapters';
import { loadSampleData } from './loadSampleData';

async function loadDatabase(yearCount = 1): Promise<Database> {
  const services = createServices(createTestAdapters({ now: '2027-01-15T09:00' }));
  await services.connection.open();
  loadSampleData(services, { yearCount });
  return services.database;
}

function listWeights({ measurements }: Database): number[] {
  return measurements.weight.listAll().map(({ value1 }) => value1);
}

function listTimestamps({ actionLogs, adherenceEvents, measurements }: Database): string[] {
  return [
    ...actionLogs.listAll().map(({ loggedAt }) => loggedAt),
    ...adherenceEvents.listAll().map(({ at }) => at),
    ...MEASUREMENT_KINDS.flatMap((kind) =>
      measurements[kind].listAll().map(({ takenAt }) => takenAt),
    ),
  ];
}

let database: Database;

beforeAll(async () => {
  database = await loadDatabase();
});

test('two loads at the same time yield the same values', async () => {
  expect(listWeights(await loadDatabase())).toEqual(listWeights(database));
});

test('no record is later than the clock', () => {
  expect(listTimestamps(database).filter((time) => time > '2027-01-15T09:00:00.000Z')).toEqual([]);
});

test('the current streak is 12 days', () => {
  expect(countStreakDays('2027-01-15', database.actionLogs.listDates)).toBe(12);
});

test('weight falls by more than 8 kg in the year', () => {
  const weights = listWeights(database);

  expect(weights[0]! - weights.at(-1)!).toBeGreaterThan(8);
});

test('no alcohol-free day has an alcohol measurement', () => {
  const alcoholDates = new Set(
    database.measurements.alcohol.listAll().map(({ localDate }) => localDate),
  );
  const freeLogs = database.actionLogs
    .listAll()
    .filter((log) => log.actionTypeId === 'alcoholFree');

  expect(freeLogs.length).toBeGreaterThan(100);
  expect(freeLogs.filter(({ localDate }) => alcoholDates.has(localDate))).toEqual([]);
});

test('each taken dose has one medication log with its id', () => {
  const takenEvents = database.adherenceEvents.listAll().filter(({ status }) => status === 'taken');
  const doseLogs = database.actionLogs.listAll().filter(isDoseActionLog);

  expect(doseLogs.map(({ id }) => id).sort()).toEqual(takenEvents.map(({ id }) => id).sort());
});

test('ten years hold about 70,000 records', async () => {
  const recordCount = listTimestamps(await loadDatabase(10)).length;

  expect(recordCount).toBeGreaterThan(66_000);
  expect(recordCount).toBeLessThan(74_000);
});
