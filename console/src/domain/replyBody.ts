export const MAX_REPLY_LENGTH = 4_000;

/** The server refuses a body of only whitespace, control (Cc) and format (Cf) characters. */
const BLANK_PATTERN = /^[\s\p{Cc}\p{Cf}]*$/u;

/** Trims `draft` and removes what the server refuses: NUL and lone surrogates. */
export function normalizeReplyBody(draft: string): string {
  return draft
    .replaceAll('\0', '')
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}

/** Counts code points, as the server does. */
export function getReplyLength(draft: string): number {
  return Array.from(normalizeReplyBody(draft)).length;
}

export function isReplySendable(draft: string): boolean {
  return (
    !BLANK_PATTERN.test(normalizeReplyBody(draft)) && getReplyLength(draft) <= MAX_REPLY_LENGTH
  );
}
