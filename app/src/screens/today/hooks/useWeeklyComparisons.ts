import type { ActionLog } from '@/domain/habits/actionLog';
import {
  compareHabits,
  getComparedWeeks,
  type HabitComparison,
} from '@/domain/habits/weeklyFeedback';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

import { useActionLogs } from './useActionLogs';
import { useVisibleActionTypes } from './useVisibleActionTypes';

/** `logs` covers last week and this week. */
export function useWeeklyComparisons(): { comparisons: HabitComparison[]; logs: ActionLog[] } {
  const weeks = getComparedWeeks(useToday(), useServices().locale.firstWeekday);
  const logs = useActionLogs(weeks.previousRange.startDate, weeks.currentRange.endDate);
  return { comparisons: compareHabits(logs, useVisibleActionTypes(), weeks), logs };
}
