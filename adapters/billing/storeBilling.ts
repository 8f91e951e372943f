import Constants from 'expo-constants';
import { Platform } from 'react-native';

import {
  type Billing,
  BillingError,
  type BillingErrorKind,
  type Plan,
  PLANS,
  type Product,
  type PurchaseOutcome,
  type Store,
  type StorePurchase,
} from '@/domain/billing';
import {
  loadStoreBillingModule,
  type NativeOffer,
  type NativePurchase,
  type StoreBillingModule,
} from '@/modules/store-billing';

const PRODUCT_IDS: Record<Plan, string> = {
  weekly: 'tripoint_premium_weekly',
  lifetime: 'tripoint_premium_lifetime',
};

const PLAY_ITEM_ALREADY_OWNED = 'PLAY_7';

const ERROR_KINDS_BY_CODE: Record<string, BillingErrorKind> = {
  STOREKIT_USER_CANCELLED: 'cancelled',
  STOREKIT_NETWORK_ERROR: 'unreachable',
  STOREKIT_NOT_ALLOWED: 'notAllowed',
  'PLAY_-1': 'unreachable', // SERVICE_DISCONNECTED
  PLAY_1: 'cancelled', // USER_CANCELED
  PLAY_2: 'unreachable', // SERVICE_UNAVAILABLE
  PLAY_3: 'notAllowed', // BILLING_UNAVAILABLE
  PLAY_12: 'unreachable', // NETWORK_ERROR
};

export function createStoreBilling(
  native: StoreBillingModule = loadStoreBillingModule(),
  store: Store = Platform.OS === 'ios' ? 'apple' : 'google',
): Billing {
  return {
    store,
    manageUrl: getManageUrl(store),
    getProducts: () => listProducts(native).catch(throwBillingError),
    purchase: (plan) => purchasePlan(native, plan).catch(throwBillingError),
    currentEntitlement: () => listPaidPurchases(native),
    async restore() {
      if (store === 'apple') await native.syncPurchases().catch(throwBillingError);
      return listPaidPurchases(native);
    },
    async finishPurchase({ transactionId }) {
      // The server acknowledges Google Play purchases.
      if (store === 'apple') await native.finishTransaction(transactionId);
    },
    onPurchasesChange(listener) {
      const subscription = native.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}

function getManageUrl(store: Store): string {
  if (store === 'apple') return 'https://apps.apple.com/account/subscriptions';
  const packageName = Constants.expoConfig?.android?.package;
  return `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_IDS.weekly}&package=${packageName}`;
}

async function listProducts(native: StoreBillingModule): Promise<Product[]> {
  const offers = await Promise.all(PLANS.map((plan) => findOffer(native, plan)));
  return PLANS.flatMap((id, index) => {
    const offer = offers[index];
    return offer ? [{ id, displayPrice: offer.displayPrice }] : [];
  });
}

/** Skips promotional offers and other billing periods, whose terms the Paywall does not state. */
async function findOffer(native: StoreBillingModule, plan: Plan): Promise<NativeOffer | undefined> {
  const offers = await native.listOffers(PRODUCT_IDS[plan], plan === 'weekly');
  return offers.find(
    ({ offerId, billingPeriod }) => !offerId && (!billingPeriod || billingPeriod === 'P1W'),
  );
}

async function purchasePlan(native: StoreBillingModule, plan: Plan): Promise<PurchaseOutcome> {
  const offerToken = (await findOffer(native, plan))?.offerToken ?? null;
  try {
    const purchases = await native.purchaseProduct(
      PRODUCT_IDS[plan],
      plan === 'weekly',
      offerToken,
    );
    return toOutcome(purchases, plan);
  } catch (error) {
    const code = getErrorCode(error);
    if (ERROR_KINDS_BY_CODE[code] === 'cancelled') return { status: 'cancelled' };
    if (code === PLAY_ITEM_ALREADY_OWNED) return toOutcome(await native.listPurchases(), plan);
    throw error;
  }
}

function toOutcome(purchases: NativePurchase[], plan: Plan): PurchaseOutcome {
  const purchase = toPaidPurchases(purchases).find((item) => item.plan === plan);
  return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
}

async function listPaidPurchases(native: StoreBillingModule): Promise<StorePurchase[]> {
  return toPaidPurchases(await native.listPurchases().catch(throwBillingError));
}

function toPaidPurchases(purchases: NativePurchase[]): StorePurchase[] {
  return purchases.flatMap(({ productId, isPending, ...fields }) => {
    const plan = PLANS.find((candidate) => PRODUCT_IDS[candidate] === productId);
    return plan && !isPending ? [{ plan, ...fields }] : [];
  });
}

function getErrorCode(error: unknown): string {
  return error instanceof Object && 'code' in error ? String(error.code) : '';
}

function throwBillingError(cause: unknown): never {
  throw new BillingError(ERROR_KINDS_BY_CODE[getErrorCode(cause)] ?? 'failed', { cause });
}
