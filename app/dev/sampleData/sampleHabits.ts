import type { ActionLog, ActionTypeId } from '@/domain/habits/actionLog';
import type { Draft } from '@/domain/records/record';

import { drawPastTime, listTrackedDays, type SampleDay, type Timeline } from './timeline';

interface HabitPattern {
  actionTypeId: ActionTypeId;
  /** The hours at which the habit can be logged. */
  hours: number[];
  /** The probability of a log at each of `hours`. */
  getProbability(day: SampleDay): number;
}

const HABIT_PATTERNS: HabitPattern[] = [
  { actionTypeId: 'water', hours: [7], getProbability: () => 1 },
  { actionTypeId: 'water', hours: [8, 10, 12, 14, 16, 18, 20], getProbability: () => 0.85 },
  { actionTypeId: 'coffee', hours: [8, 11, 14], getProbability: () => 0.7 },
  {
    actionTypeId: 'vegetables',
    hours: [13, 17, 19],
    getProbability: ({ riskLevel }) => 0.85 - 0.25 * riskLevel,
  },
  { actionTypeId: 'walk', hours: [17], getProbability: ({ riskLevel }) => 0.8 - 0.45 * riskLevel },
  {
    actionTypeId: 'alcoholFree',
    hours: [22],
    getProbability: ({ drinkCount }) => (drinkCount === 0 ? 0.92 : 0),
  },
];

/** Creates the logs of every habit except medication, whose logs mirror the taken doses. */
export function createHabitLogs(timeline: Timeline): Draft<ActionLog>[] {
  return listTrackedDays(timeline).flatMap((day) =>
    HABIT_PATTERNS.flatMap(({ actionTypeId, hours, getProbability }) =>
      hours
        .filter(() => timeline.random.drawBoolean(getProbability(day)))
        .flatMap((hour) => drawPastTime(timeline, day.localDate, hour) ?? [])
        .map(({ localTime, timestamp }) => ({
          actionTypeId,
          localDate: day.localDate,
          localTime,
          loggedAt: timestamp,
        })),
    ),
  );
}
