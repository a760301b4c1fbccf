import {
  SchedulableTriggerInputTypes,
  type Notification,
  type NotificationRequest as ExpoRequest,
  type NotificationRequestInput,
  type NotificationResponse as ExpoResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { isReplyNotification } from '@/domain/chat/replyNotification';
import type { LocalTime } from '@/domain/dates/localDate';
import {
  NOTIFICATION_ACTIONS,
  notificationRequestSchema,
  serializeRequest,
  type DeliveredNotification,
  type NotificationRequest,
  type NotificationTrigger,
} from '@/domain/reminders/notificationRequest';
import type { NotificationResponse } from '@/platform/notifications';

export const CHANNEL_ID = 'reminders';
/** A channel of its own lets the user silence chat and keep their reminders. */
export const MESSAGE_CHANNEL_ID = 'messages';

/** iOS runs no task for a local notification, so its buttons must open the app to be recorded. */
export const BUTTONS_OPEN_APP = Platform.OS === 'ios';

function splitTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

function toExpoTrigger(trigger: NotificationTrigger, channelId: string): NotificationTriggerInput {
  const channel = Platform.OS === 'android' ? { channelId } : null;
  switch (trigger.kind) {
    case 'daily':
      return { type: SchedulableTriggerInputTypes.DAILY, ...splitTime(trigger.time), ...channel };
    case 'weekly':
      return {
        type: SchedulableTriggerInputTypes.WEEKLY,
        // expo-notifications numbers Sunday 1.
        weekday: trigger.weekday + 1,
        ...splitTime(trigger.time),
        ...channel,
      };
    case 'date':
      return { type: SchedulableTriggerInputTypes.DATE, date: Date.parse(trigger.at), ...channel };
    case 'immediate':
      return channel;
  }
}

/** The payload holds the whole request, because each platform reports triggers in its own form. */
export function toExpoRequest(request: NotificationRequest): NotificationRequestInput {
  const { id, title, body, categoryId, trigger } = request;
  const isReminder = !isReplyNotification(request);
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: 'default',
      data: { request: serializeRequest(request) },
      ...(categoryId !== null && { categoryIdentifier: categoryId }),
      ...(Platform.OS === 'ios' && isReminder && { interruptionLevel: 'timeSensitive' }),
    },
    trigger: toExpoTrigger(trigger, isReminder ? CHANNEL_ID : MESSAGE_CHANNEL_ID),
  };
}

/** Returns undefined for a notification that `toExpoRequest` did not create. */
export function fromExpoRequest({ content }: ExpoRequest): NotificationRequest | undefined {
  try {
    // The Android background task receives `dataString` only.
    const data: Record<string, unknown> | undefined =
      content.data ??
      ('dataString' in content ? JSON.parse(String(content.dataString)) : undefined);
    return notificationRequestSchema.parse(JSON.parse(String(data?.request)));
  } catch {
    return undefined;
  }
}

export function fromExpoNotification(
  notification: Notification,
): DeliveredNotification | undefined {
  const request = fromExpoRequest(notification.request);
  // `date` is in seconds on iOS (NotificationRecords.swift) and in milliseconds on Android.
  const milliseconds = Platform.OS === 'ios' ? notification.date * 1000 : notification.date;
  return request && { request, deliveredAt: new Date(milliseconds) };
}

export function fromExpoResponse(response: ExpoResponse): NotificationResponse | undefined {
  const notification = fromExpoNotification(response.notification);
  const action = NOTIFICATION_ACTIONS.find((id) => id === response.actionIdentifier) ?? 'open';
  const opensApp = action === 'open' || BUTTONS_OPEN_APP;
  return notification && { ...notification, action, opensApp };
}
