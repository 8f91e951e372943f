export const PLANS = ['weekly', 'lifetime'] as const;

export type Plan = (typeof PLANS)[number];

export type Store = 'apple' | 'google';

export const STORE_NAMES: Record<Store, string> = { apple: 'App Store', google: 'Google Play' };

export interface Product {
  id: Plan;
  /** Formatted by the store, in the reader's currency. */
  displayPrice: string;
}

export interface StorePurchase {
  plan: Plan;
  transactionId: string;
  /** What the server verifies with the store. */
  proof: string;
  /** The store knows that the purchase was delivered. */
  isFinished: boolean;
}

export type PurchaseOutcome =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' };

/** The device's store. Its methods reject with BillingError. */
export interface Billing {
  store: Store;
  /** The store's page on which the reader cancels the subscription. */
  manageUrl: string;
  getProducts(): Promise<Product[]>;
  purchase(id: Plan): Promise<PurchaseOutcome>;
  /** Like `currentEntitlement`, after a sync that may ask for the store account's password. */
  restore(): Promise<StorePurchase[]>;
  /** The paid purchases of the store account. Only the server decides whether they give Premium. */
  currentEntitlement(): Promise<StorePurchase[]>;
  /** Call it only after the server has stored `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports renewals, refunds and approved payments. Returns the function that unsubscribes. */
  onPurchasesChange(listener: () => void): () => void;
}

export type BillingErrorKind = 'cancelled' | 'unreachable' | 'notAllowed' | 'failed';

export class BillingError extends Error {
  readonly kind: BillingErrorKind;

  constructor(kind: BillingErrorKind, options?: ErrorOptions) {
    super(`Store request failed: kind=${kind}`, options);
    this.kind = kind;
  }
}

export function getBillingErrorKind(error: unknown): BillingErrorKind {
  return error instanceof BillingError ? error.kind : 'failed';
}
