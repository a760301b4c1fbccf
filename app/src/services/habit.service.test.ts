import { openTestStore } from '@dev/testing/openTestStore';

import { countStreakDays } from '@/domain/habits/streak';

import { createHabitService } from './habit.service';
import { saveMeasurement } from './measurement.service';

const ALCOHOL_ENTRY = {
  kind: 'alcohol',
  value1: 2,
  value2: null,
  unit: 'units',
  takenAt: '2027-01-15T08:00:00.000Z',
  localDate: '2027-01-15',
  localTime: '08:00',
  note: null,
} as const;

async function createSubject(now = '2027-01-15T09:00') {
  const { adapters, database } = await openTestStore({ now });
  return { database, habits: createHabitService({ clock: adapters.clock, database }) };
}

test('a log added to yesterday just after midnight extends the streak', async () => {
  const { database, habits } = await createSubject('2027-06-07T00:20');
  for (const day of [1, 2, 3, 4, 5]) habits.logAction('water', `2027-06-0${day}`);

  habits.logAction('walk', '2027-06-06');

  expect(countStreakDays('2027-06-07', database.actionLogs.listDates)).toBe(6);
});

test('a log keeps its local date and time in another time zone', async () => {
  setTimeZone('America/Los_Angeles');
  const { database, habits } = await createSubject('2027-06-10T20:00');
  habits.logAction('walk');

  setTimeZone('Asia/Singapore');

  expect(
    database.actionLogs.listRange({ startDate: '2027-06-10', endDate: '2027-06-10' }),
  ).toMatchObject([{ localTime: '20:00', loggedAt: '2027-06-11T03:00:00.000Z' }]);
});

test('logAction throws for a future date', async () => {
  const { habits } = await createSubject();

  expect(() => habits.logAction('water', '2027-01-16')).toThrow(RangeError);
});

test('a second alcohol-free log on one day is refused', async () => {
  const { habits } = await createSubject();
  habits.logAction('alcoholFree');

  expect(habits.logAction('alcoholFree')).toEqual({ status: 'alreadyLogged' });
});

test('an alcohol-free log on a day with alcohol is refused', async () => {
  const subject = await createSubject();
  saveMeasurement(subject, ALCOHOL_ENTRY);

  expect(subject.habits.logAction('alcoholFree')).toEqual({ status: 'alcoholRecorded' });
});

test.each([
  [2, 0],
  [0, 1],
])(
  'saving %d alcohol units leaves %d alcohol-free logs on that day',
  async (value1, expectedCount) => {
    const subject = await createSubject();
    subject.habits.logAction('alcoholFree');

    saveMeasurement(subject, { ...ALCOHOL_ENTRY, value1 });

    expect(subject.database.actionLogs.listAll()).toHaveLength(expectedCount);
  },
);
