import { z } from 'zod';

import {
  addDays,
  countDaysBetween,
  getWeekday,
  localDateSchema,
  localTimeSchema,
  toInstant,
  toLocalDate,
  type LocalDate,
} from '../dates/localDate';

export const SCHEDULE_KINDS = ['daily', 'weekly', 'interval', 'once'] as const;
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

export const scheduleSchema = z
  .object({
    kind: z.enum(SCHEDULE_KINDS),
    times: z.array(localTimeSchema).min(1),
    /** The weekdays of a weekly schedule. 0 is Sunday. */
    days: z.array(z.int().min(0).max(6)).optional(),
    intervalDays: z.int().min(1).optional(),
    /** The first or only day. */
    date: localDateSchema.optional(),
  })
  .refine(({ kind, days }) => kind !== 'weekly' || Boolean(days?.length), {
    error: 'A weekly schedule requires days',
  })
  .refine(({ kind, intervalDays }) => kind !== 'interval' || intervalDays !== undefined, {
    error: 'An interval schedule requires intervalDays',
  })
  .refine(({ kind, date }) => kind === 'daily' || kind === 'weekly' || date !== undefined, {
    error: 'An interval or once schedule requires date',
  });
export type Schedule = z.infer<typeof scheduleSchema>;

/** Returns the first day of `schedule` on or after `fromDate`. */
export function findNextDate(schedule: Schedule, fromDate: LocalDate): LocalDate | undefined {
  const { days = [], intervalDays = 1, date: firstDate = fromDate } = schedule;
  const startDate = firstDate > fromDate ? firstDate : fromDate;

  switch (schedule.kind) {
    case 'daily':
      return startDate;
    case 'weekly': {
      if (days.length === 0) return undefined;
      const weekday = getWeekday(startDate);
      return addDays(startDate, Math.min(...days.map((day) => (day - weekday + 7) % 7)));
    }
    case 'interval': {
      const intervalCount = Math.ceil(countDaysBetween(firstDate, startDate) / intervalDays);
      return addDays(firstDate, intervalCount * intervalDays);
    }
    case 'once':
      return firstDate >= fromDate ? firstDate : undefined;
  }
}

/** Returns one instant per scheduled slot in the device's time zone, ascending. `rangeEnd` is exclusive. */
export function listDueTimes(
  schedule: Schedule,
  { rangeStart, rangeEnd }: { rangeStart: Date; rangeEnd: Date },
): Date[] {
  const times = [...new Set(schedule.times)];
  const endDate = toLocalDate(rangeEnd);
  const dueTimes: Date[] = [];

  // A daylight-saving gap can move a slot of the previous day past midnight.
  let date = findNextDate(schedule, addDays(toLocalDate(rangeStart), -1));
  while (date !== undefined && date <= endDate) {
    for (const time of times) dueTimes.push(toInstant(date, time));
    date = findNextDate(schedule, addDays(date, 1));
  }

  return dueTimes
    .filter((dueAt) => dueAt >= rangeStart && dueAt < rangeEnd)
    .sort((first, second) => first.getTime() - second.getTime());
}
