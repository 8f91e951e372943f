import AsyncStorage from '@react-native-async-storage/async-storage';

import { FAKE_PURCHASES_KEY } from '@/dev/fakes/purchases';
import type { Plan } from '@/domain/billing';
import { setEntitlement } from '@/state/entitlement';
import { SESSION_TOKEN_KEY } from '@/state/session';
import { buildEntitlement, buildSession, FREE_ENTITLEMENT } from '@/test/builders/accounts';

import { api } from './apiServer';
import type { TestServices } from './services';

beforeEach(() => AsyncStorage.removeItem(FAKE_PURCHASES_KEY));

/** Puts the device and the API in the state that follows a purchase. */
export async function grantPremium(services: TestServices, plan: Plan = 'lifetime') {
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, 'premium-token');
  setEntitlement({ source: plan, expiresAt: null, checkedAt: Date.now() });
  if (!api.hasHandler('GET /entitlement')) {
    api.setResponse('GET /entitlement', buildEntitlement(plan));
  }
}

/** Makes the API create an anonymous user and grant Premium for any purchase. */
export function acceptPurchases() {
  api.setResponse('POST /auth/anonymous', buildSession());
  api.setResponse('GET /entitlement', FREE_ENTITLEMENT);
  api.setHandler('POST /purchases', ({ body }) => {
    const entitlement = buildEntitlement(body.plan);
    api.setResponse('GET /entitlement', entitlement);
    return { body: entitlement };
  });
}

/** Ends Premium in the API and in the store, which then notifies the running app. */
export async function lapsePremium(services: TestServices) {
  api.setResponse('GET /entitlement', FREE_ENTITLEMENT);
  api.setResponse('POST /dev/purchases/lapse', {});
  await services.billing.lapsePurchases();
}
