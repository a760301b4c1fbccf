import { calculateScore, type CalculatorKind } from './calculation';
import { listCautions, type CautionId } from './cautions';

const VALUES = { ageYears: 50, ast: 40, alt: 36, astUpperLimit: 40, plateletCount: 200 };

test.each<[CalculatorKind, Partial<typeof VALUES>, CautionId, boolean]>([
  ['fib4', { ageYears: 34 }, 'under35', true],
  ['fib4', { ageYears: 35 }, 'under35', false],
  ['fib4', { ageYears: 66 }, 'over65', true],
  ['fib4', { alt: 400 }, 'veryHighEnzyme', false],
  ['fib4', { alt: 401 }, 'veryHighEnzyme', true],
  ['fib4', { ast: 20 }, 'lowScore', true],
  ['apri', { ast: 401 }, 'veryHighEnzyme', true],
  ['apri', { ast: 40 }, 'hepatitisB', false],
  ['apri', { ast: 41 }, 'hepatitisB', true],
])('%s with %j includes %s: %s', (kind, changes, cautionId, isExpected) => {
  const score = calculateScore(kind, { ...VALUES, ...changes }, '2027-01-15');

  expect(listCautions(score).includes(cautionId)).toBe(isExpected);
});
