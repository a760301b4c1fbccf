import { calculateScore, type Score } from '../calculators/calculation';
import { formatScore } from '../calculators/scoreDisplay';
import type { ProfileFields } from '../profile/profile';
import type { Measurement } from './measurement';
import { formatWeightChange } from './measurementDisplay';

type DatedWeight = Pick<Measurement, 'value1' | 'localDate'>;

export function calculateBmiScore({ value1, localDate }: DatedWeight, heightCm: number): Score {
  return calculateScore('bmi', { weightKg: value1, heightCm }, localDate);
}

/** Returns "Down 2.2 kg · BMI 27.5" for `weights`, oldest first, or undefined if they show no change. */
export function formatWeightTrend(
  weights: readonly DatedWeight[],
  { heightCm, units }: Pick<ProfileFields, 'heightCm' | 'units'>,
): string | undefined {
  const [first] = weights;
  const last = weights.at(-1);
  if (!first || !last) return undefined;

  const sizeText = formatWeightChange(last.value1 - first.value1, units);
  if (sizeText === null) return undefined;
  const changeText = `${last.value1 > first.value1 ? 'Up' : 'Down'} ${sizeText}`;
  if (heightCm === null) return changeText;
  return `${changeText} · BMI\u00a0${formatScore(calculateBmiScore(last, heightCm))}`;
}
