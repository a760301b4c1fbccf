import { expect } from '@playwright/test';

import { evaluateOnDevice, getButton, getVisibleText, openApp } from '../support/preview';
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

for (const { stateName, key, value, title } of [
  {
    stateName: 'corrupt-data',
    key: 'records/actionLogs/2027-01',
    value: '[{',
    title: 'Part of your record can’t be read',
  },
  { stateName: 'newer-format', key: 'formatVersion', value: '2', title: 'Please update Sorrel' },
]) {
  test(`an unreadable store: ${stateName}`, async ({ page, captureState, consoleErrors }) => {
    await openApp(page);
    await evaluateOnDevice(
      page,
      ({ services }, entry) => services.connection.getStore().set(entry.key, entry.value),
      { key, value },
    );
    await page.reload();
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureState(stateName);

    expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('StorageError')]);
  });
}
