import { expect } from '@playwright/test';

import { evaluateOnDevice, getButton, openApp } from '../support/preview';
import { test } from './support/test';

test('an unreadable key', async ({ page, captureState, consoleErrors }) => {
  await openApp(page);
  await evaluateOnDevice(page, ({ adapters }) => adapters.secureStore.setAvailable(false));
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureState('key-unavailable');

  await evaluateOnDevice(page, ({ adapters }) => {
    adapters.secureStore.setAvailable(true);
    adapters.secureStore.clearItems();
  });
  await getButton(page, 'Try again').click();
  await captureState('key-missing');

  await getButton(page, 'Erase and start again').click();
  await captureState('erase-dialog');

  // React logs each error that a boundary catches, and this scenario causes exactly two.
  expect(consoleErrors.splice(0)).toEqual([
    expect.stringContaining('StorageError: Cannot access keychain entry'),
    expect.stringContaining('StorageError: The keychain has no key'),
  ]);
});
