import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLabUnitIds } from '@/components/labs/useLabUnitIds';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScoreSummary } from '@/components/ScoreSummary';
import { useScores } from '@/stores/useScores';
import { useServices } from '@/stores/useServices';
import { CALCULATOR_APPEARANCES } from '@/theme/scoreAppearance';

/** Renders nothing if the record has no FIB-4. */
export function LatestFib4Card(): ReactElement | null {
  const navigation = useNavigation();
  const { dateFormatter } = useServices();
  const labUnitIds = useLabUnitIds();
  const score = useScores('fib4').at(-1);
  if (!score) return null;

  return (
    <ListGroup>
      <ListRow
        icon={CALCULATOR_APPEARANCES.fib4.icon}
        title="Your FIB-4"
        description={dateFormatter.formatDate(score.localDate)}
        trailing={<ScoreSummary score={score} />}
        onPress={() => navigation.navigate('ScoreResult', { score, labUnitIds })}
      />
    </ListGroup>
  );
}
