import { createDateFormatter } from '../dates/dateFormatter';

import { formatRepetition } from './reminderText';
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
