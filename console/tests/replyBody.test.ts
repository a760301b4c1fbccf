import { expect, test } from 'vitest';

import { isReplySendable, normalizeReplyBody } from '../src/domain/replyBody';

test.each([
  { name: 'whitespace', draft: ' \n', expected: false },
  { name: 'whitespace and format characters', draft: '\u200b \u2060\u00ad', expected: false },
  { name: 'a control character', draft: '\u0085', expected: false },
  { name: 'an emoji with a joiner', draft: '👩\u200d🔬', expected: true },
  { name: '4,000 letters', draft: 'a'.repeat(4_000), expected: true },
  { name: '4,001 letters', draft: 'a'.repeat(4_001), expected: false },
  { name: '4,000 emoji', draft: '🙂'.repeat(4_000), expected: true },
])('isReplySendable returns $expected for $name', ({ draft, expected }) => {
  expect(isReplySendable(draft)).toBe(expected);
});

test('normalizeReplyBody removes NUL and lone surrogates but keeps pairs', () => {
  expect(normalizeReplyBody(' a\0b\ud800c🙂 ')).toBe('abc🙂');
});
