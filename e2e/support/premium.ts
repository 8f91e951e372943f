import type { Page } from '@playwright/test';

import { buildFakePurchase, FAKE_PURCHASES_KEY, FAKE_STORE } from '@/dev/fakes/purchases';
import type { Plan } from '@/domain/billing';
import { SESSION_TOKEN_KEY } from '@/state/session';

import { SERVER_URLS } from './environment';

/**
 * Buys `plan` for a new anonymous user, on the server and on the device. Call it before
 * `page.goto`. Returns the headers with which a test calls the API as that user.
 */
export async function grantPremium(page: Page, plan: Plan = 'lifetime') {
  const { token } = await postJson(page, '/auth/anonymous', {});
  const headers = { Authorization: `Bearer ${token}` };
  const purchase = { ...buildFakePurchase(plan), isFinished: true };
  await postJson(page, '/purchases', { store: FAKE_STORE, plan, proof: purchase.proof }, headers);

  await page.addInitScript(
    ({ items, source }) => {
      if (window !== window.top || localStorage.hasGrantedPremium) return;
      const entitlement = { source, expiresAt: null, checkedAt: Date.now() };
      Object.assign(localStorage, items, {
        hasGrantedPremium: true,
        entitlement: JSON.stringify({ state: { entitlement }, version: 0 }),
      });
    },
    {
      items: { [SESSION_TOKEN_KEY]: token, [FAKE_PURCHASES_KEY]: JSON.stringify([purchase]) },
      source: plan,
    },
  );
  return { headers };
}

async function postJson(page: Page, path: string, data: object, headers?: Record<string, string>) {
  const url = `${SERVER_URLS.apiUrl}${path}`;
  return (await page.request.post(url, { data, headers, failOnStatusCode: true })).json();
}
