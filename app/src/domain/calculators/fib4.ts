import { getFibrosisBand, type FibrosisCutoffs, type FibrosisResult } from './fibrosisBand';

export const FIB4_OLDER_ADULT_AGE = 65;
const STANDARD_CUTOFFS: FibrosisCutoffs = [1.3, 2.67];
const OLDER_ADULT_CUTOFFS: FibrosisCutoffs = [2, 2.67];

/** Enzymes are in U/L and `plateletCount` is in 10⁹/L. */
export interface Fib4Inputs {
  ageYears: number;
  ast: number;
  alt: number;
  plateletCount: number;
}

export function getFib4Cutoffs(ageYears: number): FibrosisCutoffs {
  return ageYears > FIB4_OLDER_ADULT_AGE ? OLDER_ADULT_CUTOFFS : STANDARD_CUTOFFS;
}

export function calculateFib4({ ageYears, ast, alt, plateletCount }: Fib4Inputs): FibrosisResult {
  const value = (ageYears * ast) / (plateletCount * Math.sqrt(alt));
  return { value, band: getFibrosisBand(value, getFib4Cutoffs(ageYears)) };
}
