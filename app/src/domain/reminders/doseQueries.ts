import {
  addDays,
  listDates,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import type { ActionLog } from '../habits/actionLog';

import type { AdherenceEvent, DoseSlot } from './adherenceEvent';
import { compareDoses, deriveDoses, isDoseMissed, type Dose } from './dose';
import { groupVersions, type Reminder, type ReminderDetails } from './reminder';
import type { ReminderRecords } from './reminderRecords';
import { findNextSlotDate } from './scheduledSlots';

export type DoseReader = (reminder: Reminder, localDate: LocalDate) => Dose[];

function createDoseReader(allEvents: AdherenceEvent[], now: Date): DoseReader {
  const eventsByDay = new Map<string, AdherenceEvent[]>();
  for (const event of allEvents) {
    const dayKey = event.reminderId + event.localDate;
    eventsByDay.set(dayKey, [...(eventsByDay.get(dayKey) ?? []), event]);
  }
  return (reminder, localDate) => {
    const events = eventsByDay.get(reminder.id + localDate) ?? [];
    return deriveDoses(reminder, { localDate, events, now });
  };
}

/** Returns a reader for yesterday and every later date. */
export function createUpcomingDoseReader(records: ReminderRecords, now: Date): DoseReader {
  const today = toLocalDate(now);
  // After travel westward, a recorded dose can be dated up to two days ahead.
  const range = { startDate: addDays(today, -1), endDate: addDays(today, 2) };
  return createDoseReader(records.adherenceEvents.listRange(range), now);
}

function canHaveDoses({ current }: Reminder, startDate: LocalDate): boolean {
  return current.state === 'active' || current.effectiveDate >= startDate;
}

/** Returns the doses of every reminder in `range`, deleted reminders included, earliest first. */
export function listDoses(records: ReminderRecords, range: DateRange, now: Date): Dose[] {
  const reminders = groupVersions(records.reminderVersions.listAll());
  const events = records.adherenceEvents.listRange(range);
  const readDoses = createDoseReader(events, now);
  // An offline device can record doses after another has paused or deleted the reminder.
  const recordedIds = new Set(events.map(({ reminderId }) => reminderId));

  return listDates(range).flatMap((date) =>
    reminders
      .filter((reminder) => canHaveDoses(reminder, date) || recordedIds.has(reminder.id))
      .flatMap((reminder) => readDoses(reminder, date))
      .sort(compareDoses),
  );
}

export function listDosesOnDate(records: ReminderRecords, date: LocalDate, now: Date): Dose[] {
  return listDoses(records, { startDate: date, endDate: date }, now);
}

/** Returns today's doses, preceded by those of yesterday that were due less than 2 hours ago. */
export function listTodayDoses(records: ReminderRecords, now: Date): Dose[] {
  const today = toLocalDate(now);
  return listDoses(records, { startDate: addDays(today, -1), endDate: today }, now).filter(
    ({ localDate, dueAt }) => localDate === today || !isDoseMissed(dueAt, now),
  );
}

export function findDose(records: ReminderRecords, slot: DoseSlot, now: Date): Dose | undefined {
  return listDosesOnDate(records, slot.localDate, now).find(
    ({ reminderId, time }) => reminderId === slot.reminderId && time === slot.time,
  );
}

/** Returns the details of the dose that `log` mirrors, or undefined for a log from a plain tap. */
export function findLoggedDetails(
  records: ReminderRecords,
  { id, localDate }: ActionLog,
): ReminderDetails | undefined {
  const event = records.adherenceEvents
    .listRange({ startDate: localDate, endDate: localDate })
    .find((candidate) => candidate.id === id);
  if (!event) return undefined;
  return records.reminderVersions.listAll().find((version) => version.id === event.versionId)
    ?.details;
}

/** Returns the doses on the next `dateCount` scheduled dates of `reminder`, counted from yesterday. */
export function listNextDoses(
  reminder: Reminder,
  { readDoses, dateCount, now }: { readDoses: DoseReader; dateCount: number; now: Date },
): Dose[] {
  const doses: Dose[] = [];
  let date = findNextSlotDate(reminder, addDays(toLocalDate(now), -1));
  for (let index = 0; date !== undefined && index < dateCount; index += 1) {
    doses.push(...readDoses(reminder, date).sort(compareDoses));
    date = findNextSlotDate(reminder, addDays(date, 1));
  }
  return doses;
}
