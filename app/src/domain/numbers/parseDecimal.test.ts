import fc from 'fast-check';

import { parseDecimal } from './parseDecimal';

test.each([
  ['72.4', 72.4],
  ['72,4', 72.4],
  ['3,4', 3.4],
  [' 40\u00a0', 40],
  [',5', 0.5],
  ['80.', 80],
  ['0,125', 0.125],
  ['1.250', 1.25],
  ['７２．４', 72.4],
  ['-5', -5],
])('parseDecimal(%j) returns %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '.',
  'abc',
  '1,250',
  '210,000',
  '1.2.3',
  '7 2',
  '1e3',
  '0x10',
  'Infinity',
  '40 U/L',
  '10⁹',
])('parseDecimal(%j) returns null', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('a decimal comma and a decimal point parse to the same value', () => {
  fc.assert(
    fc.property(fc.nat(500_000), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      expect(parseDecimal(text.replace('.', ','))).toBe(Number(text));
    }),
    { seed: 1 },
  );
});
