import { calculateScore } from './calculation';
import { formatScore } from './scoreDisplay';

test.each([
  [20, '1.00'],
  [26, '1.30'],
  [25.92, '1.296'],
  [25.995, '1.299'],
  [53.44, '2.672'],
  [53.402, '2.671'],
])('the FIB-4 of AST %d displays as %s', (ast, expectedText) => {
  const score = calculateScore(
    'fib4',
    { ageYears: 50, ast, alt: 25, plateletCount: 200 },
    '2027-01-15',
  );

  expect(formatScore(score)).toBe(expectedText);
});

test.each([
  [110, '27.5'],
  [99.88, '24.97'],
  [100, '25.0'],
])('the BMI of %d kg at 200 cm displays as %s', (weightKg, expectedText) => {
  expect(formatScore(calculateScore('bmi', { weightKg, heightCm: 200 }, '2027-01-15'))).toBe(
    expectedText,
  );
});
