import type { ApiErrorCode } from '@sorrel/api-client';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '../domain/errorText';

const RETRIED_ERROR_CODES: ApiErrorCode[] = [
  'network',
  'service_unavailable',
  'unexpected_response',
];

export function createQueryClient(onUnauthorized: () => void): QueryClient {
  function onError(error: Error): void {
    if (getErrorCode(error) === 'unauthorized') {
      onUnauthorized();
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // The default mode pauses requests while offline: an action would then run much later.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < 1 && RETRIED_ERROR_CODES.includes(getErrorCode(error)),
      },
    },
  });
}
