import { signIn } from '../support/account';
import { grantPremium } from '../support/premium';
import { expect, test } from '../support/test';

test.describe(() => {
  test.use({ hasCompletedOnboarding: false });

  test('Onboarding', async ({ page, t, captureScreen }) => {
    await page.goto('/');
    await page.getByText(t('onboarding:welcome.title')).waitFor();
    await captureScreen('onboarding-welcome');

    await page.getByRole('button', { name: t('common:actions.continue') }).click();
    await page.getByRole('checkbox', { name: t('common:regions.europe') }).click();
    await page.getByRole('checkbox', { name: t('common:regions.north_america') }).click();
    await captureScreen('onboarding-regions');

    await page.getByRole('button', { name: t('onboarding:regions.follow', { count: 2 }) }).click();
    await captureScreen('onboarding-location');
  });
});

test('Settings of a free reader', async ({ page, t, captureScreen }) => {
  const pressButton = (key: string) => page.getByRole('button', { name: t(key) }).click();
  await page.route('**/layers', (route) => route.abort());
  await page.goto('/settings');
  await page.getByText(t('settings:subscription.free')).waitFor();
  await captureScreen('settings-free');

  await pressButton('settings:mapStyle.title');
  await captureScreen('settings-map-style');
  await pressButton('common:actions.close');

  await pressButton('settings:sources.title');
  await page.getByRole('button', { name: t('common:actions.retry') }).scrollIntoViewIfNeeded();
  await captureScreen('data-sources-failed');
  await page.unroute('**/layers');
  await pressButton('common:actions.retry');
  await page.getByRole('link', { name: 'USGS' }).waitFor();
  await page
    .getByRole('heading', { name: t('settings:sources.title') })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('data-sources');
  await page.getByRole('link', { name: 'Apple Translation' }).scrollIntoViewIfNeeded();
  await captureScreen('data-sources-end');
  await pressButton('common:actions.back');

  await pressButton('settings:language.title');
  await captureScreen('language');
  await page.getByRole('radio', { name: /^Japan/ }).click();
  await captureScreen('language-headlines-only');
});

test('Settings of a subscriber', async ({ page, backend, t, captureScreen }) => {
  const pressButton = (key: string) => page.getByRole('button', { name: t(key) }).click();
  await grantPremium(page, 'weekly');
  await page.goto('/settings');
  await pressButton('settings:account.signIn');
  await signIn({ page, backend, t });
  const toast = page.getByText(t('account:signedIn'));
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport();
  await captureScreen('settings');

  await page.getByText(/^Tripoint · /).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  await pressButton('settings:signOut.action');
  await captureScreen('settings-sign-out');
  await pressButton('common:actions.cancel');

  await pressButton('settings:deletion.account.action');
  await captureScreen('settings-delete-account');
});
