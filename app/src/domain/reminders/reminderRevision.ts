import { toInstant, toLocalDate, type LocalTime } from '../dates/localDate';
import { getNextUpdatedAt, type Draft } from '../records/record';

import { isDoseRecorded, isMedicationDose, type Dose } from './dose';
import { listDosesOnDate } from './doseQueries';
import type { ReminderVersion } from './reminder';
import { findReminder } from './reminderQueries';
import type { ReminderRecords } from './reminderRecords';
import { findMovedTime, findNearestTime, listScheduledTimes } from './scheduledSlots';

export type ReminderChange = Pick<ReminderVersion, 'reminderId' | 'state' | 'details'>;

function isMissedMedication(dose: Dose): boolean {
  return dose.status === 'missed' && isMedicationDose(dose);
}

/**
 * Returns whether an edit must leave `dose` as it is. A missed dose of a repeating medicine may
 * have been taken without a record, so it is not offered again. Any other missed item can move.
 */
function isDoseFinal(dose: Dose): boolean {
  const isRepeating = dose.version.details.schedule.kind !== 'once';
  return isDoseRecorded(dose) || (isMissedMedication(dose) && isRepeating);
}

/** Divides today between earlier versions and the new one, so that a moved dose occurs exactly once. */
function planFirstDay(
  todayDoses: Dose[],
  { previousTimes, newTimes }: { previousTimes: LocalTime[]; newTimes: LocalTime[] },
  now: Date,
): Pick<ReminderVersion, 'retainedTimes' | 'firstDayTimes'> {
  function isFuture(time: LocalTime): boolean {
    return toInstant(toLocalDate(now), time) > now;
  }

  // A day that began before the reminder's creation or resumption has times that were never doses.
  const isPartialDay = todayDoses.length < previousTimes.length;

  function findTargetTime(dose: Dose, candidates: LocalTime[]): LocalTime | undefined {
    if (!isMedicationDose(dose)) return undefined;
    return isPartialDay ? findMovedTime(dose, candidates) : findNearestTime(dose.time, candidates);
  }

  const retainedTimes: LocalTime[] = [];
  const firstDayTimes: LocalTime[] = [];
  let addedTimes = newTimes.filter((time) => !todayDoses.some((dose) => dose.time === time));
  const finalDoses = todayDoses.filter(isDoseFinal);
  const openDoses = todayDoses.filter((dose) => !isDoseFinal(dose));

  for (const dose of [...finalDoses, ...openDoses]) {
    const isFinal = finalDoses.includes(dose);
    if (newTimes.includes(dose.time)) {
      (isFinal ? retainedTimes : firstDayTimes).push(dose.time);
      continue;
    }
    const movedTime = findTargetTime(dose, addedTimes);
    addedTimes = addedTimes.filter((time) => time !== movedTime);
    if (!isFinal && movedTime !== undefined && isFuture(movedTime)) {
      firstDayTimes.push(movedTime);
    } else if (isFinal || movedTime !== undefined || isMissedMedication(dose)) {
      retainedTimes.push(dose.time);
    }
  }

  const remainingCount = Math.max(0, newTimes.length - retainedTimes.length - firstDayTimes.length);
  firstDayTimes.push(...addedTimes.filter(isFuture).slice(0, remainingCount));
  return { retainedTimes, firstDayTimes: firstDayTimes.sort() };
}

/** Returns the version that creates, edits, pauses, resumes or deletes a reminder from `now` on. */
export function createReminderVersion(
  records: ReminderRecords,
  change: ReminderChange,
  now: Date,
): Draft<ReminderVersion> {
  const today = toLocalDate(now);
  const previousVersion = findReminder(records, change.reminderId)?.current;
  const todayDoses = listDosesOnDate(records, today, now).filter(
    ({ reminderId }) => reminderId === change.reminderId,
  );
  const previousTimes = previousVersion?.details.schedule.times ?? [];
  const newTimes = listScheduledTimes(change, today);
  return {
    ...change,
    ...planFirstDay(todayDoses, { previousTimes, newTimes }, now),
    createdAt: getNextUpdatedAt(now, previousVersion?.createdAt),
    effectiveDate: today,
  };
}

/** Returns whether `version` leaves a time that is still ahead today to start on a later day. */
export function isChangeDeferred(version: ReminderVersion, now: Date): boolean {
  const { effectiveDate, retainedTimes, firstDayTimes } = version;
  const todayTimes = [...retainedTimes, ...firstDayTimes];
  const newTimes = listScheduledTimes(version, effectiveDate);

  function isFuture(time: LocalTime): boolean {
    return toInstant(effectiveDate, time) > now;
  }

  return (
    newTimes.some((time) => isFuture(time) && !todayTimes.includes(time)) ||
    retainedTimes.some((time) => isFuture(time) && !newTimes.includes(time))
  );
}
