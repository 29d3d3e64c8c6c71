import { QueryCache, QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '@/src/lib/duration';
import { TransportError } from '@/src/lib/request-errors';

import { CACHE_MAX_AGE_MS } from './query-persistence';

function isTimeout(error: Error): boolean {
  return error instanceof TransportError && error.failure === 'timeout';
}

/** `onTimeout` receives a function that refetches every failed query on screen. */
export function createQueryClient(onTimeout: (error: Error, retry: () => void) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (isTimeout(error) && !query.meta?.isSilent) onTimeout(error, refetchFailedQueries);
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        staleTime: 10 * SECOND_MS,
        retry: (failureCount, error) => failureCount === 0 && error instanceof TransportError && !isTimeout(error),
      },
      // The default network mode queues a write while offline and sends it later.
      mutations: { networkMode: 'always', retry: false },
    },
  });

  function refetchFailedQueries(): void {
    void queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
  }

  return queryClient;
}
