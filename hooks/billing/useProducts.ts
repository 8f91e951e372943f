import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Product } from '@/domain/billing';

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    // The store decides whether it can answer offline.
    networkMode: 'always',
    refetchOnReconnect: true,
    meta: { isTransient: true },
  });
}
