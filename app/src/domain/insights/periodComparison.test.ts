import type { Measurement, MeasurementKind } from '../measurements/measurement';
import { DEFAULT_UNITS } from '../profile/profile';
import { comparePeriods, type PeriodRecords } from './periodComparison';

const EMPTY_PERIOD: PeriodRecords = {
  actionLogs: [],
  weights: [],
  bloodPressures: [],
  glucoseReadings: [],
  alcoholEntries: [],
  fib4Scores: [],
};

function createMeasurements(kind: MeasurementKind, values: number[]): Measurement[] {
  return values.map((value1) => ({ kind, value1, value2: null }) as Measurement);
}

test.each([
  [[84, 85], [87], ['Your weight averaged 84.5 kg, compared with 87 kg in the period before.']],
  [[84], [84], ['Your weight averaged 84 kg, the same as the period before.']],
  [[84], [], ['Your weight averaged 84 kg.']],
  [[], [87], []],
])('weights %j against %j', (weights, previousWeights, expectedSentences) => {
  const insights = comparePeriods(
    { ...EMPTY_PERIOD, weights: createMeasurements('weight', weights) },
    { ...EMPTY_PERIOD, weights: createMeasurements('weight', previousWeights) },
    DEFAULT_UNITS.metric,
  );

  expect(insights.map(({ sentence }) => sentence)).toEqual(expectedSentences);
});

test('glucose is averaged in the preferred unit', () => {
  const period = { ...EMPTY_PERIOD, glucoseReadings: createMeasurements('glucose', [6, 8]) };

  expect(comparePeriods(period, EMPTY_PERIOD, DEFAULT_UNITS.imperial)).toEqual([
    { topic: 'glucose', sentence: 'Your glucose averaged 126 mg/dL.' },
  ]);
});
