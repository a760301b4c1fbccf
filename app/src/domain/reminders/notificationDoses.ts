import { millisecondsInMinute } from 'date-fns/constants';

import {
  addDays,
  toInstant,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '../dates/localDate';

import type { Dose } from './dose';
import { findDose } from './doseQueries';
import type { DeliveredNotification } from './notificationRequest';
import type { ReminderRecords } from './reminderRecords';

/** A system can deliver a time that daylight saving skips as soon as the gap ends. */
const EARLY_DELIVERY_TOLERANCE_MINUTES = 60;

/** Returns the date of the occurrence of `time` that a repeating request was delivered for. */
function getDeliveryDate(time: LocalTime, deliveredAt: Date): LocalDate {
  const latestDueAt = new Date(
    deliveredAt.getTime() + EARLY_DELIVERY_TOLERANCE_MINUTES * millisecondsInMinute,
  );
  const date = toLocalDate(latestDueAt);
  return toInstant(date, time) <= latestDueAt ? date : addDays(date, -1);
}

/** Returns the doses that a notification covers and that still exist, with their present status. */
export function listNotificationDoses(
  records: ReminderRecords,
  { request, deliveredAt }: DeliveredNotification,
  now: Date,
): Dose[] {
  return request.slots.flatMap((slot) => {
    const localDate = slot.localDate ?? getDeliveryDate(slot.time, deliveredAt);
    return findDose(records, { ...slot, localDate }, now) ?? [];
  });
}
