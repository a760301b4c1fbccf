import {
  AndroidImportance,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { REPLY_NOTIFICATION } from '@/domain/chat/replyNotification';

import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({}));

const IS_ANDROID = Platform.OS === 'android';

async function scheduleReplyNotification() {
  const notifications = createNativeNotifications({ androidPackage: 'com.example.sorrel' });
  await notifications.schedule(REPLY_NOTIFICATION);
  return jest.mocked(scheduleNotificationAsync).mock.lastCall?.[0];
}

beforeEach(() => jest.resetAllMocks());

test('the Messages channel exists before the reply notification, on Android only', async () => {
  const createChannel = jest.mocked(setNotificationChannelAsync);
  let lastChannel: unknown;
  jest.mocked(scheduleNotificationAsync).mockImplementation(async () => {
    lastChannel = createChannel.mock.lastCall;
    return REPLY_NOTIFICATION.id;
  });

  await scheduleReplyNotification();

  expect(lastChannel).toEqual(
    IS_ANDROID
      ? ['messages', { name: 'Messages', importance: AndroidImportance.DEFAULT }]
      : undefined,
  );
});

test('the reply notification is immediate, and on Android uses the Messages channel', async () => {
  const request = await scheduleReplyNotification();

  expect(request?.trigger).toEqual(IS_ANDROID ? { channelId: 'messages' } : null);
});

test('the reply notification is not time-sensitive', async () => {
  const request = await scheduleReplyNotification();

  expect(request?.content).not.toHaveProperty('interruptionLevel');
});
