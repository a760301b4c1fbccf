import { listDates } from '@/domain/dates/localDate';
import { calculateRecentAdherence } from '@/domain/reminders/adherence';
import { isDoseActionLog } from '@/domain/reminders/adherenceEvent';
import { findDose, listDoses } from '@/domain/reminders/doseQueries';
import { createDailyDetails, createDetails } from '@/domain/reminders/reminders.fixture';

import { launchReminderApp } from './reminderServices.fixture';

const MONDAY = '2027-06-07';

/** Creates a daily 08:00 reminder on Monday at 07:00, then moves the clock to `now`. */
async function launchWithReminder(now = `${MONDAY}T08:03`, details = createDetails()) {
  const app = await launchReminderApp();
  const { id } = app.schedules.createReminder(details);
  await app.notifications.requestPermission();
  app.adapters.clock.setNow(new Date(now));
  const slot = { reminderId: id, localDate: MONDAY, time: '08:00' };
  const getStatus = () => findDose(app.database, slot, app.adapters.clock.getNow())?.status;
  return { ...app, slot, getStatus };
}

test('doses that passed while the app was closed are missed, however often it reopens', async () => {
  const { storage } = (await launchWithReminder(`${MONDAY}T07:00`)).adapters;
  await launchReminderApp({ storage, now: '2027-06-10T09:00' });
  const { database } = await launchReminderApp({ storage, now: '2027-06-10T09:00' });

  const range = { startDate: '2027-06-01', endDate: '2027-06-10' };
  const doses = listDoses(database, range, new Date('2027-06-10T09:00'));

  expect(doses.map(({ status }) => status)).toEqual(['missed', 'missed', 'missed', 'due']);
  expect(database.adherenceEvents.listAll()).toEqual([]);
});

test('correcting a missed dose to taken restores the percentage', async () => {
  const now = '2027-06-13T12:00';
  const { doses, database, slot } = await launchWithReminder(now);
  for (const localDate of listDates({ startDate: MONDAY, endDate: '2027-06-12' })) {
    doses.recordDose({ ...slot, localDate }, 'taken');
  }
  expect(calculateRecentAdherence(database, 7, new Date(now)).overall.percentage).toBe(86);

  doses.correctDose({ ...slot, localDate: '2027-06-13' }, 'taken');

  expect(calculateRecentAdherence(database, 7, new Date(now)).overall.percentage).toBe(100);
});

test('recordDose does not overwrite an outcome', async () => {
  const { doses, slot, getStatus } = await launchWithReminder();
  doses.recordDose(slot, 'taken');

  expect(doses.recordDose(slot, 'skipped')).toBeNull();
  expect(getStatus()).toBe('taken');
});

test.each([{ localDate: '2027-06-08' }, { time: '09:00' }, { reminderId: 'unknown' }])(
  'recordDose refuses a slot with %j',
  async (changes) => {
    const { doses, slot } = await launchWithReminder();
    expect(doses.recordDose({ ...slot, ...changes }, 'taken')).toBeNull();
  },
);

test.each(['07:59', '10:00'])('snoozeDose refuses an 08:00 dose at %s', async (time) => {
  const { doses, slot } = await launchWithReminder(`${MONDAY}T${time}`);
  expect(doses.snoozeDose(slot)).toBeNull();
});

test('undoing a correction restores the earlier outcome and its time', async () => {
  const { adapters, database, doses, slot } = await launchWithReminder();
  doses.recordDose(slot, 'taken');
  adapters.clock.setNow(new Date(`${MONDAY}T12:00`));

  doses.correctDose(slot, 'skipped')?.undo();

  expect(database.actionLogs.listAll()).toMatchObject([{ localTime: '08:03' }]);
});

test('undo does not revert a dose that has changed again', async () => {
  const { doses, slot, getStatus } = await launchWithReminder();
  const change = doses.recordDose(slot, 'skipped');
  doses.correctDose(slot, 'taken');

  change?.undo();

  expect(getStatus()).toBe('taken');
});

