import type { BandTone } from '../calculators/bandTones';
import type { LocalDate } from '../dates/localDate';
import type { Quantity } from '../units/quantity';
import type { QuestionnaireVersion, ScreenerAnswers, ScreenerBand } from './screenerResult';

type QuestionId = keyof ScreenerAnswers;
type NumberQuestionId = 'ageYears' | 'heightCm' | 'weightKg' | 'waistCm' | 'weeklyAlcoholUnits';
type ChoiceQuestionId = Exclude<QuestionId, NumberQuestionId>;
type ChoiceValue = NonNullable<ScreenerAnswers[ChoiceQuestionId]>;

interface TitledList {
  title: string;
  items: readonly string[];
}

interface QuestionBase {
  prompt: string;
  /** The name of the answer in a summary. */
  summaryLabel: string;
  hint?: string;
  guide?: TitledList;
  /** The question is skipped when the earlier question `questionId` has the answer `value`. */
  skipCondition?: { questionId: ChoiceQuestionId; value: ChoiceValue };
}

export interface ChoiceQuestion extends QuestionBase {
  type: 'choice';
  id: ChoiceQuestionId;
  options: readonly { value: ChoiceValue; label: string }[];
}

export interface NumberQuestion extends QuestionBase {
  type: 'number';
  id: NumberQuestionId;
  quantity: Quantity;
}

export type Question = ChoiceQuestion | NumberQuestion;

/** In ascending order. A value scores the points of the last `minimum` that it reaches, or 0. */
export type PointScale = readonly { minimum: number; points: number }[];

export interface ScoringTable {
  ageYears: PointScale;
  waistCm: PointScale;
  bmi: PointScale;
  diabetes: number;
  dyslipidemia: number;
  noRegularExercise: number;
  alcohol: number;
  menopause: number;
  /** The study excluded people who drank more than this. */
  maxWeeklyAlcoholGrams: number;
}

export interface Scoring {
  tables: Record<'female' | 'male', ScoringTable>;
  minimumScores: Record<Exclude<ScreenerBand, 'low'>, number>;
  maximumScore: number;
}

interface BandText {
  label: string;
  tone: BandTone;
  explanation: string;
  advice: string;
}

type CaveatId = 'alcoholAboveStudyLimit' | 'scoredWithBothTables';

export interface Caveat {
  title: string;
  text: string;
  linksToWarningSigns: boolean;
}

export interface Questionnaire {
  version: QuestionnaireVersion;
  /** The version as the user reads it. */
  versionLabel: string;
  title: string;
  introduction: string;
  questions: readonly Question[];
  scoring: Scoring;
  bandTexts: Record<ScreenerBand, BandText>;
  caveats: Record<CaveatId, Caveat>;
  /** Shown with every result. */
  limitations: TitledList;
  /** Shown with every result, and not scored. */
  hepatitisTesting: {
    title: string;
    introduction: string;
    lists: readonly TitledList[];
    source: string;
  };
  source: { citation: string; url: string };
  /** The date of a clinician's sign-off, or null if there is none. */
  reviewedOn: LocalDate | null;
}
