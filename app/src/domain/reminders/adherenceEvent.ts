import { validate as isUuid, v5 as createUuidV5, version as getUuidVersion } from 'uuid';
import { z } from 'zod';

import { localTimeSchema, type LocalDate, type LocalTime } from '../dates/localDate';
import type { ActionLog } from '../habits/actionLog';
import { datedRecordSchema, timestampSchema } from '../records/record';

/** Part of the stored format: every device must derive the same ids. */
const EVENT_ID_NAMESPACE = '6f1c0d52-8a47-4b3e-9d25-c7e04a91b6f8';

/** The identity of a dose. It does not depend on the time zone. */
export interface DoseSlot {
  reminderId: string;
  localDate: LocalDate;
  time: LocalTime;
}

/** An action on a dose. `localDate` is the date of the dose. Missed doses are derived, not stored. */
export const adherenceEventSchema = datedRecordSchema.extend({
  reminderId: z.string().min(1),
  time: localTimeSchema,
  /** The ReminderVersion that the user saw, which fixes the title and dose in the log. */
  versionId: z.string().min(1),
  dueAt: timestampSchema,
  status: z.enum(['taken', 'skipped', 'snoozed']),
  at: timestampSchema,
});
export type AdherenceEvent = z.infer<typeof adherenceEventSchema>;

export function getDoseKey({ reminderId, localDate, time }: DoseSlot): string {
  return `${reminderId}/${localDate}/${time}`;
}

/** Returns the id of the taken or skipped event, which the dose's ActionLog shares. */
export function getOutcomeEventId(slot: DoseSlot): string {
  return createUuidV5(getDoseKey(slot), EVENT_ID_NAMESPACE);
}

/** A snooze has its own id, so that a merge never replaces an outcome with it. */
export function getSnoozeEventId(slot: DoseSlot): string {
  return createUuidV5(`${getDoseKey(slot)}/snooze`, EVENT_ID_NAMESPACE);
}

/** Returns whether `log` mirrors a taken dose. A log from a plain tap has a version 4 id. */
export function isDoseActionLog(log: Pick<ActionLog, 'id' | 'actionTypeId'>): boolean {
  return log.actionTypeId === 'medication' && isUuid(log.id) && getUuidVersion(log.id) === 5;
}
