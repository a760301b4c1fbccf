export const MAX_REPLY_LENGTH = 4_000;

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
  const length = getReplyLength(draft);
  return length > 0 && length <= MAX_REPLY_LENGTH;
}
