import { useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getErrorKind } from '@/domain/apiError';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useEntitlementStore } from '@/state/entitlement';
import { usePreferences } from '@/state/preferences';
import { useSession } from '@/state/session';

import { reconcileEntitlement } from './reconcileEntitlement';
import { refetchTierQueries, useTierCache } from './useTierCache';

/** Keeps the cached entitlement in agreement with the server and the store. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);
  const isPremium = useIsPremium();
  const hasExpired = useEntitlementStore((state) => state.entitlement !== null) && !isPremium;
  const hasCompletedOnboarding = usePreferences((state) => state.hasCompletedOnboarding);

  const { refetch } = useQuery({
    // A new session, or reaching the expiry time, starts a new check.
    queryKey: ['entitlement', token, hasExpired],
    queryFn: async () => {
      const { entitlement, hasLinkedPurchase } = await reconcileEntitlement(billing);
      // Between a 401 and the new link, the server answered on the free tier.
      if (hasLinkedPurchase) void refetchTierQueries(queryClient);
      return entitlement;
    },
    // A deleted account is not replaced by an anonymous user until the reader starts again.
    enabled: hasCompletedOnboarding,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? millisecondsInMinute : millisecondsInHour),
    meta: { isTransient: true },
  });

  useEffect(
    () =>
      billing.onPurchasesChange(async () => {
        // A check that is under way may have read the store before the change.
        await queryClient.cancelQueries({ queryKey: ['entitlement'] });
        await refetch();
      }),
    [billing, queryClient, refetch],
  );

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (getErrorKind(event.action.error) === 'premiumRequired') {
          void refetch({ cancelRefetch: false });
        }
      }),
    [queryClient, refetch],
  );

  useTierCache();
}
