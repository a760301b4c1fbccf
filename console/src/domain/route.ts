import type { ThreadStatus } from '@sorrel/api-client';

import { STATUSES } from './queue';

export interface Route {
  status: ThreadStatus;
  threadId: string | null;
}

export function parseRoute(hash: string): Route {
  const [, statusSegment, threadId] = hash.split('/');
  const status = STATUSES.find((candidate) => candidate === statusSegment) ?? 'open';
  return { status, threadId: threadId || null };
}

export function formatRoute({ status, threadId }: Route): string {
  return threadId === null ? `#/${status}` : `#/${status}/${threadId}`;
}
