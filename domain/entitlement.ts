import { millisecondsInDay } from 'date-fns/constants';

export const OFFLINE_GRACE_MS = 7 * millisecondsInDay;

/** The last Premium entitlement that the server confirmed. Times are epoch milliseconds. */
export interface CachedEntitlement {
  source: 'weekly' | 'lifetime';
  /** Null for lifetime. */
  expiresAt: number | null;
  checkedAt: number;
}

export function isPremiumAt(entitlement: CachedEntitlement | null, now: number): boolean {
  if (!entitlement) return false;
  return (
    now < Math.min(entitlement.expiresAt ?? Infinity, entitlement.checkedAt + OFFLINE_GRACE_MS)
  );
}
