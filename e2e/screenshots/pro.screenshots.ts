import { expect } from '@playwright/test';

import { evaluateOnDevice, getButton, getVisibleText, openApp } from '../support/preview';
import { getHouseAd, purchasePro } from '../support/pro';
import { test } from './support/test';

test.beforeEach(({ page }) => openApp(page));

test('a purchase', async ({ page, captureState }) => {
  await getHouseAd(page).click();
  await captureState('offer');

  await purchasePro(page, 'cancel');
  await expect(getVisibleText(page, /^Cancelled/)).toBeVisible();
  await captureState('cancelled');

  await purchasePro(page, 'pending');
  await expect(getVisibleText(page, 'Waiting for your payment')).toBeVisible();
  await captureState('pending');

  await evaluateOnDevice(page, ({ adapters }) => adapters.billing.completePendingPurchase());
  await expect(getVisibleText(page, 'Pro is yours')).toBeVisible();
  await captureState('owned');
});

test('an unreachable store', async ({ page, captureState }) => {
  await evaluateOnDevice(page, ({ adapters }) => adapters.billing.setReachable(false));
  await getHouseAd(page).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('store-unreachable');

  await getButton(page, 'Restore purchase').click();
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureState('restore-failed');
});
