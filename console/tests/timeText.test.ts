import { expect, test } from 'vitest';

import { formatDay, formatWaitingTime } from '../src/domain/timeText';

const NOW = new Date('2027-01-15T09:00:00Z');

test.each([
  ['2027-01-15T09:02:00Z', '<1 min'],
  ['2027-01-15T08:01:00Z', '59 min'],
  ['2027-01-15T08:00:00Z', '1 h'],
  ['2027-01-14T09:01:00Z', '23 h'],
  ['2027-01-14T09:00:00Z', '1 day'],
  ['2027-01-12T08:00:00Z', '3 days'],
])('formatWaitingTime formats %s as %s', (waitingSince, expected) => {
  expect(formatWaitingTime(waitingSince, NOW)).toBe(expected);
});

test('formatDay counts calendar days', () => {
  expect(formatDay('2027-01-14T23:59:00Z', NOW)).toBe('Yesterday');
});
