import { countRangeDays } from '../../charts/chartPeriod';
import type { DateRange } from '../../dates/localDate';
import { ACTION_TYPE_IDS, type ActionLog, type ActionTypeId } from '../../habits/actionLog';
import { roundToDecimals } from '../../numbers/precision';
import { formatCount } from '../../text/formatCount';
import type { ReportSection } from '../report';
import type { ReportContext } from '../reportRecords';
import { createIntervalChart } from './intervalChart';

/** Longer than the labels of the tiles, for a reader who has not seen the app. */
const HABIT_NAMES: Record<ActionTypeId, string> = {
  water: 'Drank water',
  vegetables: 'Ate vegetables',
  walk: 'Walked for 30 minutes',
  alcoholFree: 'Alcohol-free day',
  coffee: 'Drank coffee',
  medication: 'Took medication',
};

function countDays(logs: ActionLog[]): number {
  return new Set(logs.map(({ localDate }) => localDate)).size;
}

function getDailyAverage(logs: ActionLog[], range: DateRange): number {
  return roundToDecimals(logs.length / countRangeDays(range), 1);
}

/** Alcohol-free days are left out together with the alcohol section. */
export function createHabitSection(context: ReportContext): ReportSection | null {
  const intervals = context.intervals.map((interval) => ({
    ...interval,
    actionLogs: interval.actionLogs.filter(
      ({ actionTypeId }) =>
        actionTypeId !== 'alcoholFree' || context.sectionIds.includes('alcohol'),
    ),
  }));
  const logs = intervals.flatMap(({ actionLogs }) => actionLogs);
  if (logs.length === 0) return null;

  const dayCount = countRangeDays(context.range);
  const caption = `A habit was logged on ${countDays(logs)} of ${formatCount(dayCount, 'day')}. A habit may also have been kept on days when it was not logged.`;
  return {
    id: 'habits',
    caption,
    chart: createIntervalChart(
      { ...context, intervals },
      {
        legend: 'Habits logged a day, on average',
        summary: `Habits chart. ${caption}`,
        minAxisSpan: 4,
        formatAxisValue: String,
        getBar({ actionLogs, range }) {
          const value = getDailyAverage(actionLogs, range);
          return { value, label: `${value} a day` };
        },
      },
    ),
    table: {
      columns: [
        { label: 'Habit', width: 4 },
        { label: 'Days logged', width: 2.4, isValue: true },
        { label: 'Times logged', width: 2 },
      ],
      rows: ACTION_TYPE_IDS.flatMap((id) => {
        const habitLogs = logs.filter(({ actionTypeId }) => actionTypeId === id);
        if (habitLogs.length === 0) return [];
        return [[HABIT_NAMES[id], String(countDays(habitLogs)), String(habitLogs.length)]];
      }),
    },
  };
}
