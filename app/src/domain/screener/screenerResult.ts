import { z } from 'zod';

import { compareIsoStrings, datedRecordSchema, timestampSchema } from '../records/record';
import { AGE, HEIGHT, WEIGHT } from '../units/bodyQuantities';
import { createValueSchema } from '../units/quantity';
import { WAIST, WEEKLY_ALCOHOL } from './quantities';

/** Stored results refer to these versions, so none is ever removed. */
const questionnaireVersionSchema = z.enum(['lee-2014-v1']);
export type QuestionnaireVersion = z.infer<typeof questionnaireVersionSchema>;

/** In ascending order of risk. */
export const SCREENER_BANDS = ['low', 'moderate', 'high'] as const;
const screenerBandSchema = z.enum(SCREENER_BANDS);
export type ScreenerBand = z.infer<typeof screenerBandSchema>;

/** Numbers are in canonical units. An optional answer is absent if its question did not apply. */
export const screenerAnswersSchema = z.object({
  /** Selects the scoring table. "unspecified" is scored with both. */
  sex: z.enum(['female', 'male', 'unspecified']),
  ageYears: createValueSchema(AGE),
  heightCm: createValueSchema(HEIGHT),
  weightKg: createValueSchema(WEIGHT),
  waistCm: createValueSchema(WAIST),
  hasDiabetes: z.boolean(),
  hasDyslipidemia: z.boolean(),
  exercisesRegularly: z.boolean(),
  drinksAlcohol: z.boolean(),
  weeklyAlcoholUnits: createValueSchema(WEEKLY_ALCOHOL).optional(),
  isPastMenopause: z.boolean().optional(),
});
export type ScreenerAnswers = z.infer<typeof screenerAnswersSchema>;

export const screenerResultSchema = datedRecordSchema.extend({
  questionnaireVersion: questionnaireVersionSchema,
  answers: screenerAnswersSchema,
  score: z.int().nonnegative(),
  band: screenerBandSchema,
  createdAt: timestampSchema,
});
export type ScreenerResult = z.infer<typeof screenerResultSchema>;

/** Orders results of the same `localDate` chronologically. */
export function compareScreenerResults(first: ScreenerResult, second: ScreenerResult): number {
  return compareIsoStrings(first.createdAt, second.createdAt);
}
