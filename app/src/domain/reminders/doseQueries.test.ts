import { getOutcomeEventId, getSnoozeEventId } from './adherenceEvent';
import { listTodayDoses } from './doseQueries';
import { findNextMedicationDose, listReminders } from './reminderQueries';
import {
  createDailyDetails,
  createDetails,
  createTestRecords,
  type TestRecords,
} from './reminders.fixture';

function createDailyRecords(time = '08:00'): TestRecords {
  const records = createTestRecords();
  records.saveVersion('2027-06-07T07:00', createDailyDetails(time));
  return records;
}

test.each([
  ['2027-06-07T07:59:59', 'upcoming'],
  ['2027-06-07T08:00:00', 'due'],
  ['2027-06-07T09:59:59', 'due'],
  ['2027-06-07T10:00:00', 'missed'],
])('at %s an unrecorded 08:00 dose is %s', (now, status) => {
  expect(createDailyRecords().describeDoses('2027-06-07', now)).toEqual([`08:00 ${status}`]);
});

test('a snooze does not postpone the missed status', () => {
  const records = createDailyRecords();
  records.saveEvent('2027-06-07T09:55', {}, 'snoozed');
  expect(records.describeDoses('2027-06-07', '2027-06-07T10:00')).toEqual(['08:00 missed']);
});

test('a dose is due again when its snooze ends', () => {
  const records = createDailyRecords();
  records.saveEvent('2027-06-07T08:01', {}, 'snoozed');
  expect(records.describeDoses('2027-06-07', '2027-06-07T08:11')).toEqual(['08:00 due']);
});

test('a later snooze from another device does not replace taken', () => {
  const records = createDailyRecords();
  records.saveEvent('2027-06-07T08:01', {}, 'taken');
  records.saveEvent('2027-06-07T08:05', {}, 'snoozed');
  expect(records.describeDoses('2027-06-07', '2027-06-07T08:06')).toEqual(['08:00 taken']);
});

test('a snooze has a different id from the outcome of its dose', () => {
  const slot = { reminderId: 'first', localDate: '2027-06-07', time: '08:00' };
  expect(getSnoozeEventId(slot)).not.toBe(getOutcomeEventId(slot));
});

test('a dose taken on one device and moved on another occurs once after a merge', () => {
  const firstDevice = createDailyRecords();
  const secondDevice = createDailyRecords();
  firstDevice.saveEvent('2027-06-08T08:01', {});

  firstDevice.versions.push(
    secondDevice.saveVersion('2027-06-08T07:00', createDailyDetails('09:00')),
  );

  expect(firstDevice.describeDoses('2027-06-08', '2027-06-08T09:00')).toEqual(['08:00 taken']);
});

test('a dose taken after another device deleted the reminder stays in the log', () => {
  const records = createDailyRecords();
  records.saveEvent('2027-06-10T08:01', {});
  records.saveVersion('2027-06-08T07:00', createDetails(), { state: 'deleted' });
  expect(records.describeDoses('2027-06-10', '2027-06-11T09:00')).toEqual(['08:00 taken']);
});

test('a taken dose keeps its date and time in another time zone', () => {
  setTimeZone('America/Los_Angeles');
  const records = createDailyRecords('20:00');
  records.saveEvent('2027-06-07T20:01', { time: '20:00' });
  setTimeZone('Asia/Singapore');
  expect(records.describeDoses('2027-06-07', '2027-06-08T12:00')).toEqual(['20:00 taken']);
});

test('no dose precedes the creation of its reminder', () => {
  expect(createDailyRecords('06:00').describeDoses('2027-06-07', '2027-06-08T12:00')).toEqual([]);
});

test('no dose follows the end date', () => {
  const records = createTestRecords();
  records.saveVersion('2027-06-07T07:00', createDetails({ endDate: '2027-06-08' }));
  expect(records.describeDoses('2027-06-09', '2027-06-10T12:00')).toEqual([]);
});

test("today's list includes a dose of yesterday that is still due", () => {
  const doses = listTodayDoses(createDailyRecords('23:55'), new Date('2027-06-08T00:06'));
  expect(doses).toMatchObject([
    { localDate: '2027-06-07', status: 'due' },
    { localDate: '2027-06-08', status: 'upcoming' },
  ]);
});

test('taking an interval dose late does not move the next one', () => {
  setTimeZone('America/New_York');
  const records = createTestRecords();
  records.saveVersion(
    '2027-03-11T07:00',
    createDetails({
      schedule: { kind: 'interval', times: ['08:00'], intervalDays: 3, date: '2027-03-11' },
    }),
  );
  records.saveEvent('2027-03-15T10:00', { localDate: '2027-03-14' });

  const dose = findNextMedicationDose(records, new Date('2027-03-15T10:00'));

  expect(dose?.dueAt).toEqual(new Date('2027-03-17T08:00'));
});

test('listReminders orders by next dose, then lists paused and ended reminders', () => {
  const records = createTestRecords();
  const now = '2027-06-07T07:00';
  records.saveVersion(now, createDetails(), { id: 'a', state: 'paused' });
  records.saveVersion(now, createDetails({ endDate: '2027-06-07' }), { id: 'b' });
  records.saveVersion(now, createDailyDetails('20:00'), { id: 'c' });
  records.saveVersion(now, createDailyDetails('13:00'), { id: 'd' });
  records.saveVersion(now, createDetails(), { id: 'e', state: 'deleted' });

  expect(listReminders(records, new Date('2027-06-08T12:00'))).toMatchObject([
    { id: 'd', state: 'active' },
    { id: 'c', state: 'active' },
    { id: 'a', state: 'paused' },
    { id: 'b', state: 'ended' },
  ]);
});
