import { countDaysBetween, toInstant, toLocalDate, type LocalTime } from '../dates/localDate';

import { isDoseRecorded } from './dose';
import type { DoseReader } from './doseQueries';
import { createDueContent } from './notificationContent';
import type { NotificationRequest, NotificationTrigger } from './notificationRequest';
import type { Reminder } from './reminder';
import { listScheduledTimes } from './scheduledSlots';

const MAX_REPEATING_REQUESTS = 40;
/** A repeating trigger has no end date, so a course changes to dated requests for its last days. */
const COURSE_ENDING_DAYS = 7;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export interface PlanContext {
  now: Date;
  readDoses: DoseReader;
  showsNames: boolean;
}

interface TimeGroup {
  id: string;
  time: LocalTime;
  reminders: Reminder[];
}

/** Returns the times for which a repeating trigger would fire only when the reminder has a dose. */
function listRepeatableTimes(reminder: Reminder, { now, readDoses }: PlanContext): LocalTime[] {
  const today = toLocalDate(now);
  const { current } = reminder;
  const { schedule, endDate } = current.details;
  const repeats = schedule.kind === 'daily' || schedule.kind === 'weekly';
  const hasStarted = current.effectiveDate <= today && (schedule.date ?? today) <= today;
  const isEnding = endDate !== null && countDaysBetween(today, endDate) < COURSE_ENDING_DAYS;
  if (!repeats || !hasStarted || isEnding) return [];

  // An open dose of an earlier version needs a dated request, which names that version's amount.
  const todayDoses = readDoses(reminder, today).filter(
    (dose) => isDoseRecorded(dose) || dose.version.id === current.id,
  );
  const deferredTimes = listScheduledTimes(current, today).filter(
    (time) => toInstant(today, time) > now && !todayDoses.some((dose) => dose.time === time),
  );
  return schedule.times.filter((time) => !deferredTimes.includes(time));
}

function groupByTime(reminders: Reminder[], context: PlanContext): TimeGroup[] {
  const groupsById = new Map<string, TimeGroup>();
  for (const reminder of reminders) {
    const subject = reminder.current.details.type === 'medication' ? 'dose' : 'task';
    for (const time of listRepeatableTimes(reminder, context)) {
      const id = `${subject}-${time}`;
      const group = groupsById.get(id) ?? { id, time, reminders: [] };
      group.reminders.push(reminder);
      groupsById.set(id, group);
    }
  }
  return [...groupsById.values()];
}

function occursOnWeekday({ current }: Reminder, weekday: number): boolean {
  const { kind, days = [] } = current.details.schedule;
  return kind === 'daily' || days.includes(weekday);
}

/** Returns one daily request if every day is the same, otherwise one request per weekday in use. */
function createGroupRequests(group: TimeGroup, showsNames: boolean): NotificationRequest[] {
  const { time } = group;

  function createRequest(
    id: string,
    trigger: NotificationTrigger,
    reminders: Reminder[],
  ): NotificationRequest {
    const items = reminders.map(({ current }) => current.details);
    const slots = reminders.map((reminder) => ({ reminderId: reminder.id, localDate: null, time }));
    return { id, trigger, slots, ...createDueContent(items, showsNames) };
  }

  const isDaily = group.reminders.every((reminder) =>
    WEEKDAYS.every((weekday) => occursOnWeekday(reminder, weekday)),
  );
  if (isDaily)
    return [createRequest(`${group.id}-daily`, { kind: 'daily', time }, group.reminders)];

  return WEEKDAYS.flatMap((weekday) => {
    const reminders = group.reminders.filter((reminder) => occursOnWeekday(reminder, weekday));
    if (reminders.length === 0) return [];
    const trigger: NotificationTrigger = { kind: 'weekly', weekday, time };
    return createRequest(`${group.id}-weekly-${weekday}`, trigger, reminders);
  });
}

/** A time of a reminder is covered on all of its days or on none. The rest need dated requests. */
export function planRepeatingRequests(
  reminders: Reminder[],
  context: PlanContext,
): NotificationRequest[] {
  const requestGroups = groupByTime(reminders, context)
    .map((group) => createGroupRequests(group, context.showsNames))
    .sort((first, second) => first.length - second.length);

  const requests: NotificationRequest[] = [];
  for (const group of requestGroups) {
    if (requests.length + group.length <= MAX_REPEATING_REQUESTS) requests.push(...group);
  }
  return requests;
}
