import type { QueuePage, QueueThread } from '@sorrel/api-client';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { mergeQueueThread } from '../domain/queue';

export const QUEUE_KEY = ['queue'];
export const QUEUE_LIST_KEY = [...QUEUE_KEY, 'list'];

const MIN_REFRESH_INTERVAL_MILLISECONDS = 500;

export interface QueueService {
  /** Refetches the lists and counts. Calls during a refresh are combined into one more. */
  refreshQueue(): Promise<void>;
  /** Updates the cached row before the refetch, so that "Next" skips a thread just taken. */
  storeThread(thread: QueueThread): void;
}

export function createQueueService(queryClient: QueryClient): QueueService {
  let isStale = false;
  let isRefreshing = false;

  async function refreshQueue(): Promise<void> {
    isStale = true;
    if (isRefreshing) {
      return;
    }
    isRefreshing = true;
    while (isStale) {
      // A request in flight is reused and may predate the change, so another pass follows it.
      isStale = queryClient.isFetching({ queryKey: QUEUE_KEY }) > 0;
      await queryClient.invalidateQueries({ queryKey: QUEUE_KEY }, { cancelRefetch: false });
      await new Promise((resolve) => setTimeout(resolve, MIN_REFRESH_INTERVAL_MILLISECONDS));
    }
    isRefreshing = false;
  }

  function storeThread(thread: QueueThread): void {
    queryClient.setQueriesData<InfiniteData<QueuePage>>(
      // Writing to an inactive list would clear its invalidation.
      { queryKey: QUEUE_LIST_KEY, type: 'active' },
      (data) =>
        data && { ...data, pages: data.pages.map((page) => mergeQueueThread(page, thread)) },
    );
    void refreshQueue();
  }

  return { refreshQueue, storeThread };
}
