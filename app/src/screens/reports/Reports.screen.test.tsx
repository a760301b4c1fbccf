import { fillField, pressControl, renderApp, type TestApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { saveMeasurement } from '@/services/reports/reports.fixture';

async function openReports({ isPro = false } = {}): Promise<TestApp> {
  const app = await renderApp({
    async arrange(app) {
      saveMeasurement(app, 'hr', { localDate: '2027-01-10', value1: 71, note: 'After coffee' });
      if (isPro) await app.services.pro.purchase();
    },
  });
  await pressControl('Track', 'tab');
  await pressControl(/^Reports/);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('Share PDF shares the report with the typed question', async () => {
  const { adapters } = await openReports();

  await fillField('Questions for your visit', 'Do I need a scan?');
  await pressControl('Preview report');
  await pressControl('Share PDF');

  expect(adapters.printing.sharedDocuments).toEqual([
    { name: 'sorrel-report-2027-01-15.pdf', html: expect.stringContaining('Do I need a scan?') },
  ]);
});

test('another period opens Pro for a free user', async () => {
  await openReports();

  await pressControl('Year, needs Pro', 'radio');

  expect(screen.getByRole('button', { name: /^Unlock Pro/ })).toBeOnTheScreen();
});

test('a Pro user previews the chosen period', async () => {
  await openReports({ isPro: true });

  await pressControl('Year', 'radio');
  await pressControl('Preview report');

  expect(
    screen.getByRole('img', { name: /^Heart rate chart, 16 Jan 2026 – 15 Jan 2027/ }),
  ).toBeOnTheScreen();
});

test('a section that is switched off is absent from the PDF', async () => {
  const { adapters } = await openReports({ isPro: true });

  await pressControl('Heart rate', 'switch');
  await pressControl('Preview report');
  await pressControl('Share PDF');

  expect(adapters.printing.sharedDocuments[0]!.html).not.toContain('71 bpm');
});

test('a second preview includes a change made since the first', async () => {
  await openReports();
  await pressControl('Preview report');
  await pressControl('Back');

  await fillField('Your name', 'Test Patient');
  await pressControl('Preview report');

  expect(screen.getByText('Test Patient')).toBeOnTheScreen();
});

test('a failed print is reported', async () => {
  const { adapters } = await openReports();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(adapters.printing, 'sharePdf').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Preview report');
  await pressControl('Share PDF');

  expect(screen.getByText('The PDF didn’t open')).toBeOnTheScreen();
});

test('Try again builds a report that failed', async () => {
  const { services } = await openReports();
  jest.spyOn(services.reports, 'buildReport').mockRejectedValueOnce(new Error('unreadable'));

  await pressControl('Preview report');
  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});
