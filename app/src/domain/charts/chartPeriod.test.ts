import { getPeriodRange, stepPeriod } from './chartPeriod';

const TODAY = '2027-01-15';

test.each([
  ['2020-05-01', '2020-05-01'],
  ['2027-01-14', '2026-12-17'],
])('all time with a first record on %s starts on %s', (firstDate, startDate) => {
  expect(getPeriodRange({ kind: 'all' }, TODAY, firstDate)).toEqual({ startDate, endDate: TODAY });
});

test('a step back ends the day before the range starts', () => {
  expect(stepPeriod({ startDate: '2027-01-06', endDate: TODAY }, -1, TODAY)).toEqual({
    kind: 'fixed',
    range: { startDate: '2026-12-27', endDate: '2027-01-05' },
  });
});

test('a step forward stops at today', () => {
  expect(stepPeriod({ startDate: '2027-01-01', endDate: '2027-01-10' }, 1, TODAY)).toEqual({
    kind: 'trailing',
    dayCount: 10,
  });
});
