import { useState } from 'react';

import { getBillingErrorKind, type Plan, type Product } from '@/domain/billing';
import { type CachedEntitlement, isPlanCovered } from '@/domain/entitlement';
import { useProducts } from '@/hooks/billing/useProducts';
import { usePurchase } from '@/hooks/billing/usePurchase';
import { useRestore } from '@/hooks/billing/useRestore';

import type { NoticeKind } from './CheckoutNotice';

export interface Checkout {
  currentPlan: Plan | null;
  /** The products that would add something to `currentPlan`. */
  products: Product[];
  selectedProduct?: Product;
  hasProductsError: boolean;
  notice: NoticeKind | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  selectPlan: (plan: Plan) => void;
  purchasePlan: (plan: Plan) => void;
  restorePurchases: () => void;
  reloadProducts: () => void;
}

export function useCheckout(entitlement: CachedEntitlement | null): Checkout {
  const productsQuery = useProducts();
  const purchase = usePurchase();
  const restore = useRestore();
  const [selectedPlan, selectPlan] = useState<Plan>('weekly');
  const products = productsQuery.data?.filter(({ id }) => !isPlanCovered(id, entitlement)) ?? [];

  function getNotice(): NoticeKind | null {
    if (entitlement?.source === 'lifetime') {
      return entitlement.hasRenewingSubscription ? 'weeklyStillRenews' : null;
    }
    if (restore.isError) return 'restoreFailed';
    if (restore.data === 'nothingToRestore') return restore.data;
    if (purchase.isError) return getBillingErrorKind(purchase.error);
    return purchase.data === 'purchased' ? null : (purchase.data ?? null);
  }

  return {
    currentPlan: entitlement?.source ?? null,
    products,
    selectedProduct: products.find(({ id }) => id === selectedPlan) ?? products[0],
    hasProductsError: products.length === 0 && !productsQuery.isFetching,
    notice: getNotice(),
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    selectPlan,
    purchasePlan(plan) {
      restore.reset();
      purchase.mutate(plan);
    },
    restorePurchases: () => restore.mutate(),
    reloadProducts: () => void productsQuery.refetch(),
  };
}
