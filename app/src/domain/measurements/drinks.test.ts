import { formatQuantity, getUnit } from '../units/quantity';
import { calculateAlcoholUnits, DRINK_PRESETS, DRINK_VOLUME } from './drinks';

test.each([
  [25, 40, 1],
  [175, 12, 2.1],
  [568, 4, 2.3],
  [330, 5, 1.7],
  [750, 13.5, 10.1],
])('calculateAlcoholUnits converts %d ml at %d percent to %d', (volumeMl, strength, expected) => {
  expect(calculateAlcoholUnits({ volumeMl, strengthPercent: strength })).toBe(expected);
});

test.each(['Can of beer or seltzer', 'Glass of wine', 'Shot of liquor'])(
  'the US standard drink "%s" is 1.8 units',
  (name) => {
    const presets = DRINK_PRESETS['fl oz'].filter((preset) => preset.name === name);
    expect(presets.map(calculateAlcoholUnits)).toEqual([1.8]);
  },
);

test('DRINK_VOLUME displays 355 ml as 12 fl oz', () => {
  expect(formatQuantity(355, getUnit(DRINK_VOLUME, 'fl oz'))).toBe('12 fl oz');
});

test.each(['ml', 'fl oz'] as const)('preset names are unique for unit %s', (unitId) => {
  const names = DRINK_PRESETS[unitId].map(({ name }) => name);
  expect([...new Set(names)]).toEqual(names);
});
