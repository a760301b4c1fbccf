import { calculateScore } from './calculation';
import { getBloodTestScore, listScores } from './scoreHistory';

const VALUES = {
  ageYears: 50,
  ast: 40,
  alt: 36,
  astUpperLimit: 40,
  plateletCount: 200,
  ggt: null,
  bilirubin: null,
  albumin: null,
  liverStiffness: null,
};

test('a blood test without ALT has no FIB-4', () => {
  expect(
    getBloodTestScore('fib4', { localDate: '2027-01-15', values: { ...VALUES, alt: null } }),
  ).toBeUndefined();
});

test('a blood test without ALT has an APRI', () => {
  expect(
    getBloodTestScore('apri', { localDate: '2027-01-15', values: { ...VALUES, alt: null } })
      ?.result,
  ).toBe(0.5);
});

test('listScores merges both sources by date', () => {
  const scores = listScores(
    'fib4',
    [calculateScore('fib4', VALUES, '2027-01-15')],
    [{ localDate: '2026-07-09', values: VALUES }],
  );

  expect(scores.map(({ localDate }) => localDate)).toEqual(['2026-07-09', '2027-01-15']);
});

test('listScores counts a calculation that repeats a blood test once', () => {
  const scores = listScores(
    'fib4',
    [calculateScore('fib4', VALUES, '2027-01-15')],
    [{ localDate: '2027-01-15', values: VALUES }],
  );

  expect(scores).toHaveLength(1);
});
