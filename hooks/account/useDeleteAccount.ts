import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { deleteAccount } from '@/adapters/api/generated';
import { QUERY_CACHE_KEY } from '@/adapters/api/persistence';
import { useServices } from '@/contexts/ServicesContext';
import { resetPersistedStores } from '@/state/persistedStore';
import { getSessionToken, setSessionToken } from '@/state/session';

/**
 * Deletes the user on the server, signed in or anonymous, and then all device data, which returns
 * the app to onboarding. If the request fails, nothing is deleted.
 */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { cacheStorage } = useServices();
  const queryClient = useQueryClient();

  async function clearDeviceData(): Promise<void> {
    // The stores go first: follows that outlive the token are linked to a new anonymous user.
    resetPersistedStores();
    setSessionToken(null);
    queryClient.clear();
    await Promise.all([
      cacheStorage.removeItem(QUERY_CACHE_KEY),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  }

  return useMutation({
    mutationFn: async () => {
      if (getSessionToken()) await deleteAccount();
      await clearDeviceData();
    },
  });
}
