import { pressControl, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { renderWithLock, simulateAppSwitch } from './appLock.fixture';

async function openAppLockSettings(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^App lock/);
}

function getSwitch() {
  return screen.getByRole('switch', { name: 'Lock Sorrel' });
}

test('the switch enables the lock and hides the preview after authentication', async () => {
  const { adapters } = await renderApp();
  await openAppLockSettings();
  expect(getSwitch()).not.toBeChecked();

  await pressControl('Lock Sorrel', 'switch');

  expect(getSwitch()).toBeChecked();
  expect(adapters.deviceLock.isPreviewHidden()).toBe(true);
});

test('the switch disables the lock and restores the preview after authentication', async () => {
  const { adapters } = await renderWithLock('authenticated');
  await openAppLockSettings();

  await pressControl('Lock Sorrel', 'switch');

  expect(getSwitch()).not.toBeChecked();
  expect(adapters.deviceLock.isPreviewHidden()).toBe(false);
});

test('a cancelled prompt leaves the lock enabled', async () => {
  const { adapters } = await renderWithLock('authenticated');
  await openAppLockSettings();
  adapters.deviceLock.setResult('cancelled');

  await pressControl('Lock Sorrel', 'switch');

  expect(getSwitch()).toBeChecked();
});

test.each([
  ['failed', 'Your phone couldn’t confirm it’s you'],
  ['noPasscode', 'Set a passcode first'],
] as const)('the result %s leaves the lock disabled and explains why', async (result, title) => {
  const { adapters } = await renderApp();
  await openAppLockSettings();
  adapters.deviceLock.setResult(result);

  await pressControl('Lock Sorrel', 'switch');
  expect(screen.getByText(title)).toBeOnTheScreen();
  await pressControl('OK');

  expect(getSwitch()).not.toBeChecked();
});

test('At once locks after a switch of one second', async () => {
  const app = await renderWithLock('authenticated');
  await openAppLockSettings();
  await pressControl('At once', 'radio');
  app.adapters.deviceLock.setResult('cancelled');

  await simulateAppSwitch(app, 1);

  expect(screen.getByText('Sorrel is locked')).toBeOnTheScreen();
});
