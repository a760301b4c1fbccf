import { toLocalDate } from '../dates/localDate';
import { estimateAge, type Sex } from '../profile/profile';
import { summarizeAdherence, type Adherence } from '../reminders/adherence';
import { createSummary } from './createSummary';
import type { Report, ReportFact, ReportSection } from './report';
import { SECTION_IDS, type SectionId, type VisitDetails } from './reportOptions';
import type { ReportContext } from './reportRecords';
import { createAdherenceSection } from './sections/adherenceSection';
import { createBloodTestSection } from './sections/bloodTestSection';
import { createHabitSection } from './sections/habitSection';
import { createMeasurementSection } from './sections/measurementSection';
import { createScoreSection } from './sections/scoreSection';

const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male', other: 'Other' };

function listFacts({ profile, now, dateFormatter }: ReportContext, name: string): ReportFact[] {
  const today = toLocalDate(now);
  const age = estimateAge(profile.birthYear, today);
  return [
    { label: 'Name', value: name.trim() },
    { label: 'Age', value: age === null ? '' : `${age} this year` },
    { label: 'Sex', value: profile.sex === null ? '' : SEX_LABELS[profile.sex] },
    { label: 'Created', value: dateFormatter.formatDate(today) },
  ].filter(({ value }) => value !== '');
}

/** Returns null if the period has no entry for the section. */
function createSection(
  context: ReportContext,
  id: SectionId,
  adherence: Adherence | null,
): ReportSection | null {
  switch (id) {
    case 'bloodTests':
      return createBloodTestSection(context);
    case 'scores':
      return createScoreSection(context);
    case 'adherence':
      return adherence && createAdherenceSection(context, adherence);
    case 'habits':
      return createHabitSection(context);
    default:
      return createMeasurementSection(context, id);
  }
}

/** Awaits `yieldToUi` before each section and before the summary. */
export async function createReport(
  context: ReportContext,
  { name, questions }: VisitDetails,
  yieldToUi: () => Promise<void>,
): Promise<Report> {
  const { intervals, range, dateFormatter } = context;
  const sectionIds = SECTION_IDS.filter((id) => context.sectionIds.includes(id));
  const adherence = sectionIds.includes('adherence')
    ? summarizeAdherence(intervals.flatMap(({ doses }) => doses))
    : null;
  const sections: ReportSection[] = [];
  for (const id of sectionIds) {
    await yieldToUi();
    const section = createSection(context, id, adherence);
    if (section) sections.push(section);
  }
  await yieldToUi();
  return {
    facts: listFacts(context, name),
    period: dateFormatter.formatRange(range),
    summary: await createSummary(context, adherence, questions, yieldToUi),
    sections,
    emptySectionIds: sectionIds.filter((id) => !sections.some((section) => section.id === id)),
  };
}
