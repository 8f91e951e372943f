import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { QUERY_CACHE_KEY } from '@/adapters/api/persistence';
import { useAccountEmail } from '@/hooks/account/useAccountEmail';
import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useFollowStore } from '@/state/follows';
import { usePreferences } from '@/state/preferences';
import { setSessionToken, useSession } from '@/state/session';
import { buildAccount } from '@/test/builders/accounts';
import { buildFollow } from '@/test/builders/briefs';
import { api } from '@/test/support/apiServer';
import { grantPremium } from '@/test/support/premium';
import { renderHookWithServices } from '@/test/support/renderHookWithServices';
import { createTestServices } from '@/test/support/services';

const EMAIL = 'reader@example.com';
const SIGNED_IN_STATE = { email: EMAIL, token: 'premium-token', isPremium: true, followCount: 1 };
const SIGNED_OUT_STATE = { email: null, token: null, isPremium: false, followCount: 0 };

function useAccountHooks() {
  useAccountSync();
  return {
    signOut: useSignOut().mutateAsync,
    deleteAccount: useDeleteAccount().mutateAsync,
    state: {
      email: useAccountEmail(),
      token: useSession().token,
      isPremium: useIsPremium(),
      followCount: useFollowStore().follows.length,
    },
  };
}

/** The device starts with the token alone, and loads the address from the API. */
async function renderSignedIn() {
  const services = createTestServices();
  await grantPremium(services);
  useFollowStore.setState({ follows: [buildFollow()] });
  api.setResponse('GET /account', buildAccount({ email: EMAIL }));
  const rendered = await renderHookWithServices(useAccountHooks, services);
  await waitFor(() => expect(rendered.result.current.state).toEqual(SIGNED_IN_STATE));
  return { ...rendered, services };
}

beforeEach(() => {
  api.setHandler('DELETE /account', () => ({ status: 204 }));
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockClear().mockResolvedValue(true);
});

test('losing the session forgets the address', async () => {
  const { result } = await renderSignedIn();

  setSessionToken(null);

  await waitFor(() => expect(result.current.state.email).toBeNull());
});

test.each([204, 401])(
  'sign-out answered with %i removes the account from the device',
  async (status) => {
    api.setHandler('DELETE /auth/session', () => ({ status }));
    const { result } = await renderSignedIn();

    await result.current.signOut();

    await waitFor(() => expect(result.current.state).toEqual(SIGNED_OUT_STATE));
  },
);

test.each([
  ['signOut', 'DELETE /auth/session'],
  ['deleteAccount', 'DELETE /account'],
] as const)('%s changes nothing when the server fails', async (action, route) => {
  api.setError(route, 503);
  const { result } = await renderSignedIn();

  await expect(result.current[action]()).rejects.toMatchObject({ kind: 'server' });

  expect(result.current.state).toEqual(SIGNED_IN_STATE);
});

test('deletion signs out and returns to onboarding', async () => {
  const { result } = await renderSignedIn();

  await result.current.deleteAccount();

  await waitFor(() => expect(result.current.state).toEqual(SIGNED_OUT_STATE));
  expect(usePreferences.getState().hasCompletedOnboarding).toBe(false);
});

test('deletion clears cached responses', async () => {
  const { result, queryClient, services } = await renderSignedIn();
  const readSavedCache = async () => (await services.cacheStorage.getItem(QUERY_CACHE_KEY)) ?? '';
  queryClient.setQueryData(['story'], 'saved story');
  await waitFor(async () => expect(await readSavedCache()).toContain('saved story'));

  await result.current.deleteAccount();

  expect(queryClient.getQueryData(['story'])).toBeUndefined();
  expect(await readSavedCache()).not.toContain('saved story');
});

test('deletion clears cached photos', async () => {
  const { result } = await renderSignedIn();

  await result.current.deleteAccount();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('deletion clears cookies and native caches', async () => {
  const { result, services } = await renderSignedIn();

  await result.current.deleteAccount();

  expect(services.system.clearNativeData).toHaveBeenCalled();
});

test('deletion succeeds although a cache cannot be cleared', async () => {
  const { result, services } = await renderSignedIn();
  services.system.clearNativeData.mockRejectedValue(new Error('Database is locked'));

  await expect(result.current.deleteAccount()).resolves.toBeUndefined();
});
