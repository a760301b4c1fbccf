import { removeFloatError } from '../numbers/precision';

export const BMI_BANDS = ['underweight', 'normal', 'overweight', 'obese'] as const;
export type BmiBand = (typeof BMI_BANDS)[number];

/** A value equal to a cutoff belongs to the band above it. */
export const BMI_CUTOFFS = [18.5, 25, 30] as const;

export interface BmiInputs {
  weightKg: number;
  heightCm: number;
}

export function getBmiBand(value: number): BmiBand {
  const [normalCutoff, overweightCutoff, obeseCutoff] = BMI_CUTOFFS;
  const exactValue = removeFloatError(value);
  if (exactValue < normalCutoff) return 'underweight';
  if (exactValue < overweightCutoff) return 'normal';
  return exactValue < obeseCutoff ? 'overweight' : 'obese';
}

export function calculateBmi({ weightKg, heightCm }: BmiInputs): { value: number; band: BmiBand } {
  const value = weightKg / (heightCm / 100) ** 2;
  return { value, band: getBmiBand(value) };
}
