import {
  addDays,
  getWeekday,
  toInstant,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '@/domain/dates/localDate';
import type { Timestamp } from '@/domain/records/record';

import type { Random } from './random';

const DAYS_PER_YEAR = 365;
const CURRENT_STREAK_DAY_COUNT = 12;
/** Each year has one run of untracked days, which leaves a visible gap in every chart. */
const YEARLY_GAP = { firstDayOffset: 150, lastDayOffset: 163 };
const FRIDAY = 5;

export interface SampleDay {
  localDate: LocalDate;
  /** The number of days before today. */
  dayOffset: number;
  /** Falls from 1 a year ago to 0 today. In earlier years it varies between 0.6 and 1.4. */
  riskLevel: number;
  /** False for a day without any entry. */
  isTracked: boolean;
  drinkCount: number;
}

/** What every record generator reads. */
export interface Timeline {
  /** Oldest first, ending today. */
  days: SampleDay[];
  now: Date;
  random: Random;
}

export interface SampleTime {
  localTime: LocalTime;
  timestamp: Timestamp;
}

function getRiskLevel(dayOffset: number): number {
  const yearOffset = dayOffset / DAYS_PER_YEAR;
  return yearOffset <= 1 ? yearOffset : 1 + 0.4 * Math.sin((yearOffset - 1) * 1.1);
}

function drawIsTracked(dayOffset: number, random: Random): boolean {
  if (dayOffset <= CURRENT_STREAK_DAY_COUNT) return dayOffset < CURRENT_STREAK_DAY_COUNT;
  const offsetInYear = dayOffset % DAYS_PER_YEAR;
  const isInGap =
    offsetInYear >= YEARLY_GAP.firstDayOffset && offsetInYear <= YEARLY_GAP.lastDayOffset;
  return !isInGap && random.drawBoolean(0.97);
}

function drawDrinkCount(localDate: LocalDate, riskLevel: number, random: Random): number {
  const baseProbability = getWeekday(localDate) >= FRIDAY ? 0.7 : 0.1;
  if (!random.drawBoolean(baseProbability + 0.4 * riskLevel)) return 0;
  return random.drawInteger(1, 2) + (random.drawBoolean(0.5 * riskLevel) ? 1 : 0);
}

export function createTimeline(yearCount: number, now: Date, random: Random): Timeline {
  const dayCount = yearCount * DAYS_PER_YEAR;
  const days = Array.from({ length: dayCount }, (_, index): SampleDay => {
    const dayOffset = dayCount - 1 - index;
    const localDate = addDays(toLocalDate(now), -dayOffset);
    const riskLevel = getRiskLevel(dayOffset);
    return {
      localDate,
      dayOffset,
      riskLevel,
      isTracked: drawIsTracked(dayOffset, random),
      drinkCount: drawDrinkCount(localDate, riskLevel, random),
    };
  });
  return { days, now, random };
}

export function listTrackedDays({ days }: Timeline): SampleDay[] {
  return days.filter(({ isTracked }) => isTracked);
}

/** Returns a time in the first half of `hour` on `localDate`, or null if it is after `now`. */
export function drawPastTime(
  { now, random }: Timeline,
  localDate: LocalDate,
  hour: number,
): SampleTime | null {
  const localTime = [hour, random.drawInteger(0, 29)]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  const instant = toInstant(localDate, localTime);
  return instant > now ? null : { localTime, timestamp: instant.toISOString() };
}
