import { expect, test, type Page } from '@playwright/test';

import type { FakeBillingOutcome } from '../app/dev/fakes/fakeBilling';
import { evaluateOnDevice, getButton, getVisibleText, openApp } from './support/preview';
import { getHouseAd, purchasePro } from './support/pro';

async function purchaseFromAd(page: Page, outcome: FakeBillingOutcome): Promise<void> {
  await getHouseAd(page).click();
  await purchasePro(page, outcome);
}

async function expectAdHiddenOnToday(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(getHouseAd(page)).toBeHidden();
}

test.beforeEach(({ page }) => openApp(page));

test('a purchase hides the ad', async ({ page }) => {
  await purchaseFromAd(page, 'success');
  await getButton(page, 'Done').click();

  await expectAdHiddenOnToday(page);
});

test('Pro stays unlocked after a restart with an unreachable store', async ({ page }) => {
  await purchaseFromAd(page, 'success');
  await expect(getVisibleText(page, 'Pro is yours')).toBeVisible();

  await evaluateOnDevice(page, ({ adapters }) => adapters.billing.setReachable(false));
  await page.reload();

  await expectAdHiddenOnToday(page);
});

test('a cancelled purchase changes nothing', async ({ page }) => {
  await purchaseFromAd(page, 'cancel');
  await expect(getVisibleText(page, 'Cancelled. You haven’t been charged.')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getHouseAd(page)).toBeVisible();
});

test('a failed purchase changes nothing', async ({ page }) => {
  await purchaseFromAd(page, 'error');
  await expect(getVisibleText(page, 'The purchase didn’t go through')).toBeVisible();
  await getButton(page, 'OK').click();
  await getButton(page, 'Back').click();

  await expect(getHouseAd(page)).toBeVisible();
});

test('a pending purchase unlocks Pro when the store completes it', async ({ page }) => {
  await purchaseFromAd(page, 'pending');
  await expect(getVisibleText(page, 'Waiting for your payment')).toBeVisible();

  await evaluateOnDevice(page, ({ adapters }) => adapters.billing.completePendingPurchase());

  await expect(getVisibleText(page, 'Pro is yours')).toBeVisible();
});

test('a restore of an earlier purchase hides the ad', async ({ page }) => {
  await evaluateOnDevice(page, ({ adapters }) => adapters.billing.addEarlierPurchase());

  await getHouseAd(page).click();
  await getButton(page, 'Restore purchase').click();
  await getButton(page, 'Done').click();

  await expectAdHiddenOnToday(page);
});

test('a refund shows the ad again', async ({ page }) => {
  await purchaseFromAd(page, 'success');
  await getButton(page, 'Done').click();

  await evaluateOnDevice(page, ({ adapters }) => adapters.billing.refundPurchase());

  await expect(getHouseAd(page)).toBeVisible();
});
