import { convertSample, type HealthSample } from './healthSample';

const OPTIONS = { healthAppName: 'Apple Health', now: new Date('2027-01-15T09:00Z') };
const WEIGHT: HealthSample = {
  kind: 'weight',
  takenAt: new Date('2026-12-31T23:30Z'),
  value1: 82.46,
};

test('convertSample keeps a weight unrounded and names its source', () => {
  expect(convertSample(WEIGHT, OPTIONS)).toMatchObject({
    value1: 82.46,
    value2: null,
    unit: 'kg',
    localDate: '2026-12-31',
    localTime: '23:30',
    note: 'From Apple Health',
  });
});

test('convertSample dates a sample by its own UTC offset', () => {
  expect(convertSample({ ...WEIGHT, utcOffsetSeconds: 19_800 }, OPTIONS)).toMatchObject({
    localDate: '2027-01-01',
    localTime: '05:00',
  });
});

test('convertSample converts glucose from mg/dL to mmol/L', () => {
  expect(convertSample({ ...WEIGHT, kind: 'glucose', value1: 99 }, OPTIONS)?.value1).toBeCloseTo(
    5.5,
  );
});

test('convertSample rounds both values of a blood pressure', () => {
  const sample: HealthSample = { ...WEIGHT, kind: 'bp', value1: 127.6, value2: 81.2 };

  expect(convertSample(sample, OPTIONS)).toMatchObject({ value1: 128, value2: 81 });
});

test('convertSample derives the same id from either health app', () => {
  const copy = { ...WEIGHT, takenAt: new Date('2026-12-31T23:30:00.400Z'), value1: 82.5 };

  expect(convertSample(WEIGHT, OPTIONS)?.id).toBe('203b4574-e397-57f2-bfb7-bef6731efb84');
  expect(convertSample(copy, { ...OPTIONS, healthAppName: 'Health Connect' })?.id).toBe(
    '203b4574-e397-57f2-bfb7-bef6731efb84',
  );
});

test.each<[string, Partial<HealthSample>]>([
  ['a value out of range', { value1: 4 }],
  ['a value that is NaN', { value1: NaN }],
  ['a future time', { takenAt: new Date('2027-01-15T09:01Z') }],
  ['an invalid time', { takenAt: new Date(NaN) }],
  ['a blood pressure without value2', { kind: 'bp', value1: 120 }],
  ['a diastolic value above the systolic', { kind: 'bp', value1: 80, value2: 120 }],
])('convertSample returns null for %s', (_, changes) => {
  expect(convertSample({ ...WEIGHT, ...changes }, OPTIONS)).toBeNull();
});

test('convertSample gives two blood pressures of the same second different ids', () => {
  const first: HealthSample = { ...WEIGHT, kind: 'bp', value1: 142, value2: 91 };
  const second: HealthSample = { ...first, value1: 135, value2: 86 };

  expect(convertSample(first, OPTIONS)?.id).not.toBe(convertSample(second, OPTIONS)?.id);
});
