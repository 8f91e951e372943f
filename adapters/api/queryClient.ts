import { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getRetryDelayMs, shouldRetry } from '@/domain/retryPolicy';

export const CACHE_MAX_AGE_MS = 7 * millisecondsInDay;

/** Covers changes that a dropped /live socket did not report. */
const POLL_INTERVAL_MS = 2 * millisecondsInMinute;

type QueryTraits = {
  /** The /live topics that make the query stale. */
  topics?: string[];
  /** The response differs by tier, so a purchase refetches it and a lapse clears it. */
  dependsOnTier?: boolean;
  /** The query is not saved to the device. */
  isTransient?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryTraits;
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: millisecondsInMinute / 2,
        gcTime: CACHE_MAX_AGE_MS,
        refetchInterval: (query) => (query.meta?.topics ? POLL_INTERVAL_MS : false),
        retry: shouldRetry,
        retryDelay: (_failureCount, error) => getRetryDelayMs(error),
      },
      // Offline, a change fails at once and the reader is told, instead of waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });
}
