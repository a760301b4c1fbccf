import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { IconButton } from '@/components/IconButton';
import type { ScreenerResult } from '@/domain/screener/screenerResult';
import { useServices } from '@/stores/useServices';

import { ScreenerResultLayout } from './components/ScreenerResultLayout';

export function SavedScreenerResultScreen({
  route,
}: StaticScreenProps<{ result: ScreenerResult }>): ReactElement {
  const { result } = route.params;
  const navigation = useNavigation();
  const { database } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();

  function deleteResult(): void {
    runWrite(() => {
      database.screenerResults.remove(result);
      showToast('Result deleted', { undo: () => database.screenerResults.save(result) });
      navigation.goBack();
    });
  }

  return (
    <ScreenerResultLayout
      result={result}
      calculatorButton={
        <Button
          label="Work out your FIB-4"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Calculator', { kind: 'fib4' })}
        />
      }
      headerActions={
        <IconButton icon={Trash} accessibleLabel="Delete result" onPress={deleteResult} />
      }
    />
  );
}
