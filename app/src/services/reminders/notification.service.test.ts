import { createFakeNotifications } from '@dev/fakes/fakeNotifications';
import type { TestAdapterOptions } from '@dev/testing/createTestAdapters';
import { openTestStore } from '@dev/testing/openTestStore';

import { toLocalDate, toLocalTime } from '@/domain/dates/localDate';
import { createDailyDetails, createDetails } from '@/domain/reminders/reminders.fixture';
import { createReminderCollections } from '@/storage/reminderCollections';

import { createReminderServices } from './createReminderServices';

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

async function launchApp(options?: TestAdapterOptions, hasExactAlarmSetting = false) {
  const store = await openTestStore({ now: '2027-06-07T07:00', ...options });
  const { adapters, connection } = store;
  const database = { ...store.database, ...createReminderCollections(connection) };
  const system = { ...createFakeNotifications(adapters), hasExactAlarmSetting };
  const services = createReminderServices({
    ...adapters,
    connection,
    database,
    notifications: system,
  });
  await services.start();

  return {
    ...services,
    adapters,
    connection,
    system,
    getProblem: () => services.notifications.status.getSnapshot().problem,
    async addReminder(details = createDetails()): Promise<string> {
      const { id } = services.schedules.createReminder(details);
      await flushPromises();
      return id;
    },
    /** Moves the clock, and returns the local delivery times in the tray, newest first. */
    async advanceTo(now: string): Promise<string[]> {
      await flushPromises();
      adapters.clock.setNow(new Date(now));
      return system
        .deliverDue()
        .map(({ deliveredAt }) => `${toLocalDate(deliveredAt)}T${toLocalTime(deliveredAt)}`);
    },
    async emitForeground(): Promise<void> {
      adapters.appLifecycle.emitForeground();
      await flushPromises();
    },
  };
}

test('nine daily doses and a distant appointment keep firing while the app stays closed', async () => {
  const app = await launchApp();
  await app.addReminder(
    createDailyDetails(
      '08:00',
      '09:00',
      '10:00',
      '11:00',
      '12:00',
      '13:00',
      '14:00',
      '15:00',
      '16:00',
    ),
  );
  await app.addReminder(
    createDetails({
      type: 'appointment',
      schedule: { kind: 'once', times: ['18:30'], date: '2027-12-04' },
    }),
  );

  expect(await app.system.listScheduled()).toHaveLength(10);
  expect(
    (await app.advanceTo('2027-07-07T23:00')).filter((time) => time.startsWith('2027-07-07')),
  ).toHaveLength(9);
  expect(await app.advanceTo('2027-12-04T18:30')).toContain('2027-12-04T18:30');
});

test('a moved time fires at the new time only', async () => {
  const app = await launchApp({ now: '2027-06-07T15:00' });
  const id = await app.addReminder(createDailyDetails('16:00'));
  app.schedules.editReminder(id, createDailyDetails('17:50'));
  expect(await app.advanceTo('2027-06-07T18:00')).toEqual(['2027-06-07T17:50']);
});

test('moving the time of a taken dose fires nothing until tomorrow', async () => {
  const app = await launchApp();
  const id = await app.addReminder();
  await app.advanceTo('2027-06-07T08:30');
  app.doses.pressMedicationTile();

  app.schedules.editReminder(id, createDailyDetails('09:00'));

  expect(await app.advanceTo('2027-06-08T09:00')).toEqual(['2027-06-08T09:00']);
});

test.each(['pauseReminder', 'deleteReminder'] as const)(
  '%s cancels the requests',
  async (method) => {
    const app = await launchApp();
    app.schedules[method](await app.addReminder());
    expect(await app.advanceTo('2027-06-09T09:00')).toEqual([]);
  },
);

test('a resumed reminder fires again', async () => {
  const app = await launchApp();
  const id = await app.addReminder();
  app.schedules.pauseReminder(id);
  await app.advanceTo('2027-06-08T07:00');
  app.schedules.resumeReminder(id);
  expect(await app.advanceTo('2027-06-08T09:00')).toEqual(['2027-06-08T08:00']);
});

test('erasing the store cancels the requests', async () => {
  const app = await launchApp();
  await app.addReminder();
  await app.connection.erase();
  expect(await app.advanceTo('2027-06-09T09:00')).toEqual([]);
});

test('taking a dose in the app dismisses its notification', async () => {
  const app = await launchApp();
  await app.addReminder();
  await app.advanceTo('2027-06-07T08:01');
  app.doses.pressMedicationTile();
  expect(await app.advanceTo('2027-06-07T08:02')).toEqual([]);
});

test('opting in to names rewrites the pending requests', async () => {
  const app = await launchApp();
  await app.addReminder();
  app.notifications.setShowsNames(true);
  await flushPromises();
  expect(await app.system.listScheduled()).toMatchObject([
    { body: expect.stringContaining('Tenofovir') },
  ]);
});

test('an edit leaves unchanged requests alone', async () => {
  const app = await launchApp();
  const id = await app.addReminder();
  const schedule = jest.spyOn(app.system, 'schedule');
  app.schedules.editReminder(id, createDailyDetails('08:00', '20:00'));
  await flushPromises();
  expect(schedule.mock.calls).toMatchObject([[{ trigger: { time: '20:00' } }]]);
});

