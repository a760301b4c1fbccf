import { loadSampleData } from '@dev/sampleData/loadSampleData';
import { createTestAdapters } from '@dev/testing/createTestAdapters';
import type { TestApp } from '@dev/testing/renderApp';

import { listDates } from '@/domain/dates/localDate';
import { createDetails } from '@/domain/reminders/reminders.fixture';
import type { Report } from '@/domain/reports/report';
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
      { isUrgent: false, title: 'Blood pressure 140/90 to 179/119 mmHg' },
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
    app.adapters.clock.setNow(new Date('2027-06-29T07:00'));
    app.services.reminders.schedules.createReminder(createDetails());
    app.adapters.clock.setNow(new Date('2027-06-30T12:00'));

    expect((await buildReport()).summary.medicines).toMatchObject([
      {
        name: 'Tenofovir 245 mg',
        schedule: 'Every day at 08:00',
        percentage: '0%',
        takenCount: '0 of 2 doses taken',
      },
    ]);
  });

  test('each non-blank line is a question', async () => {
    app.services.database.visitDetails.setValue({ name: '', questions: ' Scan? \n\nDiet?' });

    expect((await buildReport()).summary.questions).toEqual(['Scan?', 'Diet?']);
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
