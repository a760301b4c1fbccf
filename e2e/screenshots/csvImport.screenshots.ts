import { expect } from '@playwright/test';

import { chooseFile, openCsvImport } from '../support/csvImport';
import { evaluateOnDevice, getButton, getVisibleText } from '../support/preview';
import { test } from './support/test';

const SPREADSHEET_CSV = [
  'Date;Weight (kg);Blood pressure;Pulse;Alcohol units;Steps;Notes',
  '28/12/2026;84,6;134/86;66;;5200;Café with Anna',
  '05/01/2027;84,2;130/85;64;3;8100;',
  '10/01/2027;836;128/82;61;;7400;',
  'Average;84,4;;;;6900;',
].join('\r\n');

test.beforeEach(({ page }) => openCsvImport(page));

test('the introduction, a refusal and progress', async ({ page, captureState }) => {
  await captureState('introduction');

  await chooseFile(page, Buffer.from([0x50, 0x4b, 0x03, 0x04]));
  await expect(getVisibleText(page, 'That isn’t a CSV file')).toBeVisible();
  await captureState('file-refused');

  await evaluateOnDevice(page, ({ services }) => {
    services.csvImport.createPreview = (_text, _corrections, options) =>
      new Promise(() => options?.onProgress?.(0.4));
  });
  await chooseFile(page, SPREADSHEET_CSV);
  await expect(getVisibleText(page, '40%')).toBeVisible();
  await captureState('progress');
});

test('the questions about columns', async ({ page, captureState }) => {
  await chooseFile(
    page,
    'Timestamp,Date,Name,Sugar\n2027-01-14 21:03,2027-01-10,Anna,25\n2027-01-14 21:05,2027-01-11,Ben,31',
  );
  await captureState('question-date-column');

  await getButton(page, /^Date/).click();
  await captureState('question-column-role');

  await getButton(page, /^Glucose/).click();
  await captureState('question-person');

  await chooseFile(page, 'Date,Ticker\n2027-01-10,64');
  await captureState('question-missing-column');

  await getButton(page, /^Ticker/).click();
  await captureState('column-sheet');
});

test('the questions about formats', async ({ page, captureState }) => {
  await chooseFile(page, 'Date,Weight,Mood\n01/02/2026,84,2');
  await captureState('question-decimal-comma');

  await getButton(page, /^Yes, one number/).click();
  await captureState('question-date-order');

  await getButton(page, /Day first/).click();
  await captureState('question-unit');
});

test('the preview and the result', async ({ page, captureState }) => {
  await evaluateOnDevice(page, ({ services }) => {
    services.habits.logAction('alcoholFree', '2027-01-05');
  });
  await chooseFile(page, Buffer.from(SPREADSHEET_CSV, 'latin1'));
  await captureState('preview');

  await getButton(page, 'Import 9 readings').click();
  await captureState('result');

  await chooseFile(page, SPREADSHEET_CSV);
  await captureState('nothing-new');

  await chooseFile(page, 'Date,Weight (kg)\n2027-01-10,836\n2027-02-30,84');
  await captureState('no-readings');
});

test('a failed save', async ({ page, captureState }) => {
  await chooseFile(page, 'Date,Pulse\n2027-01-10,64');
  await evaluateOnDevice(page, ({ adapters }) => adapters.keyValueStoreFactory.failWritesAfter(0));
  await getButton(page, 'Import 1 reading').click();
  await captureState('save-failed');
});
