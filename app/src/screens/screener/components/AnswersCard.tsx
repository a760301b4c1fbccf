import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailCard } from '@/components/DetailCard';
import { Text } from '@/components/Text';
import { formatAnswer, listApplicableQuestions } from '@/domain/screener/answers';
import type { Questionnaire } from '@/domain/screener/questionnaire';
import type { ScreenerAnswers } from '@/domain/screener/screenerResult';
import { useProfile } from '@/stores/useProfile';
import { useIsLargeText } from '@/theme/useIsLargeText';

interface AnswersCardProps {
  questionnaire: Questionnaire;
  answers: ScreenerAnswers;
}

export function AnswersCard({ questionnaire, answers }: AnswersCardProps): ReactElement {
  const { units } = useProfile();
  const isLargeText = useIsLargeText();
  return (
    <DetailCard icon={ListChecks} tone="blue" title="Your answers">
      {listApplicableQuestions(questionnaire, answers).map((question) => (
        <View key={question.id} accessible className={isLargeText ? '' : 'flex-row gap-4'}>
          <Text className={isLargeText ? 'text-muted' : 'flex-1 text-muted'}>
            {question.summaryLabel}
          </Text>
          <Text variant="label" className={isLargeText ? '' : 'max-w-1/2 text-right'}>
            {formatAnswer(question, answers, units)}
          </Text>
        </View>
      ))}
      <Text variant="footnote">Questionnaire: {questionnaire.versionLabel}</Text>
    </DetailCard>
  );
}
