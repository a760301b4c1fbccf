import { DEFAULT_UNITS } from '../profile/profile';
import type { Measurement, MeasurementKind } from './measurement';
import {
  createMeasurementFormInput,
  createMeasurementFormSchema,
  type MeasurementFormInput,
} from './measurementForm';

function createTypedInput(text: string, unitId: string) {
  return { text, minorText: '', unitId, prefilledValue: null };
}

function submitForm(
  kind: MeasurementKind,
  changes: Partial<MeasurementFormInput>,
  saved?: Measurement,
) {
  const now = new Date('2027-01-15T09:00');
  const input = createMeasurementFormInput({ kind, saved }, DEFAULT_UNITS.imperial, now);
  const { data, error } = createMeasurementFormSchema({ kind, saved }, () => now).safeParse({
    ...input,
    ...changes,
  });
  return {
    data,
    errors: error?.issues.map(({ path, message }) => `${String(path[0])}: ${message}`),
  };
}

test.each([
  ['300', '80', 'value1: Enter a whole number from 60 to 260 mmHg.'],
  ['120', '20', 'value2: Enter a whole number from 30 to 160 mmHg.'],
  ['90', '90', 'value2: The bottom number must be lower than the top number.'],
])('blood pressure %s/%s is refused', (systolic, diastolic, expectedError) => {
  const { errors } = submitForm('bp', {
    value1: createTypedInput(systolic, 'mmHg'),
    value2: createTypedInput(diastolic, 'mmHg'),
  });

  expect(errors).toEqual([expectedError]);
});

test('a future time is refused', () => {
  const { errors } = submitForm('hr', {
    value1: createTypedInput('68', 'bpm'),
    localTime: '09:01',
  });

  expect(errors).toEqual(['localTime: Choose a time that has passed.']);
});

test.each([
  ['glucose', 'mmol/L', 100 / 18],
  ['weight', 'kg', 233 * 0.45359237],
] as const)('editing only the note of a %s keeps its value and instant', (kind, unit, value1) => {
  const stored = {
    kind,
    unit,
    value1,
    value2: null,
    takenAt: '2027-01-11T04:00:30.000Z',
    localDate: '2027-01-10',
    localTime: '20:00',
  };

  const { data } = submitForm(
    kind,
    { note: ' fasting ' },
    { ...stored, id: 'a', updatedAt: stored.takenAt, note: null },
  );

  expect(data).toEqual({ ...stored, note: 'fasting' });
});

test('drinks are summed to units', () => {
  const pint = { volumeMl: 568, strengthPercent: 4 };

  expect(submitForm('alcohol', { drinks: [pint, pint] }).data?.value1).toBe(4.6);
});

test('volume and strength give units', () => {
  const { data } = submitForm('alcohol', {
    entryMode: 'volume',
    volume: createTypedInput('250', 'ml'),
    strength: createTypedInput('13,5', '%'),
  });

  expect(data?.value1).toBe(3.4);
});

test('more than 50 units from volume and strength are refused', () => {
  const { errors } = submitForm('alcohol', {
    entryMode: 'volume',
    volume: createTypedInput('2000', 'ml'),
    strength: createTypedInput('40', '%'),
  });

  expect(errors).toEqual(['volume: That is 80 units. One entry can hold from 0 to 50.']);
});

test('an alcohol entry without a drink is refused', () => {
  expect(submitForm('alcohol', {}).errors).toEqual(['drinks: Add at least one drink.']);
});
