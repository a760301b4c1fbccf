import { getMeasurementLabel } from '../charts/measurementChart';
import type { SectionId } from './reportOptions';

/** The wording that the preview and the PDF share. */
export const REPORT_TEXTS = {
  title: 'Liver health summary',
  source: 'Entered by the patient in the Sorrel app. Not checked by a clinician.',
  scores: 'Latest scores',
  noScore: 'Not worked out yet',
  flags: 'Flags in this period',
  noFlags: 'No reading in this report is flagged.',
  latestReadings: 'Latest readings',
  medicines: 'Current medicines',
  noMedicines: 'No medicines listed in Sorrel.',
  unmarkedDoses: 'A dose that was not marked in Sorrel counts as not taken.',
  alcohol: 'Weekly alcohol',
  noAlcohol: 'No alcohol logged in this period.',
  alcoholUnit: 'One unit is 10 ml (8 g) of alcohol.',
  questions: 'My questions for this visit',
} as const;

export function getSectionTitle(id: SectionId): string {
  switch (id) {
    case 'bloodTests':
      return 'Blood tests';
    case 'scores':
      return 'Calculations';
    case 'adherence':
      return 'Medicine adherence';
    case 'habits':
      return 'Habits';
    default:
      return getMeasurementLabel(id);
  }
}

export function formatEmptySections(ids: SectionId[]): string {
  return `Nothing logged in this period: ${ids.map((id) => getSectionTitle(id).toLowerCase()).join(', ')}.`;
}
