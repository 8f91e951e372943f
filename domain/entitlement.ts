import { millisecondsInDay } from 'date-fns/constants';

import type { Plan, StorePurchase } from './billing';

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

/** `entitledPlan` is the source of the server's entitlement, or null on the free tier. */
export function shouldSubmitPurchase(purchase: StorePurchase, entitledPlan: Plan | null): boolean {
  const isCovered = entitledPlan === 'lifetime' || entitledPlan === purchase.plan;
  return !purchase.isFinished || !isCovered;
}
