import type { TestApp } from '@dev/testing/renderApp';

import { createDetails } from '@/domain/reminders/reminders.fixture';
import type { ReportSection } from '@/domain/reports/report';
import { getFreeReportOptions } from '@/domain/reports/reportOptions';

import {
  createMedicine,
  openTestApp,
  runOnDate,
  saveAlcoholFreeDay,
  saveMeasurement,
} from './reports.fixture';

let app: TestApp;

async function buildSection(): Promise<ReportSection> {
  return (await app.services.reports.buildReport(getFreeReportOptions('2027-06-30'))).sections[0]!;
}

beforeEach(async () => {
  app = await openTestApp('2027-06-30T12:00');
});

test('a medicine whose dose changed lists each dose with its dates', async () => {
  const id = createMedicine(app, '2027-06-01', { dose: '20 mg' });
  runOnDate(app, '2027-06-08', () =>
    app.services.reminders.schedules.editReminder(id, createDetails({ dose: '40 mg' })),
  );

  expect((await buildSection()).table.rows[0]![0]).toBe(
    'Tenofovir 20 mg, 1 Jun – 7 Jun 2027\nTenofovir 40 mg, 8 Jun – 30 Jun 2027',
  );
});

test('the adherence chart has no bar for the weeks before the first dose', async () => {
  createMedicine(app, '2027-06-17');

  expect((await buildSection()).chart).toMatchObject({
    range: { startDate: '2027-06-17', endDate: '2027-06-30' },
    series: [{ length: 2 }],
  });
});

test('the adherence legend explains a week in which no dose was due', async () => {
  createMedicine(app, '2027-06-01', {
    schedule: { kind: 'interval', times: ['08:00'], intervalDays: 28, date: '2027-06-01' },
  });

  expect((await buildSection()).chart?.legend).toContain('no dose was due');
});

test('a habit counts its logged days, not a share of the period', async () => {
  saveAlcoholFreeDay(app, '2027-06-30');

  expect((await buildSection()).table.rows).toEqual([['Alcohol-free day', '1', '1']]);
});

test('a measurement chart names its unit', async () => {
  app.services.profile.updateProfile({ units: { weight: 'lb', height: 'ft', glucose: 'mg/dL' } });
  saveMeasurement(app, 'glucose', { localDate: '2027-06-02', value1: 5 });

  expect((await buildSection()).chart?.legend).toMatch(/^Glucose in mg\/dL\./);
});

test('the blood pressure caption says that systolic ranks the readings', async () => {
  saveMeasurement(app, 'bp', { localDate: '2027-06-01', value1: 135, value2: 115 });
  saveMeasurement(app, 'bp', { localDate: '2027-06-02', value1: 145, value2: 75 });

  expect((await buildSection()).caption).toContain('highest 145/75 mmHg (by systolic)');
});
