import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { NotificationResponseListener } from '@/platform/notifications';

import { fromExpoResponse } from './notificationsMapping';

const TASK_NAME = 'reminder-notification-response';

/**
 * Calls `listener` with each button response while the Android app is in the background or terminated.
 * Call it at module scope: a headless launch runs the bundle and renders nothing.
 */
export function defineNotificationTask(listener: NotificationResponseListener): void {
  if (Platform.OS !== 'android') return;
  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data, error }) => {
    if (error || !('actionIdentifier' in data)) return;
    const response = fromExpoResponse(data);
    if (response) await listener(response);
  });
}

export async function registerNotificationTask(): Promise<void> {
  await registerTaskAsync(TASK_NAME);
}
