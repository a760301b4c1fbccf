import { GLUCOSE, WEIGHT } from '../units/bodyQuantities';
import type { Quantity } from '../units/quantity';
import { createInputSchema } from '../units/quantityInput';
import {
  getAlcoholFlags,
  getBloodPressureFlags,
  getGlucoseFlags,
  getReadingFlags,
  getWeightComparisonRange,
  getWeightFlags,
  sumWeeklyAlcoholUnits,
  type Flag,
} from './flags';
import type { Measurement } from './measurement';

function listIds(flags: Flag[]): string[] {
  return flags.map(({ id }) => id);
}

/** Returns the canonical value that a form stores for `text`. */
function parseInput(quantity: Quantity, text: string, unitId: string): number {
  return createInputSchema(quantity).parse({ text, minorText: '', unitId, prefilledValue: null });
}

function createEntry(
  value1: number,
  localDate: string,
  time = '08:00',
): Pick<Measurement, 'value1' | 'localDate' | 'takenAt'> {
  return { value1, localDate, takenAt: `${localDate}T${time}:00.000Z` };
}

describe('getBloodPressureFlags', () => {
  test.each([
    [139, 89, []],
    [140, 89, ['bpElevated']],
    [139, 90, ['bpElevated']],
    [179, 119, ['bpElevated']],
    [180, 80, ['bpVeryHigh']],
    [139, 120, ['bpVeryHigh']],
  ])('%d/%d returns %j', (systolic, diastolic, expectedIds) => {
    expect(listIds(getBloodPressureFlags(systolic, diastolic))).toEqual(expectedIds);
  });
});

describe('getGlucoseFlags', () => {
  test.each([
    ['2.9', 'mmol/L', ['glucoseVeryLow']],
    ['3.0', 'mmol/L', ['glucoseLow']],
    ['3.8', 'mmol/L', ['glucoseLow']],
    ['3.9', 'mmol/L', []],
    ['11.1', 'mmol/L', []],
    ['11.2', 'mmol/L', ['glucoseHigh']],
    ['53', 'mg/dL', ['glucoseVeryLow']],
    ['54', 'mg/dL', ['glucoseLow']],
    ['69', 'mg/dL', ['glucoseLow']],
    ['70', 'mg/dL', []],
    ['199', 'mg/dL', []],
    ['200', 'mg/dL', ['glucoseHigh']],
  ])('%s %s returns %j', (text, unitId, expectedIds) => {
    expect(listIds(getGlucoseFlags(parseInput(GLUCOSE, text, unitId)))).toEqual(expectedIds);
  });

  test.each([70 / 18, 11.100000000000001])('ignores the float error in %d mmol/L', (value) => {
    expect(getGlucoseFlags(value)).toEqual([]);
  });
});

describe('getReadingFlags', () => {
  test('returns an urgent flag linked to Warning signs for very high blood pressure', () => {
    expect(getReadingFlags({ kind: 'bp', value1: 150, value2: 120 })).toEqual([
      { id: 'bpVeryHigh', severity: 'urgent', label: 'Very high', linksToWarningSigns: true },
    ]);
  });

  test('returns an urgent flag linked to Warning signs for very low glucose', () => {
    expect(getReadingFlags({ kind: 'glucose', value1: 2.5, value2: null })).toEqual([
      { id: 'glucoseVeryLow', severity: 'urgent', label: 'Very low', linksToWarningSigns: true },
    ]);
  });

  test.each(['hr', 'weight', 'alcohol'] as const)('returns no flag for kind %s', (kind) => {
    expect(getReadingFlags({ kind, value1: 45, value2: null })).toEqual([]);
  });
});

describe('getWeightFlags', () => {
  test.each([
    [100, 95, []],
    [100, 94.9, ['weightLoss']],
    [100, 105, []],
    [100, 105.1, ['weightGain']],
    [66.4, 63.08, []],
    [66.6, 69.93, []],
  ])('%d kg to %d kg in 30 days returns %j', (earlierKg, latestKg, expectedIds) => {
    const flags = getWeightFlags(createEntry(latestKg, '2027-01-31'), [
      createEntry(earlierKg, '2027-01-01'),
    ]);
    expect(listIds(flags)).toEqual(expectedIds);
  });

  test.each(['209', '231'])('220 lb to %s lb is exactly 5 percent and has no flag', (text) => {
    const flags = getWeightFlags(createEntry(parseInput(WEIGHT, text, 'lb'), '2027-01-31'), [
      createEntry(parseInput(WEIGHT, '220', 'lb'), '2027-01-01'),
    ]);
    expect(flags).toEqual([]);
  });

  test('ignores a weight 31 days earlier', () => {
    const weights = [createEntry(100, '2026-12-31')];
    expect(getWeightFlags(createEntry(90, '2027-01-31'), weights)).toEqual([]);
  });

  test('compares with every weight in the range, not only the first or the previous one', () => {
    const weights = [
      createEntry(95, '2027-01-02'),
      createEntry(100, '2027-01-10'),
      createEntry(95, '2027-01-20'),
    ];
    expect(listIds(getWeightFlags(createEntry(94, '2027-01-31'), weights))).toEqual(['weightLoss']);
  });

  test('ignores later weights', () => {
    const weights = [createEntry(70, '2027-01-15', '20:00'), createEntry(70, '2027-01-16')];
    expect(getWeightFlags(createEntry(80, '2027-01-15'), weights)).toEqual([]);
  });

  // 82.3 - 80 is 2.299999999999997 in binary floating point.
  test.each([
    [82.29, '2027-01-08', []],
    [82.3, '2027-01-08', ['weightRapidGain']],
    [82.3, '2027-01-09', []],
    [82.3, '2027-01-01', ['weightRapidGain']],
    [77.7, '2027-01-08', []],
    [85, '2027-01-08', ['weightRapidGain', 'weightGain']],
  ])('80 kg on 2027-01-01 to %d kg on %s returns %j', (latestKg, localDate, expectedIds) => {
    const flags = getWeightFlags(createEntry(latestKg, localDate, '20:00'), [
      createEntry(80, '2027-01-01'),
    ]);
    expect(listIds(flags)).toEqual(expectedIds);
  });
});

test('getWeightComparisonRange starts 30 days before date', () => {
  expect(getWeightComparisonRange('2027-01-31')).toEqual({
    startDate: '2027-01-01',
    endDate: '2027-01-31',
  });
});

describe('sumWeeklyAlcoholUnits', () => {
  test('counts endDate and the 6 days before it', () => {
    const entries = [
      createEntry(1, '2027-01-08'),
      createEntry(2, '2027-01-09'),
      createEntry(4, '2027-01-15'),
      createEntry(8, '2027-01-16'),
    ];
    expect(sumWeeklyAlcoholUnits(entries, '2027-01-15')).toBe(6);
  });

  test('removes float error from the total', () => {
    const entries = [createEntry(0.1, '2027-01-14'), createEntry(0.2, '2027-01-15')];
    expect(sumWeeklyAlcoholUnits(entries, '2027-01-15')).toBe(0.3);
  });
});

describe('getAlcoholFlags', () => {
  test.each([
    [0, []],
    [14, []],
    [14.000000000000002, []],
    [14.1, ['alcoholHigh']],
  ])('%d units returns %j', (weeklyUnits, expectedIds) => {
    expect(listIds(getAlcoholFlags(weeklyUnits))).toEqual(expectedIds);
  });
});
