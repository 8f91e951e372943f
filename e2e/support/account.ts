import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { SESSION_TOKEN_KEY } from '@/state/session';

import type { Backend } from './backend';
import { SERVER_URLS } from './environment';

interface SignInFixtures {
  page: Page;
  backend: Backend;
  t: TFunction<any>;
}

/** Completes both sign-in steps. The page must be showing the first. */
export async function signIn({ page, backend, t }: SignInFixtures, email = 'reader@example.com') {
  await page.getByRole('textbox', { name: t('account:signIn.emailLabel') }).fill(email);
  await page.getByRole('button', { name: t('account:signIn.submit') }).click();
  const codeInput = page.getByRole('textbox', { name: t('account:verify.codeLabel') });
  await codeInput.waitFor();
  await codeInput.fill(await fetchLastCode(backend));
  await page.getByText(t('account:signedIn')).waitFor();
}

export function fetchLastCode(backend: Backend): Promise<string> {
  return backend.callApi('GET', '/dev/mail/last-code');
}

/** Requests `path` with the session token that the page holds. */
export async function fetchWithSession(page: Page, path: string) {
  const token = await page.evaluate((key) => localStorage.getItem(key), SESSION_TOKEN_KEY);
  const headers = { Authorization: `Bearer ${token}` };
  return page.request.get(`${SERVER_URLS.apiUrl}${path}`, { headers });
}
