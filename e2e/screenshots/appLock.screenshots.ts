import { openAppLockSettings, sendAppToBackground, setPromptResult } from '../support/appLock';
import { getButton, openApp, setDeviceTime } from '../support/preview';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openAppLockSettings(page);
});

test('the settings', async ({ page, captureState }) => {
  const lockSwitch = page.getByRole('switch', { name: 'Lock Sorrel' });
  await captureState('off');

  await setPromptResult(page, 'noPasscode');
  await lockSwitch.click();
  await captureState('no-passcode-dialog');
  await getButton(page, 'OK').click();

  await setPromptResult(page, 'failed');
  await lockSwitch.click();
  await captureState('failed-dialog');
  await getButton(page, 'OK').click();

  await setPromptResult(page, 'authenticated');
  await lockSwitch.click();
  await captureState('on');
});

test('the lock screen', async ({ page, captureState }) => {
  await page.getByRole('switch', { name: 'Lock Sorrel' }).click();
  await setPromptResult(page, 'cancelled');
  await sendAppToBackground(page);
  await captureState('covered');

  await setDeviceTime(page, '2027-01-15T10:00');
  await captureState('locked');

  await getButton(page, 'Warning signs').click();
  await captureState('warning-signs');
  await getButton(page, 'Back').click();

  await setPromptResult(page, 'failed');
  await getButton(page, 'Unlock').click();
  await captureState('locked-failed');

  await setPromptResult(page, 'noPasscode');
  await getButton(page, 'Unlock').click();
  await captureState('locked-no-passcode');
});
