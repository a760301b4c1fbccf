import { launchReminderApp } from './reminderServices.fixture';

describe('the status', () => {
  test('has no problem, and no prompt is shown, before the first reminder', async () => {
    const { notifications } = await launchReminderApp();
    expect(notifications.status.getSnapshot()).toMatchObject({
      permission: 'undetermined',
      problem: null,
    });
  });

  test('reports a denied permission until it is granted in the settings', async () => {
    const app = await launchReminderApp();
    app.system.setPromptAnswer('denied');
    await app.addReminder();
    expect(app.getProblem()).toBe('permissionDenied');

    app.system.setPermission('granted');
    await app.emitForeground();

    expect(app.getProblem()).toBeNull();
  });

  test('reports a scheduling failure until a retry succeeds', async () => {
    const app = await launchReminderApp();
    app.system.setSchedulingAvailable(false);
    await app.addReminder();
    expect(app.getProblem()).toBe('schedulingFailed');

    app.system.setSchedulingAvailable(true);
    await app.notifications.rescheduleAll();

    expect(app.getProblem()).toBeNull();
  });

  test('leads to the exact-alarm setting until it has been opened', async () => {
    const app = await launchReminderApp({ hasExactAlarmSetting: true });
    await app.addReminder();
    expect(app.getProblem()).toBe('exactAlarmsUnconfirmed');

    await app.notifications.openExactAlarmSettings();

    expect(app.getProblem()).toBeNull();
  });
});

test.each([
  ['granted', true, 1],
  ['denied', false, 0],
] as const)(
  'with the prompt %s, the test notification resolves to %s',
  async (answer, expected, trayCount) => {
    const { notifications, system } = await launchReminderApp();
    system.setPromptAnswer(answer);
    expect(await notifications.sendTestNotification()).toBe(expected);
    expect(system.deliverDue()).toHaveLength(trayCount);
  },
);
