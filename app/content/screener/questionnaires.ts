import type { Questionnaire } from '@/domain/screener/questionnaire';
import type { QuestionnaireVersion } from '@/domain/screener/screenerResult';

import { LEE_2014_V1 } from './lee2014v1/questionnaire';

// A change to a released question, weight or band is a new version in a directory of its own.
const QUESTIONNAIRES: Record<QuestionnaireVersion, Questionnaire> = {
  'lee-2014-v1': LEE_2014_V1,
};

/** The version for new results. */
export const CURRENT_QUESTIONNAIRE: Questionnaire = LEE_2014_V1;

/** Returns the version that a stored result was scored with. */
export function getQuestionnaire(version: QuestionnaireVersion): Questionnaire {
  return QUESTIONNAIRES[version];
}
