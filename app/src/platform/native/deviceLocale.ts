import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../deviceLocale';

export function getNativeLocale(): DeviceLocale {
  const [{ languageTag, measurementSystem }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: uses24hourClock ?? true,
    usesImperialUnits: measurementSystem === 'us',
  };
}
