export interface DeviceLocale {
  /** BCP 47, such as "en-GB". */
  languageTag: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  usesImperialUnits: boolean;
}
