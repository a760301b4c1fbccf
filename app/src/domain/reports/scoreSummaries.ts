import { BAND_LABELS, CALCULATOR_TEXTS } from '@content/calculatorTexts';
import { CURRENT_QUESTIONNAIRE, getQuestionnaire } from '@content/screener/questionnaires';

import { BAND_TONES } from '../calculators/bandTones';
import {
  CALCULATOR_FIELDS,
  CALCULATOR_KINDS,
  calculateScore,
  type CalculatorKind,
  type Score,
} from '../calculators/calculation';
import { listCautions, type CautionId } from '../calculators/cautions';
import { formatScore, getCutoffs, getDecimalCount } from '../calculators/scoreDisplay';
import { getBloodTestScore, listScores } from '../calculators/scoreHistory';
import { isInRange, type LocalDate } from '../dates/localDate';
import type { UnitPreferences } from '../profile/profile';
import { formatAnswer, listApplicableQuestions } from '../screener/answers';
import { listCaveats } from '../screener/scoring';
import type { ScreenerResult } from '../screener/screenerResult';
import { formatQuantity, getUnit, type Quantity } from '../units/quantity';
import type { ScoreSummary } from './report';
import type { ReportContext } from './reportRecords';

/** The cautions that change how a clinician reads the score. The others address the patient. */
const CAUTION_NOTES: Partial<Record<CautionId, string>> = {
  veryHighEnzyme: 'AST or ALT above 400 U/L: unreliable in acute illness',
  under35: 'Unreliable under 35',
  over65: 'Lower cut-off raised for age over 65',
};
const ALCOHOL_QUESTION_IDS = ['drinksAlcohol', 'weeklyAlcoholUnits'];

/** Lab values are in the units of the score's formula. */
export function listScoreInputs({ kind, inputs }: Score, units: UnitPreferences): string[] {
  const values: Record<string, number> = inputs;
  const unitIds: Record<string, string> = { weightKg: units.weight, heightCm: units.height };
  return Object.entries<Quantity>(CALCULATOR_FIELDS[kind]).map(
    ([id, field]) => `${field.label} ${formatQuantity(values[id]!, getUnit(field, unitIds[id]))}`,
  );
}

/** BMI also follows from the latest weight and the profile's height, as on the weight screen. */
function findLatestScore(
  { records, profile }: ReportContext,
  kind: CalculatorKind,
): Score | undefined {
  const calculation = records.calculations.findLatest((candidate) => candidate.kind === kind);
  const scores: Score[] = calculation ? [calculation] : [];
  if (kind !== 'bmi') {
    const test = records.bloodTests.findLatest(
      (candidate) => getBloodTestScore(kind, candidate) !== undefined,
    );
    return listScores(kind, scores, test ? [test] : []).at(-1);
  }
  const weight = records.measurements.weight.findLatest();
  const { heightCm } = profile;
  if (weight && heightCm !== null) {
    scores.unshift(calculateScore(kind, { weightKg: weight.value1, heightCm }, weight.localDate));
  }
  return listScores(kind, scores, []).at(-1);
}

function formatScoreDate({ range, dateFormatter }: ReportContext, date: LocalDate): string {
  const text = dateFormatter.formatDate(date);
  if (isInRange(date, range)) return text;
  return `${text}, ${date < range.startDate ? 'before' : 'after'} this period`;
}

function describeScore(context: ReportContext, score: Score): ScoreSummary['result'] {
  const cutoffs = getCutoffs(score).map((cutoff) => cutoff.toFixed(getDecimalCount(score)));
  const cautionNotes = listCautions(score).flatMap((id) => CAUTION_NOTES[id] ?? []);
  return {
    value: formatScore(score),
    band: BAND_LABELS[score.band],
    tone: BAND_TONES[score.band],
    date: formatScoreDate(context, score.localDate),
    inputs: listScoreInputs(score, context.profile.units),
    notes: [`Cut-offs ${cutoffs.join(', ')}`, ...cautionNotes],
  };
}

export function describeScreenerResult(
  context: ReportContext,
  { questionnaireVersion, answers, score, band, localDate }: ScreenerResult,
): NonNullable<ScoreSummary['result']> {
  const questionnaire = getQuestionnaire(questionnaireVersion);
  const { bandTexts, caveats, scoring, versionLabel } = questionnaire;
  const includesAlcohol = context.sectionIds.includes('alcohol');
  const questions = listApplicableQuestions(questionnaire, answers).filter(
    ({ id }) => includesAlcohol || !ALCOHOL_QUESTION_IDS.includes(id),
  );
  const isAboveStudyLimit =
    includesAlcohol && listCaveats(questionnaire, answers).includes(caveats.alcoholAboveStudyLimit);
  return {
    value: `${score} of ${scoring.maximumScore}`,
    band: bandTexts[band].label,
    tone: bandTexts[band].tone,
    date: formatScoreDate(context, localDate),
    inputs: questions.map(
      (question) =>
        `${question.summaryLabel}: ${formatAnswer(question, answers, context.profile.units) ?? '–'}`,
    ),
    notes: [
      `Questionnaire: ${versionLabel}`,
      `Published cut-off ${scoring.minimumScores.high}`,
      ...(isAboveStudyLimit ? ['Not validated at this alcohol intake'] : []),
    ],
  };
}

/** Returns the latest result of each calculator and of the screener, whatever its date. */
export function listScoreSummaries(context: ReportContext): ScoreSummary[] {
  const screenerResult = context.records.screenerResults.findLatest();
  return [
    ...CALCULATOR_KINDS.map((kind) => {
      const score = findLatestScore(context, kind);
      return {
        name: CALCULATOR_TEXTS[kind].name,
        result: score ? describeScore(context, score) : null,
      };
    }),
    {
      name: CURRENT_QUESTIONNAIRE.title,
      result: screenerResult ? describeScreenerResult(context, screenerResult) : null,
    },
  ];
}
