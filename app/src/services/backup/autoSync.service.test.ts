import { ApiError } from '@sorrel/api-client';

import { createSyncedPair, type Device } from './backup.fixture';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Only `second` has started its services. One upload has happened. */
async function startPair() {
  const pair = await createSyncedPair();
  pair.second.start();
  await jest.advanceTimersByTimeAsync(0);
  return pair;
}

test.each<[string, (device: Device) => unknown]>([
  ['a return to the foreground', ({ adapters }) => adapters.appLifecycle.emitForeground()],
  ['a reconnection', ({ adapters }) => adapters.network.setOnline(true)],
  ['the background check', ({ runBackgroundCheck }) => runBackgroundCheck()],
])("%s fetches another device's change", async (_, trigger) => {
  const { first, second } = await startPair();
  first.addWeight(81);
  await first.backup.sync();

  await trigger(second);
  await jest.advanceTimersByTimeAsync(0);

  expect(second.listWeights()).toEqual([80, 81]);
});

test.each([
  [14, 1],
  [15, 2],
  [60, 2],
])('%i minutes after a change, %i uploads have happened', async (minuteCount, expectedCount) => {
  const { second, server } = await startPair();
  second.addWeight(81);

  await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS + 1);

  expect(server.countCalls('uploadBackup')).toBe(expectedCount);
});

test('a failed upload is retried after 15 minutes', async () => {
  const { second, server } = await startPair();
  server.failCalls('uploadBackup', new ApiError('network', 'Offline.'));
  second.addWeight(81);

  await jest.advanceTimersByTimeAsync(31 * MINUTE_MS);

  expect(second.backup.hasPendingChanges.getSnapshot()).toBe(false);
});

test('no request is sent while nothing is pending', async () => {
  const { server } = await startPair();
  const expectedCount = server.countCalls('getBackupStatus');

  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

  expect(server.countCalls('getBackupStatus')).toBe(expectedCount);
});

test('a device that is turned off does not sync', async () => {
  const { second, server } = await startPair();
  await second.backup.turnOff();
  second.addWeight(81);

  second.adapters.appLifecycle.emitForeground();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

  expect(server.countCalls('uploadBackup')).toBe(1);
});

test('the background check syncs when the chat check fails', async () => {
  const { first, second } = await startPair();
  first.addWeight(81);
  await first.backup.sync();
  jest.spyOn(second.chat.replyCheck, 'runCheck').mockRejectedValue(new Error('Chat failed'));

  await expect(second.runBackgroundCheck()).rejects.toThrow('Chat failed');

  expect(second.listWeights()).toEqual([80, 81]);
});
