import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { isReplyNotification } from '@/domain/chat/replyNotification';
import {
  NOTIFICATION_ACTIONS,
  NOTIFICATION_CATEGORIES,
} from '@/domain/reminders/notificationRequest';
import type { NotificationPermission, Notifications } from '@/platform/notifications';

import {
  BUTTONS_OPEN_APP,
  CHANNEL_ID,
  fromExpoNotification,
  fromExpoRequest,
  fromExpoResponse,
  MESSAGE_CHANNEL_ID,
  toExpoRequest,
} from './notificationsMapping';
import { registerNotificationTask } from './notificationsTask';

/** Android 12, which introduced the "Alarms & reminders" setting. */
const EXACT_ALARM_API_LEVEL = 31;

async function configureSystem(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: ExpoNotifications.AndroidImportance.HIGH,
      lockscreenVisibility: ExpoNotifications.AndroidNotificationVisibility.PRIVATE,
      enableVibrate: true,
    });
    await registerNotificationTask();
  }
  for (const [categoryId, buttonTitles] of Object.entries(NOTIFICATION_CATEGORIES)) {
    const actions = NOTIFICATION_ACTIONS.map((identifier) => ({
      identifier,
      buttonTitle: buttonTitles[identifier],
      options: { opensAppToForeground: BUTTONS_OPEN_APP },
    }));
    await ExpoNotifications.setNotificationCategoryAsync(categoryId, actions);
  }
}

async function createMessageChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(MESSAGE_CHANNEL_ID, {
    name: 'Messages',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 has status "denied" before its first prompt, and can have `granted` while switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** `androidPackage` is the application id, which opens the exact-alarm setting on this app's page. */
export function createNativeNotifications({
  androidPackage,
}: {
  androidPackage: string;
}): Notifications {
  let configuration: Promise<void> | undefined;

  function configureOnce(): Promise<void> {
    configuration ??= configureSystem().catch((error: unknown) => {
      configuration = undefined;
      throw error;
    });
    return configuration;
  }

  // Without a handler, a notification is not shown while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL,
    getPermission,
    openSettings,
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => ExpoNotifications.dismissNotificationAsync(id),

    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await configureOnce();
      await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
        android: {},
      });
      return getPermission();
    },

    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${androidPackage}`,
      });
    },

    async schedule(request) {
      await configureOnce();
      if (isReplyNotification(request)) await createMessageChannel();
      await ExpoNotifications.scheduleNotificationAsync(toExpoRequest(request));
    },

    async listScheduled() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => fromExpoRequest(request) ?? []);
    },

    async listDelivered() {
      const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return notifications.flatMap((notification) => fromExpoNotification(notification) ?? []);
    },

    addResponseListener(listener) {
      function forwardResponse(expoResponse: ExpoNotifications.NotificationResponse | null): void {
        const response = expoResponse && fromExpoResponse(expoResponse);
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        void listener(response);
      }

      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(forwardResponse);
      forwardResponse(ExpoNotifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
