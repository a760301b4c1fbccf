import { toLocalDate, toLocalTime, type LocalDate } from '@/domain/dates/localDate';
import type { ActionLog, ActionTypeId } from '@/domain/habits/actionLog';
import type { Clock } from '@/platform/clock';
import type { Database } from '@/storage/database';

type LogActionResult =
  | { status: 'logged'; log: ActionLog }
  /** The day already counts as alcohol-free. */
  | { status: 'alreadyLogged' }
  /** The day has an alcohol measurement, so it cannot be alcohol-free. */
  | { status: 'alcoholRecorded' };

export interface HabitService {
  /** `localDate` defaults to today. Throws a RangeError for a later date. */
  logAction(actionTypeId: ActionTypeId, localDate?: LocalDate): LogActionResult;
  /** Returns the logs that it removed. */
  removeAlcoholFreeLogs(localDate: LocalDate): ActionLog[];
}

export function createHabitService({
  clock,
  database,
}: {
  clock: Clock;
  database: Database;
}): HabitService {
  function listAlcoholFreeLogs(date: LocalDate): ActionLog[] {
    return database.actionLogs
      .listRange({ startDate: date, endDate: date })
      .filter(({ actionTypeId }) => actionTypeId === 'alcoholFree');
  }

  function hasAlcohol(date: LocalDate): boolean {
    return database.measurements.alcohol
      .listRange({ startDate: date, endDate: date })
      .some(({ value1 }) => value1 > 0);
  }

  return {
    logAction(actionTypeId, requestedDate) {
      const now = clock.getNow();
      const today = toLocalDate(now);
      const localDate = requestedDate ?? today;
      if (localDate > today)
        throw new RangeError(`localDate ${localDate} is after today, ${today}`);

      if (actionTypeId === 'alcoholFree') {
        if (hasAlcohol(localDate)) return { status: 'alcoholRecorded' };
        if (listAlcoholFreeLogs(localDate).length > 0) return { status: 'alreadyLogged' };
      }

      const log = database.actionLogs.save({
        actionTypeId,
        localDate,
        localTime: localDate === today ? toLocalTime(now) : null,
        loggedAt: now.toISOString(),
      });
      return { status: 'logged', log };
    },

    removeAlcoholFreeLogs(localDate) {
      const logs = listAlcoholFreeLogs(localDate);
      logs.forEach((log) => database.actionLogs.remove(log));
      return logs;
    },
  };
}
