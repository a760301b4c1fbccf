import type { BloodTest } from '../labs/bloodTest';
import { compareIsoStrings } from '../records/record';
import { calculateScore, CALCULATOR_FIELDS, type CalculatorKind, type Score } from './calculation';

type DatedValues = Pick<BloodTest, 'localDate' | 'values'>;

/** Returns the labels of the inputs of `kind` that `values` lacks. */
export function listMissingFieldLabels(
  kind: CalculatorKind,
  values: Record<string, number | null>,
): string[] {
  return Object.entries(CALCULATOR_FIELDS[kind])
    .filter(([id]) => typeof values[id] !== 'number')
    .map(([, { label }]) => label);
}

/** Returns undefined if the test lacks an input of `kind`. */
export function getBloodTestScore(
  kind: CalculatorKind,
  { localDate, values }: DatedValues,
): Score | undefined {
  return listMissingFieldLabels(kind, values).length === 0
    ? calculateScore(kind, values, localDate)
    : undefined;
}

/**
 * Returns the scores of `kind` from both sources, oldest first. A saved calculation that repeats a
 * blood test's date and result counts once.
 */
export function listScores(
  kind: CalculatorKind,
  calculations: readonly Score[],
  bloodTests: readonly DatedValues[],
): Score[] {
  const scores = [
    ...calculations.filter((calculation) => calculation.kind === kind),
    ...bloodTests.flatMap((test) => getBloodTestScore(kind, test) ?? []),
  ];
  const distinctScores = new Map(
    scores.map((score) => [`${score.localDate} ${score.result}`, score]),
  );
  return [...distinctScores.values()].sort((first, second) =>
    compareIsoStrings(first.localDate, second.localDate),
  );
}
