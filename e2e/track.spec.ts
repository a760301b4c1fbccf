import { expect, test } from '@playwright/test';

import { submitForm } from './support/forms';
import { evaluateOnDevice, getButton, getVisibleText, openApp, openTab } from './support/preview';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Track');
});

test('blood pressure 300/80 is refused with the valid range', async ({ page }) => {
  await getButton(page, 'Add blood pressure').click();

  await submitForm(page, { Systolic: '300', Diastolic: '80' }, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 60 to 260 mmHg.');
  expect(
    await evaluateOnDevice(page, ({ services }) => services.database.measurements.bp.listAll()),
  ).toEqual([]);
});

test('a touch on the chart shows the reading', async ({ page }) => {
  await getButton(page, 'Add weight').click();
  await submitForm(page, { Weight: '72,4' }, 'Save');
  await getButton(page, /^Weight Today/).click();
  const chart = page.getByRole('img', { name: /^Weight chart/ });

  await chart.click();

  await expect(chart).toContainText('72.4 kg');
});

test('a blood test yields its FIB-4', async ({ page }) => {
  await getButton(page, /^Blood tests/).click();
  await getButton(page, 'Add blood test').click();

  await submitForm(page, { Age: '50', AST: '40', ALT: '36', Platelets: '200' }, 'Save');

  await expect(getVisibleText(page, '1.67')).toBeVisible();
});
