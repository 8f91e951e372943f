import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions } from '@/adapters/api/persistence';
import { CACHE_MAX_AGE_MS, createQueryClient } from '@/adapters/api/queryClient';
import { fileStorage } from '@/adapters/storage/fileStorage';
import { ApiError } from '@/domain/apiError';

const queryKey = ['stories'];

/** Saves the cache to the phone's file storage, and returns what a new launch reads back. */
async function restartWith(queryClient: QueryClient) {
  await persistQueryClientSave({ queryClient, ...createPersistOptions(fileStorage) });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(fileStorage),
  });
  return restoredClient.getQueryData(queryKey);
}

test('a cache of 3 MB survives a restart', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'x'.repeat(3_000_000));

  expect(await restartWith(queryClient)).toHaveLength(3_000_000);
});

test('data survives a restart after its refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'cached');
  await queryClient.prefetchQuery({
    queryKey,
    staleTime: 0,
    queryFn: () => Promise.reject(new ApiError('timeout')),
  });

  expect(await restartWith(queryClient)).toBe('cached');
});

test('a transient query is not saved', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => 'results',
    meta: { isTransient: true },
  });

  expect(await restartWith(queryClient)).toBeUndefined();
});

test('data past the maximum age is not saved', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'old', { updatedAt: Date.now() - CACHE_MAX_AGE_MS });

  expect(await restartWith(queryClient)).toBeUndefined();
});
