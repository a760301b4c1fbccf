import { z } from 'zod';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 30;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
export const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
});

/** Returns the code's digits from typed or pasted text, such as "123 456" or a whole sentence. */
export function extractCode(text: string): string {
  const wholeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (wholeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
