import type { LocalDate } from '../dates/localDate';

import { compareDoses, isDosePending, isMedicationDose, type Dose } from './dose';
import { createUpcomingDoseReader, listNextDoses } from './doseQueries';
import { groupVersions, type Reminder, type ReminderDetails } from './reminder';
import type { ReminderRecords } from './reminderRecords';

/** Yesterday, today and the two later dates that can hold recorded doses, and one more. */
const NEXT_DOSE_DATE_COUNT = 5;

export interface ReminderSummary {
  id: string;
  details: ReminderDetails;
  /** `ended` is an active reminder with no dose left. */
  state: 'active' | 'paused' | 'ended';
  /** The earliest dose that is due, snoozed or upcoming. */
  nextDose: Dose | null;
}

/** Returns undefined for a deleted reminder. */
export function findReminder(records: ReminderRecords, id: string): Reminder | undefined {
  const versions = records.reminderVersions.listAll().filter(({ reminderId }) => reminderId === id);
  return groupVersions(versions).find(({ current }) => current.state !== 'deleted');
}

function compareByNextDose(first: ReminderSummary, second: ReminderSummary): number {
  if (first.nextDose && second.nextDose) return compareDoses(first.nextDose, second.nextDose);
  return Number(first.nextDose === null) - Number(second.nextDose === null);
}

/** Returns the reminders that are not deleted, soonest first, then the paused and ended ones. */
export function listReminders(records: ReminderRecords, now: Date): ReminderSummary[] {
  const readDoses = createUpcomingDoseReader(records, now);

  function summarizeReminder(reminder: Reminder): ReminderSummary {
    const { details, state } = reminder.current;
    if (state === 'paused') return { id: reminder.id, details, state, nextDose: null };
    const doses = listNextDoses(reminder, { readDoses, dateCount: NEXT_DOSE_DATE_COUNT, now });
    const nextDose = doses.find(isDosePending) ?? null;
    return { id: reminder.id, details, state: nextDose ? 'active' : 'ended', nextDose };
  }

  return groupVersions(records.reminderVersions.listAll())
    .filter(({ current }) => current.state !== 'deleted')
    .map(summarizeReminder)
    .sort(compareByNextDose);
}

/** Returns the earliest medication dose that is due, snoozed or upcoming. */
export function findNextMedicationDose(records: ReminderRecords, now: Date): Dose | undefined {
  return listReminders(records, now)
    .flatMap(({ nextDose }) => nextDose ?? [])
    .find(isMedicationDose);
}

/** Returns the first date on which a medication reminder existed, deleted ones included. */
export function findFirstMedicationDate(records: ReminderRecords): LocalDate | undefined {
  return records.reminderVersions
    .listAll()
    .filter(({ details }) => details.type === 'medication')
    .map(({ effectiveDate }) => effectiveDate)
    .sort()[0];
}

/** Returns the first date on which a reminder of any type existed, deleted ones included. */
export function findFirstReminderDate(records: ReminderRecords): LocalDate | undefined {
  return records.reminderVersions
    .listAll()
    .map(({ effectiveDate }) => effectiveDate)
    .sort()[0];
}
