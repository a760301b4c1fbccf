import fc from 'fast-check';

import { addDays, getWeekday, toLocalDate } from '../dates/localDate';

import { getDoseKey } from './adherenceEvent';
import { listDoses } from './doseQueries';
import { planNotifications, type NotificationPlan } from './notificationPlan';
import type { NotificationRequest, NotificationTrigger } from './notificationRequest';
import { REMINDER_TYPES, type ReminderDetails } from './reminder';
import {
  createDailyDetails,
  createDetails,
  createTestRecords,
  dateArbitrary,
  scheduleArbitrary,
  TEST_TIME_ZONES,
  timeArbitrary,
  type TestRecords,
} from './reminders.fixture';
import { listDueTimes } from './schedule';

const NOW = '2027-01-04T07:00';
const APPOINTMENT = createDetails({
  type: 'appointment',
  schedule: { kind: 'once', times: ['10:30'], date: '2027-07-03' },
});
const ALTERNATE_DAY_MEDICINE = createDetails({
  schedule: { kind: 'interval', times: ['08:00'], intervalDays: 2, date: '2027-01-04' },
});

function createRecords(reminders: ReminderDetails[], now = NOW): TestRecords {
  const records = createTestRecords();
  reminders.forEach((details, index) =>
    records.saveVersion(now, details, { id: index === 0 ? 'first' : `other-${index}` }),
  );
  return records;
}

function createPlan(records: TestRecords, now = NOW, showsNames = false): NotificationPlan {
  return planNotifications(records, { now: new Date(now), showsNames });
}

function listTriggers({ requests }: NotificationPlan): NotificationTrigger[] {
  return requests.map(({ trigger }) => trigger);
}

function createDateTrigger(localDateTime: string): NotificationTrigger {
  return { kind: 'date', at: new Date(localDateTime).toISOString() };
}

test('medicines due together share one daily request that says so', () => {
  expect(createPlan(createRecords([createDetails(), createDetails()])).requests).toMatchObject([
    {
      trigger: { kind: 'daily', time: '08:00' },
      title: '2 doses are scheduled',
      categoryId: 'multipleDoses',
    },
  ]);
});

test('a weekly medicine shares the request of a daily one on its weekday', () => {
  const weeklyMedicine = createDetails({
    schedule: { kind: 'weekly', times: ['08:00'], days: [1] },
  });
  const { requests } = createPlan(createRecords([createDetails(), weeklyMedicine]));
  expect(requests.map(({ slots }) => slots.length)).toEqual([1, 2, 1, 1, 1, 1, 1]);
});

test('a course that is about to end uses dated requests up to its last dose', () => {
  expect(
    listTriggers(createPlan(createRecords([createDetails({ endDate: '2027-01-05' })]))),
  ).toEqual([createDateTrigger('2027-01-04T08:00'), createDateTrigger('2027-01-05T08:00')]);
});

test('a long course repeats, with a notice the day before its last day', () => {
  expect(
    listTriggers(createPlan(createRecords([createDetails({ endDate: '2027-03-01' })]))),
  ).toEqual([{ kind: 'daily', time: '08:00' }, createDateTrigger('2027-02-28T08:00')]);
});

test('an appointment also alerts the day before, without buttons', () => {
  const { requests } = createPlan(createRecords([{ ...APPOINTMENT, alertsDayBefore: true }]));
  expect(requests).toMatchObject([
    { trigger: createDateTrigger('2027-07-02T10:30'), categoryId: null },
    { trigger: createDateTrigger('2027-07-03T10:30'), categoryId: 'singleTask' },
  ]);
});

test('frequent dated doses do not displace a distant appointment', () => {
  expect(
    listTriggers(createPlan(createRecords([ALTERNATE_DAY_MEDICINE, APPOINTMENT]))),
  ).toContainEqual(createDateTrigger('2027-07-03T10:30'));
});

test('a notice fires one day before the first dose that does not fit', () => {
  const plan = createPlan(createRecords([ALTERNATE_DAY_MEDICINE]));
  expect(plan.expiresAt).toEqual(new Date('2027-05-02T08:00'));
  expect(plan.requests.at(-1)).toMatchObject({
    id: 'expiry-notice',
    trigger: createDateTrigger('2027-05-01T08:00'),
  });
});

