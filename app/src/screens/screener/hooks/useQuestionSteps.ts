import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import {
  completeAnswers,
  listApplicableQuestions,
  prefillAnswers,
} from '@/domain/screener/answers';
import type { Question, Questionnaire } from '@/domain/screener/questionnaire';
import {
  createScreenerFormInput,
  createStepSchema,
  parseAnswers,
  type ScreenerFormInput,
} from '@/domain/screener/screenerForm';
import type { ScreenerAnswers } from '@/domain/screener/screenerResult';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

interface QuestionSteps {
  control: Control<ScreenerFormInput>;
  question: Question;
  stepIndex: number;
  /** Decreases when an answer skips a later question. */
  stepCount: number;
  errorMessage: string | undefined;
  /** True while the current answer is the value from the user's record. */
  isPrefilled: boolean;
  /** True once any step has been submitted. */
  hasProgress: boolean;
  /** Validates the current answer, then shows the next question or calls `onComplete`. */
  submitStep(): Promise<void>;
  showPreviousStep(): void;
}

/** Holds every answer in one form, so that typed text and units survive moving between steps. */
export function useQuestionSteps(
  questionnaire: Questionnaire,
  onComplete: (answers: ScreenerAnswers) => void,
): QuestionSteps {
  const { database } = useServices();
  const profile = useProfile();
  const today = useToday();
  const [prefilledAnswers] = useState(() => {
    const latestWeightKg = database.measurements.weight.findLatest()?.value1 ?? null;
    return prefillAnswers({ profile, latestWeightKg, today });
  });
  const [question, setQuestion] = useState(questionnaire.questions[0]!);
  const [hasProgress, setHasProgress] = useState(false);
  const form = useForm({
    resolver: zodResolver(createStepSchema(question)),
    defaultValues: createScreenerFormInput(questionnaire, prefilledAnswers, profile.units),
  });

  const answers = parseAnswers(questionnaire, useWatch({ control: form.control }));
  const questions = listApplicableQuestions(questionnaire, answers);
  const stepIndex = questions.indexOf(question);
  const prefilledAnswer = prefilledAnswers[question.id];

  function showStep(index: number): void {
    // Clears the errors and the submitted state, which would validate the next step on each key.
    form.reset(form.getValues());
    setQuestion(questions[index] ?? question);
  }

  const submitStep = form.handleSubmit(() => {
    setHasProgress(true);
    const finalAnswers = completeAnswers(questionnaire, answers);
    if (stepIndex + 1 < questions.length) showStep(stepIndex + 1);
    else if (finalAnswers) onComplete(finalAnswers);
  });

  return {
    control: form.control,
    question,
    stepIndex,
    stepCount: questions.length,
    errorMessage: form.formState.errors[question.id]?.message,
    isPrefilled: prefilledAnswer !== undefined && prefilledAnswer === answers[question.id],
    hasProgress,
    submitStep,
    showPreviousStep: () => showStep(stepIndex - 1),
  };
}
