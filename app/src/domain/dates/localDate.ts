import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

/** A wall-clock time as HH:mm. */
export const localTimeSchema = z.iso.time({ precision: -1 });
export type LocalTime = z.infer<typeof localTimeSchema>;

/** A calendar month as YYYY-MM. */
export type LocalMonth = string;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return `${instant.getFullYear()}-${padToTwoDigits(instant.getMonth() + 1)}-${padToTwoDigits(instant.getDate())}`;
}

/** Returns the time of `instant` in the device's time zone. */
export function toLocalTime(instant: Date): LocalTime {
  return `${padToTwoDigits(instant.getHours())}:${padToTwoDigits(instant.getMinutes())}`;
}

/**
 * Returns the instant of `date` and `time` in the device's time zone. A time that daylight saving
 * skips moves forward by the gap, and a repeated time resolves to its first occurrence.
 */
export function toInstant(date: LocalDate, time: LocalTime): Date {
  return new Date(`${date}T${time}:00`);
}

// Date-only strings parse as UTC, so the arithmetic below is independent of the time zone.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns 0 for Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export function getMonthRange(month: LocalMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns the months that `range` overlaps, oldest first. */
export function listRangeMonths({ startDate, endDate }: DateRange): LocalMonth[] {
  const months: LocalMonth[] = [];
  const endMonth = getMonth(endDate);
  for (let month = getMonth(startDate); month <= endMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

/** Returns the range of `dayCount` days that ends on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function isInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}
