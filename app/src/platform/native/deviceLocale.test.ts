import { getNativeLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: () => [{ languageTag: 'en-US', measurementSystem: 'us' }],
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: false }],
}));

test('getNativeLocale maps a US device, with Sunday as weekday 0', () => {
  expect(getNativeLocale()).toEqual({
    languageTag: 'en-US',
    firstWeekday: 0,
    uses24HourClock: false,
    usesImperialUnits: true,
  });
});
