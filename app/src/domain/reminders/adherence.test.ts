import { listDates } from '../dates/localDate';

import { calculateAdherence, calculateRecentAdherence, getDayStatus } from './adherence';
import {
  createDailyDetails,
  createDetails,
  createTestRecords,
  type TestRecords,
} from './reminders.fixture';

function createRecordsTakenUntil(endDate: string): TestRecords {
  const records = createTestRecords();
  records.saveVersion('2027-06-01T07:00', createDetails({ dose: '20 mg' }));
  for (const date of listDates({ startDate: '2027-06-01', endDate })) {
    records.saveEvent(`${date}T08:05`, {});
  }
  return records;
}

function getWeekPercentage(records: TestRecords, now: string): number | null {
  return calculateRecentAdherence(records, 7, new Date(now)).overall.percentage;
}

test('a missed dose lowers the 7-day percentage two hours after it was due', () => {
  const records = createRecordsTakenUntil('2027-06-06');
  expect(getWeekPercentage(records, '2027-06-07T09:59')).toBe(100);
  expect(getWeekPercentage(records, '2027-06-07T10:00')).toBe(86);
});

test('a skipped dose counts against the percentage', () => {
  const records = createRecordsTakenUntil('2027-06-01');
  records.saveEvent('2027-06-02T08:05', {}, 'skipped');
  expect(getWeekPercentage(records, '2027-06-02T08:05')).toBe(50);
});

test('an unrecorded appointment leaves the percentage null', () => {
  const records = createTestRecords();
  records.saveVersion('2027-06-01T07:00', createDetails({ type: 'appointment' }));
  expect(getWeekPercentage(records, '2027-06-03T12:00')).toBeNull();
});

test('one missed dose among many never rounds to 100', () => {
  const records = createRecordsTakenUntil('2028-05-30');
  const { overall } = calculateRecentAdherence(records, 366, new Date('2028-05-31T12:00'));
  expect(overall).toMatchObject({ takenCount: 365, missedCount: 1, percentage: 99 });
});

test.each(['active', 'deleted'] as const)(
  'earlier doses keep their amount and percentage after a change, with the reminder %s',
  (state) => {
    const records = createRecordsTakenUntil('2027-06-07');
    const newDetails = { ...createDailyDetails('08:00', '20:00'), dose: '40 mg' };
    records.saveVersion('2027-06-08T07:00', newDetails);
    records.saveVersion('2027-06-09T07:00', newDetails, { state });

    const range = { startDate: '2027-06-01', endDate: '2027-06-07' };
    const { overall, days } = calculateAdherence(records, range, new Date('2027-06-10T12:00'));

    const amounts = days.flatMap(({ doses }) => doses).map(({ version }) => version.details.dose);
    expect(amounts).toEqual(Array(7).fill('20 mg'));
    expect(overall.percentage).toBe(100);
  },
);

describe('with two medicines', () => {
  const records = createRecordsTakenUntil('2027-06-02');
  records.saveVersion('2027-06-02T07:00', createDetails({ title: 'Lactulose' }), { id: 'second' });
  const adherence = calculateRecentAdherence(records, 7, new Date('2027-06-02T12:00'));

  test('each medicine has its own percentage', () => {
    expect(adherence.medicines).toMatchObject([
      { details: { title: 'Tenofovir' }, percentage: 100 },
      { details: { title: 'Lactulose' }, percentage: 0 },
    ]);
  });

  test('each day has its own percentage', () => {
    expect(adherence.days).toMatchObject([
      { localDate: '2027-06-01', percentage: 100 },
      { localDate: '2027-06-02', percentage: 50 },
    ]);
  });
});

test('only the events of the period are read', () => {
  const records = createRecordsTakenUntil('2027-06-30');
  const listRange = jest.spyOn(records.adherenceEvents, 'listRange');

  calculateRecentAdherence(records, 7, new Date('2027-06-30T12:00'));

  expect(listRange.mock.calls).toEqual([[{ startDate: '2027-06-24', endDate: '2027-06-30' }]]);
});

test.each([
  { takenTimes: ['08:00', '20:00'], now: '2027-06-01T23:00', expected: 'allTaken' },
  { takenTimes: ['08:00'], now: '2027-06-01T23:00', expected: 'someTaken' },
  { takenTimes: [], now: '2027-06-01T23:00', expected: 'noneTaken' },
  { takenTimes: ['08:00'], now: '2027-06-01T12:00', expected: 'pending' },
])('getDayStatus returns $expected for $takenTimes at $now', ({ takenTimes, now, expected }) => {
  const records = createTestRecords();
  records.saveVersion('2027-06-01T07:00', createDailyDetails('08:00', '20:00'));
  takenTimes.forEach((time) => records.saveEvent(now, { time }));

  const { days } = calculateRecentAdherence(records, 1, new Date(now));

  expect(days.map(getDayStatus)).toEqual([expected]);
});
