import type { Message, Thread } from '@sorrel/api-client';
import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 4000;

/** The server refuses a body of only whitespace, control (Cc) and format (Cf) characters. */
const BLANK_PATTERN = /^[\s\p{Cc}\p{Cf}]*$/u;

export const messageSchema: z.ZodType<Message> = z.object({
  id: z.string(),
  clientMessageId: z.string(),
  threadId: z.string(),
  sequence: z.int().positive(),
  senderRole: z.enum(['user', 'clinician']),
  senderName: z.string(),
  body: z.string(),
  sentAt: z.string(),
});

export const threadSchema: z.ZodType<Thread> = z.object({
  id: z.string(),
  status: z.enum(['open', 'answered', 'closed']),
  isPriority: z.boolean(),
  lastMessageId: z.string(),
  lastSequence: z.int(),
  version: z.int(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

function isStorableCharacter(character: string): boolean {
  const isLoneSurrogate = character.length === 1 && character >= '\ud800' && character <= '\udfff';
  return character !== '\0' && !isLoneSurrogate;
}

/** Trims `draft` and removes NUL and lone surrogates, which the server refuses. */
export function toMessageBody(draft: string): string {
  return Array.from(draft).filter(isStorableCharacter).join('').trim();
}

/** Counts code points, as the server does. Negative when `draft` is over the limit. */
export function countRemainingCharacters(draft: string): number {
  return MAX_MESSAGE_LENGTH - Array.from(toMessageBody(draft)).length;
}

export function isSendable(draft: string): boolean {
  return !BLANK_PATTERN.test(toMessageBody(draft)) && countRemainingCharacters(draft) >= 0;
}

export function isReply({ senderRole }: Message): boolean {
  return senderRole === 'clinician';
}

/** Thread updates can arrive out of order, also across a closed thread and its successor. */
export function isNewerThread(candidate: Thread, current: Thread | null): boolean {
  if (current === null) return true;
  return candidate.id === current.id
    ? candidate.version > current.version
    : candidate.lastSequence > current.lastSequence;
}
