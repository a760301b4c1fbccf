import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Gauge, type GaugeScale } from '@/components/Gauge';
import { Separator } from '@/components/ListGroup';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { Draft } from '@/domain/records/record';
import type { Questionnaire } from '@/domain/screener/questionnaire';
import {
  SCREENER_BANDS,
  type ScreenerBand,
  type ScreenerResult,
} from '@/domain/screener/screenerResult';
import { useServices } from '@/stores/useServices';

const BAND_ICONS: Record<ScreenerBand, LucideIcon> = {
  low: CircleCheck,
  moderate: Info,
  high: CircleAlert,
};

interface ScreenerScoreCardProps {
  questionnaire: Questionnaire;
  result: Draft<ScreenerResult>;
}

export function ScreenerScoreCard({
  questionnaire: { title, scoring, bandTexts },
  result: { score, band, localDate },
}: ScreenerScoreCardProps): ReactElement {
  const { dateFormatter } = useServices();
  const { minimumScores, maximumScore } = scoring;
  const { label, tone, explanation } = bandTexts[band];
  const scale: GaugeScale = {
    minimum: 0,
    maximum: maximumScore,
    cutoffs: [minimumScores.moderate, minimumScores.high].map((value) => ({
      value,
      label: String(value),
    })),
    bandTones: SCREENER_BANDS.map((id) => bandTexts[id].tone),
  };

  return (
    <Card>
      <Gauge scale={scale} value={score} bandIndex={SCREENER_BANDS.indexOf(band)}>
        <Text variant="display" aria-label={`${title}: ${score} out of ${maximumScore}`}>
          {score}
          <Text variant="heading" className="tracking-normal text-muted">
            /{maximumScore}
          </Text>
        </Text>
        <StatusChip label={label} tone={tone} icon={BAND_ICONS[band]} />
      </Gauge>
      <Text className="text-center">{explanation}</Text>
      <Separator />
      <Text variant="footnote" className="text-center">
        Answered on {dateFormatter.formatDate(localDate)}
      </Text>
    </Card>
  );
}
