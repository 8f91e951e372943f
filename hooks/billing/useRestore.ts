import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { getBillingErrorKind } from '@/domain/billing';

import { reconcileEntitlement } from './reconcileEntitlement';

type RestoreStatus = 'restored' | 'nothingToRestore' | 'cancelled';

export function useRestore(): UseMutationResult<RestoreStatus, Error, void> {
  const { billing } = useServices();
  return useMutation({
    mutationFn: async () => {
      try {
        const { entitlement } = await reconcileEntitlement(billing, await billing.restore());
        return entitlement ? 'restored' : 'nothingToRestore';
      } catch (error) {
        if (getBillingErrorKind(error) === 'cancelled') return 'cancelled';
        throw error;
      }
    },
  });
}
