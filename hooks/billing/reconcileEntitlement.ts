import { type EntitlementStatus, getEntitlement, submitPurchase } from '@/adapters/api/generated';
import { ApiError, getErrorKind } from '@/domain/apiError';
import type { Billing, StorePurchase } from '@/domain/billing';
import { type CachedEntitlement, isPlanCovered } from '@/domain/entitlement';
import { ensureSession } from '@/hooks/account/ensureSession';
import { setEntitlement } from '@/state/entitlement';
import { getSessionToken } from '@/state/session';

/** The server has stored these purchases, although they give no access. */
const ENDED_PURCHASE_CODES = ['purchase_expired', 'purchase_refunded'];

interface Reconciliation {
  entitlement: CachedEntitlement | null;
  hasLinkedPurchase: boolean;
}

let previousRun: Promise<unknown> = Promise.resolve();

/**
 * Caches the server's entitlement, after submitting those of `purchases` that it does not reflect.
 * `purchases` defaults to the store's current ones. Calls run in sequence, so that an older
 * response cannot overwrite a purchase.
 */
export function reconcileEntitlement(
  billing: Billing,
  purchases?: StorePurchase[],
): Promise<Reconciliation> {
  const run = previousRun.then(async () =>
    runReconciliation(billing, purchases ?? (await listStorePurchases(billing))),
  );
  previousRun = Promise.allSettled([run]);
  return run;
}

/** Ignores a failure, because an account can have Premium on a device that has no store. */
function listStorePurchases(billing: Billing): Promise<StorePurchase[]> {
  return billing.currentEntitlement().catch(() => []);
}

async function runReconciliation(
  billing: Billing,
  purchases: StorePurchase[],
): Promise<Reconciliation> {
  let entitlement = await fetchEntitlement();
  // Premium is saved at once. It is removed only once the server has judged every purchase.
  if (entitlement) saveEntitlement(entitlement);
  let hasLinkedPurchase = false;
  for (const purchase of purchases) {
    if (purchase.isFinished && isPlanCovered(purchase.plan, entitlement)) continue;
    const linkedEntitlement = await linkPurchase(billing, purchase);
    if (!linkedEntitlement) continue;
    entitlement = linkedEntitlement;
    hasLinkedPurchase = true;
    saveEntitlement(entitlement);
  }
  if (!entitlement) setEntitlement(null);
  return { entitlement, hasLinkedPurchase };
}

/** The reader may have signed out during the request. */
function saveEntitlement(entitlement: CachedEntitlement): void {
  if (getSessionToken()) setEntitlement(entitlement);
}

async function fetchEntitlement(): Promise<CachedEntitlement | null> {
  if (!getSessionToken()) return null;
  try {
    return toCachedEntitlement((await getEntitlement()).data);
  } catch (error) {
    if (getErrorKind(error) === 'unauthorized') return null;
    throw error;
  }
}

/** Resolves to null if the server refuses `purchase`. */
async function linkPurchase(
  billing: Billing,
  purchase: StorePurchase,
): Promise<CachedEntitlement | null> {
  await ensureSession();
  const body = { store: billing.store, plan: purchase.plan, proof: purchase.proof };
  try {
    const { data } = await submitPurchase({ body });
    await billing.finishPurchase(purchase);
    return toCachedEntitlement(data);
  } catch (error) {
    if (!(error instanceof ApiError) || error.kind !== 'rejected') throw error;
    if (ENDED_PURCHASE_CODES.includes(error.code ?? '')) await billing.finishPurchase(purchase);
    return null;
  }
}

function toCachedEntitlement(status: EntitlementStatus): CachedEntitlement | null {
  if (!status.source) return null;
  return {
    source: status.source,
    expiresAt: status.expiresAt ? Date.parse(status.expiresAt) : null,
    checkedAt: Date.now(),
    hasRenewingSubscription: status.hasRenewingSubscription,
  };
}
