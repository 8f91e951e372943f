import { setEntitlement } from '@/state/entitlement';
import { SESSION_TOKEN_KEY } from '@/state/session';

import { api } from './apiServer';
import type { TestServices } from './services';

/** Puts the device and the API in the state that follows a lifetime purchase. */
export async function grantPremium(services: TestServices) {
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, 'premium-token');
  setEntitlement({ source: 'lifetime', expiresAt: null, checkedAt: Date.now() });
  if (!api.hasHandler('GET /entitlement')) {
    api.setResponse('GET /entitlement', { tier: 'premium', source: 'lifetime', expiresAt: null });
  }
}
