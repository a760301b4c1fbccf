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
  [
    [84, 85],
    [87],
    [{ statement: 'Your weight averaged 84.5 kg', comparison: '87 kg in the period before' }],
  ],
  [
    [84],
    [84],
    [{ statement: 'Your weight averaged 84 kg', comparison: 'The same in the period before' }],
  ],
  [[84], [], [{ statement: 'Your weight averaged 84 kg' }]],
  [[], [87], []],
])('weights %j against %j', (weights, previousWeights, expectedTexts) => {
  const insights = comparePeriods(
    { ...EMPTY_PERIOD, weights: createMeasurements('weight', weights) },
    { ...EMPTY_PERIOD, weights: createMeasurements('weight', previousWeights) },
    DEFAULT_UNITS.metric,
  );

  expect(insights.map(({ statement, comparison }) => ({ statement, comparison }))).toEqual(
    expectedTexts,
  );
});

test('glucose is averaged in the preferred unit', () => {
  const period = { ...EMPTY_PERIOD, glucoseReadings: createMeasurements('glucose', [6, 8]) };

  expect(comparePeriods(period, EMPTY_PERIOD, DEFAULT_UNITS.imperial)).toEqual([
    { topic: 'glucose', statement: 'Your glucose averaged 126 mg/dL' },
  ]);
});