test('a snooze that ends after its dose is missed has no buttons', () => {
  const records = createRecords([createDetails()]);
  records.saveEvent('2027-01-04T09:55', {}, 'snoozed');
  expect(createPlan(records, '2027-01-04T09:56').requests.at(-1)).toMatchObject({
    trigger: createDateTrigger('2027-01-04T10:05'),
    categoryId: null,
  });
});

test('a dose that keeps its old time today has a dated request for that time', () => {
  const records = createRecords([createDailyDetails('16:00')]);
  records.saveVersion('2027-01-04T15:00', createDailyDetails('14:00'));
  expect(listTriggers(createPlan(records, '2027-01-04T15:00'))).toEqual([
    { kind: 'daily', time: '14:00' },
    createDateTrigger('2027-01-04T16:00'),
  ]);
});

test('by default no request contains a title or a dose', () => {
  const records = createRecords([
    createDetails(),
    ALTERNATE_DAY_MEDICINE,
    { ...APPOINTMENT, alertsDayBefore: true },
  ]);
  expect(JSON.stringify(createPlan(records))).not.toMatch(/tenofovir|245 mg/i);
});

test('after opting in, a request names its medicine', () => {
  expect(createPlan(createRecords([createDetails()]), NOW, true).requests).toMatchObject([
    { body: 'Tenofovir 245 mg. Check today’s list in Sorrel first.' },
  ]);
});

/** Returns the key of each dose that `request` announces in the range. */
function listAnnouncedKeys(
  { trigger, slots, categoryId }: NotificationRequest,
  range: { rangeStart: Date; rangeEnd: Date },
): string[] {
  if (categoryId === null || trigger.kind === 'immediate') return [];
  if (trigger.kind === 'date') {
    if (new Date(trigger.at) >= range.rangeEnd) return [];
    return slots.map((slot) => getDoseKey({ ...slot, localDate: slot.localDate ?? '' }));
  }
  const dates = listDueTimes({ kind: 'daily', times: [trigger.time] }, range)
    // A gap can move a late slot past midnight.
    .map((dueAt) =>
      addDays(toLocalDate(dueAt), trigger.time >= '23:00' && dueAt.getHours() === 0 ? -1 : 0),
    )
    .filter((date) => trigger.kind === 'daily' || getWeekday(date) === trigger.weekday);
  return dates.flatMap((localDate) => slots.map((slot) => getDoseKey({ ...slot, localDate })));
}

describe.each(TEST_TIME_ZONES)('for random reminders in %s', (timeZone) => {
  const scenarioArbitrary = fc.record({
    now: fc.tuple(dateArbitrary, timeArbitrary).map(([date, time]) => `${date}T${time}`),
    reminders: fc.array(
      fc
        .record({
          type: fc.constantFrom(...REMINDER_TYPES),
          schedule: scheduleArbitrary,
          endDate: fc.option(dateArbitrary, { freq: 2 }),
          alertsDayBefore: fc.boolean(),
        })
        .map(createDetails),
      { maxLength: 30, size: 'max' },
    ),
  });
  const parameters = { seed: 2027, numRuns: 25 };

  beforeEach(() => setTimeZone(timeZone));

  test('the plan has at most 64 requests', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ now, reminders }) => {
        expect(createPlan(createRecords(reminders, now), now).requests.length).toBeLessThanOrEqual(
          64,
        );
      }),
      parameters,
    );
  });

  test('until the plan expires, each dose is announced once and nothing else is', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ now, reminders }) => {
        const records = createRecords(reminders, now);
        const { requests, expiresAt } = createPlan(records, now);
        const rangeStart = new Date(new Date(now).getTime() + 1);
        const rangeEnd = new Date(
          Math.min(expiresAt?.getTime() ?? Infinity, rangeStart.getTime() + 45 * 86_400_000),
        );
        const dates = { startDate: toLocalDate(rangeStart), endDate: toLocalDate(rangeEnd) };

        const expectedKeys = listDoses(records, dates, rangeStart)
          .filter(({ dueAt }) => dueAt >= rangeStart && dueAt < rangeEnd)
          .map(({ key }) => key);
        const announcedKeys = requests.flatMap((request) =>
          listAnnouncedKeys(request, { rangeStart, rangeEnd }),
        );
        expect(announcedKeys.sort()).toEqual(expectedKeys.sort());
      }),
      parameters,
    );
  });
});
