import fc from 'fast-check';

import { createValueAxis } from './valueAxis';

test.each([
  [[84.2, 86.4], 3, [83, 84, 85, 86, 87]],
  [[80], 4, [78, 79, 80, 81, 82]],
  [[0, 1], 4, [0, 1, 2, 3, 4]],
  [[1.3, 2.67], 1, [1, 1.5, 2, 2.5, 3]],
])('createValueAxis(%j, %d) has the ticks %j', (values, minSpan, expectedTicks) => {
  expect(createValueAxis(values, minSpan).ticks).toEqual(expectedTicks);
});

test('the axis encloses every value', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.nat(90_000).map((value) => value / 100),
        { minLength: 1 },
      ),
      (values) => {
        const { minimum, maximum } = createValueAxis(values, 3);
        expect(values.filter((value) => value < minimum || value > maximum)).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});
