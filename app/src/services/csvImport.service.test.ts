import { createTestAdapters } from '@dev/testing/createTestAdapters';

import { EMPTY_PROFILE } from '@/domain/profile/profile';

import { createServices } from './createServices';

const WEIGHTS_CSV = 'Date,Weight (kg)\n2026-12-30,84.25\n2027-01-10,83';

async function openDevice(now = '2027-01-15T09:00') {
  const adapters = createTestAdapters({ now });
  const services = createServices(adapters);
  await services.connection.open();
  const { csvImport, database } = services;
  return {
    ...services,
    adapters,
    weights: database.measurements.weight,
    async importCsv(text: string) {
      return csvImport.saveMeasurements((await csvImport.createPreview(text)).newMeasurements);
    },
    readRecords: async () => (await database.records.readSnapshot()).recordSet,
  };
}

test('importing a file twice adds nothing', async () => {
  const device = await openDevice();
  await device.importCsv(WEIGHTS_CSV);

  expect(await device.csvImport.createPreview(WEIGHTS_CSV)).toMatchObject({
    newMeasurements: [],
    duplicateCount: 2,
  });
});

test('identical rows are separate readings', async () => {
  const device = await openDevice();

  expect(await device.importCsv('Date,Alcohol units\n2027-01-10,2\n2027-01-10,2')).toMatchObject({
    addedCount: 2,
  });
});

test('a deleted reading is not imported again', async () => {
  const device = await openDevice();
  await device.importCsv(WEIGHTS_CSV);
  device.weights.remove(device.weights.findLatest()!);

  expect(await device.csvImport.createPreview(WEIGHTS_CSV)).toMatchObject({ newMeasurements: [] });
});

test('a later import on a second device neither duplicates nor restores a reading', async () => {
  const first = await openDevice();
  await first.importCsv(WEIGHTS_CSV);
  first.weights.remove(first.weights.findLatest()!);
  const second = await openDevice('2027-02-01T09:00');
  await second.importCsv(WEIGHTS_CSV);

  await second.database.records.merge(await first.readRecords());

  expect(second.weights.listAll()).toMatchObject([{ value1: 84.25 }]);
});

test('an export in pounds adds nothing to the device that it came from', async () => {
  const device = await openDevice();
  device.profile.updateProfile({ units: { ...EMPTY_PROFILE.units, weight: 'lb' } });
  device.weights.save({
    kind: 'weight',
    value1: 84.25,
    value2: null,
    unit: 'kg',
    takenAt: '2027-01-10T07:30:00.000Z',
    localDate: '2027-01-10',
    localTime: '07:30',
    note: null,
  });
  await device.reports.shareMeasurementsCsv();

  const preview = await device.csvImport.createPreview(
    String(device.adapters.fileSharing.sharedFiles[0]?.content),
  );

  expect(preview).toMatchObject({ newMeasurements: [], duplicateCount: 1 });
});

test('alcohol replaces an alcohol-free day, and zero units do not', async () => {
  const device = await openDevice();
  device.habits.logAction('alcoholFree', '2027-01-10');
  device.habits.logAction('alcoholFree', '2027-01-11');

  await device.importCsv('Date,Alcohol units\n2027-01-10,2\n2027-01-11,0');

  expect(device.database.actionLogs.listAll()).toMatchObject([{ localDate: '2027-01-11' }]);
});

test('a file above 20 MiB is refused without being read', async () => {
  const device = await openDevice();
  const readBytes = jest.fn();
  jest.spyOn(device.adapters.filePicker, 'pickFile').mockResolvedValue({
    byteCount: 20_971_521,
    readBytes,
    readText: jest.fn(),
    deleteCopy: jest.fn(),
  });

  await expect(device.csvImport.pickFile()).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('an error of the file picker is not a cancellation', async () => {
  const device = await openDevice();
  jest.spyOn(device.adapters.filePicker, 'pickFile').mockRejectedValue(new Error('No provider'));

  await expect(device.csvImport.pickFile()).rejects.toMatchObject({ code: 'pickerFailed' });
});

test('the progress of a preview never falls', async () => {
  const device = await openDevice();
  const fractions: number[] = [];

  await device.csvImport.createPreview(
    `Date,Weight,Glucose${'\n13/01/2027,84 kg,108'.repeat(200)}`,
    {},
    { onProgress: (fraction) => fractions.push(Math.round(fraction * 100)) },
  );

  expect(new Set(fractions).size).toBeGreaterThan(20);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});
