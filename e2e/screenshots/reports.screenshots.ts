import { expect } from '@playwright/test';

import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openAppWithSampleData,
} from '../support/preview';
import { unlockPro } from '../support/pro';
import { chooseImportFile, downloadExport, openExport, openReports } from '../support/reports';
import { test } from './support/test';

test('a fresh install', async ({ page, captureState }) => {
  await openApp(page);
  await openReports(page);
  await captureState('free');

  await getButton(page, 'Preview report').click();
  await expect(getVisibleText(page, 'Nothing logged in this period')).toBeVisible();
  await captureState('preview-empty');
});

test('a year of records with Pro', async ({ page, captureState }) => {
  await openAppWithSampleData(page);
  await unlockPro(page);
  await openReports(page);
  await fillField(page, 'Your name', 'Test Patient');
  await fillField(page, 'Questions for your visit', 'Do I need a scan?\nCan I have ibuprofen?');
  await captureState('pro');

  await getButton(page, 'Preview report').click();
  await expect(getButton(page, 'Share PDF')).toBeVisible();
  await captureState('preview-summary');

  await getButton(page, 'Show more: Blood pressure').scrollIntoViewIfNeeded();
  await captureState('preview-charts');
});

test('a report that is slow, then fails', async ({ page, captureState }) => {
  await openApp(page);
  await openReports(page);
  await evaluateOnDevice(page, ({ services }) => {
    services.reports.buildReport = (_options, progress) =>
      new Promise((_resolve, reject) => {
        progress?.onProgress?.(0.4);
        window.addEventListener('failreport', () => reject(new Error('Simulated read failure')));
      });
  });
  await getButton(page, 'Preview report').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState('preview-loading');

  await page.evaluate(() => window.dispatchEvent(new Event('failreport')));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('preview-failed');
});

test('export and import', async ({ page, captureState }) => {
  await openApp(page);
  await openExport(page);
  await captureState('export');

  await chooseImportFile(page, await downloadExport(page));
  await expect(getButton(page, 'Import')).toBeVisible();
  await captureState('import-confirmation');

  await getButton(page, 'Cancel').click();
  await chooseImportFile(page, '{}');
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureState('import-refused');
});
