import { getReviewStatus } from './contentReview';

test.each([
  [null, '2027-01-15', 'unreviewed'],
  ['2027-01-15', '2027-01-15', 'current'],
  ['2026-10-15', '2027-01-15', 'current'],
  ['2026-10-14', '2027-01-15', 'expired'],
  ['2026-11-30', '2027-02-28', 'current'],
  ['2026-11-30', '2027-03-01', 'expired'],
  ['2027-01-16', '2027-01-15', 'futureDated'],
])('getReviewStatus(%s, %s) is %s', (reviewedOn, today, expected) => {
  expect(getReviewStatus(reviewedOn, today)).toBe(expected);
});
