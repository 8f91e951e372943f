import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Plan, PurchaseOutcome, StorePurchase } from '@/domain/billing';
import { isPlanCovered } from '@/domain/entitlement';

import { reconcileEntitlement } from './reconcileEntitlement';

/** 'unconfirmed' means that the store took the payment and the server has not accepted it. */
type PurchaseStatus = PurchaseOutcome['status'] | 'unconfirmed';

/** After an unconfirmed purchase, the next call submits it again instead of buying another. */
export function usePurchase(): UseMutationResult<PurchaseStatus, Error, Plan> {
  const { billing } = useServices();
  const unconfirmedPurchase = useRef<StorePurchase>(undefined);

  async function confirmPurchase(purchase: StorePurchase): Promise<PurchaseStatus> {
    const result = await reconcileEntitlement(billing, [purchase]).catch(() => null);
    const isConfirmed = isPlanCovered(purchase.plan, result?.entitlement ?? null);
    unconfirmedPurchase.current = isConfirmed ? undefined : purchase;
    return isConfirmed ? 'purchased' : 'unconfirmed';
  }

  return useMutation({
    mutationFn: async (plan) => {
      if (unconfirmedPurchase.current) return confirmPurchase(unconfirmedPurchase.current);
      const outcome = await billing.purchase(plan);
      return outcome.status === 'purchased' ? confirmPurchase(outcome.purchase) : outcome.status;
    },
  });
}
