import { countRangeDays } from '../charts/chartPeriod';
import { getMeasurementLabel } from '../charts/measurementChart';
import { getAlcoholWeekRange, sumWeeklyAlcoholUnits } from '../measurements/flags';
import { MEASUREMENT_KINDS } from '../measurements/measurement';
import { formatMeasurement, sumValues } from '../measurements/measurementDisplay';
import { roundToDecimals } from '../numbers/precision';
import type { LocalDate } from '../dates/localDate';
import type { Adherence } from '../reminders/adherence';
import { formatReminderName } from '../reminders/reminder';
import { listReminders } from '../reminders/reminderQueries';
import { formatPercentage, formatRepetition, formatTakenCount } from '../reminders/reminderText';
import { formatCount } from '../text/formatCount';
import { listFlagSummaries } from './flagSummaries';
import type { MedicineSummary, ReportFact, ReportSummary } from './report';
import { listMeasurements, type ReportContext } from './reportRecords';
import { listScoreSummaries } from './scoreSummaries';

const DAYS_PER_WEEK = 7;

function listLatestReadings(context: ReportContext): ReportFact[] {
  return MEASUREMENT_KINDS.filter((kind) => kind !== 'alcohol' && context.sectionIds.includes(kind))
    .flatMap((kind) => listMeasurements(context, kind).slice(-1))
    .map((entry) => ({
      label: getMeasurementLabel(entry.kind),
      value: formatMeasurement(entry, context.profile.units),
      caption: context.dateFormatter.formatDate(entry.localDate),
    }));
}

function listCurrentMedicines(
  { records, now, dateFormatter, firstWeekday }: ReportContext,
  adherence: Adherence,
): MedicineSummary[] {
  return listReminders(records, now)
    .filter(({ details, state }) => details.type === 'medication' && state !== 'ended')
    .map(({ id, details, state }) => {
      const summary = adherence.medicines.find(
        ({ reminderId, totalCount }) => reminderId === id && totalCount > 0,
      );
      const times = details.schedule.times.map(dateFormatter.formatTime).join(', ');
      const schedule = `${formatRepetition(details.schedule, dateFormatter, firstWeekday)} at ${times}`;
      return {
        id,
        name: formatReminderName(details),
        schedule: state === 'paused' ? `${schedule} (reminder paused)` : schedule,
        percentage: summary ? formatPercentage(summary) : null,
        takenCount: summary ? formatTakenCount(summary) : 'No doses in this period',
      };
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}

function formatUnits(unitCount: number): string {
  return formatCount(roundToDecimals(unitCount, 1), 'unit');
}

function listAlcoholFacts(context: ReportContext): ReportFact[] {
  const { records, range, dateFormatter } = context;
  const entries = listMeasurements(context, 'alcohol');
  if (!entries[0]) return [];

  function createWeek(endDate: LocalDate): { endDate: LocalDate; unitCount: number } {
    const weekEntries = records.measurements.alcohol.listRange(getAlcoholWeekRange(endDate));
    return { endDate, unitCount: sumWeeklyAlcoholUnits(weekEntries, endDate) };
  }

  function describeWeek(label: string, week: ReturnType<typeof createWeek>): ReportFact {
    const caption = `To ${dateFormatter.formatDate(week.endDate)}`;
    return { label, value: formatUnits(week.unitCount), caption };
  }

  // Counting the weeks before the first entry would understate the intake of a new user.
  const startDate = entries[0].localDate;
  const dayCount = Math.max(countRangeDays({ ...range, startDate }), DAYS_PER_WEEK);
  const highestWeek = entries
    .map(({ localDate }) => createWeek(localDate))
    .reduce((highest, week) => (week.unitCount >= highest.unitCount ? week : highest));
  return [
    {
      label: 'Average week',
      value: formatUnits((sumValues(entries) * DAYS_PER_WEEK) / dayCount),
      caption: `Since ${dateFormatter.formatDate(startDate)}`,
    },
    describeWeek('Highest 7 days', highestWeek),
    describeWeek('Last 7 days', createWeek(range.endDate)),
  ];
}

/** `adherence` is null if its section is left out. `questions` holds one question per line. */
export function createSummary(
  context: ReportContext,
  adherence: Adherence | null,
  questions: string,
): ReportSummary {
  const { sectionIds } = context;
  return {
    scores: sectionIds.includes('scores') ? listScoreSummaries(context) : null,
    flags: listFlagSummaries(context),
    latestReadings: listLatestReadings(context),
    medicines: adherence && listCurrentMedicines(context, adherence),
    alcohol: sectionIds.includes('alcohol') ? listAlcoholFacts(context) : null,
    questions: [...new Set(questions.split('\n').map((line) => line.trim()))].filter(
      (line) => line !== '',
    ),
  };
}
