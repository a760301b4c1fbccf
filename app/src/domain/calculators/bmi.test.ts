import { calculateBmi } from './bmi';

test('calculateBmi returns 27.5 for 84.2 kg at 175 cm', () => {
  expect(calculateBmi({ weightKg: 84.2, heightCm: 175 }).value).toBeCloseTo(27.49, 2);
});

// At 160 cm, the floating-point quotient of each cutoff weight falls just below the cutoff.
test.each([
  [47.35, 'underweight'],
  [47.36, 'normal'],
  [63.99, 'normal'],
  [64, 'overweight'],
  [76.79, 'overweight'],
  [76.8, 'obese'],
])('%d kg at 160 cm is %s', (weightKg, band) => {
  expect(calculateBmi({ weightKg, heightCm: 160 }).band).toBe(band);
});
