import {
  addDays,
  getWeekStart,
  isInRange,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import { formatCount } from '../text/formatCount';
import type { ActionLog, ActionTypeId } from './actionLog';

type LogSummary = Pick<ActionLog, 'actionTypeId' | 'localDate'>;

/** Feedback counts days, not taps, so that it never praises extra doses, coffee or fluid. */
export interface HabitComparison {
  actionTypeId: ActionTypeId;
  dayCount: number;
  previousDayCount: number;
}

export interface ComparedWeeks {
  currentRange: DateRange;
  /** The same elapsed days of last week. */
  previousRange: DateRange;
}

export function getComparedWeeks(today: LocalDate, firstWeekday: number): ComparedWeeks {
  const startDate = getWeekStart(today, firstWeekday);
  return {
    currentRange: { startDate, endDate: today },
    previousRange: { startDate: addDays(startDate, -7), endDate: addDays(today, -7) },
  };
}

function countLoggedDays(
  logs: readonly LogSummary[],
  actionTypeId: ActionTypeId,
  range: DateRange,
): number {
  const matchingLogs = logs.filter(
    (log) => log.actionTypeId === actionTypeId && isInRange(log.localDate, range),
  );
  return new Set(matchingLogs.map(({ localDate }) => localDate)).size;
}

export function compareHabits(
  logs: readonly LogSummary[],
  actionTypeIds: readonly ActionTypeId[],
  { currentRange, previousRange }: ComparedWeeks,
): HabitComparison[] {
  return actionTypeIds.map((actionTypeId) => ({
    actionTypeId,
    dayCount: countLoggedDays(logs, actionTypeId, currentRange),
    previousDayCount: countLoggedDays(logs, actionTypeId, previousRange),
  }));
}

/** Returns the habit that improved most, or undefined if none was logged this week. */
export function findBestComparison(comparisons: HabitComparison[]): HabitComparison | undefined {
  const getGain = ({ dayCount, previousDayCount }: HabitComparison): number =>
    dayCount - previousDayCount;
  return comparisons
    .filter(({ dayCount }) => dayCount > 0)
    .sort(
      (first, second) => getGain(second) - getGain(first) || second.dayCount - first.dayCount,
    )[0];
}

const DAY_COUNT_TEMPLATES: Record<ActionTypeId, (dayCount: number) => string> = {
  water: (dayCount) => `Water on ${formatCount(dayCount, 'day')}`,
  vegetables: (dayCount) => `Vegetables on ${formatCount(dayCount, 'day')}`,
  walk: (dayCount) => `A walk on ${formatCount(dayCount, 'day')}`,
  alcoholFree: (dayCount) => formatCount(dayCount, 'alcohol-free day'),
  coffee: (dayCount) => `Coffee on ${formatCount(dayCount, 'day')}`,
  medication: (dayCount) => `Medication on ${formatCount(dayCount, 'day')}`,
};

/** A decrease is stated without its comparison, so that feedback never scolds. */
function appendComparison(
  statement: string,
  { dayCount, previousDayCount }: HabitComparison,
): string {
  if (previousDayCount === 0 || dayCount < previousDayCount) return statement;
  return dayCount === previousDayCount
    ? `${statement}, matching last week`
    : `${statement}, up from ${previousDayCount}`;
}

/** Returns a sentence such as "4 alcohol-free days this week, up from 2". */
export function formatFeedback(comparison: HabitComparison): string {
  const { actionTypeId, dayCount } = comparison;
  return appendComparison(`${DAY_COUNT_TEMPLATES[actionTypeId](dayCount)} this week`, comparison);
}

/** Returns a phrase such as "4 days, up from 2", for a row that names the habit. */
export function formatShortFeedback(comparison: HabitComparison): string {
  return appendComparison(formatCount(comparison.dayCount, 'day'), comparison);
}
