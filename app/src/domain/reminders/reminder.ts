import { z } from 'zod';

import { localDateSchema, localTimeSchema } from '../dates/localDate';
import { compareIsoStrings, recordSchema, timestampSchema } from '../records/record';

import { scheduleSchema, type ScheduleKind } from './schedule';

export const REMINDER_TYPES = ['medication', 'appointment', 'lab', 'vaccine'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** What the user enters for a reminder. */
const reminderDetailsSchema = z.object({
  type: z.enum(REMINDER_TYPES),
  title: z.string().min(1),
  dose: z.string().nullable(),
  schedule: scheduleSchema,
  /** The last day, inclusive. */
  endDate: localDateSchema.nullable(),
  alertsDayBefore: z.boolean(),
});
export type ReminderDetails = z.infer<typeof reminderDetailsSchema>;

/**
 * A reminder from `effectiveDate` until its next version. Versions are separate, immutable records,
 * so a last-write-wins merge keeps the edits of every device.
 */
export const reminderVersionSchema = recordSchema.extend({
  reminderId: z.string().min(1),
  /** Orders the versions of a reminder. It increases even if the clock goes back. */
  createdAt: timestampSchema,
  state: z.enum(['active', 'paused', 'deleted']),
  details: reminderDetailsSchema,
  effectiveDate: localDateSchema,
  /** The doses of earlier versions that remain on `effectiveDate`. */
  retainedTimes: z.array(localTimeSchema),
  /** The doses of this version on `effectiveDate`. Later days follow `details.schedule`. */
  firstDayTimes: z.array(localTimeSchema),
});
export type ReminderVersion = z.infer<typeof reminderVersionSchema>;
export type ReminderState = ReminderVersion['state'];

export interface Reminder {
  id: string;
  /** The last element of `versions`. */
  current: ReminderVersion;
  /** Oldest first. */
  versions: ReminderVersion[];
}

/** Groups `versions` into reminders, deleted ones included, in the order of their creation. */
export function groupVersions(versions: ReminderVersion[]): Reminder[] {
  const sortedVersions = [...versions].sort(
    (first, second) =>
      compareIsoStrings(first.createdAt, second.createdAt) || (first.id < second.id ? -1 : 1),
  );
  const remindersById = new Map<string, Reminder>();
  for (const version of sortedVersions) {
    const id = version.reminderId;
    const reminderVersions = remindersById.get(id)?.versions ?? [];
    reminderVersions.push(version);
    remindersById.set(id, { id, current: version, versions: reminderVersions });
  }
  return [...remindersById.values()];
}

/** A daily schedule already alerts on the day before each occurrence. */
export function canAlertDayBefore(type: ReminderType, kind: ScheduleKind): boolean {
  return (type === 'appointment' || type === 'lab') && kind !== 'daily';
}

export function hasDayBeforeAlert({ type, schedule, alertsDayBefore }: ReminderDetails): boolean {
  return alertsDayBefore && canAlertDayBefore(type, schedule.kind);
}

/** Returns the title and dose, such as "Metformin 500 mg". */
export function formatReminderName({ title, dose }: ReminderDetails): string {
  return dose === null ? title : `${title} ${dose}`;
}
