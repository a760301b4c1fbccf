import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Score } from '@/domain/calculators/calculation';
import { formatScore } from '@/domain/calculators/scoreDisplay';
import { TONE_CLASSES, type Tone } from '@/theme/colors';
import { BAND_APPEARANCES } from '@/theme/scoreAppearance';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Text } from './Text';

/** A value over its band, for the trailing edge of a row. */
export function BandedValue({
  text,
  label,
  tone,
}: {
  text: string;
  label: string;
  tone: Tone;
}): ReactElement {
  return (
    <View className={useIsLargeText() ? 'items-start' : 'items-end'}>
      <Text variant="heading" className="text-lg leading-tight">
        {text}
      </Text>
      <Text variant="footnote" className={`font-semibold ${TONE_CLASSES[tone].text}`}>
        {label}
      </Text>
    </View>
  );
}

export function ScoreSummary({ score }: { score: Score }): ReactElement {
  const { label, tone } = BAND_APPEARANCES[score.band];
  return <BandedValue text={formatScore(score)} label={label} tone={tone} />;
}
