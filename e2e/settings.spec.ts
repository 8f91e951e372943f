import type { Page } from '@playwright/test';

import { fetchWithSession, signIn } from './support/account';
import { expect, test } from './support/test';

const WELCOME_TITLE = 'See what happens, and who confirms it.';

test.use({ hasCompletedOnboarding: false });

async function completeOnboarding(page: Page, regionName?: string) {
  await page.getByRole('button', { name: 'Continue' }).click();
  if (regionName) await page.getByRole('checkbox', { name: regionName }).click();
  await page.getByRole('button', { name: regionName ? 'Follow 1 region' : 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
}

async function openSignIn(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Returns undefined while the page has no session. */
async function fetchFollows(page: Page) {
  return (await (await fetchWithSession(page, '/follows')).json()).items;
}

test('acceptance 11: deleting the account returns to onboarding and removes its follows', async ({
  page,
  backend,
  t,
}) => {
  await page.goto('/');
  await completeOnboarding(page, 'Europe');
  await openSignIn(page);
  await signIn({ page, backend, t });
  await expect.poll(() => fetchFollows(page)).toMatchObject([{ regionId: 'europe' }]);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByRole('heading', { name: WELCOME_TITLE })).toBeVisible();
  await completeOnboarding(page);
  await openSignIn(page);
  await signIn({ page, backend, t });
  expect(await fetchFollows(page)).toEqual([]);
});

test('regions chosen while the server is unreachable are followed after a restart', async ({
  page,
}) => {
  await page.route('**/auth/anonymous', (route) => route.abort());
  await page.goto('/');
  await completeOnboarding(page, 'Europe');
  await page.waitForURL('**/map');

  await page.unroute('**/auth/anonymous');
  await page.reload();

  await expect.poll(() => fetchFollows(page)).toMatchObject([{ regionId: 'europe' }]);
});

test('a restart during onboarding resumes with the chosen regions', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: 'Europe' }).click();

  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Europe' })).toBeChecked();
});

test('a link opened before onboarding shows onboarding', async ({ page }) => {
  await page.goto('/settings');

  await expect(page.getByRole('heading', { name: WELCOME_TITLE })).toBeVisible();
});
