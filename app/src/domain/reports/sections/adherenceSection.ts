import type { Adherence } from '../../reminders/adherence';
import { formatReminderName } from '../../reminders/reminder';
import { formatPercentage, formatTakenCount } from '../../reminders/reminderText';
import type { ReportSection } from '../report';
import type { ReportContext } from '../reportRecords';
import { createIntervalChart } from './intervalChart';

export function createAdherenceSection(
  context: ReportContext,
  { overall, medicines }: Adherence,
): ReportSection | null {
  if (overall.totalCount === 0) return null;

  const total = `${formatTakenCount(overall)} (${formatPercentage(overall)}).`;
  return {
    id: 'adherence',
    caption: `${total} A dose that was not marked within 2 hours counts as missed. Each medicine is listed with its last dose in the period.`,
    chart: createIntervalChart(context, {
      legend: 'Share of doses taken',
      summary: `Adherence chart: ${total}`,
      minAxisSpan: 100,
      formatAxisValue: (value) => `${value}%`,
      getBar: ({ adherence }) => ({
        value: adherence.percentage ?? 0,
        label: formatPercentage(adherence),
      }),
    }),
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
          formatReminderName(medicine.details),
          formatPercentage(medicine),
          ...[medicine.takenCount, medicine.skippedCount, medicine.missedCount].map(String),
        ]),
    },
  };
}
