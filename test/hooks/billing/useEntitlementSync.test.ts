import { onlineManager, useQuery } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { client } from '@/adapters/api/generated/client.gen';
import { QUERY_CACHE_KEY } from '@/adapters/api/persistence';
import { useEntitlementSync } from '@/hooks/billing/useEntitlementSync';
import { useIsPremium } from '@/hooks/useIsPremium';
import { setEntitlement, useEntitlementStore } from '@/state/entitlement';
import { cacheTranslations, useTranslationCache } from '@/state/translations';
import { buildEntitlement, FREE_ENTITLEMENT } from '@/test/builders/accounts';
import { api } from '@/test/support/apiServer';
import { acceptPurchases, grantPremium, lapsePremium } from '@/test/support/premium';
import { renderHookWithServices } from '@/test/support/renderHookWithServices';
import { createTestServices, type TestServices } from '@/test/support/services';

let services: TestServices;

function useTierDependentContent() {
  const { data, refetch } = useQuery({
    queryKey: ['content'],
    queryFn: async () => {
      const security = [{ type: 'http', scheme: 'bearer' }] as const;
      return (await client.get({ url: '/content', security })).data;
    },
    meta: { dependsOnTier: true },
  });
  useEntitlementSync();
  return { content: data, refetch, isPremium: useIsPremium() };
}

function renderContent() {
  return renderHookWithServices(useTierDependentContent, services);
}

async function readSavedCache() {
  return (await services.cacheStorage.getItem(QUERY_CACHE_KEY)) ?? '';
}

async function renderSavedPremiumContent() {
  await grantPremium(services);
  api.setResponse('GET /content', 'premium content');
  const rendered = await renderContent();
  await waitFor(async () => expect(await readSavedCache()).toContain('premium content'));
  return rendered;
}

function expireCachedEntitlement() {
  setEntitlement({ source: 'weekly', expiresAt: 0, checkedAt: Date.now() });
}

beforeEach(() => {
  services = createTestServices();
  onlineManager.setOnline(true);
  api.setResponse('GET /content', 'free content');
});

test('a purchase refetches content that depends on the tier', async () => {
  acceptPurchases();
  services.billing.setOutcome('pending');
  await services.billing.purchase('weekly');
  const { result } = await renderContent();
  await waitFor(() => expect(result.current.content).toBe('free content'));
  api.setResponse('GET /content', 'premium content');

  await services.billing.approvePendingPurchase();

  await waitFor(() => expect(result.current.content).toBe('premium content'));
});

test('a lapse removes Premium content from the device even if the refetch fails', async () => {
  await renderSavedPremiumContent();
  api.setError('GET /content', 403);

  await lapsePremium(services);

  await waitFor(async () => expect(await readSavedCache()).not.toContain('premium content'));
});

test('a lapse removes the saved scene photos', async () => {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await renderSavedPremiumContent();

  await lapsePremium(services);

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
});

test('a lapse removes the saved translations', async () => {
  await renderSavedPremiumContent();
  cacheTranslations([['en fr A sentence of a brief', 'Une phrase']]);

  await lapsePremium(services);

  await waitFor(() => expect(useTranslationCache.getState().entries).toEqual({}));
});

test('a lapse while the app was closed removes Premium content on an offline start', async () => {
  (await renderSavedPremiumContent()).unmount();
  expireCachedEntitlement();
  onlineManager.setOnline(false);

  const { result } = await renderContent();

  await waitFor(async () => expect(await readSavedCache()).not.toContain('premium content'));
  expect(result.current.content).toBeUndefined();
});

test('an offline start keeps a valid entitlement and its content', async () => {
  (await renderSavedPremiumContent()).unmount();
  onlineManager.setOnline(false);

  const { result } = await renderContent();

  expect(result.current).toMatchObject({ isPremium: true, content: 'premium content' });
});

test('a 403 in a background refetch refreshes the entitlement', async () => {
  const { result } = await renderSavedPremiumContent();
  api.setResponse('GET /entitlement', FREE_ENTITLEMENT);
  api.setError('GET /content', 403);

  void result.current.refetch();

  await waitFor(() => expect(result.current.isPremium).toBe(false));
});

test('reaching the expiry time finds a renewal', async () => {
  const { result } = await renderSavedPremiumContent();
  api.setResponse('GET /entitlement', buildEntitlement('weekly'));

  expireCachedEntitlement();

  await waitFor(() => expect(api.getRequests('GET /entitlement').length).toBeGreaterThan(1));
  await waitFor(() => expect(result.current.isPremium).toBe(true));
});

test('after a 401 the purchase is linked to a new anonymous user', async () => {
  await services.billing.purchase('lifetime');
  api.setResponse('POST /purchases', buildEntitlement('lifetime'));
  const { result } = await renderSavedPremiumContent();
  acceptPurchases();
  api.setHandler('GET /content', ({ headers }) => {
    if (headers.authorization === 'Bearer premium-token') return { status: 401 };
    const isLinked = api
      .getRequests('POST /purchases')
      .some((request) => request.headers.authorization === headers.authorization);
    return { body: isLinked ? 'new premium content' : 'free content' };
  });

  void result.current.refetch();

  await waitFor(() => expect(result.current.content).toBe('new premium content'));
  expect(result.current.isPremium).toBe(true);
});

test('a purchase that cannot be linked to a new session yet keeps the cached entitlement', async () => {
  await services.billing.purchase('lifetime');
  setEntitlement({ source: 'lifetime', expiresAt: null, checkedAt: Date.now() });
  acceptPurchases();
  api.setError('POST /purchases', 503);

  await renderContent();

  await waitFor(() => expect(api.getRequests('POST /purchases').length).toBeGreaterThan(1));
  expect(useEntitlementStore.getState().entitlement).toMatchObject({ source: 'lifetime' });
});

test('a refunded purchase that the store still lists ends Premium', async () => {
  await services.billing.purchase('lifetime');
  api.setResponse('GET /entitlement', FREE_ENTITLEMENT);
  api.setError('POST /purchases', 422, 'purchase_refunded');
  await grantPremium(services);

  const { result } = await renderContent();

  await waitFor(() => expect(result.current.isPremium).toBe(false));
});

test('an expired transaction is finished, so that the store stops delivering it', async () => {
  acceptPurchases();
  api.setError('POST /purchases', 422, 'purchase_expired');
  await services.billing.purchase('weekly');

  await renderContent();

  await waitFor(async () =>
    expect(await services.billing.currentEntitlement()).toMatchObject([{ isFinished: true }]),
  );
});

test('a free reader without a purchase creates no user', async () => {
  const { queryClient } = await renderContent();

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(api.getRequests('POST /auth/anonymous')).toEqual([]);
});
