import { expect } from '@playwright/test';

import { evaluateOnDevice, fillField, getButton, openApp } from '../support/preview';
import { test } from './support/test';

test('a fresh install', async ({ page, captureState }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await captureState('settings');

  await getButton(page, 'Medical disclaimer').click();
  await captureState('disclaimer');

  await getButton(page, 'Back').click();
  await getButton(page, /^Profile/).click();
  await fillField(page, 'Height', '17');
  await getButton(page, 'Save').click();
  await captureState('profile-error');

  await fillField(page, 'Height', '170');
  await evaluateOnDevice(page, ({ adapters }) => adapters.keyValueStoreFactory.failWritesAfter(0));
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureState('write-failed');
});
