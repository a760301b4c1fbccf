import type { QueryClient } from '@tanstack/react-query';

export const QUEUE_KEY = ['queue'];

const MIN_REFRESH_INTERVAL_MS = 500;

export interface QueueService {
  /** Refetches the lists and counts. Calls during a refresh are combined into one more. */
  refreshQueue(): Promise<void>;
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
      await new Promise((resolve) => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
    }
    isRefreshing = false;
  }

  return { refreshQueue };
}
