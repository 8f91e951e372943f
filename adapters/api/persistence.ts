import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/domain/services';

import { CACHE_MAX_AGE_MS } from './queryClient';

export const QUERY_CACHE_KEY = 'queryCache';

export function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Unlike the default, this keeps the data of a query whose last refetch failed. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
  return state.data !== undefined && isRecent && !meta?.isTransient;
}

/** Saves every query as successful but stale, so that a restart shows it and then refetches. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
