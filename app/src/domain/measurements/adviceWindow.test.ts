import { isAdviceCurrent, isAdviceImmediate } from './adviceWindow';

const GLUCOSE_READING = { kind: 'glucose', takenAt: '2027-01-14T23:59:00.000Z' } as const;

test('a glucose reading from just before midnight gets immediate advice after midnight', () => {
  expect(isAdviceImmediate(GLUCOSE_READING, new Date('2027-01-15T00:00Z'))).toBe(true);
});

test.each([
  ['2027-01-15T02:59Z', true],
  ['2027-01-15T03:00Z', false],
])('glucose advice at %s is current: %s', (now, expected) => {
  expect(isAdviceCurrent(GLUCOSE_READING, new Date(now))).toBe(expected);
});
