import { loadSampleData } from '@dev/sampleData/loadSampleData';
import { createTestAdapters } from '@dev/testing/createTestAdapters';
import type { TestApp } from '@dev/testing/renderApp';

import { listDates } from '@/domain/dates/localDate';
import type { Report } from '@/domain/reports/report';
import {
  getFreeReportOptions,
  SECTION_IDS,
  type ReportOptions,
} from '@/domain/reports/reportOptions';

import { createServices } from '../createServices';
import { createMedicine, openTestApp, saveBloodTest, saveMeasurement } from './reports.fixture';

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
  createMedicine(app, '2027-06-29');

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
