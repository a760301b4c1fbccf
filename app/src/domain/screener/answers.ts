import type { LocalDate } from '../dates/localDate';
import { estimateAge, type ProfileFields, type UnitPreferences } from '../profile/profile';
import { AGE } from '../units/bodyQuantities';
import { createValueSchema, formatQuantity, getUnit } from '../units/quantity';
import type { NumberQuestion, Question, Questionnaire } from './questionnaire';
import { screenerAnswersSchema, type ScreenerAnswers } from './screenerResult';

export type DraftAnswers = Partial<ScreenerAnswers>;

/** A profile whose sex is "other" or null selects no scoring table: the user chooses. */
export function prefillAnswers({
  profile,
  latestWeightKg,
  today,
}: {
  profile: Pick<ProfileFields, 'birthYear' | 'sex' | 'heightCm'>;
  latestWeightKg: number | null;
  today: LocalDate;
}): DraftAnswers {
  return {
    sex: profile.sex === 'female' || profile.sex === 'male' ? profile.sex : undefined,
    ageYears: createValueSchema(AGE).safeParse(estimateAge(profile.birthYear, today)).data,
    heightCm: profile.heightCm ?? undefined,
    weightKg: latestWeightKg ?? undefined,
  };
}

/** A question applies until an answer meets its skip condition. */
export function listApplicableQuestions(
  questionnaire: Questionnaire,
  answers: DraftAnswers,
): Question[] {
  return questionnaire.questions.filter(
    ({ skipCondition }) =>
      !skipCondition || answers[skipCondition.questionId] !== skipCondition.value,
  );
}

/**
 * Drops the answers to questions that no longer apply. Returns null if an applicable question has
 * no valid answer.
 */
export function completeAnswers(
  questionnaire: Questionnaire,
  answers: DraftAnswers,
): ScreenerAnswers | null {
  const questionIds = listApplicableQuestions(questionnaire, answers).map(({ id }) => id);
  if (questionIds.some((id) => answers[id] === undefined)) return null;
  const applicableAnswers = Object.fromEntries(questionIds.map((id) => [id, answers[id]]));
  return screenerAnswersSchema.safeParse(applicableAnswers).data ?? null;
}

export function getPreferredUnitId(question: NumberQuestion, units: UnitPreferences): string {
  switch (question.id) {
    case 'heightCm':
      return units.height;
    case 'weightKg':
      return units.weight;
    case 'waistCm':
      return units.height === 'ft' ? 'in' : 'cm';
    default:
      return getUnit(question.quantity).id;
  }
}

/** Returns the answer as the user reads it, or null if `question` is unanswered. */
export function formatAnswer(
  question: Question,
  answers: DraftAnswers,
  units: UnitPreferences,
): string | null {
  if (question.type === 'choice') {
    return question.options.find(({ value }) => value === answers[question.id])?.label ?? null;
  }
  const value = answers[question.id];
  const unit = getUnit(question.quantity, getPreferredUnitId(question, units));
  return value === undefined ? null : formatQuantity(value, unit);
}
