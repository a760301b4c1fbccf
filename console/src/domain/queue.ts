import type { QueuePage, QueueThread, ThreadStatus } from '@sorrel/api-client';

import { isLongWait } from './timeText';

/** The server stops counting here. */
const MAX_QUEUE_COUNT = 1_000;

export const STATUS_LABELS: Record<ThreadStatus, string> = {
  open: 'Open',
  answered: 'Answered',
  closed: 'Closed',
};

export const STATUSES: ThreadStatus[] = ['open', 'answered', 'closed'];

export function formatQueueCount(count: number): string {
  return count >= MAX_QUEUE_COUNT ? `${MAX_QUEUE_COUNT - 1}+` : String(count);
}

/** A thread that moves between two page requests is in both pages. */
export function listUniqueThreads(pages: QueuePage[]): QueueThread[] {
  const threads = pages.flatMap((page) => page.threads);
  return [...new Map(threads.map((thread) => [thread.id, thread])).values()];
}

function isUrgentOrOverdue({ isUrgent, waitingSince }: QueueThread, now: Date): boolean {
  return isUrgent || (waitingSince !== null && isLongWait(waitingSince, now));
}

/**
 * Returns the first thread that is unassigned or assigned to `clinicianId`. Without one, it returns
 * a colleague's thread that is urgent or overdue, because that colleague may be absent.
 */
export function findNextThread(
  openThreads: QueueThread[],
  clinicianId: string,
  excludedThreadIds: string[],
  now: Date,
): QueueThread | undefined {
  const candidates = openThreads.filter(({ id }) => !excludedThreadIds.includes(id));
  return (
    candidates.find(({ assigneeId }) => assigneeId === null || assigneeId === clinicianId) ??
    candidates.find((thread) => isUrgentOrOverdue(thread, now))
  );
}
