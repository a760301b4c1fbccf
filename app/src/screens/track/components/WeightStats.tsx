import { BAND_LABELS } from '@content/calculatorTexts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FieldRow } from '@/components/fields/FieldRow';
import { formatScore } from '@/domain/calculators/scoreDisplay';
import { countDaysBetween } from '@/domain/dates/localDate';
import type { Measurement } from '@/domain/measurements/measurement';
import { formatWeightChange } from '@/domain/measurements/measurementDisplay';
import { calculateBmiScore } from '@/domain/measurements/weightTrend';
import { formatCount } from '@/domain/text/formatCount';
import { useProfile } from '@/stores/useProfile';

import { StatTile } from './StatTile';

interface WeightPair {
  first: Measurement;
  last: Measurement;
}

function BmiTile({ first, last }: WeightPair): ReactElement {
  const navigation = useNavigation();
  const { heightCm } = useProfile();
  if (heightCm === null) {
    return (
      <StatTile
        label="BMI"
        value="–"
        caption="Add your height"
        onPress={() => navigation.navigate('Profile')}
      />
    );
  }

  const score = calculateBmiScore(last, heightCm);
  const firstText = formatScore(calculateBmiScore(first, heightCm));
  return (
    <StatTile
      label={
        firstText === formatScore(score)
          ? 'BMI'
          : `BMI, ${last.value1 > first.value1 ? 'up' : 'down'} from ${firstText}`
      }
      value={formatScore(score)}
      caption={BAND_LABELS[score.band]}
      onPress={() => navigation.navigate('ScoreResult', { score })}
    />
  );
}

function ChangeTile({ first, last }: WeightPair): ReactElement {
  const { units } = useProfile();
  if (first === last) return <StatTile label="Change" value="–" caption="Needs two entries" />;

  const changeKg = last.value1 - first.value1;
  const sizeText = formatWeightChange(changeKg, units);
  const dayCount = Math.max(countDaysBetween(first.localDate, last.localDate), 1);
  const percentText = `${((Math.abs(changeKg) / first.value1) * 100).toFixed(1)}%`;
  return (
    <StatTile
      label="Change"
      value={sizeText === null ? 'Steady' : `${changeKg > 0 ? '+' : '−'}${sizeText}`}
      caption={`${percentText} in ${formatCount(dayCount, 'day')}`}
    />
  );
}

/** BMI and the change from the first to the last weight of the chart's period. */
export function WeightStats(weights: WeightPair): ReactElement {
  return (
    <FieldRow>
      <BmiTile {...weights} />
      <ChangeTile {...weights} />
    </FieldRow>
  );
}
