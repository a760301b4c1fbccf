import { CURRENT_QUESTIONNAIRE } from '@content/screener/questionnaires';

import { DEFAULT_UNITS, EMPTY_PROFILE } from '../profile/profile';
import {
  completeAnswers,
  formatAnswer,
  listApplicableQuestions,
  prefillAnswers,
  type DraftAnswers,
} from './answers';
import type { ScreenerAnswers } from './screenerResult';

const ANSWERS: ScreenerAnswers = {
  sex: 'male',
  ageYears: 46,
  heightCm: 177.8,
  weightKg: 90.718474,
  waistCm: 91.44,
  hasDiabetes: false,
  hasDyslipidemia: true,
  exercisesRegularly: true,
  drinksAlcohol: false,
};

describe('prefillAnswers', () => {
  const emptyInput = { profile: EMPTY_PROFILE, latestWeightKg: null, today: '2027-01-15' };

  test('takes sex, age and height from the profile, and the latest weight', () => {
    const profile = { birthYear: 1975, sex: 'female', heightCm: 165 } as const;
    expect(prefillAnswers({ ...emptyInput, profile, latestWeightKg: 72.4 })).toEqual({
      sex: 'female',
      ageYears: 52,
      heightCm: 165,
      weightKg: 72.4,
    });
  });

  test('answers nothing for an empty profile', () => {
    expect(prefillAnswers(emptyInput)).toEqual({});
  });

  test('selects no scoring table for sex "other"', () => {
    const profile = { ...EMPTY_PROFILE, sex: 'other' } as const;
    expect(prefillAnswers({ ...emptyInput, profile })).toEqual({});
  });

  test('omits an age outside the valid range', () => {
    const profile = { ...EMPTY_PROFILE, birthYear: 2010 };
    expect(prefillAnswers({ ...emptyInput, profile })).toEqual({});
  });
});

describe('listApplicableQuestions', () => {
  function listIds(answers: DraftAnswers): string[] {
    return listApplicableQuestions(CURRENT_QUESTIONNAIRE, answers).map(({ id }) => id);
  }

  test('lists every question before any answer', () => {
    expect(listIds({})).toHaveLength(11);
  });

  test.each(['female', 'unspecified'] as const)('asks about menopause for sex %s', (sex) => {
    expect(listIds({ sex })).toContain('isPastMenopause');
  });

  test('skips menopause for sex male', () => {
    expect(listIds({ sex: 'male' })).not.toContain('isPastMenopause');
  });

  test('skips weeklyAlcoholUnits when drinksAlcohol is false', () => {
    expect(listIds({ drinksAlcohol: false })).not.toContain('weeklyAlcoholUnits');
  });
});

describe('completeAnswers', () => {
  test('drops answers to questions that no longer apply', () => {
    const draft = { ...ANSWERS, weeklyAlcoholUnits: 30, isPastMenopause: true };
    expect(completeAnswers(CURRENT_QUESTIONNAIRE, draft)).toStrictEqual(ANSWERS);
  });

  test('returns null when a conditional question applies and is unanswered', () => {
    expect(completeAnswers(CURRENT_QUESTIONNAIRE, { ...ANSWERS, drinksAlcohol: true })).toBeNull();
  });

  test('returns null for a waist in inches entered as cm', () => {
    expect(completeAnswers(CURRENT_QUESTIONNAIRE, { ...ANSWERS, waistCm: 36 })).toBeNull();
  });
});

describe('formatAnswer', () => {
  test.each([
    ['sex', 'metric', 'Male'],
    ['hasDiabetes', 'metric', 'No'],
    ['ageYears', 'imperial', '46 years'],
    ['heightCm', 'imperial', '5 ft 10 in'],
    ['weightKg', 'imperial', '200 lb'],
    ['waistCm', 'imperial', '36 in'],
    ['waistCm', 'metric', '91.44 cm'],
    ['weeklyAlcoholUnits', 'metric', null],
    ['isPastMenopause', 'metric', null],
  ] as const)('formats %s in %s units as %j', (questionId, unitSystem, expected) => {
    const texts = CURRENT_QUESTIONNAIRE.questions
      .filter(({ id }) => id === questionId)
      .map((question) => formatAnswer(question, ANSWERS, DEFAULT_UNITS[unitSystem]));
    expect(texts).toEqual([expected]);
  });
});
