import { removeFloatError } from '../numbers/precision';
import type { Score } from './calculation';
import { FIB4_OLDER_ADULT_AGE } from './fib4';

const URGENT_ENZYME_THRESHOLD = 400;
const MIN_RELIABLE_FIB4_AGE = 35;
const HEPATITIS_B_APRI_THRESHOLD = 0.5;

export type CautionId =
  | 'veryHighEnzyme'
  | 'under35'
  | 'over65'
  | 'hepatitisB'
  | 'lowScore'
  | 'acuteIllness'
  | 'bmiLimits';

/** `ast` and `alt` are in U/L. */
export function hasVeryHighEnzyme({
  ast,
  alt,
}: {
  ast: number | null;
  alt?: number | null;
}): boolean {
  return Math.max(ast ?? 0, alt ?? 0) > URGENT_ENZYME_THRESHOLD;
}

/** Returns the cautions that apply, the most important first. */
export function listCautions(score: Score): CautionId[] {
  if (score.kind === 'bmi') return ['bmiLimits'];

  const cautionIds: CautionId[] = [];
  if (hasVeryHighEnzyme(score.inputs)) cautionIds.push('veryHighEnzyme');

  if (score.kind === 'fib4') {
    if (score.inputs.ageYears < MIN_RELIABLE_FIB4_AGE) cautionIds.push('under35');
    if (score.inputs.ageYears > FIB4_OLDER_ADULT_AGE) cautionIds.push('over65');
  } else if (removeFloatError(score.result) > HEPATITIS_B_APRI_THRESHOLD) {
    cautionIds.push('hepatitisB');
  }

  if (score.band === 'low') cautionIds.push('lowScore');
  return [...cautionIds, 'acuteIllness'];
}
