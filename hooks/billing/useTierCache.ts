import { type QueryClient, type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { QUERY_CACHE_KEY } from '@/adapters/api/persistence';
import { clearImageCache } from '@/adapters/storage/imageCache';
import { useServices } from '@/contexts/ServicesContext';
import type { KeyValueStorage } from '@/domain/services';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useEntitlementStore } from '@/state/entitlement';
import { clearTranslations } from '@/state/translations';

const TIER_QUERIES: QueryFilters = {
  predicate: (query) => query.meta?.dependsOnTier === true,
};

/** Saved in one file with the content, so that it shows a lapse while the app was closed. */
const IS_PREMIUM_CACHE_KEY = ['isPremiumCache'];

/** Refetches the queries that depend on the tier after a purchase, and clears them after a lapse. */
export function useTierCache(): void {
  const { cacheStorage } = useServices();
  const queryClient = useQueryClient();
  const isPremium = useIsPremium();
  const checkedAt = useEntitlementStore((state) => state.entitlement?.checkedAt);
  const wasPremium = useRef(queryClient.getQueryData<boolean>(IS_PREMIUM_CACHE_KEY) ?? isPremium);

  // `checkedAt` renews the saved flag, which would otherwise expire like any other cache entry.
  useEffect(() => {
    if (isPremium && !wasPremium.current) void refetchTierQueries(queryClient);
    if (!isPremium && wasPremium.current) void removePremiumContent(queryClient, cacheStorage);
    wasPremium.current = isPremium;
    queryClient.setQueryData(IS_PREMIUM_CACHE_KEY, isPremium);
  }, [isPremium, checkedAt, queryClient, cacheStorage]);
}

export async function refetchTierQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would reuse a first request that was sent on the free tier.
  await queryClient.cancelQueries(TIER_QUERIES);
  await queryClient.invalidateQueries(TIER_QUERIES);
}

async function removePremiumContent(
  queryClient: QueryClient,
  cacheStorage: KeyValueStorage,
): Promise<void> {
  // They include the sentences of briefs, analyses and transcripts.
  clearTranslations();
  await Promise.allSettled([
    // The next save is throttled, and the app may close before it.
    cacheStorage.removeItem(QUERY_CACHE_KEY),
    queryClient.resetQueries(TIER_QUERIES),
    clearImageCache(),
  ]);
}
