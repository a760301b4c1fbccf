import type { QueuePage, QueueThread, ThreadStatus } from '@sorrel/api-client';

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

/** Returns the first thread that is neither excluded nor assigned to another clinician. */
export function findNextThread(
  openThreads: QueueThread[],
  clinicianId: string,
  excludedThreadIds: string[],
): QueueThread | undefined {
  return openThreads.find(
    ({ id, assigneeId }) =>
      !excludedThreadIds.includes(id) && (assigneeId === null || assigneeId === clinicianId),
  );
}
