import { getYear, type LocalDate } from '@/domain/dates/localDate';
import { roundToDecimals } from '@/domain/numbers/precision';
import { EMPTY_PROFILE, type ProfileFields } from '@/domain/profile/profile';

import type { SampleDay } from './timeline';

const CURRENT_AGE_YEARS = 54;
export const HEIGHT_CM = 175;

export function createProfile(today: LocalDate): ProfileFields {
  return {
    ...EMPTY_PROFILE,
    birthYear: getYear(today) - CURRENT_AGE_YEARS,
    sex: 'male',
    heightCm: HEIGHT_CM,
  };
}

export function getAgeYears(localDate: LocalDate, today: LocalDate): number {
  return CURRENT_AGE_YEARS - (getYear(today) - getYear(localDate));
}

/** Returns the weight without daily noise: a steady loss with a plateau every few months. */
export function getTrendWeightKg({ riskLevel, dayOffset }: SampleDay): number {
  return roundToDecimals(84.2 + 10 * riskLevel + 0.6 * Math.sin(dayOffset / 22), 1);
}
