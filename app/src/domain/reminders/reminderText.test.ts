import { createDateFormatter } from '../dates/dateFormatter';

import { formatRepetition, splitDayPeriod } from './reminderText';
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
