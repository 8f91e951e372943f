import type { Plan, Store, StorePurchase } from '@/domain/billing';

export const FAKE_STORE: Store = 'apple';

/** The storage key of the fake store's purchases, which end-to-end tests also write. */
export const FAKE_PURCHASES_KEY = 'fakeStorePurchases';

export function buildFakePurchase(plan: Plan): StorePurchase {
  const transactionId = `${plan}-${Math.random().toString(36).slice(2)}`;
  return { plan, transactionId, proof: transactionId, isFinished: false };
}
