import { BAND_LABELS } from '@content/calculatorTexts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroButton, HeroCard, HeroIntroduction } from '@/components/HeroCard';
import { useLabUnitIds } from '@/components/labs/useLabUnitIds';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import type { Score } from '@/domain/calculators/calculation';
import { formatScore } from '@/domain/calculators/scoreDisplay';
import { preventBreaksAfterNumbers } from '@/domain/text/preventBreaksAfterNumbers';
import { useScores } from '@/stores/useScores';
import { useServices } from '@/stores/useServices';

function LatestScore({ score }: { score: Score }): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useServices();
  const labUnitIds = useLabUnitIds();
  return (
    <>
      <View>
        <Text variant="caption" className="text-hero-muted">
          Your latest FIB-4 · {preventBreaksAfterNumbers(dateFormatter.formatDate(score.localDate))}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="display" className="text-hero-foreground">
            {formatScore(score)}
          </Text>
          <Text variant="label" className="text-hero-foreground">
            {BAND_LABELS[score.band]}
          </Text>
        </View>
      </View>
      <HeroButton
        label="What it means"
        onPress={() => navigation.navigate('ScoreResult', { score, labUnitIds })}
      />
    </>
  );
}

function CalculatorPrompt(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <HeroIntroduction title="Had a blood test?">
        Three numbers and your age give your chance of liver scarring.
      </HeroIntroduction>
      <HeroButton
        label="Work out your FIB-4"
        onPress={() => navigation.navigate('Calculator', { kind: 'fib4' })}
      />
    </>
  );
}

export function Fib4HeroCard(): ReactElement {
  const score = useScores('fib4').at(-1);
  return (
    <HeroCard className="gap-4 p-5">
      <View className="absolute -top-5 -right-7 rotate-12 opacity-10">
        <Logo size={170} color="hero-accent" />
      </View>
      {score ? <LatestScore score={score} /> : <CalculatorPrompt />}
    </HeroCard>
  );
}
