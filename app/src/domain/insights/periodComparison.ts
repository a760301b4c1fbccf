import type { Score } from '../calculators/calculation';
import { formatScore } from '../calculators/scoreDisplay';
import type { ActionLog } from '../habits/actionLog';
import type { Measurement } from '../measurements/measurement';
import { calculateAverage, formatMeasurement, sumValues } from '../measurements/measurementDisplay';
import type { UnitPreferences } from '../profile/profile';
import { formatCount } from '../text/formatCount';

/** The records of one period, each list oldest first. */
export interface PeriodRecords {
  actionLogs: Pick<ActionLog, 'actionTypeId' | 'localDate'>[];
  weights: Measurement[];
  bloodPressures: Measurement[];
  glucoseReadings: Measurement[];
  alcoholEntries: Measurement[];
  fib4Scores: Score[];
}

export type InsightTopic =
  'habits' | 'alcoholFree' | 'alcohol' | 'weight' | 'bp' | 'glucose' | 'fib4';

export interface Insight {
  topic: InsightTopic;
  statement: string;
  /** Undefined if the previous period has no data on the topic. */
  comparison?: string;
}

interface TopicRule {
  topic: InsightTopic;
  /** Returns undefined if the period has no data on the topic, which is not the same as zero. */
  formatFigure(records: PeriodRecords, units: UnitPreferences): string | undefined;
  formatStatement(figure: string): string;
}

function formatLoggedDays(logs: PeriodRecords['actionLogs']): string | undefined {
  const dayCount = new Set(logs.map(({ localDate }) => localDate)).size;
  return dayCount === 0 ? undefined : formatCount(dayCount, 'day');
}

function formatAverage(measurements: Measurement[], units: UnitPreferences): string | undefined {
  const average = calculateAverage(measurements, units);
  return average && formatMeasurement(average, units);
}

const TOPIC_RULES: TopicRule[] = [
  {
    topic: 'habits',
    formatFigure: ({ actionLogs }) => formatLoggedDays(actionLogs),
    formatStatement: (figure) => `You logged a habit on ${figure}`,
  },
  {
    topic: 'alcoholFree',
    formatFigure: ({ actionLogs }) =>
      formatLoggedDays(actionLogs.filter(({ actionTypeId }) => actionTypeId === 'alcoholFree')),
    formatStatement: (figure) => `You marked ${figure} as alcohol-free`,
  },
  {
    topic: 'alcohol',
    formatFigure: ({ alcoholEntries }) =>
      alcoholEntries.length === 0 ? undefined : formatCount(sumValues(alcoholEntries), 'unit'),
    formatStatement: (figure) => `You logged ${figure} of alcohol`,
  },
  {
    topic: 'weight',
    formatFigure: ({ weights }, units) => formatAverage(weights, units),
    formatStatement: (figure) => `Your weight averaged ${figure}`,
  },
  {
    topic: 'bp',
    formatFigure: ({ bloodPressures }, units) => formatAverage(bloodPressures, units),
    formatStatement: (figure) => `Your blood pressure averaged ${figure}`,
  },
  {
    topic: 'glucose',
    formatFigure: ({ glucoseReadings }, units) => formatAverage(glucoseReadings, units),
    formatStatement: (figure) => `Your glucose averaged ${figure}`,
  },
  {
    topic: 'fib4',
    formatFigure: ({ fib4Scores }) => fib4Scores.slice(-1).map(formatScore)[0],
    formatStatement: (figure) => `Your last FIB-4 was ${figure}`,
  },
];

/** Each insight covers one topic, so that none suggests that one change caused another. */
export function comparePeriods(
  current: PeriodRecords,
  previous: PeriodRecords,
  units: UnitPreferences,
): Insight[] {
  return TOPIC_RULES.flatMap(({ topic, formatFigure, formatStatement }) => {
    const figure = formatFigure(current, units);
    if (figure === undefined) return [];
    const statement = formatStatement(figure);
    const previousFigure = formatFigure(previous, units);
    if (previousFigure === undefined) return { topic, statement };
    const previousText = previousFigure === figure ? 'The same' : previousFigure;
    return { topic, statement, comparison: `${previousText} in the period before` };
  });
}
