import { expect } from '@playwright/test';

import { signIn } from '../support/account';
import { setOffline } from '../support/network';
import { evaluateOnDevice, getButton, openApp } from '../support/preview';
import { createEmailAddress } from '../support/server';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
});

test('without an account', async ({ page, captureState }) => {
  await getButton(page, /^Privacy/).click();
  await captureState('privacy');

  await getButton(page, /^Delete all data/).click();
  await captureState('delete');
});

test('with an account', async ({ page, captureState }) => {
  await evaluateOnDevice(page, ({ services }) => services.database.hasUsedAccount.setValue(true));
  await getButton(page, 'Delete all data').click();
  await captureState('delete-signed-out');

  await getButton(page, 'Sign in to delete everything').click();
  await signIn(page, createEmailAddress());
  await getButton(page, 'Delete everything').click();
  await captureState('delete-confirmation');

  await setOffline(page, true);
  await getButton(page, 'Delete for good').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('delete-offline');
});
