import { listSimultaneousDoses } from './dose';
import { listTodayDoses } from './doseQueries';
import { createDailyDetails, createDetails, createTestRecords } from './reminders.fixture';

test.each([
  ['includes a medicine of the same time', createDetails(), ['first', 'second']],
  ['excludes a medicine of another time', createDailyDetails('08:30'), ['first']],
  ['excludes an appointment', createDetails({ type: 'appointment' }), ['first']],
])('listSimultaneousDoses %s', (_, secondDetails, expectedIds) => {
  const records = createTestRecords();
  records.saveVersion('2027-06-07T07:00', createDetails());
  records.saveVersion('2027-06-07T07:01', secondDetails, { id: 'second' });
  const doses = listTodayDoses(records, new Date('2027-06-07T08:45'));

  const simultaneousDoses = listSimultaneousDoses(doses, doses[0]!);

  expect(simultaneousDoses.map(({ reminderId }) => reminderId)).toEqual(expectedIds);
});

test('listSimultaneousDoses excludes a recorded dose', () => {
  const records = createTestRecords();
  records.saveVersion('2027-06-07T07:00', createDetails());
  records.saveVersion('2027-06-07T07:01', createDetails(), { id: 'second' });
  records.saveEvent('2027-06-07T08:01', { reminderId: 'second' }, 'skipped');
  const doses = listTodayDoses(records, new Date('2027-06-07T08:45'));

  expect(listSimultaneousDoses(doses, doses[0]!)).toMatchObject([{ reminderId: 'first' }]);
});
