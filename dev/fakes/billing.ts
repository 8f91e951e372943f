import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import {
  type Billing,
  BillingError,
  type Plan,
  type Product,
  type StorePurchase,
} from '@/domain/billing';

import { buildFakePurchase, FAKE_PURCHASES_KEY, FAKE_STORE } from './purchases';

export const FAKE_OUTCOMES = ['success', 'cancel', 'error', 'pending', 'unreachable'] as const;

export type FakeOutcome = (typeof FAKE_OUTCOMES)[number];

const PRODUCTS: Product[] = [
  { id: 'weekly', displayPrice: '$3.99' },
  { id: 'lifetime', displayPrice: '$59.99' },
];

export interface FakeBilling extends Billing {
  getOutcome(): FakeOutcome;
  /** Sets how purchases end. With 'unreachable', products and restore fail too. */
  setOutcome(outcome: FakeOutcome): void;
  approvePendingPurchase(): Promise<void>;
  /** Adds a purchase that this device receives only through `restore`. */
  purchaseOnOtherDevice(plan: Plan): void;
  /** Ends every purchase, here and on the development server. */
  lapsePurchases(): Promise<void>;
}

/** A store that charges nothing, and keeps its purchases across a reload. */
export function createFakeBilling(apiUrl: string): FakeBilling {
  const listeners = new Set<() => void>();
  const restorablePlans: Plan[] = [];
  const pendingPlans: Plan[] = [];
  let outcome: FakeOutcome = 'success';

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function assertReachable(): void {
    if (outcome === 'unreachable') throw new BillingError('unreachable');
  }

  return {
    store: FAKE_STORE,
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    currentEntitlement: loadPurchases,
    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },
    async purchase(plan) {
      assertReachable();
      if (outcome === 'error') throw new BillingError('failed');
      if (outcome === 'cancel') return { status: 'cancelled' };
      if (outcome === 'pending') {
        pendingPlans.push(plan);
        return { status: 'pending' };
      }
      return { status: 'purchased', purchase: await addPurchase(plan) };
    },
    async restore() {
      assertReachable();
      for (const plan of restorablePlans.splice(0)) await addPurchase(plan);
      return loadPurchases();
    },
    async finishPurchase({ transactionId }) {
      const purchases = await loadPurchases();
      await savePurchases(
        purchases.map((item) =>
          item.transactionId === transactionId ? { ...item, isFinished: true } : item,
        ),
      );
    },
    onPurchasesChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    async approvePendingPurchase() {
      for (const plan of pendingPlans.splice(0)) await addPurchase(plan);
      notifyListeners();
    },
    purchaseOnOtherDevice: (plan) => void restorablePlans.push(plan),
    async lapsePurchases() {
      const purchases = await loadPurchases();
      await savePurchases([]);
      for (const { plan, proof } of purchases) {
        await axios.post(`${apiUrl}/dev/purchases/lapse`, { store: FAKE_STORE, plan, proof });
      }
      notifyListeners();
    },
  };
}

async function addPurchase(plan: Plan): Promise<StorePurchase> {
  const purchase = buildFakePurchase(plan);
  await savePurchases([...(await loadPurchases()), purchase]);
  return purchase;
}

async function loadPurchases(): Promise<StorePurchase[]> {
  return JSON.parse((await AsyncStorage.getItem(FAKE_PURCHASES_KEY)) ?? '[]');
}

function savePurchases(purchases: StorePurchase[]): Promise<void> {
  return AsyncStorage.setItem(FAKE_PURCHASES_KEY, JSON.stringify(purchases));
}
