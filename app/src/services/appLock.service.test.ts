import { setImmediate as flushPromises } from 'node:timers/promises';
import { createTestAdapters } from '@dev/testing/createTestAdapters';
import { addSeconds } from 'date-fns/addSeconds';

import type { AuthenticationResult } from '@/platform/deviceLock';

import { createServices } from './createServices';

async function createDevice(timeoutMinutes = 1) {
  const adapters = createTestAdapters();
  const { appLock, connection, database } = createServices(adapters);
  await connection.open();
  database.appLockSettings.setValue({ isEnabled: true, timeoutMinutes });
  return { ...adapters, appLock, connection };
}

async function createUnlockedDevice(timeoutMinutes?: number) {
  const device = await createDevice(timeoutMinutes);
  device.appLock.start();
  await flushPromises();
  return device;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

test.each([
  [59, 'unlocked'],
  [60, 'locked'],
])('a return after %d seconds with a 1-minute timeout is %s', async (seconds, expectedStatus) => {
  const { appLifecycle, appLock, clock } = await createUnlockedDevice();

  appLifecycle.emitBackground();
  clock.setNow(addSeconds(clock.getNow(), seconds));
  appLifecycle.emitForeground();

  expect(appLock.status.getSnapshot()).toBe(expectedStatus);
});

test.each([-1, 0, 30])(
  'a return after the timeout is locked if the clock shows %d elapsed seconds',
  async (seconds) => {
    const { appLifecycle, appLock, clock, uptime } = await createUnlockedDevice();

    appLifecycle.emitBackground();
    uptime.advance(3_600_000);
    clock.setNow(addSeconds(clock.getNow(), seconds));
    appLifecycle.emitForeground();

    expect(appLock.status.getSnapshot()).toBe('locked');
  },
);

test('a launch is locked even if a reboot has reset the uptime', async () => {
  const { appLifecycle, appLock, uptime } = await createDevice();
  uptime.advance(3_600_000);
  const stop = appLock.start();
  await flushPromises();
  appLifecycle.emitBackground();
  stop();
  jest.spyOn(uptime, 'getMilliseconds').mockReturnValue(0);

  appLock.start();

  expect(appLock.status.getSnapshot()).toBe('locked');
});

test('a launch in the background prompts at the first foreground event', async () => {
  const { appLifecycle, appLock, deviceLock } = await createDevice();
  appLifecycle.emitBackground();
  appLock.start();
  expect(deviceLock.getPromptCount()).toBe(0);

  appLifecycle.emitForeground();

  expect(deviceLock.getPromptCount()).toBe(1);
});

test('the foreground event after a cancelled iOS prompt does not prompt again', async () => {
  const { appLifecycle, appLock, deviceLock } = await createDevice();
  deviceLock.setResult('cancelled');
  appLock.start();
  await flushPromises();

  appLifecycle.emitForeground();

  expect(deviceLock.getPromptCount()).toBe(1);
});

test.each<[AuthenticationResult, string]>([
  ['authenticated', 'unlocked'],
  ['cancelled', 'locked'],
])('a prompt in another activity that ends as %s does not repeat', async (result, expected) => {
  const { appLifecycle, appLock, deviceLock } = await createDevice(0);
  deviceLock.setResult(result);
  appLock.start();

  appLifecycle.emitBackground();
  await flushPromises();
  appLifecycle.emitForeground();

  expect(appLock.status.getSnapshot()).toBe(expected);
  expect(deviceLock.getPromptCount()).toBe(1);
});

test('a rejected prompt leaves the app locked', async () => {
  const { appLock, deviceLock } = await createDevice();
  jest.spyOn(deviceLock, 'authenticate').mockRejectedValue(new Error('Missing activity'));

  appLock.start();
  await flushPromises();

  expect(appLock.status.getSnapshot()).toBe('locked');
});

test('a device without a passcode unlocks even if the write fails', async () => {
  const { appLock, deviceLock, keyValueStoreFactory } = await createDevice();
  deviceLock.setResult('noPasscode');
  appLock.start();
  await flushPromises();
  keyValueStoreFactory.failWritesAfter(0);

  expect(await appLock.setEnabled(false)).toBe('saveFailed');
  expect(appLock.status.getSnapshot()).toBe('unlocked');
});

test('erasing the store restores the preview', async () => {
  const { connection, deviceLock } = await createUnlockedDevice();
  expect(deviceLock.isPreviewHidden()).toBe(true);

  await connection.erase();

  expect(deviceLock.isPreviewHidden()).toBe(false);
});

test('a restart hides the preview after the stop failed for a destroyed activity', async () => {
  const { appLock, deviceLock } = await createDevice();
  const stopAppLock = appLock.start();
  const setPreviewHidden = jest
    .spyOn(deviceLock, 'setPreviewHidden')
    .mockRejectedValueOnce(new Error('Missing activity'));
  stopAppLock();
  await flushPromises();

  appLock.start();

  expect(setPreviewHidden).toHaveBeenLastCalledWith(true);
});
