import { createTestAdapters } from '@dev/testing/createTestAdapters';
import {
  advanceTimers,
  launchApp,
  pressControl,
  renderApp,
  type TestApp,
} from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { createDailyDetails, createDetails } from '@/domain/reminders/reminders.fixture';
import type { NotificationResponse } from '@/platform/notifications';

import { openRemindersTab, returnToForeground } from './reminderScreens.fixture';

const DOSE_NAME = 'Tenofovir 245 mg, 08:00';

async function pressNotification({ adapters }: TestApp, action: NotificationResponse['action']) {
  const [notification] = adapters.notifications.deliverDue();
  await adapters.notifications.press(notification!.request.id, action);
}

test('without a reminder, the tab shows the empty state and no percentage', async () => {
  await openRemindersTab({ reminders: [] });

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(screen.queryByText('Last 7 days')).toBeNull();
});

describe('doses', () => {
  test('the header counts the doses that are left today', async () => {
    await openRemindersTab({ reminders: [createDailyDetails('08:00', '20:00')] });

    expect(screen.getByText('2 doses left today')).toBeOnTheScreen();
  });

  test.each([
    ['Taken', 'Taken 08:05', '1 of 1 dose taken'],
    ['Skip', 'Skipped', '0 of 1 dose taken'],
    ['Snooze', 'Snoozed', 'No doses yet'],
  ])('%s changes the status to "%s"', async (buttonLabel, statusText, summaryText) => {
    await openRemindersTab();

    await pressControl(`${buttonLabel}: ${DOSE_NAME}`);

    expect(screen.getByText(statusText)).toBeOnTheScreen();
    expect(screen.getByText(summaryText)).toBeOnTheScreen();
  });

  test('a double tap on Taken records one of two due doses', async () => {
    await openRemindersTab({ reminders: [createDailyDetails('07:30', '08:00')] });

    await pressControl('Taken: Tenofovir 245 mg, 07:30');
    await pressControl(`Taken: ${DOSE_NAME}`);

    expect(screen.getByText('1 dose left today')).toBeOnTheScreen();
  });

  test('Undo makes a taken dose due again', async () => {
    await openRemindersTab();
    await pressControl(`Taken: ${DOSE_NAME}`);

    await pressControl('Undo');

    expect(screen.getByText('Due now')).toBeOnTheScreen();
  });

  test('a failed write is reported and leaves the dose due', async () => {
    const { adapters } = await openRemindersTab();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    adapters.keyValueStoreFactory.failWritesAfter(0);

    await pressControl(`Taken: ${DOSE_NAME}`);
    await pressControl('OK');

    expect(screen.getByText('Due now')).toBeOnTheScreen();
  });

  test('a dose that is due after midnight is labelled Yesterday', async () => {
    await openRemindersTab({ reminders: [createDailyDetails('23:55')], now: '2027-01-16T00:06' });

    expect(screen.getByText('245 mg · Yesterday')).toBeOnTheScreen();
  });

  test('an appointment is marked Done and has no percentage', async () => {
    const appointment = createDetails({ type: 'appointment', title: 'Liver clinic', dose: null });
    await openRemindersTab({ reminders: [appointment] });

    await pressControl('Done: Liver clinic, 08:00');

    expect(screen.getByText('Done 08:05')).toBeOnTheScreen();
    expect(screen.queryByText('Last 7 days')).toBeNull();
  });
});

