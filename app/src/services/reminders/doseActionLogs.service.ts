import type { LocalDate } from '@/domain/dates/localDate';
import { planDoseLogRepairs } from '@/domain/records/actionLogRepairs';

import type { ReminderDependencies } from './reminderDependencies';

/** Keeps one `medication` ActionLog, with the event's id, for each taken medication dose. */
export interface DoseActionLogService {
  /** Runs `writeEvent`, which changes an event of `localDate`, then updates that date's logs. */
  writeWithLogs(localDate: LocalDate, writeEvent: () => void): void;
  /** Updates the logs of a write that was interrupted. */
  completePendingWrite(): void;
}

export function createDoseActionLogService({
  database,
}: ReminderDependencies): DoseActionLogService {
  const { actionLogs, adherenceEvents, pendingDoseDate, reminderVersions } = database;

  function updateLogs(localDate: LocalDate): void {
    const range = { startDate: localDate, endDate: localDate };
    const { logsToRemove, logsToAdd } = planDoseLogRepairs({
      actionLogs: actionLogs.listRange(range),
      adherenceEvents: adherenceEvents.listRange(range),
      reminderVersions: reminderVersions.listAll(),
    });
    logsToRemove.forEach((log) => actionLogs.remove(log));
    actionLogs.saveMany(logsToAdd);
  }

  function completePendingWrite(): void {
    const localDate = pendingDoseDate.getSnapshot();
    if (localDate === null) return;
    updateLogs(localDate);
    pendingDoseDate.setValue(null);
  }

  return {
    completePendingWrite,

    // The events are authoritative. The pending date is stored first, so the logs can be rebuilt.
    writeWithLogs(localDate, writeEvent) {
      completePendingWrite();
      pendingDoseDate.setValue(localDate);
      writeEvent();
      completePendingWrite();
    },
  };
}
