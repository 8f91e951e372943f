import type { CachedEntitlement } from '@/domain/entitlement';

import { createPersistedStore } from './persistedStore';

export const useEntitlementStore = createPersistedStore<{ entitlement: CachedEntitlement | null }>(
  'entitlement',
  { entitlement: null },
);

export function setEntitlement(entitlement: CachedEntitlement | null): void {
  useEntitlementStore.setState({ entitlement });
}
