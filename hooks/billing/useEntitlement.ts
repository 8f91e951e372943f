import type { CachedEntitlement } from '@/domain/entitlement';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useEntitlementStore } from '@/state/entitlement';

/** Returns the reader's subscription status, or null on the free tier. */
export function useEntitlement(): CachedEntitlement | null {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  return useIsPremium() ? entitlement : null;
}
