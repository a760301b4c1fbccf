import { GLUCOSE, HEIGHT, WEIGHT } from './bodyQuantities';
import { formatQuantity, formatValidRange, getUnit } from './quantity';

test.each([
  ['10 st 0 lb', 63.49, WEIGHT, 'st'],
  ['185.6 lb', 84.2, WEIGHT, 'lb'],
  ['72.45 kg', 72.45, WEIGHT, 'kg'],
  ['6 ft 0 in', 182.87, HEIGHT, 'ft'],
  ['112 mg/dL', 6.2, GLUCOSE, 'mg/dL'],
  ['5.6 mmol/L', 100 / 18, GLUCOSE, 'mmol/L'],
])('formatQuantity returns %s', (expectedText, value, quantity, unitId) => {
  expect(formatQuantity(value, getUnit(quantity, unitId))).toBe(expectedText);
});

test.each([
  ['20 to 400 kg', WEIGHT, 'kg'],
  ['44.1 to 881.8 lb', WEIGHT, 'lb'],
  ['3 ft 4 in to 8 ft 2 in', HEIGHT, 'ft'],
  ['18 to 720 mg/dL', GLUCOSE, 'mg/dL'],
])('formatValidRange returns %s', (expectedText, quantity, unitId) => {
  expect(formatValidRange(quantity, getUnit(quantity, unitId))).toBe(expectedText);
});
