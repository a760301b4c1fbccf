import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { ScoreSummary } from '@/components/ScoreSummary';
import { formatScore } from '@/domain/calculators/scoreDisplay';
import { getBloodTestScore, listMissingFieldLabels } from '@/domain/calculators/scoreHistory';
import type { BloodTest } from '@/domain/labs/bloodTest';
import { useScores } from '@/stores/useScores';
import { CALCULATOR_APPEARANCES } from '@/theme/scoreAppearance';

import { PreviousResults } from './PreviousResults';

export function ScoreRow({ kind, test }: { kind: 'fib4' | 'apri'; test: BloodTest }): ReactElement {
  const navigation = useNavigation();
  const { label, icon, tone } = CALCULATOR_APPEARANCES[kind];
  const score = getBloodTestScore(kind, test);
  const earlierScores = useScores(kind).filter(({ localDate }) => localDate < test.localDate);

  if (!score) {
    return (
      <ListRow
        icon={icon}
        tone="muted"
        title={label}
        description={`Needs: ${listMissingFieldLabels(kind, test.values).join(', ')}`}
        onPress={() => navigation.navigate('BloodTestForm', { saved: test })}
      />
    );
  }
  return (
    <View>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        description="What it means"
        trailing={<ScoreSummary score={score} />}
        onPress={() => navigation.navigate('ScoreResult', { score, labUnitIds: test.unitIds })}
      />
      <PreviousResults
        results={earlierScores.map((earlier) => ({
          localDate: earlier.localDate,
          text: formatScore(earlier),
        }))}
      />
    </View>
  );
}
