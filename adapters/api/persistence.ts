import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/domain/services';

import { CACHE_MAX_AGE_MS } from './queryClient';

export const QUERY_CACHE_KEY = 'queryCache';

export function createPersistOptions(
  storage: KeyValueStorage,
  appVersion?: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createPersister(storage),
    // Restored responses are not validated, and those of another version may lack fields.
    buster: appVersion,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Saves only after data has changed, since each save blocks JavaScript for the whole cache. */
function createPersister(storage: KeyValueStorage): Persister {
  const persister = createAsyncStoragePersister({
    storage,
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
  });
  let savedRevision: string | undefined;
  return {
    ...persister,
    async persistClient(client) {
      const revision = getRevision(client);
      if (revision === savedRevision) return;
      savedRevision = revision;
      await persister.persistClient(client);
    },
  };
}

function getRevision({ clientState }: PersistedClient): string {
  return clientState.queries
    .map(({ queryHash, state }) => `${queryHash} ${state.dataUpdateCount}`)
    .join();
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
