import fc from 'fast-check';
import Papa from 'papaparse';

import { splitRows } from './splitRows';

test('splitRows returns the same rows wherever a chunk ends', () => {
  const cellArbitrary = fc.constantFrom('', 'a', 'b,c', 'd\ne', 'f"g"', 'h'.repeat(999));
  const rowsArbitrary = fc.array(fc.tuple(cellArbitrary, cellArbitrary), {
    minLength: 100,
    maxLength: 200,
  });
  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const text = Papa.unparse(rows, { newline: '\n' });
      expect([...splitRows(text, ',')]).toMatchObject(
        rows.map((cells) => ({ cells, hasInvalidQuotes: false })),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('splitRows returns a row that is longer than a chunk', () => {
  const longCell = 'a\n'.repeat(20_000) + 'a';

  expect([...splitRows(`b\n"${longCell}"\nc`, ',')].map(({ cells }) => cells)).toEqual([
    ['b'],
    [longCell],
    ['c'],
  ]);
});
