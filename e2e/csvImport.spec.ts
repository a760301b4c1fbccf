import { expect, test } from '@playwright/test';

import { chooseFile, openCsvImport } from './support/csvImport';
import { getButton, getVisibleText } from './support/preview';

const SPREADSHEET_CSV = [
  'My readings',
  'Date;Weight;Blood pressure;Ticker',
  '05/01/2027;84,2;130/85;64',
  '',
  '10/01/2027;83,6;128/82;61',
  '11/01/2027;836;;',
].join('\r\n');

test.beforeEach(({ page }) => openCsvImport(page));

test('a spreadsheet is clarified, corrected and imported into Track', async ({ page }) => {
  await chooseFile(page, SPREADSHEET_CSV);
  await getButton(page, /Day first/).click();
  await getButton(page, /^Kilograms/).click();

  await getButton(page, /^Ticker/).click();
  await page.getByRole('radio', { name: 'Heart rate' }).click();
  await expect(getButton(page, 'Import 6 readings')).toBeVisible();
  await getVisibleText(page, 'Rows with a problem').scrollIntoViewIfNeeded();
  await expect(
    getVisibleText(page, 'Weight “836” must be a number from 20 to 400 kg.'),
  ).toBeVisible();

  await getButton(page, 'Import 6 readings').click();
  await getButton(page, 'Go to Track').click();
  await expect(getButton(page, /^Weight.*83\.6/)).toBeVisible();
});

test('the same readings saved as UTF-16 add nothing', async ({ page }) => {
  await chooseFile(page, 'Date,Pulse\n2027-01-10,64');
  await getButton(page, 'Import 1 reading').click();

  await chooseFile(page, Buffer.from('\uFEFFDate\tPulse\r\n10 Jan 2027\t64', 'utf16le'));

  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();
});

test('a form’s sheet is imported with the chosen date and without dietary sugar', async ({
  page,
}) => {
  await chooseFile(page, 'Timestamp,Date,Weight (kg),Sugar\n2027-01-14 21:03,2027-01-10,84.2,25');

  await getButton(page, /^Date/).click();
  await getButton(page, /^Something else/).click();

  await expect(getButton(page, 'Import 1 reading')).toBeVisible();
  await expect(getVisibleText(page, /10 Jan|Jan 10/)).toBeVisible();
});
