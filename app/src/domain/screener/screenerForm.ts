import { z } from 'zod';

import type { UnitPreferences } from '../profile/profile';
import { createInputSchema, createQuantityInput } from '../units/quantityInput';
import { getPreferredUnitId, type DraftAnswers } from './answers';
import type { Question, Questionnaire } from './questionnaire';

/** By question id: a QuantityInput for a number, and the option's value or null for a choice. */
export type ScreenerFormInput = Record<string, unknown>;

export function createScreenerFormInput(
  { questions }: Questionnaire,
  answers: DraftAnswers,
  units: UnitPreferences,
): ScreenerFormInput {
  function createInput(question: Question): unknown {
    if (question.type === 'choice') return answers[question.id] ?? null;
    return createQuantityInput(question.quantity, {
      value: answers[question.id],
      unitId: getPreferredUnitId(question, units),
    });
  }

  return Object.fromEntries(questions.map((question) => [question.id, createInput(question)]));
}

function createAnswerSchema(question: Question): z.ZodType {
  if (question.type === 'number') return createInputSchema(question.quantity);
  const values = question.options.map(({ value }) => value);
  return z.literal(values, { error: 'Choose an answer to continue.' });
}

/** Returns the form schema of one step, which validates only the answer to `question`. */
export function createStepSchema(
  question: Question,
): z.ZodType<ScreenerFormInput, ScreenerFormInput> {
  return z.object({ [question.id]: createAnswerSchema(question) });
}

/** Returns the canonical answers in `input`. An empty or invalid one is undefined. */
export function parseAnswers({ questions }: Questionnaire, input: ScreenerFormInput): DraftAnswers {
  return Object.fromEntries(
    questions.map((question) => [
      question.id,
      createAnswerSchema(question).safeParse(input[question.id]).data,
    ]),
  );
}
