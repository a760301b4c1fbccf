import { removeFloatError } from '../numbers/precision';

export const FIBROSIS_BANDS = ['low', 'indeterminate', 'high'] as const;
export type FibrosisBand = (typeof FIBROSIS_BANDS)[number];

export interface FibrosisResult {
  value: number;
  band: FibrosisBand;
}

/** A value equal to either cutoff is indeterminate. */
export type FibrosisCutoffs = readonly [lowCutoff: number, highCutoff: number];

export function getFibrosisBand(
  value: number,
  [lowCutoff, highCutoff]: FibrosisCutoffs,
): FibrosisBand {
  const exactValue = removeFloatError(value);
  if (exactValue < lowCutoff) return 'low';
  return exactValue > highCutoff ? 'high' : 'indeterminate';
}
