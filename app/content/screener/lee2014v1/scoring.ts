import type { Scoring } from '@/domain/screener/questionnaire';

/**
 * The points and alcohol limits come from a secondary transcription of the paper, and need a check
 * against its Table 2 before release. Only the `high` cut-off is published; `moderate` is the app's.
 */
export const SCORING: Scoring = {
  tables: {
    female: {
      ageYears: [{ minimum: 35, points: 2 }],
      waistCm: [
        { minimum: 75, points: 1 },
        { minimum: 85, points: 2 },
        { minimum: 95, points: 3 },
      ],
      bmi: [
        { minimum: 23, points: 2 },
        { minimum: 25, points: 3 },
        { minimum: 27, points: 4 },
      ],
      diabetes: 2,
      dyslipidemia: 2,
      noRegularExercise: 1,
      alcohol: 0,
      menopause: 1,
      maxWeeklyAlcoholGrams: 70,
    },
    male: {
      ageYears: [{ minimum: 35, points: 2 }],
      waistCm: [
        { minimum: 80, points: 2 },
        { minimum: 90, points: 3 },
        { minimum: 100, points: 4 },
      ],
      bmi: [
        { minimum: 23, points: 1 },
        { minimum: 25, points: 2 },
        { minimum: 27, points: 3 },
      ],
      diabetes: 2,
      dyslipidemia: 2,
      noRegularExercise: 1,
      alcohol: 1,
      menopause: 0,
      maxWeeklyAlcoholGrams: 140,
    },
  },
  minimumScores: { moderate: 5, high: 8 },
  maximumScore: 15,
};
