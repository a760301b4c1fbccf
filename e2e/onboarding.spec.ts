import { expect, test } from '@playwright/test';

import {
  completeOnboarding,
  evaluateOnDevice,
  getButton,
  getVisibleText,
  openApp,
  openFreshInstall,
} from './support/preview';

test('a restart before the disclaimer is accepted returns to the welcome screen', async ({
  page,
}) => {
  await openFreshInstall(page);
  await getButton(page, 'Get started').click();

  await page.reload();

  await expect(getButton(page, 'Get started')).toBeVisible();
});

test('a restart after onboarding opens Today', async ({ page }) => {
  await openFreshInstall(page);
  await completeOnboarding(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a failed key read shows the recovery screen, and a retry opens the record', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Water, Tap to log').click();
  await evaluateOnDevice(page, ({ adapters }) => adapters.secureStore.setAvailable(false));
  await page.reload();
  await expect(getVisibleText(page, 'Sorrel can’t unlock your record')).toBeVisible();

  await evaluateOnDevice(page, ({ adapters }) => adapters.secureStore.setAvailable(true));
  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Water, 1 today')).toBeVisible();
});
