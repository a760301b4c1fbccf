import { getQuestionnaire } from '@content/screener/questionnaires';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { BandedValue, ScoreSummary } from '@/components/ScoreSummary';
import type { Calculation } from '@/domain/calculators/calculation';
import { isScreenerResult, type SavedResult } from '@/domain/screener/resultHistory';
import type { ScreenerResult } from '@/domain/screener/screenerResult';
import { useServices } from '@/stores/useServices';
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

export function HistoryRow({ result }: { result: SavedResult }): ReactElement {
  return isScreenerResult(result) ? (
    <ScreenerResultRow result={result} />
  ) : (
    <CalculationRow calculation={result} />
  );
}
