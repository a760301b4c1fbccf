import { z } from 'zod';

import { getTrailingRange, type DateRange, type LocalDate } from '../dates/localDate';
import { MEASUREMENT_KINDS } from '../measurements/measurement';

export const FREE_REPORT_DAY_COUNT = 90;

/** In print order. */
export const SECTION_IDS = [
  'bloodTests',
  'scores',
  ...MEASUREMENT_KINDS,
  'adherence',
  'habits',
] as const;
export type SectionId = (typeof SECTION_IDS)[number];

export interface ReportOptions {
  range: DateRange;
  /** A section that is left out is also absent from the summary page. */
  sectionIds: readonly SectionId[];
}

/** The only report that needs no Pro. */
export function getFreeReportOptions(today: LocalDate): ReportOptions {
  return { range: getTrailingRange(today, FREE_REPORT_DAY_COUNT), sectionIds: SECTION_IDS };
}

export const MAX_NAME_LENGTH = 80;
export const MAX_QUESTIONS_LENGTH = 800;

/** What the user adds to a report. Both fields can be empty. */
export const visitDetailsSchema = z.object({
  name: z.string().max(MAX_NAME_LENGTH),
  /** One question per line. */
  questions: z.string().max(MAX_QUESTIONS_LENGTH),
});
export type VisitDetails = z.infer<typeof visitDetailsSchema>;
