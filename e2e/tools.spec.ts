import { expect, test, type Page } from '@playwright/test';

import { submitForm } from './support/forms';
import { getButton, getVisibleText, openApp, openTab } from './support/preview';

async function submitCalculator(page: Page, name: RegExp, values: Record<string, string>) {
  await getButton(page, name).click();
  await submitForm(page, values, 'Calculate');
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');
});

test('FIB-4 of age 50, AST 40, ALT 36 and 200 platelets is 1.67, indeterminate', async ({
  page,
}) => {
  await submitCalculator(page, /^FIB-4/, { Age: '50', AST: '40', ALT: '36', Platelets: '200' });

  await expect(getVisibleText(page, '1.67')).toBeVisible();
  await expect(getVisibleText(page, 'Indeterminate')).toBeVisible();
});

test('APRI of AST 80, upper limit 40 and 100 platelets is 2.00, high', async ({ page }) => {
  await submitCalculator(page, /^APRI/, { AST: '80', 'AST upper limit': '40', Platelets: '100' });

  await expect(getVisibleText(page, '2.00')).toBeVisible();
  await expect(getVisibleText(page, 'High')).toBeVisible();
});

test('an ambiguous separator shows its cause', async ({ page }) => {
  await submitCalculator(page, /^APRI/, { AST: '80', Platelets: '210,000' });

  await expect(page.getByRole('alert')).toContainText('could mean thousands or decimals');
});

test('a saved result is in the history after a restart', async ({ page }) => {
  await submitCalculator(page, /^BMI/, { Weight: '84,2', Height: '175' });
  await getButton(page, 'Save to history').click();

  await page.reload();
  await openTab(page, 'Tools');
  await getButton(page, /^Calculation history/).click();

  await expect(getButton(page, /^BMI 15 Jan 2027 27\.5/)).toBeVisible();
});
