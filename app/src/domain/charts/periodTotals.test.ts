import { getBarDayCount, sumByPeriod } from './periodTotals';

test('sumByPeriod counts periods back from the end of the range', () => {
  const entries = [
    { localDate: '2027-01-03', value1: 2 },
    { localDate: '2027-01-04', value1: 0.1 },
    { localDate: '2027-01-10', value1: 0.2 },
  ];

  expect(sumByPeriod(entries, { startDate: '2027-01-01', endDate: '2027-01-10' }, 7)).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-03', total: 2 },
    { startDate: '2027-01-04', endDate: '2027-01-10', total: 0.3 },
  ]);
});

test.each([
  ['2026-12-17', 1],
  ['2026-01-16', 7],
  ['2017-01-16', 63],
])('a range from %s to 2027-01-15 has bars of %d days', (startDate, expectedCount) => {
  expect(getBarDayCount({ startDate, endDate: '2027-01-15' })).toBe(expectedCount);
});
