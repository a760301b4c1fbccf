import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { useReplaceStack } from '@/components/layout/useReplaceStack';
import type { Draft } from '@/domain/records/record';
import type { ScreenerResult } from '@/domain/screener/screenerResult';
import { useServices } from '@/stores/useServices';

import { ScreenerResultLayout } from './components/ScreenerResultLayout';

export function NewScreenerResultScreen({
  route,
}: StaticScreenProps<{ result: Draft<ScreenerResult> }>): ReactElement {
  const { result } = route.params;
  const navigation = useNavigation();
  const { database, haptics } = useServices();
  const replaceStack = useReplaceStack();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const [isSaved, setIsSaved] = useState(false);

  function saveResult(): void {
    database.screenerResults.save(result);
    setIsSaved(true);
    haptics.playSuccess();
    showToast('Saved to history');
    replaceStack('History');
  }

  // Saving a calculation replaces the stack, which would discard this result if it were unsaved.
  function saveAndOpenCalculator(): void {
    saveResult();
    navigation.navigate('Calculator', { kind: 'fib4' });
  }

  return (
    <ScreenerResultLayout
      result={result}
      calculatorButton={
        <Button
          label="Save, then work out FIB-4"
          variant="secondary"
          isCompact
          isDisabled={isSaved}
          onPress={() => runWrite(saveAndOpenCalculator)}
        />
      }
      footer={
        <Button label="Save to history" isDisabled={isSaved} onPress={() => runWrite(saveResult)} />
      }
    />
  );
}
