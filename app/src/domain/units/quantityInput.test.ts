import fc from 'fast-check';

import { LAB_FIELDS } from '../labs/labFields';
import { AGE, GLUCOSE, HEIGHT, WEIGHT } from './bodyQuantities';
import type { Quantity } from './quantity';
import { changeInputUnit, createQuantityInput, parseQuantityInput } from './quantityInput';

function parseTypedText(quantity: Quantity, unitId: string, text: string, minorText = '') {
  return parseQuantityInput(quantity, { text, minorText, unitId, prefilledValue: null });
}

test.each([
  ['72,4', 'kg', 72.4, WEIGHT],
  ['3,4', 'mmol/L', 3.4, GLUCOSE],
  ['18', 'mg/dL', 1, GLUCOSE],
  ['720', 'mg/dL', 40, GLUCOSE],
  ['0,7', 'ukat/L', 42, LAB_FIELDS.ast],
  ['2.5', 'lakh/uL', 250, LAB_FIELDS.plateletCount],
  ['25', '10^4/uL', 250, LAB_FIELDS.plateletCount],
  ['210,000', '/uL', 210, LAB_FIELDS.plateletCount],
  ['210.000', '/uL', 210, LAB_FIELDS.plateletCount],
  ['2,10,000', '/uL', 210, LAB_FIELDS.plateletCount],
])('%s %s parses to the canonical value %d', (text, unitId, value, quantity) => {
  expect(parseTypedText(quantity, unitId, text)).toEqual({ value });
});

test('a platelet count of 210,000 in 10^9/L gets a message about the separator and unit', () => {
  expect(parseTypedText(LAB_FIELDS.plateletCount, '10^9/L', '210,000')).toEqual({
    errorMessage: expect.stringMatching(/separator in 210,000 .* Check the unit/),
  });
});

test.each(['', 'fifty', '17', '101', '50.5', '-50'])('the age %j gets the valid range', (text) => {
  expect(parseTypedText(AGE, 'years', text)).toEqual({
    errorMessage: 'Enter a whole number from 18 to 100 years.',
  });
});

test('a compound unit adds its minor part', () => {
  expect(parseTypedText(HEIGHT, 'ft', '5', '10')).toEqual({ value: 177.8 });
});

test('a minor part of one whole major unit is refused', () => {
  expect(parseTypedText(HEIGHT, 'ft', '5', '12')).toHaveProperty('errorMessage');
});

test('a decimal major part of a compound unit is refused, because 5.10 ft may mean 5 ft 10 in', () => {
  expect(parseTypedText(HEIGHT, 'ft', '5.10')).toEqual({
    errorMessage: 'Enter a whole number in the first box, and the rest in the second.',
  });
});

test('a prefilled value is unchanged by two unit changes', () => {
  const input = createQuantityInput(GLUCOSE, { value: 100 / 18, unitId: 'mg/dL' });

  const changedInput = changeInputUnit(GLUCOSE, changeInputUnit(GLUCOSE, input, 'mmol/L'), 'mg/dL');

  expect(changedInput).toEqual(input);
});

test('a unit change keeps typed text', () => {
  const input = { text: '233', minorText: '', unitId: 'kg', prefilledValue: null };

  expect(changeInputUnit(WEIGHT, input, 'lb').text).toBe('233');
});

test.each([
  ['kg', WEIGHT, 1],
  ['lb', WEIGHT, 1],
  ['mg/dL', GLUCOSE, 0],
])('a value typed in %s reads back the same', (unitId, quantity, decimalCount) => {
  fc.assert(
    fc.property(fc.integer({ min: 450, max: 4000 }), (tenths) => {
      const text = String(Number((tenths / 10).toFixed(decimalCount)));
      const { value } = parseTypedText(quantity, unitId, text) as { value: number };
      expect(createQuantityInput(quantity, { value, unitId }).text).toBe(text);
    }),
    { seed: 1 },
  );
});
