import { createDailyDetails, createDetails } from '@/domain/reminders/reminders.fixture';

import { createReminderApp, launchReminderApp } from './reminderServices.fixture';

const MONDAY = '2027-06-07';

/** Saves `reminders` on Monday at 07:00, then moves the clock to `now`. */
async function launchWithReminders(now = `${MONDAY}T08:03`, reminders = [createDetails()]) {
  const app = await launchReminderApp();
  const [id = ''] = reminders.map((details) => app.schedules.createReminder(details).id);
  await app.notifications.requestPermission();
  app.setNow(now);
  return { ...app, id };
}

async function createTerminatedApp() {
  const { storage } = (await launchWithReminders()).adapters;
  return createReminderApp({ storage, now: `${MONDAY}T08:03` });
}

describe('with the app terminated', () => {
  test('Taken records one event under the existing key', async () => {
    const app = await createTerminatedApp();
    const setItem = jest.spyOn(app.adapters.secureStore, 'setItem');

    await app.responses.handleResponse(await app.pressLatest('taken'));

    expect(app.database.adherenceEvents.listAll()).toMatchObject([
      { status: 'taken', at: '2027-06-07T07:03:00.000Z' },
    ]);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('the press that launches the app is recorded at start', async () => {
    const app = await createTerminatedApp();
    await app.pressLatest('skipped');

    await app.connection.open();
    await app.start();

    expect(app.database.adherenceEvents.listAll()).toMatchObject([{ status: 'skipped' }]);
  });

  test('an unreadable keychain keeps the notification and reports the failure', async () => {
    const app = await createTerminatedApp();
    app.adapters.secureStore.setAvailable(false);

    await app.responses.handleResponse(await app.pressLatest('taken'));

    expect(app.listTrayTitles()).toEqual(['That wasn’t recorded', 'A dose is scheduled']);
  });

  test('Snooze schedules its notification without a start', async () => {
    const app = await createTerminatedApp();
    await app.responses.handleResponse(await app.pressLatest('snoozed'));
    app.setNow(`${MONDAY}T08:13`);
    expect(app.system.deliverDue()).toMatchObject([{ deliveredAt: new Date(`${MONDAY}T08:13`) }]);
  });
});

test('a dose confirmed in the app and in its notification has one event', async () => {
  const app = await launchWithReminders(`${MONDAY}T15:00`, [createDailyDetails('16:00')]);
  app.schedules.editReminder(app.id, createDailyDetails('17:50'));
  await app.notifications.reconcileRequests();
  app.setNow(`${MONDAY}T17:51`);

  app.doses.pressMedicationTile();
  await app.pressLatest('taken');

  expect(app.database.adherenceEvents.listAll()).toMatchObject([
    { time: '17:50', status: 'taken' },
  ]);
});

test('a button never overwrites a recorded dose', async () => {
  const app = await launchWithReminders();
  app.doses.pressMedicationTile();
  await app.pressLatest('skipped');
  expect(app.database.adherenceEvents.listAll()).toMatchObject([{ status: 'taken' }]);
});

test('All taken records the open doses and leaves a skipped one', async () => {
  const app = await launchWithReminders(undefined, [
    createDetails(),
    createDetails(),
    createDetails(),
  ]);
  app.doses.recordDose({ reminderId: app.id, localDate: MONDAY, time: '08:00' }, 'skipped');
  await app.pressLatest('taken');
  expect(app.database.adherenceEvents.listAll().map(({ status }) => status)).toEqual([
    'skipped',
    'taken',
    'taken',
  ]);
});

describe('a 23:55 dose that is snoozed and taken after midnight', () => {
  async function recordTakenAfterMidnight() {
    const app = await launchWithReminders(`${MONDAY}T23:55`, [createDailyDetails('23:55')]);
    await app.pressLatest('snoozed');
    app.setNow('2027-06-08T00:06');
    await app.pressLatest('taken');
    return app;
  }

  test('is recorded on its own date', async () => {
    expect((await recordTakenAfterMidnight()).database.adherenceEvents.listAll()).toMatchObject([
      { localDate: MONDAY, status: 'snoozed' },
      { localDate: MONDAY, status: 'taken' },
    ]);
  });

  test("leaves the next day's dose to fire", async () => {
    const app = await recordTakenAfterMidnight();
    app.setNow('2027-06-08T23:55');
    expect(app.system.deliverDue()).toMatchObject([{ deliveredAt: new Date('2027-06-08T23:55') }]);
  });
});

test.each([`${MONDAY}T10:00`, '2027-06-08T07:59'])(
  "Taken on Monday's 08:00 notification at %s records nothing and says so",
  async (now) => {
    const app = await launchWithReminders(now);
    await app.pressLatest('taken');
    expect(app.database.adherenceEvents.listAll()).toEqual([]);
    expect(app.listTrayTitles()).toEqual(['That wasn’t recorded']);
  },
);

test('a notification of a deleted reminder records nothing', async () => {
  const app = await launchWithReminders();
  app.schedules.deleteReminder(app.id);
  await app.pressLatest('taken');
  expect(app.database.adherenceEvents.listAll()).toEqual([]);
});

test('a response that is reported again does not restore an undone dose', async () => {
  const app = await launchWithReminders();
  const response = await app.pressLatest('taken');
  app.doses.correctDose({ reminderId: app.id, localDate: MONDAY, time: '08:00' }, null);

  await app.responses.handleResponse(response);

  expect(app.database.adherenceEvents.listAll()).toEqual([]);
});

test('pressing the body signals the UI and records nothing', async () => {
  const app = await launchWithReminders();
  await app.pressLatest('open');
  expect(app.responses.wasOpened.getSnapshot()).toBe(true);
  expect(app.database.adherenceEvents.listAll()).toEqual([]);
});

test('a button pressed in the background does not signal the UI', async () => {
  const app = await launchWithReminders();
  await app.pressLatest('taken');
  expect(app.responses.wasOpened.getSnapshot()).toBe(false);
});
