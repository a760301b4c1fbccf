import { expect, test, type Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { evaluateOnDevice, fillField, getButton, getVisibleText, openApp } from './support/preview';
import { chooseImportFile, downloadExport, openExport, openReports } from './support/reports';

const DISCLAIMER = 'Not a replacement for medical advice, diagnosis or treatment.';

interface Pdf {
  pageTexts: string[];
  /** In points. */
  pageWidth: number;
}

async function loadSampleData(page: Page): Promise<void> {
  await page.evaluate('window.loadSampleData(1)');
}

/** Shares the report, prints the shared HTML with Chromium, and reads the PDF. */
async function sharePdf(page: Page): Promise<Pdf> {
  await getButton(page, 'Preview report').click();
  await getButton(page, 'Share PDF').click();
  const getHtml = () =>
    evaluateOnDevice(page, ({ adapters }) => adapters.printing.sharedDocuments[0]?.html);
  await expect.poll(getHtml).toBeDefined();

  const printPage = await page.context().newPage();
  await printPage.setContent((await getHtml())!);
  const pdf = await getDocumentProxy(
    new Uint8Array(await printPage.pdf({ preferCSSPageSize: true })),
  );
  const { text } = await extractText(pdf);
  return {
    // PDF.js ignores ActualText, so it reads 韦 as the radical U+2ED9, which shares its glyph.
    pageTexts: text.map((pageText) => pageText.replaceAll('\u2ED9', '韦').replace(/\s+/g, ' ')),
    pageWidth: Math.round((await pdf.getPage(1)).getViewport({ scale: 1 }).width),
  };
}

/** Saves one weight a day from 1 April 2027, one for each of `notes`. */
async function saveDailyWeights(page: Page, notes: (string | null)[]): Promise<void> {
  await evaluateOnDevice(
    page,
    ({ services }, values) =>
      services.database.measurements.weight.saveMany(
        values.map((note, index) => {
          const takenAt = new Date(Date.UTC(2027, 3, 1 + index, 6, 30)).toISOString();
          const localDate = takenAt.slice(0, 10);
          return {
            kind: 'weight',
            value1: 80,
            value2: null,
            unit: 'kg',
            takenAt,
            localDate,
            localTime: '07:30',
            note,
          };
        }),
      ),
    notes,
  );
}

test.beforeEach(({ page }) => openApp(page, '2027-06-30T09:00'));

test('offline, the 90-day summary is a PDF with measurements, calculations and adherence', async ({
  page,
}) => {
  await loadSampleData(page);
  await evaluateOnDevice(page, (device) => device.setOffline(true));
  await openReports(page);

  const details = (await sharePdf(page)).pageTexts.slice(1).join(' ');

  expect(details).toMatch(/Weight \d+ readings\. Average [\d.]+ kg/);
  expect(details).toMatch(/Calculations .* FIB-4 \d\.\d+, \w+ Age \d+ years/);
  expect(details).toMatch(/Medicine adherence .* Metformin 500 mg \d+%/);
});

for (const { locale, paperName, pageWidth } of [
  { locale: 'en-GB', paperName: 'A4', pageWidth: 595 },
  { locale: 'en-CA', paperName: 'Letter', pageWidth: 612 },
]) {
  test.describe(`on ${paperName}`, () => {
    test.use({ locale });

    test('the summary fits the first page', async ({ page }) => {
      await loadSampleData(page);
      await openReports(page);
      await fillField(page, 'Your name', 'Test Patient');
      await fillField(page, 'Questions for your visit', 'Do I need a scan?\nCan I have ibuprofen?');

      const pdf = await sharePdf(page);

      expect(pdf.pageWidth).toBe(pageWidth);
      expect(pdf.pageTexts[0]).toMatch(
        /Test Patient .* FIB-4 .* APRI .* BMI .* Fatty liver risk .* Flags .* Metformin .* Weekly alcohol .* ibuprofen\? .* Entered by the patient/,
      );
    });

    test('90 daily readings are 90 rows, with a table header on each of their pages', async ({
      page,
    }) => {
      await saveDailyWeights(
        page,
        Array.from({ length: 91 }, (_, index) => `day-${index + 1}`),
      );
      await openReports(page);

      const tablePages = (await sharePdf(page)).pageTexts.slice(1);

      expect(tablePages.join(' ').match(/day-\d+/g)).toEqual(
        Array.from({ length: 90 }, (_, index) => `day-${index + 2}`),
      );
      expect(tablePages.length).toBeGreaterThan(1);
      for (const text of tablePages) expect(text).toContain('Date Time Weight Flag Note');
    });
  });
}

test('an empty report is one page with the disclaimer', async ({ page }) => {
  await openReports(page);

  expect((await sharePdf(page)).pageTexts).toEqual([expect.stringContaining(DISCLAIMER)]);
});

test('titles and notes are literal in the PDF', async ({ page }) => {
  await saveDailyWeights(page, [null, '<5 mg & "fasting"', '=1+1']);
  await evaluateOnDevice(page, ({ services }) => {
    for (const title of ['Лактулоза', '替诺福韦']) {
      services.reminders.schedules.createReminder({
        type: 'medication',
        title,
        dose: null,
        schedule: { kind: 'daily', times: ['20:00'] },
        endDate: null,
        alertsDayBefore: false,
      });
    }
  });
  await openReports(page);

  const text = (await sharePdf(page)).pageTexts.join(' ');

  for (const expectedText of ['Лактулоза', '替诺福韦', '<5 mg & "fasting"', '=1+1']) {
    expect(text).toContain(expectedText);
  }
});

test('an export imported on a second device exports the same records', async ({
  page,
  context,
}) => {
  await loadSampleData(page);
  await openExport(page);
  const firstExport = await downloadExport(page);
  const secondPage = await (await context.browser()!.newContext()).newPage();
  await openApp(secondPage, '2027-07-01T09:00');
  await openExport(secondPage);

  await chooseImportFile(secondPage, firstExport);
  await getButton(secondPage, 'Import').click();
  await getButton(secondPage, 'OK').click();

  expect(JSON.parse(await downloadExport(secondPage)).records).toEqual(
    JSON.parse(firstExport).records,
  );
  await secondPage.context().close();
});

test('a truncated export is refused with a message', async ({ page }) => {
  await openExport(page);

  await chooseImportFile(page, (await downloadExport(page)).slice(0, -20));

  await expect(getVisibleText(page, 'That file is damaged')).toBeVisible();
});
