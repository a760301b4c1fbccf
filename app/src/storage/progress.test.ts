import { toProgressPercentage } from './progress';

test.each([
  [0, 0],
  [0.09, 0],
  [0.47, 40],
  [0.99, 90],
  [1, 100],
])('toProgressPercentage rounds %d down to %d', (fraction, expectedPercentage) => {
  expect(toProgressPercentage(fraction)).toBe(expectedPercentage);
});
