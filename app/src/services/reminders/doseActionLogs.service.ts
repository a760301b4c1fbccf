import { toLocalDate, toLocalTime, type LocalDate } from '@/domain/dates/localDate';
import { isDoseActionLog, type AdherenceEvent } from '@/domain/reminders/adherenceEvent';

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

  function isTakenMedication({ status, versionId }: AdherenceEvent): boolean {
    return (
      status === 'taken' && reminderVersions.findById(versionId)?.details.type === 'medication'
    );
  }

  function updateLogs(localDate: LocalDate): void {
    const range = { startDate: localDate, endDate: localDate };
    const events = adherenceEvents.listRange(range).filter(isTakenMedication);
    const logs = actionLogs.listRange(range).filter(isDoseActionLog);

    for (const log of logs) {
      if (!events.some(({ id }) => id === log.id)) actionLogs.remove(log);
    }
    for (const { id, at } of events) {
      if (logs.some((log) => log.id === id)) continue;
      const takenAt = new Date(at);
      const localTime = toLocalDate(takenAt) === localDate ? toLocalTime(takenAt) : null;
      actionLogs.save({ id, actionTypeId: 'medication', loggedAt: at, localDate, localTime });
    }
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
