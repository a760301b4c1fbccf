export const MAX_MESSAGE_LENGTH = 4000;

/** The server refuses a body of only whitespace, control (Cc) and format (Cf) characters. */
const BLANK_PATTERN = /^[\s\p{Cc}\p{Cf}]*$/u;

function isStorableCharacter(character: string): boolean {
  const isLoneSurrogate = character.length === 1 && character >= '\ud800' && character <= '\udfff';
  return character !== '\0' && !isLoneSurrogate;
}

/** Trims `draft` and removes NUL and lone surrogates, which the server refuses. */
export function toMessageBody(draft: string): string {
  return Array.from(draft).filter(isStorableCharacter).join('').trim();
}

/** Counts the code points of `draft`'s body, as the server does. */
export function getMessageLength(draft: string): number {
  return Array.from(toMessageBody(draft)).length;
}

export function isSendable(draft: string): boolean {
  return !BLANK_PATTERN.test(toMessageBody(draft)) && getMessageLength(draft) <= MAX_MESSAGE_LENGTH;
}
