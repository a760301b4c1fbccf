import {
  compareHabits,
  findBestComparison,
  formatFeedback,
  getComparedWeeks,
} from './weeklyFeedback';

test.each([
  [1, '2027-01-11', '2027-01-04'],
  [0, '2027-01-10', '2027-01-03'],
])(
  'with first weekday %d, Friday compares the same elapsed days',
  (firstWeekday, startDate, previousStartDate) => {
    expect(getComparedWeeks('2027-01-15', firstWeekday)).toEqual({
      currentRange: { startDate, endDate: '2027-01-15' },
      previousRange: { startDate: previousStartDate, endDate: '2027-01-08' },
    });
  },
);

test('compareHabits counts days, within the compared ranges only', () => {
  const logs = ['2027-01-04', '2027-01-09', '2027-01-11', '2027-01-11', '2027-01-12'].map(
    (localDate) => ({
      actionTypeId: 'water' as const,
      localDate,
    }),
  );

  expect(compareHabits(logs, ['water'], getComparedWeeks('2027-01-15', 1))).toEqual([
    { actionTypeId: 'water', dayCount: 2, previousDayCount: 1 },
  ]);
});

test('findBestComparison returns the largest gain', () => {
  const bestComparison = findBestComparison([
    { actionTypeId: 'water', dayCount: 5, previousDayCount: 5 },
    { actionTypeId: 'walk', dayCount: 3, previousDayCount: 1 },
  ]);

  expect(bestComparison?.actionTypeId).toBe('walk');
});

test.each([
  [4, 2, '4 alcohol-free days this week, up from 2'],
  [2, 2, '2 alcohol-free days this week, matching last week'],
  [1, 4, '1 alcohol-free day this week'],
  [1, 0, '1 alcohol-free day this week'],
])('formatFeedback for %d days against %d', (dayCount, previousDayCount, expectedText) => {
  expect(formatFeedback({ actionTypeId: 'alcoholFree', dayCount, previousDayCount })).toBe(
    expectedText,
  );
});
