import { getFibrosisBand, type FibrosisCutoffs, type FibrosisResult } from './fibrosisBand';

export const APRI_CUTOFFS: FibrosisCutoffs = [0.5, 1.5];

/** Enzymes are in U/L and `plateletCount` is in 10⁹/L. */
export interface ApriInputs {
  ast: number;
  astUpperLimit: number;
  plateletCount: number;
}

export function calculateApri({ ast, astUpperLimit, plateletCount }: ApriInputs): FibrosisResult {
  const value = (ast / astUpperLimit / plateletCount) * 100;
  return { value, band: getFibrosisBand(value, APRI_CUTOFFS) };
}
