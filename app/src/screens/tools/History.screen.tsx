import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/layout/Header';
import { ListScreen } from '@/components/layout/ListScreen';
import { ListRow } from '@/components/ListRow';
import { ScoreSummary } from '@/components/ScoreSummary';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { CALCULATOR_APPEARANCES } from '@/theme/scoreAppearance';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const { database, dateFormatter } = useServices();
  const calculations = useSnapshot(database.calculations);
  const items = useMemo(() => calculations.listAll().reverse(), [calculations]);

  return (
    <ListScreen
      header={<Header title="Calculation history" />}
      items={items}
      renderRow={(calculation) => {
        const { label, icon, tone } = CALCULATOR_APPEARANCES[calculation.kind];
        return (
          <ListRow
            icon={icon}
            tone={tone}
            title={label}
            description={dateFormatter.formatDate(calculation.localDate)}
            trailing={<ScoreSummary score={calculation} />}
            onPress={() => navigation.navigate('SavedResult', { calculation })}
          />
        );
      }}
    >
      {items.length === 0 && (
        <EmptyState
          icon={History}
          tone="blue"
          title="No saved results yet"
          body="Save a result to see how it changes from one test to the next."
        >
          <Button
            label="Work out your FIB-4"
            onPress={() => navigation.navigate('Calculator', { kind: 'fib4' })}
          />
        </EmptyState>
      )}
    </ListScreen>
  );
}
