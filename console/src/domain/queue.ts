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

/** Replaces an older version of `thread` in `page`, or removes it if its status has changed. */
export function mergeQueueThread(page: QueuePage, thread: QueueThread): QueuePage {
  const threads = page.threads.flatMap((cached) => {
    if (cached.id !== thread.id || cached.version >= thread.version) {
      return cached;
    }
    return cached.status === thread.status ? thread : [];
  });
  return { ...page, threads };
}

export function isAssignedToColleague({ assigneeId }: QueueThread, clinicianId: string): boolean {
  return assigneeId !== null && assigneeId !== clinicianId;
}

interface NextThreadOptions {
  clinicianId: string;
  /** The `lastMessageId` of each thread that the clinician has viewed, least recent first. */
  viewedMessageIds: string[];
  now: Date;
}

/**
 * Follows the queue's order, with two exceptions. A colleague's thread that is not urgent is
 * returned only after a long wait, and after all others. A viewed thread comes last until it has a
 * new message, so that repeated skipping reaches every thread.
 */
export function findNextThread(
  openThreads: QueueThread[],
  { clinicianId, viewedMessageIds, now }: NextThreadOptions,
): QueueThread | undefined {
  const availableThreads = openThreads.filter(
    (thread) => thread.isUrgent || !isAssignedToColleague(thread, clinicianId),
  );
  const overdueThreads = openThreads.filter(
    ({ waitingSince }) => waitingSince !== null && isLongWait(waitingSince, now),
  );
  const getViewIndex = (thread: QueueThread): number =>
    viewedMessageIds.indexOf(thread.lastMessageId);
  return [...availableThreads, ...overdueThreads]
    .sort((first, second) => getViewIndex(first) - getViewIndex(second))
    .at(0);
}
