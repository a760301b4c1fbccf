import { isSendable, toMessageBody } from './message';

test.each([
  ['4,000 letters', true, 'a'.repeat(4000)],
  ['4,000 emoji', true, '🙂'.repeat(4000)],
  ['4,001 letters', false, 'a'.repeat(4001)],
  ['white space', false, ' \n '],
  ['white space and format characters', false, '\u200b \u2060\u00ad'],
  ['a control character', false, '\u0085'],
  ['an emoji with a joiner', true, '👩\u200d🔬'],
])('isSendable of %s is %s', (_, expected, draft) => {
  expect(isSendable(draft)).toBe(expected);
});

test('toMessageBody removes NUL and lone surrogates', () => {
  expect(toMessageBody(' a\0b\ud83d 🙂 ')).toBe('ab 🙂');
});
