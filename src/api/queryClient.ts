import { onlineManager, QueryClient } from '@tanstack/react-query';
import { isRetryableError } from './errors';
import { PERSISTED_ROOT } from './queryKeys';

/** How long fetched data counts as fresh. Live events invalidate it sooner. */
export const staleTimes = {
  /** Figures that others change, such as stock and aggregates. */
  volatile: 10_000,
  standard: 60_000,
  constant: Infinity,
} as const;

const MAX_RETRY_COUNT = 2;

/**
 * Requests fail with a `NetworkError` while offline, instead of pausing as they
 * do by default: a paused claim or pull-to-refresh would spin without end.
 */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: staleTimes.standard,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT &&
          onlineManager.isOnline() &&
          isRetryableError(error),
        // The random factor keeps a crowd from retrying in step.
        retryDelay: retryCount =>
          1000 * 2 ** retryCount * (0.5 + Math.random()),
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults([PERSISTED_ROOT], { gcTime: Infinity });
  return queryClient;
}