describe('reminders', () => {
  test('an appointment links to Reports', async () => {
    await openRemindersTab({ reminders: [createDetails({ type: 'appointment' })] });
    await pressControl(/Every day/);

    await pressControl('Prepare a report');

    expect(screen.getByRole('button', { name: 'Preview report' })).toBeOnTheScreen();
  });

  test('after a deferred change to a single date, the details name the retained amount', async () => {
    const { services } = await openRemindersTab({
      reminders: [createDailyDetails('08:00', '20:00')],
    });
    await pressControl(/^Taken: /);
    const { reminderId } = services.database.reminderVersions.listAll()[0]!;
    const details = createDetails({
      dose: '490 mg',
      schedule: { kind: 'once', times: ['20:00'], date: '2027-01-15' },
    });
    await act(async () => services.reminders.schedules.editReminder(reminderId, details));

    await pressControl(/^Tenofovir 490/);

    expect(screen.getByText('Today, 20:00 (still 245 mg)')).toBeOnTheScreen();
  });

  test('Pause cancels the notification', async () => {
    const { adapters } = await openRemindersTab();
    await pressControl(/Today, 08:00 · Every day/);

    await pressControl('Pause');

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
    expect(await adapters.notifications.listScheduled()).toEqual([]);
  });

  test('Resume restores the dose that was due', async () => {
    await openRemindersTab();
    await pressControl(/Every day/);
    await pressControl('Pause');
    await pressControl(/Every day/);

    await pressControl('Resume');

    expect(screen.getByRole('button', { name: `Taken: ${DOSE_NAME}` })).toBeOnTheScreen();
  });

  test('Delete removes the reminder and keeps its recorded doses', async () => {
    await openRemindersTab();
    await pressControl(`Taken: ${DOSE_NAME}`);
    await pressControl(/Every day/);

    await pressControl('Delete reminder');
    await pressControl('Delete');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1 dose taken')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test('a denied permission links to the system settings', async () => {
    const { services } = await openRemindersTab({
      arrange: (app) => app.adapters.notifications.setPromptAnswer('denied'),
    });
    const openSettings = jest.spyOn(services.reminders.notifications, 'openSettings');

    await pressControl('Open settings');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the permission notice disappears when the user returns with permission', async () => {
    const app = await openRemindersTab({
      arrange: ({ adapters }) => adapters.notifications.setPromptAnswer('denied'),
    });

    app.adapters.notifications.setPermission('granted');
    await returnToForeground(app, '2027-01-15T08:06');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('Try again schedules the requests that failed', async () => {
    const { adapters } = await openRemindersTab({
      arrange: (app) => app.adapters.notifications.setSchedulingAvailable(false),
    });
    adapters.notifications.setSchedulingAvailable(true);

    await pressControl('Try again');

    expect(screen.queryByText('Some alerts aren’t set')).toBeNull();
    expect(await adapters.notifications.listScheduled()).toHaveLength(1);
  });

  test('the exact-alarm notice opens that setting once', async () => {
    const adapters = createTestAdapters({ now: '2027-01-15T07:00' });
    adapters.notifications.hasExactAlarmSetting = true;
    const openExactAlarmSettings = jest.spyOn(adapters.notifications, 'openExactAlarmSettings');
    const { services } = await launchApp(adapters);
    await act(async () => {
      services.profile.acceptDisclaimer();
      services.profile.updateProfile({});
      services.reminders.schedules.createReminder(createDetails());
    });
    await pressControl('Reminders', 'tab');

    await pressControl('Open alarm settings');

    expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Get alerts on time')).toBeNull();
  });

  test('a change of time zone names the next dose', async () => {
    const sample = { at: '2027-01-15T07:00:00.000Z', offsetMinutes: 300 };

    await openRemindersTab({
      arrange: ({ services }) => services.database.reminderTimeZone.setValue(sample),
    });

    expect(screen.getByText(/Next: Tenofovir · Today, 08:00/)).toBeOnTheScreen();
  });

  test('a change of time zone reports a dose whose time has passed', async () => {
    const sample = { at: '2027-01-15T07:00:00.000Z', offsetMinutes: 300 };

    await openRemindersTab({
      now: '2027-01-15T17:00',
      arrange: ({ services }) => services.database.reminderTimeZone.setValue(sample),
    });

    expect(screen.getByText(/Today’s list has 1 missed dose/)).toBeOnTheScreen();
  });
});

describe('opening a notification', () => {
  test('shows the Reminders tab from a screen above the tabs', async () => {
    const app = await openRemindersTab();
    await pressControl('Today', 'tab');
    await pressControl('Settings');

    await act(() => pressNotification(app, 'open'));
    await advanceTimers();

    expect(screen.getByRole('tab', { name: 'Reminders' })).toBeSelected();
  });

  test('shows the Reminders tab when the press launches the app', async () => {
    await renderApp({
      now: '2027-01-15T07:00',
      async arrange(app) {
        app.services.reminders.schedules.createReminder(createDetails());
        await app.services.reminders.notifications.requestPermission();
        app.adapters.clock.setNow(new Date('2027-01-15T08:01'));
        await pressNotification(app, 'open');
      },
    });

    expect(screen.getByRole('tab', { name: 'Reminders' })).toBeSelected();
  });
});
