import { CURRENT_QUESTIONNAIRE } from '@content/screener/questionnaires';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirmDiscard } from '@/components/feedback/useDiscardGuard';
import { FieldError } from '@/components/fields/Field';
import { QuantityField } from '@/components/fields/QuantityField';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { createScreenerResult } from '@/domain/screener/scoring';
import { useServices } from '@/stores/useServices';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { ChoiceAnswer } from './components/ChoiceAnswer';
import { QuestionGuide } from './components/QuestionGuide';
import { useQuestionSteps } from './hooks/useQuestionSteps';

/** The header's button and Android's back button send GO_BACK. The iOS swipe sends POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function ScreenerQuestionsScreen(): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const isLargeText = useIsLargeText();
  const steps = useQuestionSteps(CURRENT_QUESTIONNAIRE, (answers) => {
    Keyboard.dismiss();
    const result = createScreenerResult(CURRENT_QUESTIONNAIRE, answers, clock.getNow());
    navigation.navigate('NewScreenerResult', { result });
  });
  const { control, question, stepIndex, stepCount, errorMessage } = steps;
  const stepNumber = stepIndex + 1;

  usePreventRemove(steps.hasProgress, async ({ data: { action } }) => {
    const isBack = BACK_ACTION_TYPES.includes(action.type);
    if (isBack && stepIndex > 0) steps.showPreviousStep();
    // Saving the result resets the stack, and loses nothing.
    else if (action.type === 'RESET' || (await confirmDiscard())) navigation.dispatch(action);
  });

  useEffect(() => AccessibilityInfo.announceForAccessibility(question.prompt), [question.prompt]);

  const progressText = `${stepNumber} of ${stepCount}`;
  // At a large text size the hint follows the answer, which it would otherwise push off the screen.
  const hint = question.hint !== undefined && (
    <Text className="px-1 text-muted">{question.hint}</Text>
  );

  return (
    // The key resets the scroll position and the fields' own state for each question.
    <Screen
      key={question.id}
      header={<Header title={isLargeText ? progressText : `Question ${progressText}`} />}
      footer={
        <>
          {question.type === 'choice' && errorMessage !== undefined && (
            <View className="px-1 pb-1">
              <FieldError message={errorMessage} />
            </View>
          )}
          <Button
            label={stepNumber === stepCount ? 'See my result' : 'Continue'}
            onPress={steps.submitStep}
          />
        </>
      }
    >
      <View aria-hidden className="mx-1 mt-1 h-1.5 rounded-full bg-accent/15">
        <View
          className="h-full rounded-full bg-accent"
          style={{ width: `${(100 * stepNumber) / stepCount}%` }}
        />
      </View>
      <View className="gap-1 py-2">
        <Text variant="title" role="heading" className="px-1">
          {question.prompt}
        </Text>
        {!isLargeText && hint}
      </View>
      {question.type === 'choice' ? (
        <ChoiceAnswer control={control} question={question} />
      ) : (
        <Card>
          <QuantityField control={control} name={question.id} quantity={question.quantity} />
        </Card>
      )}
      {steps.isPrefilled && (
        <Footnote>Filled in from your record. Change it if it isn’t right.</Footnote>
      )}
      {isLargeText && hint}
      <QuestionGuide question={question} />
    </Screen>
  );
}
