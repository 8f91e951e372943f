import { isPremiumAt } from '@/domain/entitlement';
import { useClock } from '@/state/clock';
import { useEntitlementStore } from '@/state/entitlement';

export function useIsPremium(): boolean {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  return useClock((clock) => isPremiumAt(entitlement, clock.now));
}
