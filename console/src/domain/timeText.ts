import { differenceInCalendarDays, differenceInMinutes, minutesToHours } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export function formatWaitingTime(waitingSince: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, waitingSince);
  if (minuteCount < 1) {
    return '<1 min';
  }
  if (minuteCount < minutesInHour) {
    return `${minuteCount} min`;
  }
  if (minuteCount < minutesInDay) {
    return `${minutesToHours(minuteCount)} h`;
  }
  const dayCount = Math.floor(minuteCount / minutesInDay);
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

export function isLongWait(waitingSince: string, now: Date): boolean {
  return differenceInMinutes(now, waitingSince) >= minutesInDay;
}

export function formatTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

export function formatDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  return ['Today', 'Yesterday'][dayCount] ?? DATE_FORMAT.format(new Date(timestamp));
}

export function formatTimeOrDay(timestamp: string, now: Date): string {
  const isToday = differenceInCalendarDays(now, timestamp) === 0;
  return isToday ? formatTime(timestamp) : formatDay(timestamp, now);
}
