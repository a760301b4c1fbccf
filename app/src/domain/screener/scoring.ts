import { calculateBmi } from '../calculators/bmi';
import { toLocalDate } from '../dates/localDate';
import { ALCOHOL_GRAMS_PER_UNIT } from '../measurements/drinks';
import { removeFloatError } from '../numbers/precision';
import type { Draft } from '../records/record';
import type { Caveat, PointScale, Questionnaire, Scoring, ScoringTable } from './questionnaire';
import type { ScreenerAnswers, ScreenerBand, ScreenerResult } from './screenerResult';

function getScalePoints(scale: PointScale, value: number): number {
  const reachedSteps = scale.filter(({ minimum }) => removeFloatError(value) >= minimum);
  return reachedSteps.at(-1)?.points ?? 0;
}

function sumPoints(table: ScoringTable, answers: ScreenerAnswers): number {
  return (
    getScalePoints(table.ageYears, answers.ageYears) +
    getScalePoints(table.waistCm, answers.waistCm) +
    getScalePoints(table.bmi, calculateBmi(answers).value) +
    (answers.hasDiabetes ? table.diabetes : 0) +
    (answers.hasDyslipidemia ? table.dyslipidemia : 0) +
    (answers.exercisesRegularly ? 0 : table.noRegularExercise) +
    (answers.drinksAlcohol ? table.alcohol : 0) +
    (answers.isPastMenopause ? table.menopause : 0)
  );
}

function listTables({ tables }: Scoring, sex: ScreenerAnswers['sex']): ScoringTable[] {
  return sex === 'unspecified' ? [tables.female, tables.male] : [tables[sex]];
}

/** For sex "unspecified", returns the higher of the two tables' scores. */
export function calculateScreenerScore(
  { scoring }: Questionnaire,
  answers: ScreenerAnswers,
): number {
  return Math.max(...listTables(scoring, answers.sex).map((table) => sumPoints(table, answers)));
}

export function getScreenerBand({ scoring }: Questionnaire, score: number): ScreenerBand {
  if (score >= scoring.minimumScores.high) return 'high';
  return score >= scoring.minimumScores.moderate ? 'moderate' : 'low';
}

/** Returns the cautions that `answers` add to a result, the most important first. */
export function listCaveats(
  { scoring, caveats }: Questionnaire,
  answers: ScreenerAnswers,
): Caveat[] {
  const weeklyGrams = removeFloatError((answers.weeklyAlcoholUnits ?? 0) * ALCOHOL_GRAMS_PER_UNIT);
  const isAboveStudyLimit = listTables(scoring, answers.sex).some(
    ({ maxWeeklyAlcoholGrams }) => weeklyGrams > maxWeeklyAlcoholGrams,
  );

  const applicableCaveats: Caveat[] = [];
  if (isAboveStudyLimit) applicableCaveats.push(caveats.alcoholAboveStudyLimit);
  if (answers.sex === 'unspecified') applicableCaveats.push(caveats.scoredWithBothTables);
  return applicableCaveats;
}

export function createScreenerResult(
  questionnaire: Questionnaire,
  answers: ScreenerAnswers,
  now: Date,
): Draft<ScreenerResult> {
  const score = calculateScreenerScore(questionnaire, answers);
  return {
    questionnaireVersion: questionnaire.version,
    answers,
    score,
    band: getScreenerBand(questionnaire, score),
    localDate: toLocalDate(now),
    createdAt: now.toISOString(),
  };
}
