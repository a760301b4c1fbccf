import { toLocalDate, type LocalDate } from '@/domain/dates/localDate';
import type { ActionLog } from '@/domain/habits/actionLog';
import {
  getOutcomeEventId,
  getSnoozeEventId,
  isDoseActionLog,
  type AdherenceEvent,
  type DoseSlot,
} from '@/domain/reminders/adherenceEvent';
import { isDoseDue, isDoseRecorded, type Dose, type DoseOutcome } from '@/domain/reminders/dose';
import { findDose } from '@/domain/reminders/doseQueries';
import { getMedicationTile } from '@/domain/reminders/medicationTile';
import type { Draft } from '@/domain/records/record';
import type { RecordKey } from '@/storage/datedCollection';

import type { DoseActionLogService } from './doseActionLogs.service';
import type { ReminderDependencies } from './reminderDependencies';

export interface DoseChange {
  /** The dose as it was before the change. */
  dose: Dose;
  /** Restores the previous state, unless the dose has changed again. */
  undo(): void;
}

type MedicationTileResult =
  | ({ kind: 'recorded' } & DoseChange)
  /** Nothing was written. The screen lists the tile's doses. */
  | { kind: 'checklist' }
  /** Nothing was written. The day has no dose, so the tap is an ordinary ActionLog. */
  | { kind: 'unscheduled' };

/** A null result means that nothing was written. A storage failure throws. */
export interface DoseService {
  /** Never overwrites an outcome, and refuses a dose of a later day. */
  recordDose(slot: DoseSlot, outcome: DoseOutcome): DoseChange | null;
  /** Replaces the outcome. With null, the dose is missed, due or upcoming again. */
  correctDose(slot: DoseSlot, outcome: DoseOutcome | null): DoseChange | null;
  /** Applies to a dose that is due or already snoozed. */
  snoozeDose(slot: DoseSlot): DoseChange | null;
  /** `localDate` defaults to today. */
  pressMedicationTile(localDate?: LocalDate): MedicationTileResult;
  /** Removes a log for which `isDoseActionLog` is true, and reverts its dose. */
  removeDoseActionLog(log: ActionLog): DoseChange | null;
}

export function createDoseService(
  { clock, database }: ReminderDependencies,
  doseActionLogs: DoseActionLogService,
): DoseService {
  const { adherenceEvents } = database;

  function writeEvent(key: RecordKey, draft: Draft<AdherenceEvent> | undefined): void {
    doseActionLogs.writeWithLogs(key.localDate, () => {
      if (draft) adherenceEvents.save({ ...draft, id: key.id });
      else adherenceEvents.remove(key);
    });
  }

  function changeEvent(dose: Dose, status: AdherenceEvent['status'] | null): DoseChange {
    const { reminderId, localDate, time } = dose;
    const id = status === 'snoozed' ? getSnoozeEventId(dose) : getOutcomeEventId(dose);
    const key = { id, localDate };
    const previousEvent = adherenceEvents.findByKey(key);
    const fields = {
      reminderId,
      localDate,
      time,
      versionId: dose.version.id,
      dueAt: dose.dueAt.toISOString(),
      at: clock.getNow().toISOString(),
    };
    writeEvent(key, status === null ? undefined : { ...fields, status });

    const writtenAt = adherenceEvents.findByKey(key)?.updatedAt;
    return {
      dose,
      undo() {
        if (adherenceEvents.findByKey(key)?.updatedAt === writtenAt) writeEvent(key, previousEvent);
      },
    };
  }

  function recordDose(slot: DoseSlot, outcome: DoseOutcome): DoseChange | null {
    const now = clock.getNow();
    const dose = findDose(database, slot, now);
    if (!dose || isDoseRecorded(dose) || dose.localDate > toLocalDate(now)) return null;
    return changeEvent(dose, outcome);
  }

  function correctDose(slot: DoseSlot, outcome: DoseOutcome | null): DoseChange | null {
    const dose = findDose(database, slot, clock.getNow());
    if (!dose || dose.status === outcome) return null;
    if (isDoseRecorded(dose)) return changeEvent(dose, outcome);
    return outcome === null ? null : recordDose(slot, outcome);
  }

  return {
    recordDose,
    correctDose,

    snoozeDose(slot) {
      const dose = findDose(database, slot, clock.getNow());
      return dose && isDoseDue(dose) ? changeEvent(dose, 'snoozed') : null;
    },

    pressMedicationTile(localDate) {
      const now = clock.getNow();
      const tile = getMedicationTile(database, localDate ?? toLocalDate(now), now);
      if (tile.targetDose) return { kind: 'recorded', ...changeEvent(tile.targetDose, 'taken') };
      const hasDoses = tile.scheduledCount > 0 || tile.doses.some(isDoseDue);
      return { kind: hasDoses ? 'checklist' : 'unscheduled' };
    },

    removeDoseActionLog(log) {
      if (!isDoseActionLog(log)) throw new Error(`ActionLog "${log.id}" does not belong to a dose`);
      const event = adherenceEvents.findByKey(log);
      if (event?.status === 'taken') return correctDose(event, null);
      database.actionLogs.remove(log);
      return null;
    },
  };
}
