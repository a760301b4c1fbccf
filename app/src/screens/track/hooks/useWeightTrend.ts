import { calculateScore } from '@/domain/calculators/calculation';
import { formatScore } from '@/domain/calculators/scoreDisplay';
import type { Measurement } from '@/domain/measurements/measurement';
import { formatWeightChange } from '@/domain/measurements/measurementDisplay';
import { useProfile } from '@/stores/useProfile';

/** Returns "Down 2.2 kg · BMI 27.5" for weights, oldest first. Undefined for other kinds or no change. */
export function useWeightTrend(measurements: Measurement[]): string | undefined {
  const { heightCm, units } = useProfile();
  const [first] = measurements;
  const last = measurements.at(-1);
  if (first?.kind !== 'weight' || !last) return undefined;

  const sizeText = formatWeightChange(last.value1 - first.value1, units);
  if (sizeText === null) return undefined;
  const changeText = `${last.value1 > first.value1 ? 'Up' : 'Down'} ${sizeText}`;
  if (heightCm === null) return changeText;
  return `${changeText} · BMI ${formatScore(calculateScore('bmi', { weightKg: last.value1, heightCm }, last.localDate))}`;
}
