import { isSendable, toMessageBody } from '@sorrel/api-client';
import { expect, test } from 'vitest';

test.each([
  { name: 'whitespace', draft: ' \n', expected: false },
  { name: 'whitespace and format characters', draft: '\u200b \u2060\u00ad', expected: false },
  { name: 'a control character', draft: '\u0085', expected: false },
  { name: 'an emoji with a joiner', draft: '👩\u200d🔬', expected: true },
  { name: '4,000 letters', draft: 'a'.repeat(4_000), expected: true },
  { name: '4,001 letters', draft: 'a'.repeat(4_001), expected: false },
  { name: '4,000 emoji', draft: '🙂'.repeat(4_000), expected: true },
])('isSendable returns $expected for $name', ({ draft, expected }) => {
  expect(isSendable(draft)).toBe(expected);
});

test('toMessageBody removes NUL and lone surrogates but keeps pairs', () => {
  expect(toMessageBody(' a\0b\ud800c🙂 ')).toBe('abc🙂');
});
