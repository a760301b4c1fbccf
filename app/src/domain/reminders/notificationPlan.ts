import { millisecondsInMinute } from 'date-fns/constants';

import { toInstant, type LocalTime } from '../dates/localDate';

import { createDatedRequest, listDatedAlerts, mergeAlerts, type DatedAlert } from './datedAlerts';
import { createUpcomingDoseReader, listNextDoses } from './doseQueries';
import { createExpiryNotice } from './notificationContent';
import type { NotificationRequest } from './notificationRequest';
import { createRefillRequest, listRefillAlerts } from './refillAlerts';
import { groupVersions, hasDayBeforeAlert, type Reminder } from './reminder';
import type { SupplyRecords } from './reminderRecords';
import { planRepeatingRequests, type PlanContext } from './repeatingRequests';

/** iOS keeps 64 pending requests and evicts the rest silently. Four stay free for other uses. */
const REQUEST_BUDGET = 60;
/** Reserved for one-off dates, so that frequent doses do not displace a distant appointment. */
const MAX_RESERVED_ONE_OFF_ALERTS = 8;
/** Reserved for the earliest refill warnings. */
const MAX_REFILL_ALERTS = 4;
/** Exceeds REQUEST_BUDGET, so a schedule that does not fit always has an omitted alert. */
const DATED_DATE_COUNT = REQUEST_BUDGET + 5;
/** Yesterday and today, which can hold a snooze or a dose retained from an earlier version. */
const REPEATING_DATE_COUNT = 2;
/** The expiry notice uses the first of these lead times that is still ahead. */
const EXPIRY_NOTICE_LEAD_MINUTES = [24 * 60, 60, 0];

export interface NotificationPlan {
  requests: NotificationRequest[];
  /** The plan is complete until this instant, or indefinitely if null. A notice precedes it. */
  expiresAt: Date | null;
}

function listRepeatingTimes(reminder: Reminder, requests: NotificationRequest[]): LocalTime[] {
  return requests
    .flatMap(({ slots }) => slots)
    .filter(({ reminderId }) => reminderId === reminder.id)
    .map(({ time }) => time);
}

function listReminderAlerts(
  reminder: Reminder,
  repeatingTimes: LocalTime[],
  { readDoses, now }: PlanContext,
): DatedAlert[] {
  const { details } = reminder.current;
  const isCovered =
    !hasDayBeforeAlert(details) &&
    details.schedule.times.every((time) => repeatingTimes.includes(time));
  const dateCount = isCovered ? REPEATING_DATE_COUNT : DATED_DATE_COUNT;
  const doses = listNextDoses(reminder, { readDoses, dateCount, now });
  return listDatedAlerts(doses, { repeatingTimes, now });
}

/** Returns the start of a course's last day, by which its repeating triggers must be replaced. */
function findCourseEnd({ current }: Reminder, repeatingTimes: LocalTime[]): Date | undefined {
  const { endDate } = current.details;
  const [firstTime] = [...repeatingTimes].sort();
  return endDate !== null && firstTime !== undefined ? toInstant(endDate, firstTime) : undefined;
}

function selectAlerts(alerts: DatedAlert[], capacity: number): Set<DatedAlert> {
  const reservedAlerts = alerts
    .filter(({ doses }) => doses.some(({ version }) => version.details.schedule.kind === 'once'))
    .slice(0, MAX_RESERVED_ONE_OFF_ALERTS);
  return new Set([...new Set([...reservedAlerts, ...alerts])].slice(0, capacity));
}

function getExpiryNoticeTime(expiresAt: Date, now: Date): Date {
  const noticeTimes = EXPIRY_NOTICE_LEAD_MINUTES.map(
    (minutes) => new Date(expiresAt.getTime() - minutes * millisecondsInMinute),
  );
  return noticeTimes.find((time) => time > now) ?? expiresAt;
}

/** Returns every request that should be pending at `now`. */
export function planNotifications(
  records: SupplyRecords,
  { now, showsNames }: { now: Date; showsNames: boolean },
): NotificationPlan {
  const context = { now, showsNames, readDoses: createUpcomingDoseReader(records, now) };
  const reminders = groupVersions(records.reminderVersions.listAll()).filter(
    ({ current }) => current.state === 'active',
  );
  const repeatingRequests = planRepeatingRequests(reminders, context);

  const reminderAlerts: DatedAlert[] = [];
  const deadlines: Date[] = [];
  for (const reminder of reminders) {
    const repeatingTimes = listRepeatingTimes(reminder, repeatingRequests);
    reminderAlerts.push(...listReminderAlerts(reminder, repeatingTimes, context));
    const courseEnd = findCourseEnd(reminder, repeatingTimes);
    if (courseEnd) deadlines.push(courseEnd);
  }

  const refillAlerts = listRefillAlerts(records, now);
  const refillRequests = refillAlerts
    .slice(0, MAX_REFILL_ALERTS)
    .map((alert) => createRefillRequest(alert, showsNames));
  const firstOmittedRefillAlert = refillAlerts[MAX_REFILL_ALERTS];
  if (firstOmittedRefillAlert) deadlines.push(firstOmittedRefillAlert.at);

  const alerts = mergeAlerts(reminderAlerts);
  const expiryNoticeCount = 1;
  const capacity =
    REQUEST_BUDGET - repeatingRequests.length - refillRequests.length - expiryNoticeCount;
  const selectedAlerts = selectAlerts(alerts, capacity);
  const firstOmittedAlert = alerts.find((alert) => !selectedAlerts.has(alert));
  if (firstOmittedAlert) deadlines.push(firstOmittedAlert.at);
  const [expiresAt = null] = deadlines.sort((first, second) => first.getTime() - second.getTime());

  return {
    expiresAt,
    requests: [
      ...repeatingRequests,
      ...[...selectedAlerts].map((alert) => createDatedRequest(alert, showsNames)),
      ...refillRequests,
      ...(expiresAt ? [createExpiryNotice(getExpiryNoticeTime(expiresAt, now))] : []),
    ],
  };
}
