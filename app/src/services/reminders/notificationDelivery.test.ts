import { setImmediate as flushPromises } from 'node:timers/promises';

import { createDailyDetails, createDetails } from '@/domain/reminders/reminders.fixture';

import { launchReminderApp } from './reminderServices.fixture';

test('nine daily doses and a distant appointment keep firing while the app stays closed', async () => {
  const app = await launchReminderApp();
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
    (await app.advanceClockTo('2027-07-07T23:00')).filter((time) => time.startsWith('2027-07-07')),
  ).toHaveLength(9);
  expect(await app.advanceClockTo('2027-12-04T18:30')).toContain('2027-12-04T18:30');
});

test('a moved time fires at the new time only', async () => {
  const app = await launchReminderApp({ now: '2027-06-07T15:00' });
  const id = await app.addReminder(createDailyDetails('16:00'));
  app.schedules.editReminder(id, createDailyDetails('17:50'));
  expect(await app.advanceClockTo('2027-06-07T18:00')).toEqual(['2027-06-07T17:50']);
});

test('moving the time of a taken dose fires nothing until tomorrow', async () => {
  const app = await launchReminderApp();
  const id = await app.addReminder();
  await app.advanceClockTo('2027-06-07T08:30');
  app.doses.pressMedicationTile();

  app.schedules.editReminder(id, createDailyDetails('09:00'));

  expect(await app.advanceClockTo('2027-06-08T09:00')).toEqual(['2027-06-08T09:00']);
});

test.each(['pauseReminder', 'deleteReminder'] as const)(
  '%s cancels the requests',
  async (method) => {
    const app = await launchReminderApp();
    app.schedules[method](await app.addReminder());
    expect(await app.advanceClockTo('2027-06-09T09:00')).toEqual([]);
  },
);

test('a resumed reminder fires again', async () => {
  const app = await launchReminderApp();
  const id = await app.addReminder();
  app.schedules.pauseReminder(id);
  await app.advanceClockTo('2027-06-08T07:00');
  app.schedules.resumeReminder(id);
  expect(await app.advanceClockTo('2027-06-08T09:00')).toEqual(['2027-06-08T08:00']);
});

test('erasing the store cancels the requests', async () => {
  const app = await launchReminderApp();
  await app.addReminder();
  await app.connection.erase();
  expect(await app.advanceClockTo('2027-06-09T09:00')).toEqual([]);
});

test('taking a dose in the app dismisses its notification', async () => {
  const app = await launchReminderApp();
  await app.addReminder();
  await app.advanceClockTo('2027-06-07T08:01');
  app.doses.pressMedicationTile();
  expect(await app.advanceClockTo('2027-06-07T08:02')).toEqual([]);
});

test('opting in to names rewrites the pending requests', async () => {
  const app = await launchReminderApp();
  await app.addReminder();
  app.notifications.setShowsNames(true);
  await flushPromises();
  expect(await app.system.listScheduled()).toMatchObject([
    { body: expect.stringContaining('Tenofovir') },
  ]);
});

test('a daily lab test saved with alertsDayBefore has one request', async () => {
  const app = await launchReminderApp();
  await app.addReminder(createDetails({ type: 'lab', alertsDayBefore: true }));
  expect(await app.system.listScheduled()).toMatchObject([{ trigger: { kind: 'daily' } }]);
});
