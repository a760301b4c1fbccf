import { setImmediate as flushPromises } from 'node:timers/promises';

import { createDailyDetails, createDetails } from '@/domain/reminders/reminders.fixture';

import { launchReminderApp } from './reminderServices.fixture';

test('an edit does not reschedule unchanged requests', async () => {
  const app = await launchReminderApp();
  const id = await app.addReminder();
  const schedule = jest.spyOn(app.system, 'schedule');
  app.schedules.editReminder(id, createDailyDetails('08:00', '20:00'));
  await flushPromises();
  expect(schedule.mock.calls).toMatchObject([[{ trigger: { time: '20:00' } }]]);
});

test('returning to the foreground schedules unchanged requests again', async () => {
  const app = await launchReminderApp();
  await app.addReminder();
  const schedule = jest.spyOn(app.system, 'schedule');
  await app.emitForeground();
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('an overdue request that the system has not delivered is not cancelled', async () => {
  const app = await launchReminderApp();
  await app.addReminder(createDetails({ endDate: '2027-06-07' }));
  jest.spyOn(app.system, 'listScheduled').mockResolvedValue(await app.system.listScheduled());
  const cancel = jest.spyOn(app.system, 'cancel');
  await app.advanceClockTo('2027-06-07T08:20');

  await app.emitForeground();

  expect(cancel).not.toHaveBeenCalled();
});

describe('returning to the foreground while the 08:00 dose is due', () => {
  /** With `isDelivered` false, the tray is empty at 08:10, as with a late inexact alarm. */
  async function launchWithDueDose({ isDelivered }: { isDelivered: boolean }) {
    const app = await launchReminderApp();
    await app.addReminder();
    await app.advanceClockTo('2027-06-07T08:10');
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
    await app.advanceClockTo('2027-06-08T08:10');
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

test('an edit made during a reconciliation is applied after it', async () => {
  const app = await launchReminderApp();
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
