import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { Score } from '@/domain/calculators/calculation';
import { formatScore } from '@/domain/calculators/scoreDisplay';
import { useScores } from '@/stores/useScores';
import { useServices } from '@/stores/useServices';

function formatChange(score: Score, previousScore: Score): string {
  const previousText = formatScore(previousScore);
  if (formatScore(score) === previousText) return `Unchanged from ${previousText}`;
  return `${score.result > previousScore.result ? 'Up' : 'Down'} from ${previousText}`;
}

export function PreviousScoreCard({ score }: { score: Score }): ReactElement | null {
  const { dateFormatter } = useServices();
  const previousScore = useScores(score.kind).findLast(
    ({ localDate }) => localDate < score.localDate,
  );
  if (!previousScore) return null;

  return (
    <ListGroup>
      <ListRow
        icon={History}
        tone="blue"
        title={formatChange(score, previousScore)}
        description={`Your result on ${dateFormatter.formatDate(previousScore.localDate)}`}
      />
    </ListGroup>
  );
}
