import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import TestTube from 'lucide-react-native/icons/test-tube';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/layout/Header';
import { ListScreen } from '@/components/layout/ListScreen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { mergeSavedResults } from '@/domain/screener/resultHistory';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { HistoryRow } from './components/HistoryRow';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const { database } = useServices();
  const calculations = useSnapshot(database.calculations);
  const screenerResults = useSnapshot(database.screenerResults);
  const hasBloodTests = useSnapshot(database.bloodTests).findLatest() !== undefined;
  const results = useMemo(
    () => mergeSavedResults(calculations.listAll(), screenerResults.listAll()),
    [calculations, screenerResults],
  );

  return (
    <ListScreen
      header={<Header title="Calculation history" />}
      items={results}
      renderRow={(result) => <HistoryRow result={result} />}
    >
      {hasBloodTests && (
        <ListGroup>
          <ListRow
            icon={TestTube}
            tone="danger"
            title="Your blood tests"
            description="Each has its own scores"
            onPress={() => navigation.navigate('BloodTests')}
          />
        </ListGroup>
      )}
      {results.length === 0 && (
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
          <Button
            label="Try the risk screener"
            variant="secondary"
            onPress={() => navigation.navigate('Screener')}
          />
        </EmptyState>
      )}
    </ListScreen>
  );
}
