import { z } from 'zod';

export const MIN_PASSPHRASE_LENGTH = 12;
const MIN_DISTINCT_CHARACTER_COUNT = 5;

/**
 * Makes one passphrase yield one key on every keyboard, which may compose accents differently,
 * substitute typographic quotes and dashes, or insert a space. It is part of the archive format.
 */
export function normalizePassphrase(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/—/g, '--')
    .replace(/\s+/g, ' ')
    .trim();
}

const normalizedTextSchema = z.string().overwrite(normalizePassphrase);

export const newPassphraseFormSchema = z
  .object({
    passphrase: normalizedTextSchema
      .min(MIN_PASSPHRASE_LENGTH, `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`)
      .refine(
        (text) => new Set(text).size >= MIN_DISTINCT_CHARACTER_COUNT,
        'That’s too easy to guess. Try a few unrelated words.',
      ),
    confirmation: normalizedTextSchema,
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    error: 'The two don’t match. Check both and try again.',
  });

export const passphraseFormSchema = z.object({
  passphrase: normalizedTextSchema.min(1, 'Enter your passphrase.'),
});
