import type { CalculatorKind } from '@/domain/calculators/calculation';
import type { FlagId } from '@/domain/measurements/flags';

import type { ArticleId } from './articles.generated';

export const CALCULATOR_ARTICLE_IDS: Record<CalculatorKind, ArticleId> = {
  fib4: 'fib-4',
  apri: 'apri',
  bmi: 'bmi-and-weight',
};

export const FLAG_ARTICLE_IDS: Record<FlagId, ArticleId> = {
  bpElevated: 'blood-pressure-and-glucose',
  bpVeryHigh: 'blood-pressure-and-glucose',
  glucoseHigh: 'blood-pressure-and-glucose',
  glucoseLow: 'blood-pressure-and-glucose',
  glucoseVeryLow: 'blood-pressure-and-glucose',
  weightLoss: 'bmi-and-weight',
  weightGain: 'bmi-and-weight',
  weightRapidGain: 'fluid-build-up',
  alcoholHigh: 'cutting-down-safely',
};
