import { roundToDecimals } from '../numbers/precision';
import { APRI_CUTOFFS } from './apri';
import { BMI_CUTOFFS, getBmiBand } from './bmi';
import type { Score } from './calculation';
import { getFib4Cutoffs } from './fib4';
import { getFibrosisBand, type FibrosisCutoffs } from './fibrosisBand';

function getFibrosisCutoffs(score: Exclude<Score, { kind: 'bmi' }>): FibrosisCutoffs {
  return score.kind === 'fib4' ? getFib4Cutoffs(score.inputs.ageYears) : APRI_CUTOFFS;
}

/** Returns the ascending values that separate the score's bands. */
export function getCutoffs(score: Score): readonly number[] {
  return score.kind === 'bmi' ? BMI_CUTOFFS : getFibrosisCutoffs(score);
}

export function getDecimalCount({ kind }: Pick<Score, 'kind'>): number {
  return kind === 'bmi' ? 1 : 2;
}

function isInSameBand(score: Score, value: number): boolean {
  const band =
    score.kind === 'bmi' ? getBmiBand(value) : getFibrosisBand(value, getFibrosisCutoffs(score));
  return band === score.band;
}

/** Formats the result so that the displayed number lies in the displayed band: 1.296, not 1.30. */
export function formatScore(score: Score): string {
  const decimalCount = getDecimalCount(score);
  const roundedValue = roundToDecimals(score.result, decimalCount);
  if (isInSameBand(score, roundedValue)) return roundedValue.toFixed(decimalCount);

  const extendedCount = decimalCount + 1;
  const extendedValue = roundToDecimals(score.result, extendedCount);
  if (isInSameBand(score, extendedValue)) return extendedValue.toFixed(extendedCount);

  // The value still rounds onto the cutoff, so round it away from the cutoff instead.
  const step = Math.sign(score.result - extendedValue) / 10 ** extendedCount;
  return (extendedValue + step).toFixed(extendedCount);
}
