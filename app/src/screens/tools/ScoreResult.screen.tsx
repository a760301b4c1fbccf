import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Score } from '@/domain/calculators/calculation';

import { ResultLayout } from './components/ResultLayout';

/** A score that is derived from a blood test or a weight, so there is nothing to save or delete. */
export function ScoreResultScreen({
  route,
}: StaticScreenProps<{ score: Score; labUnitIds?: Record<string, string> }>): ReactElement {
  return <ResultLayout {...route.params} />;
}
