import { fetchLastCode, fetchWithSession, signIn } from './support/account';
import { pressPanelControl } from './support/controlPanel';
import { SERVER_URLS } from './support/environment';
import { grantPremium } from './support/premium';
import { expect, test } from './support/test';

test('signing in by email code keeps the purchase of the anonymous user', async ({
  page,
  backend,
  t,
}) => {
  await grantPremium(page);
  await page.goto('/sign-in');

  await signIn({ page, backend, t }, ' Reader@Example.com ');

  const account = await fetchWithSession(page, '/account');
  const entitlement = await fetchWithSession(page, '/entitlement');
  expect(await account.json()).toMatchObject({ email: 'reader@example.com' });
  expect(await entitlement.json()).toMatchObject({ tier: 'premium' });
});

test('a weekly purchase lasts across a restart, until it lapses', async ({ page }) => {
  const subscribeButton = page.getByRole('button', { name: 'Subscribe for $3.99 a week' });
  await page.goto('/premium');
  await subscribeButton.click();
  await expect(page.getByText('Premium is unlocked')).toBeVisible();

  await page.goto('/premium');
  await expect(page.getByText('Your plan')).toBeVisible();

  await pressPanelControl(page, 'Lapse Premium');
  await expect(subscribeButton).toBeVisible();
});

test('deleting the account on the web signs the app out', async ({ page, backend, t }) => {
  await page.goto('/sign-in');
  await signIn({ page, backend, t }, 'reader@example.com');

  await page.goto(`${SERVER_URLS.apiUrl}/delete-account`);
  await page.getByLabel('Email address').fill('reader@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await fetchLastCode(backend));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();

  await page.goto('/feed');
  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
});
