import { loadSampleData } from '@dev/sampleData/loadSampleData';
import type { TestApp } from '@dev/testing/renderApp';

import type { RecordSet } from '@/domain/records/recordSet';
import type { MergeCounts } from '@/storage/syncedTable';

import EXPORT_VERSION_1 from './exportVersion1.fixture.json';
import { getSharedText, openTestApp, saveMeasurement } from './reports.fixture';

const VERSION_1_TEXT = JSON.stringify(EXPORT_VERSION_1);

let source: TestApp;
let target: TestApp;

async function exportText(app: TestApp): Promise<string> {
  await app.services.reports.shareJson();
  return getSharedText(app);
}

async function importText({ adapters, services }: TestApp, text: string): Promise<MergeCounts> {
  adapters.filePicker.setNextFile(text);
  return services.reports.mergeExport((await services.reports.pickExport())!);
}

async function readRecords({ services }: TestApp): Promise<RecordSet> {
  return (await services.database.records.readSnapshot()).recordSet;
}

function listWeights({ services }: TestApp): number[] {
  return services.database.measurements.weight.listAll().map(({ value1 }) => value1);
}

beforeEach(async () => {
  source = await openTestApp('2027-06-30T12:00');
  target = await openTestApp('2027-07-01T12:00');
});

describe('into an empty app', () => {
  test('an export yields identical records', async () => {
    loadSampleData(source.services, { yearCount: 1 });

    await importText(target, await exportText(source));

    expect(await readRecords(target)).toEqual(await readRecords(source));
  });

  test('an export restores the name and the questions', async () => {
    source.services.database.visitDetails.setValue({ name: 'Test Patient', questions: 'Scan?' });

    await importText(target, await exportText(source));

    expect(target.services.database.visitDetails.getSnapshot()).toEqual({
      name: 'Test Patient',
      questions: 'Scan?',
    });
  });

  test('a file with a byte order mark, indentation and CRLF yields its records', async () => {
    const text = JSON.stringify(EXPORT_VERSION_1, null, 2).replaceAll('\n', '\r\n');

    await importText(target, `\uFEFF${text}\r\n`);

    expect((await readRecords(target)).collections).toMatchObject(
      EXPORT_VERSION_1.records.collections,
    );
  });

  test('a file of version 1 yields its records', async () => {
    await importText(target, VERSION_1_TEXT);

    expect((await readRecords(target)).collections).toMatchObject(
      EXPORT_VERSION_1.records.collections,
    );
  });
});

describe('into an app with data', () => {
  test('the records of both remain', async () => {
    saveMeasurement(source, 'weight', { localDate: '2027-06-01', value1: 80 });
    saveMeasurement(target, 'weight', { localDate: '2027-06-02', value1: 81 });

    await importText(target, await exportText(source));

    expect(listWeights(target)).toEqual([80, 81]);
  });

  test('a later edit on the phone remains', async () => {
    saveMeasurement(source, 'weight', { id: 'shared', localDate: '2027-06-01', value1: 80 });
    saveMeasurement(target, 'weight', { id: 'shared', localDate: '2027-06-01', value1: 82 });

    await importText(target, await exportText(source));

    expect(listWeights(target)).toEqual([82]);
  });

  test('a tombstone in the file deletes nothing', async () => {
    saveMeasurement(target, 'weight', { id: 'shared', localDate: '2027-06-01', value1: 82 });
    const tombstone = { id: 'shared', updatedAt: '2028-01-01T00:00:00.000Z', isDeleted: true };
    const collections = { 'measurements.weight': { '2027-06': [tombstone] } };

    await importText(
      target,
      JSON.stringify({ ...EXPORT_VERSION_1, records: { formatVersion: 1, collections } }),
    );

    expect(listWeights(target)).toEqual([82]);
  });

  test('a profile value that only one side has remains', async () => {
    source.services.profile.updateProfile({ birthYear: 1970, heightCm: 170 });
    target.services.profile.updateProfile({ sex: 'female', heightCm: 171 });
    saveMeasurement(target, 'weight', { localDate: '2027-06-02', value1: 81 });

    await importText(target, await exportText(source));

    expect(target.services.database.profiles.listAll()).toMatchObject([
      { birthYear: 1970, sex: 'female', heightCm: 171 },
    ]);
  });

  test('a second import of the same file changes nothing', async () => {
    await importText(target, VERSION_1_TEXT);

    expect(await importText(target, VERSION_1_TEXT)).toEqual({
      addedCount: 0,
      updatedCount: 0,
      deletedCount: 0,
    });
  });
});

describe('refusals', () => {
  test.each([
    ['foreign', 'an empty file', ''],
    ['foreign', 'a CSV file', 'date,time\n2027-06-01,08:00'],
    ['foreign', 'JSON null', 'null'],
    ['foreign', 'the JSON of another app', '{"version":1,"records":[]}'],
    ['damaged', 'a truncated export', VERSION_1_TEXT.slice(0, -50)],
    [
      'damaged',
      'an export without records',
      JSON.stringify({ ...EXPORT_VERSION_1, records: undefined }),
    ],
    [
      'damaged',
      'a record in the wrong unit',
      VERSION_1_TEXT.replace('"unit":"bpm"', '"unit":"kg"'),
    ],
    ['newerFormat', 'a later version', JSON.stringify({ ...EXPORT_VERSION_1, version: 2 })],
    [
      'newerFormat',
      'later records',
      VERSION_1_TEXT.replace('"formatVersion":1', '"formatVersion":999'),
    ],
  ])('code is %s for %s, and nothing is written', async (code, _, text) => {
    const initialRecords = await readRecords(target);

    await expect(importText(target, text)).rejects.toMatchObject({ code });
    expect(await readRecords(target)).toEqual(initialRecords);
  });

  test('a file of 64 MiB and one byte is refused', async () => {
    target.adapters.filePicker.setNextFile(VERSION_1_TEXT, { byteCount: 67_108_865 });

    await expect(target.services.reports.pickExport()).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('a file of exactly 64 MiB is accepted', async () => {
    target.adapters.filePicker.setNextFile(VERSION_1_TEXT, { byteCount: 67_108_864 });

    expect(await target.services.reports.pickExport()).toMatchObject({ version: 1 });
  });
});

test('a file that was saved in another encoding is refused as damaged', async () => {
  source.services.database.visitDetails.setValue({ name: 'Café', questions: '' });
  const misdecodedText = Buffer.from(await exportText(source), 'latin1').toString('utf8');

  await expect(importText(target, misdecodedText)).rejects.toMatchObject({ code: 'damaged' });
});

test('a replacement character that the user typed survives an import', async () => {
  source.services.database.visitDetails.setValue({ name: 'A\ufffd', questions: '' });

  await importText(target, await exportText(source));

  expect(target.services.database.visitDetails.getSnapshot().name).toBe('A\ufffd');
});
