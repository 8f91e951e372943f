import { millisecondsInDay } from 'date-fns/constants';

import type { Plan } from './billing';

export const OFFLINE_GRACE_MS = 7 * millisecondsInDay;

/** The last Premium entitlement that the server confirmed. Times are epoch milliseconds. */
export interface CachedEntitlement {
  source: Plan;
  /** Null for lifetime. */
  expiresAt: number | null;
  checkedAt: number;
  /** Can be true beside lifetime, because buying lifetime does not cancel weekly. */
  hasRenewingSubscription?: boolean;
}

export function isPremiumAt(entitlement: CachedEntitlement | null, now: number): boolean {
  if (!entitlement) return false;
  return (
    now < Math.min(entitlement.expiresAt ?? Infinity, entitlement.checkedAt + OFFLINE_GRACE_MS)
  );
}

export function isPlanCovered(plan: Plan, entitlement: CachedEntitlement | null): boolean {
  return entitlement?.source === 'lifetime' || entitlement?.source === plan;
}
