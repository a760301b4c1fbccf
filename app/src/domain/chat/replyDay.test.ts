import { getReplyWeekday } from './replyDay';

test.each([
  ['Monday', '2027-01-11', 2],
  ['Thursday', '2027-01-14', 5],
  ['Friday', '2027-01-15', 1],
  ['Saturday', '2027-01-16', 1],
  ['Sunday', '2027-01-17', 1],
])('a message on %s %s is answered by weekday %i', (_, date, expectedWeekday) => {
  expect(getReplyWeekday(date)).toBe(expectedWeekday);
});