describe('the ActionLog of a dose', () => {
  test('is dated like the dose, without a time when recorded on a later day', async () => {
    const { database, doses, slot } = await launchWithReminder('2027-07-02T09:00');
    doses.correctDose(slot, 'taken');
    expect(database.actionLogs.listAll()).toMatchObject([
      { actionTypeId: 'medication', localDate: MONDAY, localTime: null },
    ]);
  });

  test.each(['skipped', null] as const)('is removed by a correction to %s', async (outcome) => {
    const { database, doses, slot } = await launchWithReminder();
    doses.recordDose(slot, 'taken');
    doses.correctDose(slot, outcome);
    expect(database.actionLogs.listAll()).toEqual([]);
  });

  test('is not created for an appointment', async () => {
    const { database, doses, slot } = await launchWithReminder(
      undefined,
      createDetails({ type: 'appointment' }),
    );
    doses.recordDose(slot, 'taken');
    expect(database.actionLogs.listAll()).toEqual([]);
  });

  test('is distinct from the log of a plain tap, which is kept', async () => {
    const { database, doses, slot } = await launchWithReminder();
    const loggedAt = '2027-06-07T06:00:00.000Z';
    database.actionLogs.save({
      actionTypeId: 'medication',
      loggedAt,
      localDate: MONDAY,
      localTime: '07:00',
    });
    doses.recordDose(slot, 'taken');
    expect(database.actionLogs.listAll().map(isDoseActionLog)).toEqual([false, true]);
  });

  test('reverts its dose when it is removed', async () => {
    const { database, doses, slot, getStatus } = await launchWithReminder();
    doses.recordDose(slot, 'taken');
    database.actionLogs.listAll().forEach(doses.removeDoseActionLog);
    expect(getStatus()).toBe('due');
  });

  test.each([
    [0, 0],
    [1, 0],
    [2, 1],
    [3, 1],
  ])('matches its event after an interruption at write %i', async (writeCount, expectedCount) => {
    const { adapters, doses, slot } = await launchWithReminder();
    adapters.keyValueStoreFactory.failWritesAfter(writeCount);
    expect(() => doses.recordDose(slot, 'taken')).toThrow('Simulated storage write failure');

    const { database } = await launchReminderApp({
      storage: adapters.storage,
      now: '2027-09-01T09:00',
    });

    expect(database.adherenceEvents.listAll()).toHaveLength(expectedCount);
    expect(database.actionLogs.listAll()).toHaveLength(expectedCount);
  });
});

describe('the Medication tile', () => {
  test('marks the only due dose taken and names it', async () => {
    const { doses, getStatus } = await launchWithReminder();
    expect(doses.pressMedicationTile()).toMatchObject({
      kind: 'recorded',
      dose: { version: { details: { title: 'Tenofovir' } } },
    });
    expect(getStatus()).toBe('taken');
  });

  test('reverts the dose and its log on undo', async () => {
    const { database, doses, getStatus } = await launchWithReminder();
    const result = doses.pressMedicationTile();

    if (result.kind === 'recorded') result.undo();

    expect([result.kind, getStatus()]).toEqual(['recorded', 'due']);
    expect(database.actionLogs.listAll()).toEqual([]);
  });

  test('opens the checklist when several doses are due', async () => {
    const { doses } = await launchWithReminder(
      `${MONDAY}T08:31`,
      createDailyDetails('08:00', '08:30'),
    );
    expect(doses.pressMedicationTile()).toEqual({ kind: 'checklist' });
  });

  test('does not take the next dose on a second tap', async () => {
    const { doses } = await launchWithReminder(undefined, createDailyDetails('08:00', '20:00'));
    doses.pressMedicationTile();
    expect(doses.pressMedicationTile()).toEqual({ kind: 'checklist' });
  });

  test('is an ordinary tile on a day without doses', async () => {
    expect((await launchReminderApp()).doses.pressMedicationTile()).toEqual({
      kind: 'unscheduled',
    });
  });
});
