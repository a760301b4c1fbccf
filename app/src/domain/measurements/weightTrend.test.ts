import { DEFAULT_UNITS } from '../profile/profile';
import { formatWeightTrend } from './weightTrend';

test.each([
  [[86.4, 84.2], 175, 'Down 2.2 kg · BMI\u00a027.5'],
  [[84.2, 90, 85], null, 'Up 0.8 kg'],
  [[84.2, 84.22], 175, undefined],
  [[], 175, undefined],
])('weights %j at height %s have the trend %s', (weightsKg, heightCm, expected) => {
  const weights = weightsKg.map((value1) => ({ value1, localDate: '2027-01-15' }));

  expect(formatWeightTrend(weights, { heightCm, units: DEFAULT_UNITS.metric })).toBe(expected);
});
