import { toLocalDate, toLocalTime, type LocalDate } from '../dates/localDate';
import type { ActionLog } from '../habits/actionLog';
import type { Measurement } from '../measurements/measurement';
import { isDoseActionLog, type AdherenceEvent } from '../reminders/adherenceEvent';
import type { ReminderVersion } from '../reminders/reminder';
import type { Draft } from './record';

interface DoseRecords {
  actionLogs: readonly ActionLog[];
  adherenceEvents: readonly AdherenceEvent[];
  reminderVersions: ReminderVersion[];
}

interface RelatedRecords extends DoseRecords {
  alcoholMeasurements: readonly Measurement[];
}

export interface ActionLogRepairs {
  logsToRemove: ActionLog[];
  logsToAdd: Draft<ActionLog>[];
}

/** Of a day's alcohol-free logs the lowest id remains, so no two devices remove each other's. */
function listInvalidAlcoholFreeLogs({
  actionLogs,
  alcoholMeasurements,
}: RelatedRecords): ActionLog[] {
  const occupiedDates = new Set<LocalDate>(
    alcoholMeasurements.filter(({ value1 }) => value1 > 0).map(({ localDate }) => localDate),
  );
  const logs = actionLogs
    .filter(({ actionTypeId }) => actionTypeId === 'alcoholFree')
    .sort((first, second) => (first.id < second.id ? -1 : 1));

  const invalidLogs: ActionLog[] = [];
  for (const log of logs) {
    if (occupiedDates.has(log.localDate)) invalidLogs.push(log);
    occupiedDates.add(log.localDate);
  }
  return invalidLogs;
}

function createDoseActionLog({ id, at, localDate }: AdherenceEvent): Draft<ActionLog> {
  const takenAt = new Date(at);
  const localTime = toLocalDate(takenAt) === localDate ? toLocalTime(takenAt) : null;
  return { id, actionTypeId: 'medication', loggedAt: at, localDate, localTime };
}

/**
 * Returns the changes that leave exactly one medication log, with the event's id, for each taken
 * medication dose. `actionLogs` and `adherenceEvents` must cover the same dates.
 */
export function planDoseLogRepairs({
  actionLogs,
  adherenceEvents,
  reminderVersions,
}: DoseRecords): ActionLogRepairs {
  const medicationVersionIds = new Set(
    reminderVersions.filter(({ details }) => details.type === 'medication').map(({ id }) => id),
  );
  const takenEvents = adherenceEvents.filter(
    ({ status, versionId }) => status === 'taken' && medicationVersionIds.has(versionId),
  );
  const doseLogs = actionLogs.filter(isDoseActionLog);
  const takenEventIds = new Set(takenEvents.map(({ id }) => id));
  const doseLogIds = new Set(doseLogs.map(({ id }) => id));

  return {
    logsToRemove: doseLogs.filter(({ id }) => !takenEventIds.has(id)),
    logsToAdd: takenEvents.filter(({ id }) => !doseLogIds.has(id)).map(createDoseActionLog),
  };
}

/**
 * A merge decides each record alone, which can break the rules between records. Returns the changes
 * that restore them: those of `planDoseLogRepairs`, and at most one alcohol-free log a day and none
 * beside alcohol. The dated `records` must cover the same dates.
 */
export function planActionLogRepairs(records: RelatedRecords): ActionLogRepairs {
  const { logsToRemove, logsToAdd } = planDoseLogRepairs(records);
  return { logsToRemove: [...listInvalidAlcoholFreeLogs(records), ...logsToRemove], logsToAdd };
}
