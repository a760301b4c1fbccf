import fc from 'fast-check';

import { isTombstone, type SyncedRecord } from '@/domain/records/record';
import { indexEntriesById } from '@/domain/records/recordSet';
import { createAlcoholDraft, createWeightDraft } from '@/storage/records.fixture';

import { createBackedUpDevice, createRestoredDevice, type Device } from './backup.fixture';

const SEED = 20_270_115;
const BASE_TIME = new Date('2027-01-15T09:00').getTime();

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'add',
    'edit',
    'edit',
    'remove',
    'sync',
    'sync',
    'logAlcoholFree',
    'logAlcohol',
  ),
  deviceIndex: fc.integer({ min: 0, max: 2 }),
  recordIndex: fc.nat(5),
  weightKg: fc.integer({ min: 60, max: 99 }),
  localDate: fc.constantFrom('2026-11-30', '2026-12-01', '2027-01-10'),
  // Few values, so that clocks run backwards and timestamps often tie.
  clockSkewMs: fc.constantFrom(-86_400_000, 0, 0, 1, 3_600_000),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyStep(device: Device, step: Step) {
  device.adapters.clock.setNow(new Date(BASE_TIME + step.clockSkewMs));
  const draft = createWeightDraft(step.weightKg, step.localDate);
  const records = device.weights.listAll();
  const record = records[step.recordIndex % records.length];
  if (step.action === 'add') device.weights.save(draft);
  if (step.action === 'edit' && record) device.weights.replace(record, draft);
  if (step.action === 'remove' && record) device.weights.remove(record);
  if (step.action === 'logAlcoholFree') device.habits.logAction('alcoholFree', step.localDate);
  if (step.action === 'logAlcohol') {
    device.habits.removeAlcoholFreeLogs(step.localDate);
    device.database.measurements.alcohol.save({
      ...createAlcoholDraft(2),
      localDate: step.localDate,
    });
  }
  if (step.action === 'sync') await device.backup.sync();
}

/** Returns each collection's entries and their partitions, sorted by id. */
async function readEntries({ database }: Device) {
  const { collections } = (await database.records.readSnapshot()).recordSet;
  return Object.fromEntries(
    Object.entries(collections).map(([name, partitions]) => [
      name,
      Object.entries(partitions)
        .flatMap(([partition, entries]) => entries.map((entry) => ({ entry, partition })))
        .sort((first, second) => first.entry.id.localeCompare(second.entry.id)),
    ]),
  );
}

async function listWeightEntries({ database }: Device): Promise<SyncedRecord[]> {
  const { collections } = (await database.records.readSnapshot()).recordSet;
  const entriesById = indexEntriesById(collections['measurements.weight'] ?? {});
  return [...entriesById.values()].map(({ entry }) => entry);
}

/** Applies `steps`, then syncs every device twice. Returns every weight entry that ever existed. */
async function runScenario(steps: Step[], syncOrder: number[]) {
  const first = await createBackedUpDevice();
  const devices = [
    first,
    await createRestoredDevice(first.server),
    await createRestoredDevice(first.server),
  ];
  const writtenEntries = await listWeightEntries(first);
  for (const step of steps) {
    await applyStep(devices[step.deviceIndex]!, step);
    writtenEntries.push(...(await listWeightEntries(devices[step.deviceIndex]!)));
  }
  for (const index of [...syncOrder, ...syncOrder]) await devices[index]!.backup.sync();
  return { devices, first, writtenEntries };
}

type Scenario = Awaited<ReturnType<typeof runScenario>>;

function checkScenarios(check: (scenario: Scenario) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      async (steps, syncOrder) => check(await runScenario(steps, syncOrder)),
    ),
    { seed: SEED, numRuns: 60 },
  );
}

test('three devices end with the same records and tombstones', () =>
  checkScenarios(async ({ devices }) => {
    const [expectedEntries, ...otherEntries] = await Promise.all(devices.map(readEntries));

    expect(otherEntries).toEqual([expectedEntries, expectedEntries]);
  }));

test('a record survives once, as its latest write, unless a later write deleted it', () =>
  checkScenarios(async ({ first, writtenEntries }) => {
    const latestRecords = writtenEntries.filter(
      (entry) =>
        !isTombstone(entry) &&
        !writtenEntries.some(({ id, updatedAt }) => id === entry.id && updatedAt > entry.updatedAt),
    );
    const records = first.weights.listAll();

    expect(records.map(({ id }) => id).sort()).toEqual(
      [...new Set(latestRecords.map(({ id }) => id))].sort(),
    );
    expect(latestRecords).toEqual(expect.arrayContaining(records));
  }));

test('no day ends with two alcohol-free logs, or with one beside alcohol', () =>
  checkScenarios(async ({ first: { database } }) => {
    const alcoholDates = new Set(
      database.measurements.alcohol.listAll().map(({ localDate }) => localDate),
    );
    const dates = [
      ...alcoholDates,
      ...database.actionLogs.listAll().map(({ localDate }) => localDate),
    ];

    expect(dates).toEqual([...new Set(dates)]);
  }));
