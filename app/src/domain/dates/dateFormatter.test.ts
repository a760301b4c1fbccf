import { createDateFormatter } from './dateFormatter';

const formatter = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true });

test.each([
  ['2027-01-15', /^Today$/],
  ['2027-01-14', /^Yesterday$/],
  ['2027-01-16', /^Tomorrow$/],
  ['2027-01-12', /^Tue,? 12 Jan$/],
  ['2026-12-31', /^31 Dec 2026$/],
])('formatRelativeDay formats %s as %s', (date, expectedPattern) => {
  expect(formatter.formatRelativeDay(date, '2027-01-15')).toMatch(expectedPattern);
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'formatDate keeps the day in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(
      createDateFormatter({ languageTag: 'en-US', uses24HourClock: false }).formatDate(
        '2027-06-10',
      ),
    ).toBe('Jun 10, 2027');
  },
);

test('formatTime follows the 12-hour setting', () => {
  expect(
    createDateFormatter({ languageTag: 'en-US', uses24HourClock: false }).formatTime('18:05'),
  ).toMatch(/^6:05\sPM$/);
});
