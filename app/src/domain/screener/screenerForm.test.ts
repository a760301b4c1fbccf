import { CURRENT_QUESTIONNAIRE } from '@content/screener/questionnaires';

import { DEFAULT_UNITS } from '../profile/profile';
import { createScreenerFormInput, createStepSchema, parseAnswers } from './screenerForm';

const EMPTY_INPUT = createScreenerFormInput(CURRENT_QUESTIONNAIRE, {}, DEFAULT_UNITS.metric);
const SEX_STEP_SCHEMA = createStepSchema(CURRENT_QUESTIONNAIRE.questions[0]!);

test('parseAnswers returns prefilled answers unrounded in imperial units', () => {
  const answers = { sex: 'female', heightCm: 163.3, hasDiabetes: false } as const;
  const input = createScreenerFormInput(CURRENT_QUESTIONNAIRE, answers, DEFAULT_UNITS.imperial);

  expect(parseAnswers(CURRENT_QUESTIONNAIRE, input)).toEqual(answers);
});

test('parseAnswers converts a waist in inches to centimeters', () => {
  const waistCm = { text: '40', minorText: '', unitId: 'in', prefilledValue: null };

  expect(parseAnswers(CURRENT_QUESTIONNAIRE, { ...EMPTY_INPUT, waistCm })).toEqual({
    waistCm: 101.6,
  });
});

test('a step schema rejects an unanswered choice', () => {
  expect(SEX_STEP_SCHEMA.safeParse(EMPTY_INPUT).error?.issues).toMatchObject([
    { path: ['sex'], message: 'Choose an answer to continue.' },
  ]);
});

test('a step schema ignores the other questions', () => {
  expect(SEX_STEP_SCHEMA.safeParse({ ...EMPTY_INPUT, sex: 'male' }).success).toBe(true);
});
