import { daysInWeek } from 'date-fns/constants';

import { countRangeDays } from '../charts/chartPeriod';
import { getMeasurementLabel } from '../charts/measurementChart';
import { addDays, getTrailingRange, toLocalDate, type LocalDate } from '../dates/localDate';
import { getAlcoholWeekRange, sumWeeklyAlcoholUnits } from '../measurements/flags';
import { MEASUREMENT_KINDS } from '../measurements/measurement';
import { formatMeasurement, sumValues } from '../measurements/measurementDisplay';
import { roundToDecimals } from '../numbers/precision';
import type { Adherence } from '../reminders/adherence';
import { formatReminderName } from '../reminders/reminder';
import { listReminders, type ReminderSummary } from '../reminders/reminderQueries';
import { formatPercentage, formatRepetition, formatTakenCount } from '../reminders/reminderText';
import { formatCount } from '../text/formatCount';
import { listFlagSummaries } from './flagSummaries';
import type { MedicineSummary, ReportFact, ReportSummary } from './report';
import { listMeasurements, type ReportContext } from './reportRecords';
import { listScoreSummaries } from './scoreSummaries';

const ALCOHOL_LOOKBACK_DAY_COUNT = 30;

function listLatestReadings(context: ReportContext): ReportFact[] {
  return MEASUREMENT_KINDS.filter((kind) => kind !== 'alcohol' && context.sectionIds.includes(kind))
    .flatMap((kind) => listMeasurements(context, kind).slice(-1))
    .map((entry) => ({
      label: getMeasurementLabel(entry.kind),
      value: formatMeasurement(entry, context.profile.units),
      caption: context.dateFormatter.formatDate(entry.localDate),
    }));
}

/** Formats "Every day at 08:00", with any date that limits the course. */
function formatMedicineSchedule(
  { now, dateFormatter, firstWeekday }: ReportContext,
  { details: { schedule, endDate }, state }: ReminderSummary,
): string {
  const { formatDate, formatTime } = dateFormatter;
  const { kind, date, times } = schedule;
  const repetition = formatRepetition(schedule, dateFormatter, firstWeekday);
  let text = `${repetition} at ${times.map(formatTime).join(', ')}`;
  if (date && kind === 'once') text += `, on ${formatDate(date)}`;
  else if (date && date > toLocalDate(now)) text += `, from ${formatDate(date)}`;
  if (endDate !== null) text += `, until ${formatDate(endDate)}`;
  return state === 'paused' ? `${text} (reminder paused)` : text;
}

/** A paused reminder keeps its state after its end date. */
function isCurrentMedicine({ details, state }: ReminderSummary, today: LocalDate): boolean {
  const hasEnded = state === 'ended' || (details.endDate !== null && details.endDate < today);
  return details.type === 'medication' && !hasEnded;
}

function listCurrentMedicines(context: ReportContext, adherence: Adherence): MedicineSummary[] {
  const { records, now } = context;
  return listReminders(records, now)
    .filter((reminder) => isCurrentMedicine(reminder, toLocalDate(now)))
    .map((reminder) => {
      const { id, details } = reminder;
      const summary = adherence.medicines.find(
        ({ reminderId, totalCount }) => reminderId === id && totalCount > 0,
      );
      return {
        id,
        name: formatReminderName(details),
        schedule: formatMedicineSchedule(context, reminder),
        percentage: summary ? formatPercentage(summary) : null,
        takenCount: summary ? formatTakenCount(summary) : 'No doses in this period',
      };
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}

function formatUnits(unitCount: number): string {
  return formatCount(roundToDecimals(unitCount, 1), 'unit');
}

/**
 * Returns the period's first date on which the user is known to have logged their drinking. An
 * earlier date would understate a new user's intake, and a later one would ignore alcohol-free weeks.
 */
function getAlcoholStartDate(
  { records, range, intervals }: ReportContext,
  firstEntryDate: LocalDate,
): LocalDate {
  const lookbackRange = getTrailingRange(addDays(range.startDate, -1), ALCOHOL_LOOKBACK_DAY_COUNT);
  if (records.measurements.alcohol.listRange(lookbackRange).length > 0) return range.startDate;
  const alcoholFreeDates = intervals
    .flatMap(({ actionLogs }) => actionLogs)
    .filter(({ actionTypeId }) => actionTypeId === 'alcoholFree')
    .map(({ localDate }) => localDate);
  return [firstEntryDate, ...alcoholFreeDates].sort()[0]!;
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

  const startDate = getAlcoholStartDate(context, entries[0].localDate);
  const dayCount = Math.max(countRangeDays({ ...range, startDate }), daysInWeek);
  const highestWeek = [...new Set(entries.map(({ localDate }) => localDate))]
    .map(createWeek)
    .reduce((highest, week) => (week.unitCount >= highest.unitCount ? week : highest));
  return [
    {
      label: 'Average week',
      value: formatUnits((sumValues(entries) * daysInWeek) / dayCount),
      caption: `Since ${dateFormatter.formatDate(startDate)}`,
    },
    describeWeek('Highest 7 days', highestWeek),
    describeWeek('Last 7 days', createWeek(range.endDate)),
  ];
}

/** `adherence` is null if its section is left out. `questions` holds one question per line. */
export async function createSummary(
  context: ReportContext,
  adherence: Adherence | null,
  questions: string,
  yieldToUi: () => Promise<void>,
): Promise<ReportSummary> {
  const { sectionIds } = context;
  const alcohol = sectionIds.includes('alcohol') ? listAlcoholFacts(context) : null;
  await yieldToUi();
  return {
    scores: sectionIds.includes('scores') ? listScoreSummaries(context) : null,
    flags: listFlagSummaries(context),
    latestReadings: listLatestReadings(context),
    medicines: adherence && listCurrentMedicines(context, adherence),
    alcohol,
    questions: [...new Set(questions.split('\n').map((line) => line.trim()))].filter(
      (line) => line !== '',
    ),
  };
}
