import type { ChartData } from '../../charts/chartData';
import type { DateRange } from '../../dates/localDate';
import type { Adherence } from '../../reminders/adherence';
import type { Dose } from '../../reminders/dose';
import { formatReminderName } from '../../reminders/reminder';
import { formatPercentage, formatTakenCount } from '../../reminders/reminderText';
import type { ReportSection } from '../report';
import type { ReportContext, ReportInterval } from '../reportRecords';
import { createIntervalChart } from './intervalChart';

function hasDoses({ adherence }: Pick<ReportInterval, 'adherence'>): boolean {
  return adherence.totalCount > 0;
}

/** Spans the first to the last dose, because an interval without doses looks like one of 0%. */
function createAdherenceChart(context: ReportContext, summary: string): ChartData | null {
  const intervals = context.intervals.slice(
    context.intervals.findIndex(hasDoses),
    context.intervals.findLastIndex(hasDoses) + 1,
  );
  const range = {
    startDate: intervals[0]!.range.startDate,
    endDate: intervals.at(-1)!.range.endDate,
  };
  return createIntervalChart(
    { ...context, intervals, range },
    {
      legend: intervals.every(hasDoses)
        ? 'Share of doses taken'
        : 'Share of doses taken. A gap can also mean that no dose was due.',
      summary,
      minAxisSpan: 100,
      formatAxisValue: (value) => `${value}%`,
      getBar: ({ adherence }) => ({
        value: adherence.percentage ?? 0,
        label: hasDoses({ adherence }) ? formatPercentage(adherence) : 'No dose due',
      }),
    },
  );
}

/** Returns the medicine's name, or one dated line per name if its title or dose changed. */
function formatMedicineHistory({ dateFormatter }: ReportContext, doses: Dose[]): string {
  const courses: (DateRange & { name: string })[] = [];
  for (const { localDate, version } of doses) {
    const name = formatReminderName(version.details);
    const lastCourse = courses.at(-1);
    if (lastCourse?.name === name) lastCourse.endDate = localDate;
    else courses.push({ name, startDate: localDate, endDate: localDate });
  }
  if (courses.length === 1) return courses[0]!.name;
  return courses.map((course) => `${course.name}, ${dateFormatter.formatRange(course)}`).join('\n');
}

export function createAdherenceSection(
  context: ReportContext,
  { overall, medicines, days }: Adherence,
): ReportSection | null {
  if (overall.totalCount === 0) return null;

  const doses = days.flatMap((day) => day.doses);
  const total = `${formatTakenCount(overall)} (${formatPercentage(overall)}).`;
  return {
    id: 'adherence',
    caption: `${total} A dose that was not marked within 2 hours counts as missed.`,
    chart: createAdherenceChart(context, `Adherence chart: ${total}`),
    table: {
      columns: [
        { label: 'Medicine', width: 4 },
        { label: 'Adherence', width: 1.4, isValue: true },
        { label: 'Taken', width: 1 },
        { label: 'Skipped', width: 1 },
        { label: 'Missed', width: 1 },
      ],
      rows: medicines
        .filter(({ totalCount }) => totalCount > 0)
        .map((medicine) => [
          formatMedicineHistory(
            context,
            doses.filter(({ reminderId }) => reminderId === medicine.reminderId),
          ),
          formatPercentage(medicine),
          ...[medicine.takenCount, medicine.skippedCount, medicine.missedCount].map(String),
        ]),
    },
  };
}
