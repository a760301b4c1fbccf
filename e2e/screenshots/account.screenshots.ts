import { expect } from '@playwright/test';

import { getWrongCode, requestCode, signIn } from '../support/account';
import { setOffline } from '../support/network';
import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openApp,
} from '../support/preview';
import { createEmailAddress } from '../support/server';
import { test } from './support/test';

const MAX_WRONG_CODE_COUNT = 5;

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Account/).click();
});

test('sign-in', async ({ page, captureState }) => {
  await captureState('signed-out');

  await getButton(page, 'Sign in').click();
  await setOffline(page, true);
  await fillField(page, 'Email address', 'ada@sorrel.example');
  await getButton(page, 'Send code').click();
  await captureState('email-offline');

  await setOffline(page, false);
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign in').click();
  const wrongCode = getWrongCode(await requestCode(page, createEmailAddress()));
  for (let attemptCount = 1; attemptCount < MAX_WRONG_CODE_COUNT; attemptCount++) {
    await fillField(page, 'Sign-in code', wrongCode);
    await expect(getVisibleText(page, /^That code is wrong/)).toBeVisible();
  }
  await captureState('code-wrong');

  await fillField(page, 'Sign-in code', wrongCode);
  await expect(getVisibleText(page, 'Too many wrong codes')).toBeVisible();
  await captureState('code-locked');
});

test('a signed-in account', async ({ page, captureState }) => {
  await getButton(page, 'Sign in').click();
  await signIn(page, createEmailAddress());
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await captureState('signed-in');

  await getButton(page, /^Sign out other devices/).click();
  await captureState('sign-out-others-dialog');
  await getButton(page, 'Cancel').click();

  await setOffline(page, true);
  await getButton(page, /^Delete account/).click();
  await getButton(page, 'Delete for good').click();
  await captureState('deletion-failed');
  await getButton(page, 'OK').click();

  await evaluateOnDevice(page, ({ services }) => services.account.expireSession());
  await captureState('session-expired');
});
