import type { QueueCounts, QueueThread, ThreadStatus } from '@sorrel/api-client';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { findNextThread, listUniqueThreads } from '../domain/queue';
import { QUEUE_KEY, QUEUE_LIST_KEY } from '../services/queue.service';
import { useNow } from './useNow';
import { useRoute } from './useRoute';
import { useServices } from './useServices';

/** Polling covers events that the server failed to deliver on a connected socket. */
const POLLING_OPTIONS = { refetchInterval: 60_000, staleTime: 60_000 };

export function useQueue(status: ThreadStatus): UseInfiniteQueryResult<QueueThread[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...POLLING_OPTIONS,
    queryKey: [...QUEUE_LIST_KEY, status],
    queryFn: ({ pageParam }) => api.getQueue({ status, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => listUniqueThreads(pages),
  });
}

export function useQueueCounts(): QueueCounts | undefined {
  const { api } = useServices();
  const queryKey = [...QUEUE_KEY, 'counts'];
  return useQuery({ ...POLLING_OPTIONS, queryKey, queryFn: api.getQueueCounts }).data;
}

/** Skips the displayed thread, and threads that stay open only because a reply is unsent. */
export function useNextThread(): QueueThread | undefined {
  const { account, replyStore, viewStore } = useServices();
  const { threadId } = useRoute();
  const now = useNow();
  const { data: openThreads = [] } = useQueue('open');
  const outbox = useStore(replyStore, (state) => state.outbox);
  const viewedMessageIds = useStore(viewStore, (state) => state.messageIds);
  const excludedThreadIds = outbox.map((reply) => reply.threadId).concat(threadId ?? []);
  return findNextThread(
    openThreads.filter(({ id }) => !excludedThreadIds.includes(id)),
    { clinicianId: account.id, viewedMessageIds, now },
  );
}
