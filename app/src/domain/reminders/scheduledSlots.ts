import { addDays, type LocalDate, type LocalTime } from '../dates/localDate';

import type { Reminder, ReminderVersion } from './reminder';
import { findNextDate } from './schedule';

export interface ScheduledSlot {
  time: LocalTime;
  version: ReminderVersion;
}

type VersionSchedule = Pick<ReminderVersion, 'state' | 'details'>;

function findNextActiveDate(
  { state, details }: VersionSchedule,
  fromDate: LocalDate,
): LocalDate | undefined {
  if (state !== 'active') return undefined;
  const date = findNextDate(details.schedule, fromDate);
  const hasEnded = date !== undefined && details.endDate !== null && date > details.endDate;
  return hasEnded ? undefined : date;
}

/** Returns the times that the schedule of `version` has on `date`, ignoring its effective date. */
export function listScheduledTimes(version: VersionSchedule, date: LocalDate): LocalTime[] {
  return findNextActiveDate(version, date) === date ? version.details.schedule.times : [];
}

/** Returns the slots of `reminder` on `date`, each with the version that governs it. */
export function listSlots({ versions }: Reminder, date: LocalDate): ScheduledSlot[] {
  const baseIndex = versions.findLastIndex(({ effectiveDate }) => effectiveDate < date);
  const baseVersion = versions[baseIndex];
  let slots: ScheduledSlot[] = baseVersion
    ? listScheduledTimes(baseVersion, date).map((time) => ({ time, version: baseVersion }))
    : [];

  // Includes removed slots, because a resumption can retain a slot that its pause removed.
  const latestSlotsByTime = new Map<LocalTime, ScheduledSlot>();
  for (const version of versions.slice(baseIndex + 1)) {
    if (version.effectiveDate !== date) continue;
    for (const slot of slots) latestSlotsByTime.set(slot.time, slot);
    slots = [
      ...[...latestSlotsByTime.values()].filter(({ time }) => version.retainedTimes.includes(time)),
      ...version.firstDayTimes.map((time) => ({ time, version })),
    ];
  }
  return slots;
}

/** Returns the first date on or after `fromDate` on which `reminder` has a slot. */
export function findNextSlotDate(reminder: Reminder, fromDate: LocalDate): LocalDate | undefined {
  let date = fromDate;
  for (; date <= reminder.current.effectiveDate; date = addDays(date, 1)) {
    if (listSlots(reminder, date).length > 0) return date;
  }
  return findNextActiveDate(reminder.current, date);
}

function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function findNearestTime(time: LocalTime, candidates: LocalTime[]): LocalTime | undefined {
  function getDistance(candidate: LocalTime): number {
    return Math.abs(toMinuteOfDay(candidate) - toMinuteOfDay(time));
  }

  return [...candidates].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/**
 * Returns the time that an edit moved `slot` to: the nearest of `candidates` that the slot's own
 * version did not already have.
 */
export function findMovedTime(slot: ScheduledSlot, candidates: LocalTime[]): LocalTime | undefined {
  const ownTimes = slot.version.details.schedule.times;
  const newTimes = candidates.filter((time) => !ownTimes.includes(time));
  return findNearestTime(slot.time, newTimes);
}
