import { expect, test } from '@playwright/test';

import {
  completeOnboarding,
  evaluateOnDevice,
  getButton,
  getVisibleText,
  openFreshInstall,
  pickDateTime,
} from './support/preview';

test.beforeEach(async ({ page }) => {
  await openFreshInstall(page);
  await completeOnboarding(page);
});

test('one tap on a fresh install stores one log and offers undo', async ({ page }) => {
  await expect(getVisibleText(page, 'Tap an action to start')).toBeVisible();

  await getButton(page, 'Water, Tap to log').click();

  await expect(getButton(page, 'Undo')).toBeVisible();
  expect(
    await evaluateOnDevice(page, ({ services }) => services.database.actionLogs.listAll()),
  ).toMatchObject([{ actionTypeId: 'water' }]);
});

test('Undo removes the log', async ({ page }) => {
  await getButton(page, 'Water, Tap to log').click();

  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, 'Tap an action to start')).toBeVisible();
});

test('a log is present after a restart', async ({ page }) => {
  await getButton(page, 'Coffee, Tap to log').click();

  await page.reload();

  await expect(getButton(page, 'Coffee, 1 today')).toBeVisible();
});

test('a log added to yesterday starts a streak', async ({ page }) => {
  await getButton(page, /^Your entries/).click();
  await pickDateTime(page, 'Day', '2027-01-14');
  await getButton(page, '30-min walk, Tap to log').click();

  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, '1-day streak')).toBeVisible();
});
