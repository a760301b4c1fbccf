import { getQuestionnaire } from '@content/screener/questionnaires';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/history';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/layout/Header';
import { ListScreen } from '@/components/layout/ListScreen';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { BandedValue, ScoreSummary } from '@/components/ScoreSummary';
import type { Calculation } from '@/domain/calculators/calculation';
import { isScreenerResult, mergeSavedResults } from '@/domain/screener/resultHistory';
import type { ScreenerResult } from '@/domain/screener/screenerResult';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { CALCULATOR_APPEARANCES } from '@/theme/scoreAppearance';

function CalculationRow({ calculation }: { calculation: Calculation }): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useServices();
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
}

function ScreenerResultRow({ result }: { result: ScreenerResult }): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useServices();
  const { title, scoring, bandTexts } = getQuestionnaire(result.questionnaireVersion);
  const { label, tone } = bandTexts[result.band];
  return (
    <ListRow
      icon={ClipboardList}
      tone="orange"
      title={title}
      description={dateFormatter.formatDate(result.localDate)}
      trailing={
        <BandedValue text={`${result.score}/${scoring.maximumScore}`} label={label} tone={tone} />
      }
      onPress={() => navigation.navigate('SavedScreenerResult', { result })}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const { database } = useServices();
  const calculations = useSnapshot(database.calculations);
  const screenerResults = useSnapshot(database.screenerResults);
  const items = useMemo(
    () => mergeSavedResults(calculations.listAll(), screenerResults.listAll()),
    [calculations, screenerResults],
  );

  const header = <Header title="Calculation history" />;

  if (items.length === 0) {
    return (
      <Screen header={header}>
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
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      items={items}
      renderRow={(item) =>
        isScreenerResult(item) ? (
          <ScreenerResultRow result={item} />
        ) : (
          <CalculationRow calculation={item} />
        )
      }
    />
  );
}
