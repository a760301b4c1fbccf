import { z } from 'zod';

import { timestampSchema } from '../records/record';

/** The delay before each retry. A message is failed when the last retry has failed. */
const RETRY_DELAYS_MILLISECONDS = [1000, 3000, 9000];

/** A message that the server has not acknowledged. */
export const outboxMessageSchema = z.object({
  clientMessageId: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
  /** Counts only attempts made while connected. */
  failedAttemptCount: z.int().nonnegative(),
});
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

export function isPending({ failedAttemptCount }: OutboxMessage): boolean {
  return failedAttemptCount <= RETRY_DELAYS_MILLISECONDS.length;
}

/** Returns 0 when no retry remains. */
export function getRetryDelayMilliseconds(failedAttemptCount: number): number {
  return RETRY_DELAYS_MILLISECONDS[failedAttemptCount - 1] ?? 0;
}

export function setFailedAttemptCount(
  outbox: readonly OutboxMessage[],
  clientMessageId: string,
  failedAttemptCount: number,
): OutboxMessage[] {
  return outbox.map((message) =>
    message.clientMessageId === clientMessageId ? { ...message, failedAttemptCount } : message,
  );
}
