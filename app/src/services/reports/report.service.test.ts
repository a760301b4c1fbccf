import { loadSampleData } from '@dev/sampleData/loadSampleData';
import { createTestAdapters } from '@dev/testing/createTestAdapters';
import type { TestApp } from '@dev/testing/renderApp';

import { calculateScore } from '@/domain/calculators/calculation';
import { listDates, type LocalDate } from '@/domain/dates/localDate';
import type { ReminderDetails } from '@/domain/reminders/reminder';
import { createDetails } from '@/domain/reminders/reminders.fixture';
import type { Report, ReportSection } from '@/domain/reports/report';
import {
  getFreeReportOptions,
  SECTION_IDS,
  type ReportOptions,
} from '@/domain/reports/reportOptions';

import { createServices } from '../createServices';
import { openTestApp, saveBloodTest, saveMeasurement } from './reports.fixture';

const FREE_OPTIONS = getFreeReportOptions('2027-06-30');
const TWO_YEARS = { startDate: '2025-07-01', endDate: '2027-06-30' };

let app: TestApp;

function buildReport(options: Partial<ReportOptions> = {}): Promise<Report> {
  return app.services.reports.buildReport({ ...FREE_OPTIONS, ...options });
}

async function buildProReport(options: Partial<ReportOptions>): Promise<Report> {
  await app.services.pro.purchase();
  return buildReport(options);
}

async function buildSection(): Promise<ReportSection> {
  return (await buildReport()).sections[0]!;
}

/** Calls `action` at 07:00 on `date`, then restores the clock. */
function runOnDate<Result>(date: LocalDate, action: () => Result): Result {
  const now = app.adapters.clock.getNow();
  app.adapters.clock.setNow(new Date(`${date}T07:00`));
  const result = action();
  app.adapters.clock.setNow(now);
  return result;
}

/** Returns the reminder's id. */
function createMedicine(date: LocalDate, changes: Partial<ReminderDetails> = {}): string {
  const { schedules } = app.services.reminders;
  return runOnDate(date, () => schedules.createReminder(createDetails(changes))).id;
}

