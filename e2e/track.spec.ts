import { expect, test } from '@playwright/test';

import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
} from './support/preview';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Track');
});

test('blood pressure 300/80 is refused with the valid range', async ({ page }) => {
  await getButton(page, 'Add blood pressure').click();
  await fillField(page, 'Systolic', '300');
  await fillField(page, 'Diastolic', '80');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 60 to 260 mmHg.');
  expect(
    await evaluateOnDevice(page, ({ services }) => services.database.measurements.bp.listAll()),
  ).toEqual([]);
});

test('a touch on the chart shows the reading', async ({ page }) => {
  await getButton(page, 'Add weight').click();
  await fillField(page, 'Weight', '72,4');
  await getButton(page, 'Save').click();
  await getButton(page, /^Weight Today/).click();
  const chart = page.getByRole('img', { name: /^Weight chart/ });

  await chart.click();

  await expect(chart).toContainText('72.4 kg');
});

test('a blood test yields its FIB-4', async ({ page }) => {
  await getButton(page, /^Blood tests/).click();
  await getButton(page, 'Add blood test').click();
  for (const [label, text] of Object.entries({
    Age: '50',
    AST: '40',
    ALT: '36',
    Platelets: '200',
  })) {
    await fillField(page, label, text);
  }

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '1.67')).toBeVisible();
});
