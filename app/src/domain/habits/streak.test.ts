import { countStreakDays } from './streak';

function createLogReader(dates: string[]) {
  return jest.fn((month: string) => new Set(dates.filter((date) => date.startsWith(month))));
}

test.each([
  ['no logs', [], 0],
  ['a run that ends today', ['2027-03-01', '2027-03-02'], 2],
  ['a run that ends yesterday', ['2027-02-28', '2027-03-01'], 2],
  ['a run that ended two days ago', ['2027-02-27', '2027-02-28'], 0],
  ['a gap', ['2027-02-28', '2027-03-02'], 1],
  ['two logs on one day', ['2027-03-02', '2027-03-02'], 1],
])('countStreakDays with %s', (_, dates, expectedCount) => {
  expect(countStreakDays('2027-03-02', createLogReader(dates))).toBe(expectedCount);
});

test('countStreakDays reads only the months that the streak reaches', () => {
  const listLogs = createLogReader(['2020-01-01', '2027-03-02']);

  countStreakDays('2027-03-02', listLogs);

  expect(new Set(listLogs.mock.calls.flat())).toEqual(new Set(['2027-03']));
});
