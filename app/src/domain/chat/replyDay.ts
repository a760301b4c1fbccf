import { getWeekday, type LocalDate } from '../dates/localDate';

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

export function isWeekend(date: LocalDate): boolean {
  return [SATURDAY, SUNDAY].includes(getWeekday(date));
}

/** Returns the weekday by which a message written on `date` is answered. 0 is Sunday. */
export function getReplyWeekday(date: LocalDate): number {
  const weekday = getWeekday(date);
  return weekday >= FRIDAY ? MONDAY : weekday + 1;
}
