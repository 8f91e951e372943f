import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { deleteAccount } from '@/adapters/api/generated';
import { QUERY_CACHE_KEY } from '@/adapters/api/persistence';
import { clearImageCache } from '@/adapters/storage/imageCache';
import { useServices } from '@/contexts/ServicesContext';
import { resetPersistedStores } from '@/state/persistedStore';
import { getSessionToken, setSessionToken } from '@/state/session';

/**
 * Deletes the user on the server, signed in or anonymous, and then all device data, which returns
 * the app to onboarding. If the request fails, nothing is deleted.
 */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { cacheStorage, system } = useServices();
  const queryClient = useQueryClient();

  async function clearDeviceData(): Promise<void> {
    // The stores go first: follows that outlive the token are linked to a new anonymous user.
    resetPersistedStores();
    setSessionToken(null);
    queryClient.clear();
    // The account is gone by now, so a cache that cannot be cleared does not fail the deletion.
    await Promise.allSettled([
      cacheStorage.removeItem(QUERY_CACHE_KEY),
      clearImageCache(),
      system.clearNativeData(),
    ]);
  }

  return useMutation({
    mutationFn: async () => {
      if (getSessionToken()) await deleteAccount();
      await clearDeviceData();
    },
  });
}
