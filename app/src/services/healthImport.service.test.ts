import type { FakeHealthSample } from '@dev/fakes/fakeHealthApp';
import { openTestStore, type TestStore } from '@dev/testing/openTestStore';

import { addDays } from '@/domain/dates/localDate';

import { createHealthImportService, type HealthImportService } from './healthImport.service';

const WEIGHT: FakeHealthSample = { kind: 'weight', takenAt: '2027-01-14T08:00', value1: 82 };
const OLD_WEIGHT: FakeHealthSample = { ...WEIGHT, takenAt: '2020-03-01T08:00', value1: 90 };
/** Three pages of the fake health app. */
const DAILY_WEIGHTS = Array.from({ length: 120 }, (_, index) => ({
  ...WEIGHT,
  takenAt: `${addDays('2026-01-01', index)}T08:00`,
}));

interface TestDevice extends TestStore {
  service: HealthImportService;
}

async function openDevice(samples: FakeHealthSample[]): Promise<TestDevice> {
  const store = await openTestStore();
  store.adapters.healthApp.addSamples(samples);
  const service = createHealthImportService({ ...store.adapters, database: store.database });
  return { ...store, service };
}

function listWeights({ database }: TestDevice): number[] {
  return database.measurements.weight.listAll().map(({ value1 }) => value1);
}

async function mergeRecords(source: TestDevice, target: TestDevice): Promise<void> {
  await target.database.records.merge((await source.database.records.readSnapshot()).recordSet);
}

async function importCorrectedWeight(device: TestDevice, value1: number): Promise<void> {
  device.adapters.healthApp.setState({ samples: [{ ...WEIGHT, value1 }] });
  await device.service.importAll();
}

async function runStartupImport({ service }: TestDevice): Promise<void> {
  service.start();
  do await new Promise((resolve) => setImmediate(resolve));
  while (service.run.getSnapshot().status === 'running');
}

test('start imports nothing before the user opts in', async () => {
  const device = await openDevice([WEIGHT]);
  await device.adapters.healthApp.requestReadPermission(['weight']);

  await runStartupImport(device);

  expect(listWeights(device)).toEqual([]);
});

test('importAll reads every page', async () => {
  const device = await openDevice(DAILY_WEIGHTS);

  await device.service.importAll();

  expect(listWeights(device)).toHaveLength(120);
});

test('importAll keeps every sample of a glucose monitor that reads every 5 minutes', async () => {
  const startTime = Date.parse('2026-12-25T00:00Z');
  const device = await openDevice(
    Array.from({ length: 4032 }, (_, index) => ({
      kind: 'glucose',
      takenAt: new Date(startTime + index * 300_000).toISOString(),
      value1: 100,
    })),
  );

  await device.service.importAll();

  expect(device.database.measurements.glucose.listAll()).toHaveLength(4032);
});

test('two devices that import the same sample hold it once after a merge', async () => {
  const first = await openDevice([WEIGHT]);
  const second = await openDevice([WEIGHT]);
  await first.service.importAll();
  await second.service.importAll();

  await mergeRecords(second, first);

  expect(listWeights(first)).toEqual([82]);
});

test('importAll keeps an edit of an imported measurement', async () => {
  const device = await openDevice([WEIGHT]);
  await device.service.importAll();
  const { weight } = device.database.measurements;
  weight.saveMany(weight.listAll().map((measurement) => ({ ...measurement, value1: 81 })));

  await device.service.importAll();

  expect(listWeights(device)).toEqual([81]);
});

test('importAll takes each correction that the health app makes', async () => {
  const device = await openDevice([WEIGHT]);
  await device.service.importAll();

  await importCorrectedWeight(device, 84);
  await importCorrectedWeight(device, 80);

  expect(listWeights(device)).toEqual([80]);
});

test('a correction wins the merge against the earlier value', async () => {
  const first = await openDevice([WEIGHT]);
  const second = await openDevice([WEIGHT]);
  await first.service.importAll();
  await second.service.importAll();
  await importCorrectedWeight(first, 80);

  await mergeRecords(first, second);

  expect(listWeights(second)).toEqual([80]);
});

test('a correction loses the merge against an earlier deletion on another device', async () => {
  const first = await openDevice([WEIGHT]);
  const second = await openDevice([WEIGHT]);
  await first.service.importAll();
  await second.service.importAll();
  second.database.measurements.weight.remove(second.database.measurements.weight.findLatest()!);
  first.adapters.clock.setNow(new Date('2027-01-20T09:00'));
  await importCorrectedWeight(first, 80);

  await mergeRecords(second, first);

  expect(listWeights(first)).toEqual([]);
});

