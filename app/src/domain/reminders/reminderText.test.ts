import { createDateFormatter } from '../dates/dateFormatter';

import { listTodayDoses } from './doseQueries';
import { createDailyDetails, createTestRecords } from './reminders.fixture';
import { formatDayCaption, formatRepetition, splitDayPeriod } from './reminderText';
import type { Schedule } from './schedule';

const dateFormatter = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true });

test.each<[Omit<Schedule, 'times'>, number, string]>([
  [{ kind: 'daily' }, 1, 'Every day'],
  [{ kind: 'weekly', days: [3] }, 1, 'Every Wednesday'],
  [{ kind: 'weekly', days: [0, 3] }, 1, 'Every Wed, Sun'],
  [{ kind: 'weekly', days: [0, 3] }, 0, 'Every Sun, Wed'],
  [{ kind: 'interval', intervalDays: 3 }, 1, 'Every 3 days'],
])('formatRepetition(%j) with firstWeekday %i returns "%s"', (schedule, firstWeekday, expected) => {
  expect(formatRepetition({ ...schedule, times: ['08:00'] }, dateFormatter, firstWeekday)).toBe(
    expected,
  );
});

test.each([
  ['8:00\u202fAM', '8:00', 'AM'],
  ['午後8:00', '8:00', '午後'],
  ['20.00', '20.00', ''],
  ['٨:٠٠ ص', '٨:٠٠ ص', ''],
])('splitDayPeriod(%s) returns "%s" and "%s"', (timeText, digits, dayPeriod) => {
  expect(splitDayPeriod(timeText)).toEqual({ digits, dayPeriod });
});

test.each([
  ['07:30', '2 doses left today'],
  ['12:00', '1 dose left today'],
  ['23:00', '2 doses missed today'],
])(
  'formatDayCaption at %s, for unrecorded doses at 08:00 and 20:00, returns "%s"',
  (time, expected) => {
    const records = createTestRecords();
    records.saveVersion('2027-06-07T07:00', createDailyDetails('08:00', '20:00'));

    expect(formatDayCaption(listTodayDoses(records, new Date(`2027-06-07T${time}`)))).toBe(
      expected,
    );
  },
);
