import { toInstant, toLocalDate, type LocalTime } from '../dates/localDate';
import { getNextUpdatedAt, type Draft } from '../records/record';

import {
  isDosePending,
  isDoseRecorded,
  isMedicationDose,
  isMissedMedication,
  type Dose,
} from './dose';
import { createUpcomingDoseReader, listDosesOnDate } from './doseQueries';
import { groupVersions, type Reminder, type ReminderVersion } from './reminder';
import { findReminder } from './reminderQueries';
import type { ReminderRecords } from './reminderRecords';
import { findMovedTime, findNearestTime, listScheduledTimes } from './scheduledSlots';

export type ReminderChange = Pick<ReminderVersion, 'reminderId' | 'state' | 'details'>;
type FirstDayPlan = Pick<ReminderVersion, 'retainedTimes' | 'firstDayTimes'>;

/**
 * Returns whether an edit must not change `dose`. A missed dose of a repeating medicine may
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
): FirstDayPlan {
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

/**
 * Returns whether applying `change` to the rest of today could total more than either regimen:
 * the final doses already reach the new count, or a retained dose divides the daily amount
 * differently. The amount is free text, so totals cannot be compared.
 */
function isMixedRegimenUnsafe(
  todayDoses: Dose[],
  { change, plan, newCount }: { change: ReminderChange; plan: FirstDayPlan; newCount: number },
): boolean {
  if (newCount === 0 || change.details.type !== 'medication') return false;
  if (todayDoses.filter(isDoseFinal).length >= newCount) return true;
  return todayDoses
    .filter(({ time }) => plan.retainedTimes.includes(time))
    .map(({ version }) => version.details)
    .some(
      ({ dose, schedule }) => dose !== change.details.dose && schedule.times.length !== newCount,
    );
}

/** Returns the doses that a pause made today has removed, and that would still be pending at `now`. */
function listSuspendedDoses(records: ReminderRecords, reminder: Reminder, now: Date): Dose[] {
  const today = toLocalDate(now);
  const pauseIndex = reminder.versions.findLastIndex(({ state }) => state === 'active') + 1;
  if (reminder.versions[pauseIndex]?.effectiveDate !== today) return [];
  const readDoses = createUpcomingDoseReader(records, now);
  return groupVersions(reminder.versions.slice(0, pauseIndex))
    .flatMap((reminderBeforePause) => readDoses(reminderBeforePause, today))
    .filter(isDosePending);
}

function listReminderDoses(records: ReminderRecords, reminderId: string, now: Date): Dose[] {
  return listDosesOnDate(records, toLocalDate(now), now).filter(
    (dose) => dose.reminderId === reminderId,
  );
}

/** Returns the version that creates, edits, pauses, resumes or deletes a reminder from `now` on. */
export function createReminderVersion(
  records: ReminderRecords,
  change: ReminderChange,
  now: Date,
): Draft<ReminderVersion> {
  const today = toLocalDate(now);
  const reminder = findReminder(records, change.reminderId);
  const currentDoses = listReminderDoses(records, change.reminderId, now);
  const suspendedDoses = (reminder ? listSuspendedDoses(records, reminder, now) : []).filter(
    ({ key }) => !currentDoses.some((dose) => dose.key === key),
  );
  const todayDoses = [...currentDoses, ...suspendedDoses];
  const previousTimes = reminder?.current.details.schedule.times ?? [];
  const newTimes = listScheduledTimes(change, today);
  const plan = planFirstDay(todayDoses, { previousTimes, newTimes }, now);
  const startsTomorrow = isMixedRegimenUnsafe(todayDoses, {
    change,
    plan,
    newCount: newTimes.length,
  });
  return {
    ...change,
    retainedTimes: startsTomorrow ? todayDoses.map(({ time }) => time) : plan.retainedTimes,
    firstDayTimes: startsTomorrow ? [] : plan.firstDayTimes,
    createdAt: getNextUpdatedAt(now, reminder?.current.createdAt),
    effectiveDate: today,
  };
}

/** Returns whether the rest of today differs from the schedule of `version`, saved at `now`. */
export function isChangeDeferred(
  records: ReminderRecords,
  version: ReminderVersion,
  now: Date,
): boolean {
  const today = toLocalDate(now);
  const todayDoses = listReminderDoses(records, version.reminderId, now);
  const hasRetainedDose = todayDoses.some(
    (dose) => isDosePending(dose) && dose.version.id !== version.id,
  );
  const hasOmittedTime = listScheduledTimes(version, today).some(
    (time) => toInstant(today, time) > now && !todayDoses.some((dose) => dose.time === time),
  );
  return hasRetainedDose || hasOmittedTime;
}
