import type { TestApp } from '@dev/testing/renderApp';
import Papa from 'papaparse';

import { getSharedText, openTestApp, saveBloodTest, saveMeasurement } from './reports.fixture';

let app: TestApp;

function parseSharedCsv(): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(getSharedText(app), { header: true }).data;
}

beforeEach(async () => {
  app = await openTestApp();
});

test('the measurements CSV lists every kind by date, after a byte order mark', async () => {
  saveMeasurement(app, 'weight', { localDate: '2027-06-02', value1: 84.2 });
  saveMeasurement(app, 'bp', { localDate: '2027-06-01', value1: 142, value2: 88 });

  await app.services.reports.shareMeasurementsCsv();

  expect(getSharedText(app).split('\r\n')).toEqual([
    '\uFEFFdate,time,measurement,value,diastolic,unit,note',
    '2027-06-01,08:00,Blood pressure,142,88,mmHg,',
    '2027-06-02,08:00,Weight,84.2,,kg,',
  ]);
});

test('the measurements CSV has pounds for a user of stones', async () => {
  app.services.profile.updateProfile({ units: { weight: 'st', height: 'ft', glucose: 'mg/dL' } });
  saveMeasurement(app, 'weight', { localDate: '2027-06-02', value1: 233 * 0.45359237 });

  await app.services.reports.shareMeasurementsCsv();

  expect(parseSharedCsv()).toMatchObject([{ value: '233', unit: 'lb' }]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['-2 kg', "'-2 kg"],
  ['<5 mg & "fasting"', '<5 mg & "fasting"'],
  ['Лактулоза, 替诺福韦', 'Лактулоза, 替诺福韦'],
])('the note %j is the text cell %j', async (note, expectedCell) => {
  saveMeasurement(app, 'glucose', { localDate: '2027-06-02', value1: 5, note });

  await app.services.reports.shareMeasurementsCsv();

  expect(parseSharedCsv()).toMatchObject([{ note: expectedCell }]);
});

test.each(['a;=1+1', 'a\t=1+1'])('the note %j is quoted', async (note) => {
  saveMeasurement(app, 'glucose', { localDate: '2027-06-02', value1: 5, note });

  await app.services.reports.shareMeasurementsCsv();

  expect(getSharedText(app)).toContain(`,"${note}"`);
});

test('the measurements CSV has a record that moves to an earlier month during the export', async () => {
  saveMeasurement(app, 'weight', { localDate: '2027-05-02', value1: 85 });
  const weight = saveMeasurement(app, 'weight', { localDate: '2027-06-02', value1: 84 });
  const onProgress = jest.fn().mockImplementationOnce(() => {
    app.services.database.measurements.weight.replace(weight, {
      ...weight,
      localDate: '2027-05-03',
    });
  });

  await app.services.reports.shareMeasurementsCsv({ onProgress });

  expect(parseSharedCsv()).toMatchObject([{ value: '85' }, { value: '84' }]);
});

test('the blood tests CSV has one row per value, in the unit of the lab report', async () => {
  saveBloodTest(app, '2027-06-01', { alt: 36, albumin: 43 }, { albumin: 'g/dL' });

  await app.services.reports.shareBloodTestsCsv();

  expect(parseSharedCsv()).toEqual([
    { date: '2027-06-01', test: 'ALT', value: '36', unit: 'U/L' },
    { date: '2027-06-01', test: 'Albumin', value: '4.3', unit: 'g/dL' },
  ]);
});

test('the JSON export has no trace of a deleted record', async () => {
  const weight = saveMeasurement(app, 'weight', { localDate: '2027-06-02', value1: 84.2 });
  app.services.database.measurements.weight.remove(weight);

  await app.services.reports.shareJson();

  expect(getSharedText(app)).not.toContain(weight.id);
});
