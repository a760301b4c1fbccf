import type { Measurement } from '../measurements/measurement';
import { DEFAULT_UNITS } from '../profile/profile';
import { comparePeriods, type PeriodRecords } from './periodComparison';

function createPeriod(weightsKg: number[]): PeriodRecords {
  const weights = weightsKg.map(
    (value1) => ({ kind: 'weight', value1, value2: null }) as Measurement,
  );
  return { actionLogs: [], weights, bloodPressures: [], alcoholEntries: [], fib4Scores: [] };
}

test.each([
  [[84, 85], [87], ['Your weight averaged 84.5 kg, compared with 87 kg in the period before.']],
  [[84], [84], ['Your weight averaged 84 kg, the same as the period before.']],
  [[84], [], ['Your weight averaged 84 kg.']],
  [[], [87], []],
])('weights %j against %j', (weights, previousWeights, expectedSentences) => {
  const insights = comparePeriods(
    createPeriod(weights),
    createPeriod(previousWeights),
    DEFAULT_UNITS.metric,
  );

  expect(insights.map(({ sentence }) => sentence)).toEqual(expectedSentences);
});
