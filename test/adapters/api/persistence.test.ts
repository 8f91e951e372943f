import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions } from '@/adapters/api/persistence';
import { CACHE_MAX_AGE_MS, createQueryClient } from '@/adapters/api/queryClient';
import { fileStorage } from '@/adapters/storage/fileStorage';
import { ApiError } from '@/domain/apiError';
import { createMemoryStorage } from '@/test/fakes/storage';

const APP_VERSION = '1.0.0';
const queryKey = ['stories'];

/** Saves the cache to the phone's file storage, and returns what a new launch reads back. */
async function readAfterRestart(queryClient: QueryClient, nextVersion = APP_VERSION) {
  await persistQueryClientSave({ queryClient, ...createPersistOptions(fileStorage, APP_VERSION) });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(fileStorage, nextVersion),
  });
  return restoredClient.getQueryData(queryKey);
}

test('a cache of 3 MB survives a restart', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'x'.repeat(3_000_000));

  expect(await readAfterRestart(queryClient)).toHaveLength(3_000_000);
});

test('data survives a restart after its refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'cached');
  await queryClient.prefetchQuery({
    queryKey,
    staleTime: 0,
    queryFn: () => Promise.reject(new ApiError('timeout')),
  });

  expect(await readAfterRestart(queryClient)).toBe('cached');
});

test('a transient query is not saved', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => 'results',
    meta: { isTransient: true },
  });

  expect(await readAfterRestart(queryClient)).toBeUndefined();
});

test('data past the maximum age is not saved', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'old', { updatedAt: Date.now() - CACHE_MAX_AGE_MS });

  expect(await readAfterRestart(queryClient)).toBeUndefined();
});

test('data saved by another version of the app is not restored', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'cached');

  expect(await readAfterRestart(queryClient, '1.1.0')).toBeUndefined();
});

test('a cache whose data has not changed is not written again', async () => {
  const storage = createMemoryStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const queryClient = createQueryClient();
  const options = { queryClient, ...createPersistOptions(storage) };
  queryClient.setQueryData(queryKey, 'cached');
  await persistQueryClientSave(options);

  await queryClient.invalidateQueries({ queryKey });
  await persistQueryClientSave(options);

  expect(setItem).toHaveBeenCalledTimes(1);
});