test('returning to the foreground schedules unchanged requests again', async () => {
  const app = await launchApp();
  await app.addReminder();
  const schedule = jest.spyOn(app.system, 'schedule');
  await app.emitForeground();
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('an overdue request that the system has not delivered is not cancelled', async () => {
  const app = await launchApp();
  await app.addReminder(createDetails({ endDate: '2027-06-07' }));
  jest.spyOn(app.system, 'listScheduled').mockResolvedValue(await app.system.listScheduled());
  const cancel = jest.spyOn(app.system, 'cancel');
  await app.advanceTo('2027-06-07T08:20');

  await app.emitForeground();

  expect(cancel).not.toHaveBeenCalled();
});

describe('returning to the foreground while the 08:00 dose is due', () => {
  /** With `isDelivered` false, the tray is empty at 08:10, as with a late inexact alarm. */
  async function launchWithDueDose({ isDelivered }: { isDelivered: boolean }) {
    const app = await launchApp();
    await app.addReminder();
    await app.advanceTo('2027-06-07T08:10');
    if (!isDelivered) await app.system.dismiss('dose-08:00-daily');
    return { ...app, schedule: jest.spyOn(app.system, 'schedule') };
  }

  test('does not replace its undelivered repeating request', async () => {
    const app = await launchWithDueDose({ isDelivered: false });
    await app.emitForeground();
    expect(app.schedule).not.toHaveBeenCalled();
  });

  test('replaces its delivered repeating request', async () => {
    const app = await launchWithDueDose({ isDelivered: true });
    await app.emitForeground();
    expect(app.schedule).toHaveBeenCalledTimes(1);
  });

  test('does not count yesterday’s notification as its delivery', async () => {
    const app = await launchWithDueDose({ isDelivered: true });
    jest.spyOn(app.system, 'listDelivered').mockResolvedValue(await app.system.listDelivered());
    await app.advanceTo('2027-06-08T08:10');
    await app.emitForeground();
    expect(app.schedule).not.toHaveBeenCalled();
  });

  test('replaces the skipped request once the dose is recorded', async () => {
    const app = await launchWithDueDose({ isDelivered: false });
    await app.emitForeground();
    app.doses.pressMedicationTile();
    await flushPromises();
    expect(app.schedule).toHaveBeenCalledTimes(1);
  });
});

test('a daily lab test saved with alertsDayBefore has one request', async () => {
  const app = await launchApp();
  await app.addReminder(createDetails({ type: 'lab', alertsDayBefore: true }));
  expect(await app.system.listScheduled()).toMatchObject([{ trigger: { kind: 'daily' } }]);
});

test('an edit made during a reconciliation is applied after it', async () => {
  const app = await launchApp();
  const id = await app.addReminder();
  const { schedule } = app.system;
  jest.spyOn(app.system, 'schedule').mockImplementationOnce(async (request) => {
    app.schedules.editReminder(id, createDailyDetails('11:00'));
    await flushPromises();
    await schedule(request);
  });

  app.schedules.editReminder(id, createDailyDetails('10:00'));
  await app.notifications.reconcileRequests();
  await app.notifications.reconcileRequests();

  expect(await app.system.listScheduled()).toMatchObject([{ trigger: { time: '11:00' } }]);
});

describe('the status', () => {
  test('has no problem, and no prompt is shown, before the first reminder', async () => {
    const { notifications } = await launchApp();
    expect(notifications.status.getSnapshot()).toMatchObject({
      permission: 'undetermined',
      problem: null,
    });
  });

  test('reports a denied permission until it is granted in the settings', async () => {
    const app = await launchApp();
    app.system.setPromptAnswer('denied');
    await app.addReminder();
    expect(app.getProblem()).toBe('permissionDenied');

    app.system.setPermission('granted');
    await app.emitForeground();

    expect(app.getProblem()).toBeNull();
  });

  test('reports a scheduling failure until a retry succeeds', async () => {
    const app = await launchApp();
    app.system.setSchedulingAvailable(false);
    await app.addReminder();
    expect(app.getProblem()).toBe('schedulingFailed');

    app.system.setSchedulingAvailable(true);
    await app.notifications.rescheduleAll();

    expect(app.getProblem()).toBeNull();
  });

  test('leads to the exact-alarm setting until it has been opened', async () => {
    const app = await launchApp({}, true);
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
    const { notifications, system } = await launchApp();
    system.setPromptAnswer(answer);
    expect(await notifications.sendTestNotification()).toBe(expected);
    expect(system.deliverDue()).toHaveLength(trayCount);
  },
);

describe('the time-zone notice', () => {
  test('stays visible across restarts until it is dismissed', async () => {
    const app = await launchApp();
    await app.addReminder();
    setTimeZone('Asia/Singapore');
    await app.emitForeground();

    const { timeZoneNotice } = await launchApp({ storage: app.adapters.storage });
    expect(timeZoneNotice.isVisible.getSnapshot()).toBe(true);
    timeZoneNotice.dismiss();

    expect(
      (await launchApp({ storage: app.adapters.storage })).timeZoneNotice.isVisible.getSnapshot(),
    ).toBe(false);
  });

  test('does not appear for a daylight-saving transition', async () => {
    const app = await launchApp();
    await app.addReminder();
    await app.advanceTo('2027-12-01T07:00');
    await app.emitForeground();
    expect(app.timeZoneNotice.isVisible.getSnapshot()).toBe(false);
  });
});
