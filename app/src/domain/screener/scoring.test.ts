import { getQuestionnaire } from '@content/screener/questionnaires';

import {
  calculateScreenerScore,
  createScreenerResult,
  getScreenerBand,
  listCaveats,
} from './scoring';
import { screenerResultSchema, type ScreenerAnswers } from './screenerResult';

const questionnaire = getQuestionnaire('lee-2014-v1');

/** Returns answers that score 0 unless overridden. At a height of 2 m, weightKg is 4 × bmi. */
function createAnswers({
  bmi = 21,
  ...overrides
}: Partial<ScreenerAnswers> & { bmi?: number }): ScreenerAnswers {
  return {
    sex: 'female',
    ageYears: 30,
    heightCm: 200,
    weightKg: bmi * 4,
    waistCm: 70,
    hasDiabetes: false,
    hasDyslipidemia: false,
    exercisesRegularly: true,
    drinksAlcohol: false,
    ...overrides,
  };
}

function getScore(overrides: Parameters<typeof createAnswers>[0]): number {
  return calculateScreenerScore(questionnaire, createAnswers(overrides));
}

describe('calculateScreenerScore', () => {
  test.each([
    [
      10,
      {
        sex: 'male',
        ageYears: 46,
        waistCm: 92,
        bmi: 27.8,
        drinksAlcohol: true,
        exercisesRegularly: false,
      },
    ],
    [6, { sex: 'male', ageYears: 46, waistCm: 85, bmi: 24.5, drinksAlcohol: true }],
    [
      10,
      {
        sex: 'female',
        ageYears: 58,
        waistCm: 86,
        bmi: 26,
        hasDyslipidemia: true,
        isPastMenopause: true,
      },
    ],
    [0, { sex: 'female', ageYears: 30, waistCm: 70, bmi: 21 }],
  ] as const)('returns %d for the worked example %j', (expected, overrides) => {
    expect(getScore(overrides)).toBe(expected);
  });

  test.each([
    ['male', 79.9, 0],
    ['male', 80, 2],
    ['male', 89.9, 2],
    ['male', 90, 3],
    ['male', 99.9, 3],
    ['male', 100, 4],
    ['female', 74.9, 0],
    ['female', 75, 1],
    ['female', 84.9, 1],
    ['female', 85, 2],
    ['female', 94.9, 2],
    ['female', 95, 3],
  ] as const)('%s waist of %d cm scores %d', (sex, waistCm, expected) => {
    expect(getScore({ sex, waistCm })).toBe(expected);
  });

  test.each([
    [22.99, 0, 0],
    [23, 1, 2],
    [24.99, 1, 2],
    [25, 2, 3],
    [26.99, 2, 3],
    [27, 3, 4],
  ])('BMI %d scores %d for male and %d for female', (bmi, expectedMale, expectedFemale) => {
    expect(getScore({ sex: 'male', bmi })).toBe(expectedMale);
    expect(getScore({ sex: 'female', bmi })).toBe(expectedFemale);
  });

  test.each([
    [{ ageYears: 34 }, 0, 0],
    [{ ageYears: 35 }, 2, 2],
    [{ hasDiabetes: true }, 2, 2],
    [{ hasDyslipidemia: true }, 2, 2],
    [{ exercisesRegularly: false }, 1, 1],
    [{ drinksAlcohol: true }, 1, 0],
    [{ isPastMenopause: true }, 0, 1],
  ])('%j scores %d for male and %d for female', (overrides, expectedMale, expectedFemale) => {
    expect(getScore({ sex: 'male', ...overrides })).toBe(expectedMale);
    expect(getScore({ sex: 'female', ...overrides })).toBe(expectedFemale);
  });

  // 64 / 1.6 ** 2 is 24.999999999999996 in binary floating point.
  test('scores 64 kg at 160 cm as BMI 25', () => {
    expect(getScore({ sex: 'male', heightCm: 160, weightKg: 64 })).toBe(2);
  });

  test.each(['female', 'male'] as const)('reaches maximumScore for %s', (sex) => {
    const score = getScore({
      sex,
      ageYears: 60,
      waistCm: 110,
      bmi: 32,
      hasDiabetes: true,
      hasDyslipidemia: true,
      exercisesRegularly: false,
      drinksAlcohol: true,
      isPastMenopause: true,
    });
    expect(score).toBe(questionnaire.scoring.maximumScore);
  });

  test.each([
    [{ waistCm: 100 }, 4],
    [{ bmi: 27 }, 4],
    [{ waistCm: 100, bmi: 27 }, 7],
  ])('returns the higher table total for unspecified sex and %j', (overrides, expected) => {
    expect(getScore({ sex: 'unspecified', ...overrides })).toBe(expected);
  });
});

test.each([
  [0, 'low'],
  [4, 'low'],
  [5, 'moderate'],
  [7, 'moderate'],
  [8, 'high'],
  [15, 'high'],
])('getScreenerBand maps score %d to %s', (score, expected) => {
  expect(getScreenerBand(questionnaire, score)).toBe(expected);
});

describe('listCaveats', () => {
  const { alcoholAboveStudyLimit, scoredWithBothTables } = questionnaire.caveats;

  test.each([
    ['male', 17.5, []],
    ['male', 17.6, [alcoholAboveStudyLimit]],
    ['female', 8.75, []],
    ['female', 8.8, [alcoholAboveStudyLimit]],
    ['unspecified', 8.75, [scoredWithBothTables]],
    ['unspecified', 8.8, [alcoholAboveStudyLimit, scoredWithBothTables]],
  ] as const)('applies the %s alcohol limit to %d units', (sex, weeklyAlcoholUnits, expected) => {
    const answers = createAnswers({ sex, drinksAlcohol: true, weeklyAlcoholUnits });
    expect(listCaveats(questionnaire, answers)).toEqual(expected);
  });

  test('returns none when weeklyAlcoholUnits is absent', () => {
    expect(listCaveats(questionnaire, createAnswers({}))).toEqual([]);
  });
});

test('createScreenerResult returns a valid record with the version and the local date', () => {
  const answers = createAnswers({ ageYears: 40, bmi: 26 });
  const draft = createScreenerResult(questionnaire, answers, new Date('2027-06-15T00:30'));

  expect(screenerResultSchema.omit({ id: true, updatedAt: true }).parse(draft)).toEqual({
    questionnaireVersion: 'lee-2014-v1',
    answers,
    score: 5,
    band: 'moderate',
    localDate: '2027-06-15',
    createdAt: '2027-06-14T23:30:00.000Z',
  });
});
