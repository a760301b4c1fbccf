import { EPOCH_UPDATED_AT } from '../records/record';
import { findAdviceFlag, isAdviceCurrent, type FlaggedReading } from './adviceWindow';
import { getAlcoholFlags, getBloodPressureFlags, getGlucoseFlags } from './flags';

const NOW = new Date('2027-01-15T00:00Z');

function createGlucoseReading(glucoseMmolL: number, takenAt = '2027-01-14T23:59Z'): FlaggedReading {
  return {
    kind: 'glucose',
    value1: glucoseMmolL,
    takenAt,
    updatedAt: takenAt,
    flags: getGlucoseFlags(glucoseMmolL),
  };
}

test.each([
  ['2027-01-15T02:59Z', true],
  ['2027-01-15T03:00Z', false],
])('glucose advice at %s is current: %s', (now, expected) => {
  expect(isAdviceCurrent(createGlucoseReading(3.5), new Date(now))).toBe(expected);
});

describe('findAdviceFlag', () => {
  test.each([
    [3.5, 'glucoseLow'],
    [6, undefined],
    [13, 'glucoseHigh'],
  ])('%d mmol/L from just before midnight returns %s after midnight', (value, expectedId) => {
    expect(findAdviceFlag(createGlucoseReading(value), undefined, NOW)?.id).toBe(expectedId);
  });

  test('a reading older than 3 hours returns no flag', () => {
    const reading = createGlucoseReading(3.5, '2027-01-14T20:59Z');

    expect(findAdviceFlag(reading, undefined, NOW)).toBeUndefined();
  });

  test.each([
    ['2027-01-14T21:00Z', undefined],
    ['2027-01-14T20:59Z', 'glucoseHigh'],
  ])('a high reading after another at %s returns %s', (previousTakenAt, expectedId) => {
    const previousReading = createGlucoseReading(14, previousTakenAt);

    expect(findAdviceFlag(createGlucoseReading(13), previousReading, NOW)?.id).toBe(expectedId);
  });

  test('a high glucose above the previous one repeats its advice', () => {
    const previousReading = createGlucoseReading(11.5, '2027-01-14T23:00Z');

    expect(findAdviceFlag(createGlucoseReading(28), previousReading, NOW)?.id).toBe('glucoseHigh');
  });

  test.each([
    ['imported', EPOCH_UPDATED_AT],
    ['backdated', '2027-01-14T23:58Z'],
  ])('a previous reading that was %s does not suppress the advice', (_, updatedAt) => {
    const reading: FlaggedReading = {
      kind: 'bp',
      value1: 150,
      takenAt: '2027-01-14T23:59Z',
      updatedAt: '2027-01-14T23:59Z',
      flags: getBloodPressureFlags(150, 80),
    };
    const previousReading = { ...reading, takenAt: '2027-01-13T08:00Z', updatedAt };

    expect(findAdviceFlag(reading, previousReading, NOW)?.id).toBe('bpElevated');
  });

  test('a flag that links to Warning signs is repeated', () => {
    const previousReading = createGlucoseReading(3.4, '2027-01-14T23:44Z');

    expect(findAdviceFlag(createGlucoseReading(3.5), previousReading, NOW)?.id).toBe('glucoseLow');
  });

  test('the weekly alcohol flag is not returned', () => {
    const reading: FlaggedReading = {
      kind: 'alcohol',
      value1: 20,
      takenAt: '2027-01-14T23:59Z',
      updatedAt: '2027-01-14T23:59Z',
      flags: getAlcoholFlags(20),
    };

    expect(findAdviceFlag(reading, undefined, NOW)).toBeUndefined();
  });
});
