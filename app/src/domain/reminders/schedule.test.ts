import fc from 'fast-check';

import { countDaysBetween, getWeekday, listDates, toInstant } from '../dates/localDate';

import { scheduleArbitrary, TEST_TIME_ZONES } from './reminders.fixture';
import { listDueTimes, scheduleSchema, type Schedule } from './schedule';

function listIsoTimes(schedule: Schedule, start: string, end: string): string[] {
  const range = { rangeStart: new Date(start), rangeEnd: new Date(end) };
  return listDueTimes(schedule, range).map((dueAt) => dueAt.toISOString());
}

test('a daily time follows the clock when summer time starts', () => {
  expect(
    listIsoTimes({ kind: 'daily', times: ['08:00'] }, '2027-03-27T00:00', '2027-03-29T00:00'),
  ).toEqual(['2027-03-27T08:00:00.000Z', '2027-03-28T07:00:00.000Z']);
});

test('a time that daylight saving skips is due once, later by the gap', () => {
  setTimeZone('America/New_York');
  expect(
    listIsoTimes({ kind: 'daily', times: ['02:30'] }, '2027-03-14T00:00', '2027-03-15T00:00'),
  ).toEqual([new Date('2027-03-14T03:30-04:00').toISOString()]);
});

test('a time that daylight saving repeats is due once, at its first occurrence', () => {
  setTimeZone('America/New_York');
  expect(
    listIsoTimes({ kind: 'daily', times: ['01:30'] }, '2027-11-07T00:00', '2027-11-08T00:00'),
  ).toEqual(['2027-11-07T05:30:00.000Z']);
});

test('a time that a gap moves past midnight is in the range of the next day', () => {
  setTimeZone('America/Nuuk');
  expect(
    listIsoTimes({ kind: 'daily', times: ['23:30'] }, '2027-03-28T00:00', '2027-03-28T12:00'),
  ).toEqual([new Date('2027-03-28T00:30').toISOString()]);
});

test('an interval counts calendar days across a daylight-saving change', () => {
  setTimeZone('America/New_York');
  const schedule: Schedule = {
    kind: 'interval',
    times: ['08:00'],
    intervalDays: 3,
    date: '2027-03-11',
  };
  expect(listIsoTimes(schedule, '2027-03-12T00:00', '2027-03-18T00:00')).toEqual([
    '2027-03-14T12:00:00.000Z',
    '2027-03-17T12:00:00.000Z',
  ]);
});

test('the range includes its start and excludes its end', () => {
  expect(
    listIsoTimes({ kind: 'daily', times: ['08:00'] }, '2027-01-04T08:00', '2027-01-05T08:00'),
  ).toEqual(['2027-01-04T08:00:00.000Z']);
});

test.each([
  { kind: 'daily', times: [] },
  { kind: 'weekly', times: ['08:00'], days: [] },
  { kind: 'interval', times: ['08:00'], date: '2027-01-01' },
  { kind: 'once', times: ['08:00'] },
])('scheduleSchema rejects the incomplete schedule %j', (schedule) => {
  expect(scheduleSchema.safeParse(schedule).success).toBe(false);
});

function isScheduledOn(schedule: Schedule, date: string): boolean {
  const { kind, days = [], intervalDays = 1, date: firstDate = date } = schedule;
  if (kind === 'weekly') return days.includes(getWeekday(date));
  if (kind === 'once') return date === firstDate;
  if (kind === 'daily') return true;
  return date >= firstDate && countDaysBetween(firstDate, date) % intervalDays === 0;
}

test.each(TEST_TIME_ZONES)('a year has one due time per scheduled slot in %s', (timeZone) => {
  setTimeZone(timeZone);
  const dates = listDates({ startDate: '2027-01-01', endDate: '2027-12-31' });
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const expectedTimes = dates
        .filter((date) => isScheduledOn(schedule, date))
        .flatMap((date) => schedule.times.map((time) => toInstant(date, time).toISOString()))
        .sort();
      expect(listIsoTimes(schedule, '2027-01-01T00:00', '2028-01-01T00:00')).toEqual(expectedTimes);
    }),
    { seed: 2027, numRuns: 40 },
  );
});
