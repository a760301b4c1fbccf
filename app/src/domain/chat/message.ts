import type { Message, Thread } from '@sorrel/api-client';
import { z } from 'zod';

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
