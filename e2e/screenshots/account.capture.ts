import { fetchLastCode } from '../support/account';
import { pressPanelControl } from '../support/controlPanel';
import { SERVER_URLS } from '../support/environment';
import { grantPremium } from '../support/premium';
import { test } from '../support/test';

test('Paywall', async ({ page, t, captureScreen }) => {
  const subscribeButton = page.getByRole('button', {
    name: t('paywall:plans.weekly.action', { price: '$3.99' }),
  });
  await page.goto('/premium');
  await subscribeButton.waitFor();
  await captureScreen('paywall');

  await page.getByRole('button', { name: t('paywall:restore') }).click();
  await captureScreen('paywall-nothing-to-restore');

  for (const outcome of ['Cancel', 'Error', 'Pending']) {
    await pressPanelControl(page, outcome);
    await subscribeButton.click();
    await captureScreen(`paywall-${outcome.toLowerCase()}`);
  }

  await page.route('**/purchases', (route) => route.abort());
  await pressPanelControl(page, 'Success');
  await subscribeButton.click();
  await page.getByRole('button', { name: t('paywall:activate') }).waitFor();
  await captureScreen('paywall-unconfirmed');
});

test('Paywall without prices', async ({ page, t, captureScreen }) => {
  await page.goto('/settings');
  await pressPanelControl(page, 'Unreachable');
  await page.getByRole('button', { name: t('settings:subscription.free') }).click();
  await page.getByText(t('paywall:pricesFailed.title')).waitFor();
  await captureScreen('paywall-prices-failed');
});

test('Paywall of a subscriber', async ({ page, t, captureScreen }) => {
  const buyButton = page.getByRole('button', {
    name: t('paywall:plans.lifetime.action', { price: '$59.99' }),
  });
  await grantPremium(page, 'weekly');
  await page.goto('/premium');
  await buyButton.waitFor();
  await captureScreen('paywall-upgrade');

  await buyButton.click();
  await page.getByRole('button', { name: t('paywall:manage') }).waitFor();
  await captureScreen('paywall-upgraded');
});

test('Sign-in', async ({ page, backend, t, captureScreen }) => {
  const submitButton = page.getByRole('button', { name: t('account:signIn.submit') });
  const emailInput = page.getByRole('textbox', { name: t('account:signIn.emailLabel') });
  const codeInput = page.getByRole('textbox', { name: t('account:verify.codeLabel') });
  await page.goto('/sign-in');
  await submitButton.waitFor();
  await captureScreen('sign-in');

  await emailInput.fill('reader@example');
  await submitButton.click();
  await page.getByText(t('account:errors.invalidEmail')).waitFor();
  await captureScreen('sign-in-invalid');

  await emailInput.fill('reader@example.com');
  await submitButton.click();
  await codeInput.fill('482');
  await captureScreen('verify-code');

  await codeInput.fill((await fetchLastCode(backend)) === '000000' ? '111111' : '000000');
  await page.getByText(t('account:errors.wrongCode')).waitFor();
  await captureScreen('verify-code-wrong');
});

test('Web pages', async ({ page, mapStyle, captureScreen }) => {
  await page.emulateMedia({ colorScheme: mapStyle });
  for (const path of ['terms', 'privacy', 'delete-account']) {
    await page.goto(`${SERVER_URLS.apiUrl}/${path}`);
    await captureScreen(`web-${path}`);
  }
});
