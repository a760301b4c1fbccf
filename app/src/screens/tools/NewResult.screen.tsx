import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { useReplaceStack } from '@/components/layout/useReplaceStack';
import type { Score } from '@/domain/calculators/calculation';
import { useServices } from '@/stores/useServices';

import { ResultLayout } from './components/ResultLayout';

type NewResultScreenProps = StaticScreenProps<{ score: Score; labUnitIds: Record<string, string> }>;

export function NewResultScreen({ route }: NewResultScreenProps): ReactElement {
  const { score, labUnitIds } = route.params;
  const { clock, database, haptics, profile } = useServices();
  const replaceStack = useReplaceStack();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const [isSaved, setIsSaved] = useState(false);

  function saveCalculation(): void {
    runWrite(() => {
      profile.saveLabUnits(labUnitIds);
      database.calculations.save({ ...score, labUnitIds, createdAt: clock.getNow().toISOString() });
      setIsSaved(true);
      haptics.playSuccess();
      showToast('Saved to history');
      replaceStack('History');
    });
  }

  return (
    <ResultLayout
      score={score}
      labUnitIds={labUnitIds}
      footer={<Button label="Save to history" isDisabled={isSaved} onPress={saveCalculation} />}
    />
  );
}
