import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { OptionCard } from '@/components/fields/OptionCard';
import type { ChoiceQuestion } from '@/domain/screener/questionnaire';
import type { ScreenerFormInput } from '@/domain/screener/screenerForm';

interface ChoiceAnswerProps {
  control: Control<ScreenerFormInput>;
  question: ChoiceQuestion;
}

export function ChoiceAnswer({ control, question }: ChoiceAnswerProps): ReactElement {
  const { field } = useController({ control, name: question.id });
  return (
    <View role="radiogroup" aria-label={question.prompt} className="gap-2">
      {question.options.map(({ value, label }) => (
        <OptionCard
          key={label}
          title={label}
          isSelected={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </View>
  );
}
