import { CALCULATOR_TEXTS, getBandText } from '@content/calculatorTexts';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Gauge, type GaugeScale } from '@/components/Gauge';
import { Separator } from '@/components/ListGroup';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { BMI_BANDS } from '@/domain/calculators/bmi';
import {
  CALCULATOR_FIELDS,
  type CalculatorKind,
  type Score,
} from '@/domain/calculators/calculation';
import { FIBROSIS_BANDS } from '@/domain/calculators/fibrosisBand';
import { formatScore, getCutoffs, getDecimalCount } from '@/domain/calculators/scoreDisplay';
import { formatQuantity, getDisplayParts, getUnit, type Quantity } from '@/domain/units/quantity';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';
import { BAND_APPEARANCES } from '@/theme/scoreAppearance';
import { useIsLargeText } from '@/theme/useIsLargeText';

/** The values at the two ends of the gauge. */
const GAUGE_LIMITS: Record<CalculatorKind, Pick<GaugeScale, 'minimum' | 'maximum'>> = {
  fib4: { minimum: 0, maximum: 6 },
  apri: { minimum: 0, maximum: 4 },
  bmi: { minimum: 14, maximum: 45 },
};

interface ScoreCardProps {
  score: Score;
  /** The unit in which to show each lab input, by field id. The default is the canonical unit. */
  labUnitIds?: Record<string, string>;
}

function ScoreInputs({ score, labUnitIds }: ScoreCardProps): ReactElement {
  const { units } = useProfile();
  const isLargeText = useIsLargeText();
  const unitIds: Record<string, string> = {
    ...labUnitIds,
    weightKg: units.weight,
    heightCm: units.height,
  };
  const fields: Record<string, Quantity> = CALCULATOR_FIELDS[score.kind];

  return (
    <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2">
      {Object.entries(score.inputs).map(([fieldId, value]) => {
        const quantity = fields[fieldId]!;
        const unit = getUnit(quantity, unitIds[fieldId]);
        const hasInlineUnit = score.kind === 'bmi';
        return (
          <View key={fieldId} accessible className={cn('items-center', isLargeText && 'min-w-2/5')}>
            <Text variant="caption">{quantity.label}</Text>
            <Text variant="label" className="text-lg leading-tight">
              {hasInlineUnit ? formatQuantity(value, unit) : getDisplayParts(value, unit)[0].text}
            </Text>
            {!hasInlineUnit && <Text variant="footnote">{unit.symbol}</Text>}
          </View>
        );
      })}
    </View>
  );
}

export function ScoreCard({ score, labUnitIds }: ScoreCardProps): ReactElement {
  const { dateFormatter } = useServices();
  const bands: readonly Score['band'][] = score.kind === 'bmi' ? BMI_BANDS : FIBROSIS_BANDS;
  const scale: GaugeScale = {
    ...GAUGE_LIMITS[score.kind],
    cutoffs: getCutoffs(score).map((value) => ({
      value,
      label: value.toFixed(getDecimalCount(score)),
    })),
    bandTones: bands.map((band) => BAND_APPEARANCES[band].tone),
  };
  const scoreText = formatScore(score);

  return (
    <Card>
      <Gauge scale={scale} value={score.result} bandIndex={bands.indexOf(score.band)}>
        <Text
          variant="display"
          aria-label={`${CALCULATOR_TEXTS[score.kind].name} ${scoreText}`}
          className={scoreText.length > 5 ? 'py-2 text-4xl' : ''}
        >
          {scoreText}
        </Text>
        <StatusChip {...BAND_APPEARANCES[score.band]} />
      </Gauge>
      <Text className="text-center">{getBandText(score).explanation}</Text>
      <Separator />
      <ScoreInputs score={score} labUnitIds={labUnitIds} />
      <Text variant="footnote" className="text-center">
        {score.kind === 'bmi' ? 'Weighed on' : 'Blood test of'}{' '}
        {dateFormatter.formatDate(score.localDate)}
      </Text>
    </Card>
  );
}
