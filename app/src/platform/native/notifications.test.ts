import { startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import {
  serializeRequest,
  type NotificationRequest,
  type NotificationTrigger,
} from '@/domain/reminders/notificationRequest';
import type { Notifications } from '@/platform/notifications';

import { createNativeNotifications } from './notifications';
import { defineNotificationTask } from './notificationsTask';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const CHANNEL = IS_ANDROID ? { channelId: 'reminders' } : null;
const DELIVERED_AT = new Date('2027-06-07T07:00:00.000Z');
const REQUEST: NotificationRequest = {
  id: 'dose-08:00-daily',
  title: 'A dose is scheduled',
  body: 'Check today’s list in Sorrel first.',
  categoryId: 'singleDose',
  trigger: { kind: 'daily', time: '08:00' },
  slots: [{ reminderId: 'first', localDate: null, time: '08:00' }],
};
const NOTIFICATION_DATA = { request: serializeRequest(REQUEST) };

let notifications: Notifications;

function getMock(mockedFunction: unknown): jest.Mock {
  return mockedFunction as jest.Mock;
}

function createExpoResponse(actionIdentifier: string, content: object): object {
  const date = IS_ANDROID ? DELIVERED_AT.getTime() : DELIVERED_AT.getTime() / 1000;
  return { actionIdentifier, notification: { date, request: { identifier: REQUEST.id, content } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  notifications = createNativeNotifications({ androidPackage: 'com.example.sorrel' });
});

test.each<[NotificationTrigger, object | null]>([
  [
    { kind: 'daily', time: '08:05' },
    { type: 'daily', hour: 8, minute: 5, ...CHANNEL },
  ],
  [
    { kind: 'weekly', weekday: 0, time: '21:30' },
    { type: 'weekly', weekday: 1, hour: 21, minute: 30, ...CHANNEL },
  ],
  [
    { kind: 'date', at: '2027-06-07T07:00:00.000Z' },
    { type: 'date', date: 1812351600000, ...CHANNEL },
  ],
  [{ kind: 'immediate' }, CHANNEL],
])('schedule passes the trigger %j as %j', async (trigger, expectedTrigger) => {
  const request = { ...REQUEST, trigger };

  await notifications.schedule(request);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'dose-08:00-daily',
    trigger: expectedTrigger,
    content: {
      title: 'A dose is scheduled',
      body: 'Check today’s list in Sorrel first.',
      sound: 'default',
      categoryIdentifier: 'singleDose',
      data: { request: serializeRequest(request) },
      ...(IS_ANDROID ? {} : { interruptionLevel: 'timeSensitive' }),
    },
  });
});

test.each([
  ['singleDose', 'Taken', 'Skip'],
  ['multipleDoses', 'All taken', 'Skip all'],
  ['singleTask', 'Done', 'Skip'],
  ['multipleTasks', 'All done', 'Skip all'],
])('the buttons of category %s open the app on iOS only', async (id, takenTitle, skippedTitle) => {
  await notifications.schedule(REQUEST);

  const options = { opensAppToForeground: !IS_ANDROID };
  expect(ExpoNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith(id, [
    { identifier: 'taken', buttonTitle: takenTitle, options },
    { identifier: 'skipped', buttonTitle: skippedTitle, options },
    { identifier: 'snoozed', buttonTitle: 'Snooze 10 min', options },
  ]);
});

test('one high-importance channel is created, on Android only', async () => {
  await Promise.all([notifications.schedule(REQUEST), notifications.schedule(REQUEST)]);

  const channel = {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
    lockscreenVisibility: ExpoNotifications.AndroidNotificationVisibility.PRIVATE,
    enableVibrate: true,
  };
  expect(getMock(ExpoNotifications.setNotificationChannelAsync).mock.calls).toEqual(
    IS_ANDROID ? [['reminders', channel]] : [],
  );
});

test('a failed configuration is repeated by the next call', async () => {
  getMock(ExpoNotifications.setNotificationCategoryAsync).mockRejectedValueOnce(new Error('Busy'));
  await expect(notifications.schedule(REQUEST)).rejects.toThrow('Busy');

  await notifications.schedule(REQUEST);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the permission %j is %s', async (permission, expected) => {
  getMock(ExpoNotifications.getPermissionsAsync).mockResolvedValue(permission);
  expect(await notifications.getPermission()).toBe(expected);
});

test('listScheduled omits the requests of other features', async () => {
  getMock(ExpoNotifications.getAllScheduledNotificationsAsync).mockResolvedValue([
    { identifier: 'other', content: { data: {} } },
    { identifier: REQUEST.id, content: { data: NOTIFICATION_DATA } },
  ]);
  expect(await notifications.listScheduled()).toEqual([REQUEST]);
});

test.each([
  ['taken', 'taken', !IS_ANDROID],
  ['expo.modules.notifications.actions.DEFAULT', 'open', true],
])('the launch response %s is reported and cleared', (actionIdentifier, action, opensApp) => {
  getMock(ExpoNotifications.getLastNotificationResponse).mockReturnValue(
    createExpoResponse(actionIdentifier, { data: NOTIFICATION_DATA }),
  );
  const listener = jest.fn();

  notifications.addResponseListener(listener);

  expect(listener.mock.calls).toEqual([
    [{ request: REQUEST, deliveredAt: DELIVERED_AT, action, opensApp }],
  ]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a response while the app runs reaches the listener', () => {
  const listener = jest.fn();
  notifications.addResponseListener(listener);
  const [emitResponse] = getMock(ExpoNotifications.addNotificationResponseReceivedListener).mock
    .lastCall;

  emitResponse(createExpoResponse('snoozed', { data: NOTIFICATION_DATA }));

  expect(listener.mock.calls).toMatchObject([[{ action: 'snoozed' }]]);
});

test('the background task is defined and registered under one name, on Android only', async () => {
  defineNotificationTask(jest.fn());
  await notifications.schedule(REQUEST);

  const expectedNames = IS_ANDROID ? ['reminder-notification-response'] : [];
  expect(getMock(defineTask).mock.calls.map(([name]) => name)).toEqual(expectedNames);
  expect(getMock(ExpoNotifications.registerTaskAsync).mock.calls.flat()).toEqual(expectedNames);
});

if (IS_ANDROID) {
  test('the background task parses dataString', async () => {
    const listener = jest.fn();
    defineNotificationTask(listener);
    const [, executeTask] = getMock(defineTask).mock.lastCall;

    await executeTask({
      data: createExpoResponse('taken', { dataString: JSON.stringify(NOTIFICATION_DATA) }),
      error: null,
    });

    expect(listener).toHaveBeenCalledWith({
      request: REQUEST,
      deliveredAt: DELIVERED_AT,
      action: 'taken',
      opensApp: false,
    });
  });

  test('a blocked channel counts as a denied permission', async () => {
    getMock(ExpoNotifications.getPermissionsAsync).mockResolvedValue({ status: 'granted' });
    getMock(ExpoNotifications.getNotificationChannelAsync).mockResolvedValue({
      importance: ExpoNotifications.AndroidImportance.NONE,
    });
    expect(await notifications.getPermission()).toBe('denied');
  });

  test("the exact-alarm setting opens on the app's own page", async () => {
    await notifications.openExactAlarmSettings();
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:com.example.sorrel' },
    );
  });
}
