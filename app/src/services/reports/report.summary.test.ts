import type { TestApp } from '@dev/testing/renderApp';

import { calculateScore } from '@/domain/calculators/calculation';
import type { LocalDate } from '@/domain/dates/localDate';
import type { ReminderDetails } from '@/domain/reminders/reminder';
import type { ReportSummary } from '@/domain/reports/report';
import { getFreeReportOptions } from '@/domain/reports/reportOptions';

import {
  createMedicine,
  openTestApp,
  runOnDate,
  saveAlcoholFreeDay,
  saveBloodTest,
  saveMeasurement,
} from './reports.fixture';

let app: TestApp;

async function buildSummary(): Promise<ReportSummary> {
  return (await app.services.reports.buildReport(getFreeReportOptions('2027-06-30'))).summary;
}

function saveFib4Calculation(localDate: LocalDate, alt: number): void {
  app.services.database.calculations.save({
    ...calculateScore('fib4', { ageYears: 50, ast: 40, alt, plateletCount: 200 }, localDate),
    labUnitIds: {},
    createdAt: `${localDate}T12:00:00.000Z`,
  });
}

beforeEach(async () => {
  app = await openTestApp('2027-06-30T12:00');
});

test('a score from before the period is shown with its date and inputs', async () => {
  saveBloodTest(app, '2025-02-03', { ageYears: 50, ast: 40, alt: 36, plateletCount: 200 });

  expect((await buildSummary()).scores?.[0]?.result).toMatchObject({
    value: '1.67',
    band: 'Indeterminate',
    date: '3 Feb 2025, before this period',
    inputs: ['Age 50 years', 'AST 40 U/L', 'ALT 36 U/L', 'Platelets 200 ×10⁹/L'],
  });
});

test('BMI follows from the latest weight and the profile height', async () => {
  app.services.profile.updateProfile({ heightCm: 200 });
  saveMeasurement(app, 'weight', { localDate: '2027-06-01', value1: 104 });

  expect((await buildSummary()).scores?.[2]?.result?.value).toBe('26.0');
});

test('urgent flags come first', async () => {
  saveMeasurement(app, 'bp', { localDate: '2027-06-01', value1: 142, value2: 88 });
  saveMeasurement(app, 'glucose', { localDate: '2027-06-02', value1: 2.5 });

  expect((await buildSummary()).flags).toMatchObject([
    { isUrgent: true, detail: '1 of 1 reading, last on 2 Jun 2027 (2.5 mmol/L)' },
    { isUrgent: false, title: 'Systolic 140 to 179 or diastolic 90 to 119 mmHg' },
  ]);
});

test('a weight flag compares with a reading from before the period', async () => {
  saveMeasurement(app, 'weight', { localDate: '2027-03-20', value1: 100 });
  saveMeasurement(app, 'weight', { localDate: '2027-04-05', value1: 94 });

  expect((await buildSummary()).flags).toMatchObject([
    { title: 'Weight down over 5% within 30 days' },
  ]);
});

test('an enzyme above 400 U/L is an urgent flag', async () => {
  saveBloodTest(app, '2027-06-01', { alt: 401 });

  expect((await buildSummary()).flags).toMatchObject([
    { title: 'AST or ALT above 400 U/L', isUrgent: true },
  ]);
});

test('an enzyme above 400 U/L in a saved calculation is an urgent flag', async () => {
  saveFib4Calculation('2027-06-01', 900);

  expect((await buildSummary()).flags).toMatchObject([
    { title: 'AST or ALT above 400 U/L', isUrgent: true },
  ]);
});

test('a score from an enzyme above 400 U/L has a note', async () => {
  saveFib4Calculation('2027-01-01', 900);

  expect((await buildSummary()).scores?.[0]?.result?.notes).toContain(
    'AST or ALT above 400 U/L: unreliable in acute illness',
  );
});

test('the weekly alcohol average counts from an earlier alcohol-free day', async () => {
  saveAlcoholFreeDay(app, '2027-04-22');
  saveMeasurement(app, 'alcohol', { localDate: '2027-06-29', value1: 20 });

  expect((await buildSummary()).alcohol?.[0]).toMatchObject({
    value: '2 units',
    caption: 'Since 22 Apr 2027',
  });
});

test('the weekly alcohol average covers the period after an entry just before it', async () => {
  saveMeasurement(app, 'alcohol', { localDate: '2027-03-25', value1: 5 });
  saveMeasurement(app, 'alcohol', { localDate: '2027-06-29', value1: 18 });

  expect((await buildSummary()).alcohol?.[0]).toMatchObject({
    value: '1.4 units',
    caption: 'Since 2 Apr 2027',
  });
});

test('the weekly alcohol average starts at the first entry', async () => {
  saveMeasurement(app, 'alcohol', { localDate: '2027-06-17', value1: 20 });
  saveMeasurement(app, 'alcohol', { localDate: '2027-06-29', value1: 4 });

  expect((await buildSummary()).alcohol).toEqual([
    { label: 'Average week', value: '12 units', caption: 'Since 17 Jun 2027' },
    { label: 'Highest 7 days', value: '20 units', caption: 'To 17 Jun 2027' },
    { label: 'Last 7 days', value: '4 units', caption: 'To 30 Jun 2027' },
  ]);
});

test('a current medicine has its schedule and the adherence of the period', async () => {
  createMedicine(app, '2027-06-29');

  expect((await buildSummary()).medicines).toMatchObject([
    {
      name: 'Tenofovir 245 mg',
      schedule: 'Every day at 08:00',
      percentage: '0%',
      takenCount: '0 of 2 doses taken',
    },
  ]);
});

test.each<[string, Partial<ReminderDetails>]>([
  ['Every day at 08:00, until 5 Jul 2027', { endDate: '2027-07-05' }],
  [
    'Once at 08:00, on 1 Aug 2027',
    { schedule: { kind: 'once', times: ['08:00'], date: '2027-08-01' } },
  ],
  [
    'Every 3 days at 08:00, from 1 Aug 2027',
    { schedule: { kind: 'interval', times: ['08:00'], intervalDays: 3, date: '2027-08-01' } },
  ],
])('a medicine has the schedule "%s"', async (schedule, changes) => {
  createMedicine(app, '2027-06-29', changes);

  expect((await buildSummary()).medicines).toMatchObject([{ schedule }]);
});

test('a paused medicine is not current after its end date', async () => {
  const id = createMedicine(app, '2027-06-01', { endDate: '2027-06-10' });
  runOnDate(app, '2027-06-05', () => app.services.reminders.schedules.pauseReminder(id));

  expect((await buildSummary()).medicines).toEqual([]);
});

test('each non-blank line is a question', async () => {
  app.services.database.visitDetails.setValue({ name: '', questions: ' Scan? \n\nDiet?' });

  expect((await buildSummary()).questions).toEqual(['Scan?', 'Diet?']);
});
