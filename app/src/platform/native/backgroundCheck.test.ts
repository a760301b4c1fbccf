import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundCheck, nativeBackgroundCheck } from './backgroundCheck';

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function defineTestTask(runCheck: () => Promise<void> = async () => undefined) {
  defineBackgroundCheck(runCheck);
  const [taskName, runTask] = (defineTask as jest.Mock).mock.calls[0];
  return { taskName, runTask };
}

beforeEach(() => jest.resetAllMocks());

test('enabling registers the defined task with an interval in minutes', async () => {
  const { taskName } = defineTestTask();

  await nativeBackgroundCheck.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('disabling unregisters the defined task', async () => {
  const { taskName } = defineTestTask();

  await nativeBackgroundCheck.setEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('the task resolves to Success when the check resolves', async () => {
  const { runTask } = defineTestTask();

  await expect(runTask()).resolves.toBe(BackgroundTaskResult.Success);
});

test('the task resolves to Failed when the check rejects', async () => {
  const { runTask } = defineTestTask(() => Promise.reject(new Error('Simulated')));

  await expect(runTask()).resolves.toBe(BackgroundTaskResult.Failed);
});