function saveAlcoholFreeDay(localDate: LocalDate): void {
  app.services.database.actionLogs.save({
    actionTypeId: 'alcoholFree',
    localDate,
    localTime: '13:00',
    loggedAt: `${localDate}T12:00:00.000Z`,
  });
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

describe('period and sections', () => {
  test('a 90-day report on 30 June has the 90 readings from 2 April', async () => {
    for (const localDate of listDates({ startDate: '2027-04-01', endDate: '2027-06-30' })) {
      saveMeasurement(app, 'weight', { localDate, value1: 80 });
    }

    const dates = (await buildReport()).sections[0]!.table.rows.map(([date]) => date);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([90, '2 Apr 2027', '30 Jun 2027']);
  });

  test('without Pro, the requested options are replaced with the free ones', async () => {
    const report = await buildReport({ range: TWO_YEARS, sectionIds: ['weight'] });

    expect(report).toMatchObject({ period: '2 Apr – 30 Jun 2027', emptySectionIds: SECTION_IDS });
  });

  test('a period longer than a year has one row per month', async () => {
    saveMeasurement(app, 'bp', { localDate: '2026-03-01', value1: 120, value2: 80 });
    saveMeasurement(app, 'bp', { localDate: '2026-03-31', value1: 150, value2: 90 });

    const { sections } = await buildProReport({ range: TWO_YEARS });

    expect(sections[0]!.table.rows).toEqual([
      ['Mar 2026', '2', '135/85 mmHg', '120/80 mmHg', '150/90 mmHg', '1'],
    ]);
  });

  test('without the alcohol section, no part of the report mentions alcohol intake', async () => {
    loadSampleData(app.services, { yearCount: 1 });

    const { summary, sections } = await buildProReport({
      range: TWO_YEARS,
      sectionIds: SECTION_IDS.filter((id) => id !== 'alcohol'),
    });

    expect(JSON.stringify([summary, sections])).not.toMatch(/alcohol(?!":null)/i);
  });

  test('a blood test column uses the unit of the latest test', async () => {
    saveBloodTest(app, '2027-05-01', { albumin: 41 }, { albumin: 'g/L' });
    saveBloodTest(app, '2027-06-01', { albumin: 43 }, { albumin: 'g/dL' });

    expect((await buildReport()).sections[0]!.table).toMatchObject({
      columns: [{ label: 'Date' }, { label: 'Albumin', unit: 'g/dL' }],
      rows: [
        ['1 May 2027', '4.1'],
        ['1 Jun 2027', '4.3'],
      ],
    });
  });
});

describe('summary', () => {
  test('a score from before the period is shown with its date and inputs', async () => {
    saveBloodTest(app, '2025-02-03', { ageYears: 50, ast: 40, alt: 36, plateletCount: 200 });

    expect((await buildReport()).summary.scores?.[0]?.result).toMatchObject({
      value: '1.67',
      band: 'Indeterminate',
      date: '3 Feb 2025, before this period',
      inputs: ['Age 50 years', 'AST 40 U/L', 'ALT 36 U/L', 'Platelets 200 ×10⁹/L'],
    });
  });

  test('BMI follows from the latest weight and the profile height', async () => {
    app.services.profile.updateProfile({ heightCm: 200 });
    saveMeasurement(app, 'weight', { localDate: '2027-06-01', value1: 104 });

    expect((await buildReport()).summary.scores?.[2]?.result?.value).toBe('26.0');
  });

  test('urgent flags come first', async () => {
    saveMeasurement(app, 'bp', { localDate: '2027-06-01', value1: 142, value2: 88 });
    saveMeasurement(app, 'glucose', { localDate: '2027-06-02', value1: 2.5 });

    expect((await buildReport()).summary.flags).toMatchObject([
      { isUrgent: true, detail: '1 of 1 reading, last on 2 Jun 2027 (2.5 mmol/L)' },
      { isUrgent: false, title: 'Systolic 140 to 179 or diastolic 90 to 119 mmHg' },
    ]);
  });

  test('a weight flag compares with a reading from before the period', async () => {
    saveMeasurement(app, 'weight', { localDate: '2027-03-20', value1: 100 });
    saveMeasurement(app, 'weight', { localDate: '2027-04-05', value1: 94 });

    expect((await buildReport()).summary.flags).toMatchObject([
      { title: 'Weight down over 5% within 30 days' },
    ]);
  });

  test('an enzyme above 400 U/L is an urgent flag', async () => {
    saveBloodTest(app, '2027-06-01', { alt: 401 });

    expect((await buildReport()).summary.flags).toMatchObject([
      { title: 'AST or ALT above 400 U/L', isUrgent: true },
    ]);
  });

  test('an enzyme above 400 U/L in a saved calculation is an urgent flag', async () => {
    saveFib4Calculation('2027-06-01', 900);

    expect((await buildReport()).summary.flags).toMatchObject([
      { title: 'AST or ALT above 400 U/L', isUrgent: true },
    ]);
  });

  test('a score from an enzyme above 400 U/L has a note', async () => {
    saveFib4Calculation('2027-01-01', 900);

    expect((await buildReport()).summary.scores?.[0]?.result?.notes).toContain(
      'AST or ALT above 400 U/L: unreliable in acute illness',
    );
  });

  test('the weekly alcohol average counts from an earlier alcohol-free day', async () => {
    saveAlcoholFreeDay('2027-04-22');
    saveMeasurement(app, 'alcohol', { localDate: '2027-06-29', value1: 20 });

    expect((await buildReport()).summary.alcohol?.[0]).toMatchObject({
      value: '2 units',
      caption: 'Since 22 Apr 2027',
    });
  });

  test('the weekly alcohol average covers the period after an entry just before it', async () => {
    saveMeasurement(app, 'alcohol', { localDate: '2027-03-25', value1: 5 });
    saveMeasurement(app, 'alcohol', { localDate: '2027-06-29', value1: 18 });

    expect((await buildReport()).summary.alcohol?.[0]).toMatchObject({
      value: '1.4 units',
      caption: 'Since 2 Apr 2027',
    });
  });

  test('the weekly alcohol average starts at the first entry', async () => {
    saveMeasurement(app, 'alcohol', { localDate: '2027-06-17', value1: 20 });
    saveMeasurement(app, 'alcohol', { localDate: '2027-06-29', value1: 4 });

    expect((await buildReport()).summary.alcohol).toEqual([
      { label: 'Average week', value: '12 units', caption: 'Since 17 Jun 2027' },
      { label: 'Highest 7 days', value: '20 units', caption: 'To 17 Jun 2027' },
      { label: 'Last 7 days', value: '4 units', caption: 'To 30 Jun 2027' },
    ]);
  });

  test('a current medicine has its schedule and the adherence of the period', async () => {
    createMedicine('2027-06-29');

    expect((await buildReport()).summary.medicines).toMatchObject([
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
    createMedicine('2027-06-29', changes);

    expect((await buildReport()).summary.medicines).toMatchObject([{ schedule }]);
  });

  test('a paused medicine is not current after its end date', async () => {
    const id = createMedicine('2027-06-01', { endDate: '2027-06-10' });
    runOnDate('2027-06-05', () => app.services.reminders.schedules.pauseReminder(id));

    expect((await buildReport()).summary.medicines).toEqual([]);
  });

  test('each non-blank line is a question', async () => {
    app.services.database.visitDetails.setValue({ name: '', questions: ' Scan? \n\nDiet?' });

    expect((await buildReport()).summary.questions).toEqual(['Scan?', 'Diet?']);
  });
});

describe('sections', () => {
  test('a medicine whose dose changed lists each dose with its dates', async () => {
    const id = createMedicine('2027-06-01', { dose: '20 mg' });
    runOnDate('2027-06-08', () =>
      app.services.reminders.schedules.editReminder(id, createDetails({ dose: '40 mg' })),
    );

    expect((await buildSection()).table.rows[0]![0]).toBe(
      'Tenofovir 20 mg, 1 Jun – 7 Jun 2027\nTenofovir 40 mg, 8 Jun – 30 Jun 2027',
    );
  });

  test('the adherence chart has no bar for the weeks before the first dose', async () => {
    createMedicine('2027-06-17');

    expect((await buildSection()).chart).toMatchObject({
      range: { startDate: '2027-06-17', endDate: '2027-06-30' },
      series: [{ length: 2 }],
    });
  });

  test('the adherence legend explains a week in which no dose was due', async () => {
    createMedicine('2027-06-01', {
      schedule: { kind: 'interval', times: ['08:00'], intervalDays: 28, date: '2027-06-01' },
    });

    expect((await buildSection()).chart?.legend).toContain('no dose was due');
  });

  test('a habit counts its logged days, not a share of the period', async () => {
    saveAlcoholFreeDay('2027-06-30');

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
});

describe('cost', () => {
  test('a 90-day report reads no frequent record from before the 30 days that flags need', async () => {
    loadSampleData(app.services, { yearCount: 1 });
    const adapters = createTestAdapters({ now: '2027-06-30T12:00', storage: app.adapters.storage });
    const services = createServices(adapters);
    await services.connection.open();
    const getString = jest.spyOn(services.connection.getStore(), 'getString');

    await services.reports.buildReport(FREE_OPTIONS);

    const months = getString.mock.calls
      .map(
        ([key]) => /^records\/(?:measurements|actionLogs|adherenceEvents).*\/(.+)$/.exec(key)?.[1],
      )
      .filter((month) => month !== undefined);
    expect(months.sort()[0]).toBe('2027-03');
  });

  test('buildReport reports its progress up to 1', async () => {
    const onProgress = jest.fn();

    await app.services.reports.buildReport(FREE_OPTIONS, { onProgress });

    expect(onProgress).toHaveBeenNthCalledWith(13, 1);
  });

  test('buildReport rejects when signal is aborted', async () => {
    const signal = AbortSignal.abort();

    await expect(app.services.reports.buildReport(FREE_OPTIONS, { signal })).rejects.toThrow(
      'aborted',
    );
  });
});

test('the summary page says that an unmarked dose counts as not taken', async () => {
  createMedicine('2027-06-29');

  await app.services.reports.shareReport(await buildReport());

  expect(app.adapters.printing.sharedDocuments[0]!.html).toContain('counts as not taken');
});

test('shareReport escapes the name, the questions and the notes', async () => {
  app.services.database.visitDetails.setValue({ name: '<b>A</b>', questions: '<b>B</b>' });
  saveMeasurement(app, 'hr', { localDate: '2027-06-01', value1: 70, note: '<b>C</b>' });

  await app.services.reports.shareReport(await buildReport());

  expect(app.adapters.printing.sharedDocuments[0]!.html.match(/&lt;b&gt;.|<b>/g)).toEqual([
    '&lt;b&gt;A',
    '&lt;b&gt;B',
    '&lt;b&gt;C',
  ]);
});