test('a correction loses the merge against an earlier edit on another device', async () => {
  const first = await openDevice([WEIGHT]);
  const second = await openDevice([WEIGHT]);
  await first.service.importAll();
  await second.service.importAll();
  const imported = second.database.measurements.weight.findLatest()!;
  second.database.measurements.weight.replace(imported, {
    ...imported,
    localDate: '2026-11-14',
    value1: 81,
  });
  first.adapters.clock.setNow(new Date('2027-01-20T09:00'));
  await importCorrectedWeight(first, 80);

  await mergeRecords(second, first);

  expect(listWeights(first)).toEqual([81]);
});

test('a correction does not restore a deleted measurement', async () => {
  const device = await openDevice([WEIGHT]);
  await device.service.importAll();
  device.database.measurements.weight.remove(device.database.measurements.weight.findLatest()!);

  await importCorrectedWeight(device, 80);

  expect(listWeights(device)).toEqual([]);
});

test('the stored months are loaded before a new sample is inserted', async () => {
  const device = await openDevice([OLD_WEIGHT]);
  await device.service.importAll();
  device.adapters.healthApp.setState({ samples: [WEIGHT] });
  const listMonth = jest.spyOn(device.database.measurements.weight, 'listMonth');
  const insertMissing = jest.spyOn(device.database.measurements.weight, 'insertMissing');

  await runStartupImport(device);

  expect(listMonth).toHaveBeenNthCalledWith(1, '2020-03');
  expect(listMonth.mock.invocationCallOrder[0]).toBeLessThan(
    insertMissing.mock.invocationCallOrder[0]!,
  );
});

test('a value from the other health app is not a correction', async () => {
  const device = await openDevice([WEIGHT]);
  await device.service.importAll();
  device.adapters.healthApp.setState({ name: 'Apple Health' });

  await importCorrectedWeight(device, 82.04);

  expect(listWeights(device)).toEqual([82]);
});

test('a second sample of the same second, on a later page, is not a correction', async () => {
  const device = await openDevice([WEIGHT, ...DAILY_WEIGHTS, { ...WEIGHT, value1: 84 }]);

  await device.service.importAll();

  expect(device.database.measurements.weight.findLatest()?.value1).toBe(82);
});

test('start reads back 30 days before the checkpoint, and no further', async () => {
  const device = await openDevice([WEIGHT]);
  await device.service.importAll();
  device.adapters.healthApp.addSamples([
    OLD_WEIGHT,
    { ...WEIGHT, takenAt: '2026-12-16T09:00', value1: 83 },
  ]);

  await runStartupImport(device);

  expect(listWeights(device)).toEqual([83, 82]);
});

test('start reads the whole history after a concealed denial is lifted', async () => {
  const device = await openDevice([OLD_WEIGHT]);
  device.adapters.healthApp.setState({ name: 'Apple Health', deniedKinds: ['weight'] });
  await device.service.importAll();
  device.adapters.healthApp.setState({ deniedKinds: [] });

  await runStartupImport(device);

  expect(listWeights(device)).toEqual([90]);
});

test('start completes an import that was disabled after its first page and enabled again', async () => {
  const device = await openDevice(DAILY_WEIGHTS);
  const { healthImportSettings, measurements } = device.database;
  const unsubscribe = measurements.weight.subscribe(device.service.disable);
  await device.service.importAll();
  unsubscribe();
  expect(listWeights(device)).toHaveLength(50);
  healthImportSettings.setValue({ ...healthImportSettings.getSnapshot(), isEnabled: true });

  await runStartupImport(device);

  expect(listWeights(device)).toHaveLength(120);
});

test('a page that arrives after all data was erased is not written', async () => {
  const device = await openDevice([]);
  jest.spyOn(device.adapters.healthApp, 'readSamplePage').mockImplementationOnce(async () => {
    await device.connection.erase();
    return { samples: [{ ...WEIGHT, takenAt: new Date(WEIGHT.takenAt) }] };
  });

  await device.service.importAll();

  expect(listWeights(device)).toEqual([]);
});

test('a kind whose read fails does not block the later kinds', async () => {
  const device = await openDevice([{ kind: 'glucose', takenAt: '2027-01-14T08:00', value1: 90 }]);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest
    .spyOn(device.adapters.healthApp, 'readSamplePage')
    .mockRejectedValueOnce(new Error('Invalid weight record'));

  await device.service.importAll();

  expect(device.database.measurements.glucose.listAll()).toHaveLength(1);
  expect(device.service.run.getSnapshot().status).toBe('failed');
});

test('start imports new samples if the checkpoint is later than the clock', async () => {
  const device = await openDevice([WEIGHT]);
  device.adapters.clock.setNow(new Date('2028-01-15T09:00'));
  await device.service.importAll();
  device.adapters.clock.setNow(new Date('2027-01-16T09:00'));
  device.adapters.healthApp.addSamples([{ ...WEIGHT, takenAt: '2027-01-16T08:00', value1: 83 }]);

  await runStartupImport(device);

  expect(listWeights(device)).toEqual([82, 83]);
});
