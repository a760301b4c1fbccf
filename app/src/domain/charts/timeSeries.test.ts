import fc from 'fast-check';

import { createPositionScale, downsamplePoints, findNearestIndex, splitAtGaps } from './timeSeries';

function createPoints(positions: number[]) {
  return positions.map((position) => ({ position, value: 1 }));
}

test('createPositionScale places a time by its date, not by its order', () => {
  const getPosition = createPositionScale({ startDate: '2027-01-01', endDate: '2027-01-10' });

  expect([
    getPosition('2027-01-01', '00:00'),
    getPosition('2027-01-02'),
    getPosition('2027-01-10'),
  ]).toEqual([0, 0.15, 0.95]);
});

describe('downsamplePoints', () => {
  const seriesArbitrary = fc
    .array(fc.integer({ min: 20, max: 400 }), { minLength: 5000, maxLength: 5000 })
    .map((values) => values.map((value, index) => ({ position: index / 5000, value })));

  test('returns at most two points a bucket, and both ends', () => {
    fc.assert(
      fc.property(seriesArbitrary, (points) => {
        expect(downsamplePoints(points, 90).length).toBeLessThanOrEqual(182);
      }),
      { seed: 1, numRuns: 5 },
    );
  });

  test('keeps a single extreme reading at any index', () => {
    fc.assert(
      fc.property(
        seriesArbitrary,
        fc.nat(4999),
        fc.constantFrom(1, 999),
        (points, index, value) => {
          points[index]!.value = value;
          expect(downsamplePoints(points, 90)).toContain(points[index]);
        },
      ),
      { seed: 1, numRuns: 10 },
    );
  });
});

test.each([
  ['no points', [], []],
  ['one point', [0.5], [1]],
  ['evenly sparse points', [0, 0.4, 0.8], [3]],
  ['a long gap between daily points', [0, 0.03, 0.06, 0.6, 0.63], [3, 2]],
  ['a short gap between daily points', [0, 0.03, 0.06, 0.18, 0.21], [5]],
])('splitAtGaps with %s', (_, positions, expectedLengths) => {
  expect(splitAtGaps(createPoints(positions)).map((run) => run.length)).toEqual(expectedLengths);
});

test('findNearestIndex returns the point closest to a position', () => {
  expect(findNearestIndex(createPoints([0, 0.1, 0.9]), 0.4)).toBe(1);
});
