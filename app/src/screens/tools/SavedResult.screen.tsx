import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { IconButton } from '@/components/IconButton';
import type { Calculation } from '@/domain/calculators/calculation';
import { useServices } from '@/stores/useServices';

import { ResultLayout } from './components/ResultLayout';

export function SavedResultScreen({
  route,
}: StaticScreenProps<{ calculation: Calculation }>): ReactElement {
  const { calculation } = route.params;
  const navigation = useNavigation();
  const { database } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();

  function deleteCalculation(): void {
    runWrite(() => {
      database.calculations.remove(calculation);
      showToast('Result deleted', { undo: () => database.calculations.save(calculation) });
      navigation.goBack();
    });
  }

  return (
    <ResultLayout
      score={calculation}
      labUnitIds={calculation.labUnitIds}
      headerActions={
        <IconButton icon={Trash} accessibleLabel="Delete result" onPress={deleteCalculation} />
      }
    />
  );
}
