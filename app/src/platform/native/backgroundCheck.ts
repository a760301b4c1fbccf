import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundCheck } from '../backgroundCheck';

const TASK_NAME = 'background-check';
/** The shortest interval that Android's WorkManager accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope: a headless launch runs the bundle and renders nothing. */
export function defineBackgroundCheck(runCheck: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runCheck().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const nativeBackgroundCheck: BackgroundCheck = {
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
