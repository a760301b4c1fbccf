import { expect, test, type Page } from '@playwright/test';

import { openAppLockSettings, sendAppToBackground, setPromptResult } from './support/appLock';
import { fillField, getButton, openApp, openTab, setDeviceTime } from './support/preview';

async function switchAppsUntil(page: Page, time: string): Promise<void> {
  await sendAppToBackground(page);
  await setDeviceTime(page, time);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openAppLockSettings(page);
  await page.getByRole('switch', { name: 'Lock Sorrel' }).click();
  await page.getByRole('radio', { name: '5 minutes', exact: true }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await setPromptResult(page, 'cancelled');
});

test('a restart is locked, and Warning signs opens without unlocking', async ({ page }) => {
  await page.reload();

  await getButton(page, 'Warning signs').click();
  await expect(page.getByRole('heading', { name: 'Warning signs' })).toBeVisible();
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
  await getButton(page, 'Back').click();
  await setPromptResult(page, 'authenticated');
  await getButton(page, 'Unlock').click();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('only a switch beyond the timeout locks, and typed input survives it', async ({ page }) => {
  const weightField = page.getByRole('textbox', { name: 'Weight', exact: true });
  await openTab(page, 'Track');
  await getButton(page, 'Add weight').click();
  await fillField(page, 'Weight', '81.5');
  await switchAppsUntil(page, '2027-01-15T09:04');
  await expect(weightField).toBeVisible();

  await switchAppsUntil(page, '2027-01-15T09:10');
  await expect(page.getByRole('heading', { name: 'Sorrel is locked' })).toBeVisible();
  await expect(weightField).toHaveCount(0);
  await setPromptResult(page, 'authenticated');
  await getButton(page, 'Unlock').click();

  await expect(weightField).toHaveValue('81.5');
});

test('a phone whose passcode was removed still opens the record', async ({ page }) => {
  await setPromptResult(page, 'noPasscode');
  await page.reload();

  await getButton(page, 'Turn off app lock').click();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
