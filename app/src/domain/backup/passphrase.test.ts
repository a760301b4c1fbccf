import { newPassphraseFormSchema, normalizePassphrase } from './passphrase';

test.each([
  ['green river teapot', 'green river teapot ', true],
  ['green river teapot', 'Green river teapot', false],
  ['green river', 'green river', false],
  ['green       ', 'green       ', false],
  ['121212121212', '121212121212', false],
])(
  'passphrase "%s" with confirmation "%s" is accepted: %s',
  (passphrase, confirmation, expected) => {
    expect(newPassphraseFormSchema.safeParse({ passphrase, confirmation }).success).toBe(expected);
  },
);

test.each([
  ['green  river teapot', 'green river teapot'],
  ['green river\nteapot', 'green river teapot'],
  ['green—river', 'green--river'],
  ['„green“ «river»', '"green" "river"'],
])('normalizePassphrase(%j) returns %j', (text, expected) => {
  expect(normalizePassphrase(text)).toBe(expected);
});
