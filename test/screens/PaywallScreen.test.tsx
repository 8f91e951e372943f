import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeOutcome } from '@/dev/fakes/billing';
import { buildEntitlement } from '@/test/builders/accounts';
import { api } from '@/test/support/apiServer';
import { acceptPurchases, grantPremium } from '@/test/support/premium';
import { pressButton } from '@/test/support/pressButton';
import { renderApp } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/services';

const SUBSCRIBE = 'Subscribe for $3.99 a week';
const BUY_LIFETIME = 'Buy once for $59.99';
const UNLOCKED = 'Premium is unlocked';

function renderPaywall(outcome: FakeOutcome = 'success') {
  const services = createTestServices();
  services.billing.setOutcome(outcome);
  return renderApp({ path: 'premium', services });
}

async function renderPaywallOfSubscriber() {
  const services = createTestServices();
  api.setResponse('GET /entitlement', buildEntitlement('weekly'));
  await grantPremium(services, 'weekly');
  return renderApp({ path: 'premium', services });
}

beforeEach(acceptPurchases);

test('the price, period, renewal and free option are stated before a purchase', async () => {
  await renderPaywall();

  expect(await screen.findByText(/\$3\.99.*automatically every week.*for free/)).toBeVisible();
});

test('a purchase closes the Paywall', async () => {
  await renderPaywall();

  await pressButton(SUBSCRIBE);

  await screen.findByText(UNLOCKED);
  await waitFor(() => expect(screen.queryAllByText('Tripoint Premium')).toHaveLength(0));
});

test('the selected plan is submitted for a new anonymous user', async () => {
  await renderPaywall();

  fireEvent.press(await screen.findByRole('radio', { name: /Lifetime/ }));
  await pressButton(BUY_LIFETIME);

  await screen.findByText(UNLOCKED);
  expect(api.getRequests('POST /purchases')).toMatchObject([
    { body: { plan: 'lifetime' }, headers: { authorization: 'Bearer anonymous-token' } },
  ]);
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['error', 'The purchase didn’t go through'],
  ['pending', 'Waiting for approval'],
] as const)('outcome %s is explained and submits nothing', async (outcome, expectedTitle) => {
  await renderPaywall(outcome);

  await pressButton(SUBSCRIBE);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(api.getRequests('POST /purchases')).toEqual([]);
});

test('approval of a pending payment unlocks Premium', async () => {
  const { billing } = await renderPaywall('pending');
  await pressButton(SUBSCRIBE);
  await screen.findByText('Waiting for approval');

  await billing.approvePendingPurchase();

  expect(await screen.findByText(UNLOCKED)).toBeOnTheScreen();
});

test('a purchase that the server has not stored stays unfinished', async () => {
  api.setError('POST /purchases', 503);
  const { billing } = await renderPaywall();

  await pressButton(SUBSCRIBE);

  await screen.findByText('We couldn’t confirm your purchase yet');
  expect(await billing.currentEntitlement()).toMatchObject([{ isFinished: false }]);
});

test('an unconfirmed purchase is activated without a second payment', async () => {
  api.setError('POST /auth/anonymous', 503);
  const { billing } = await renderPaywall();
  await pressButton(SUBSCRIBE);
  await screen.findByText('We couldn’t confirm your purchase yet');
  acceptPurchases();

  await pressButton('Activate Premium');

  await screen.findByText(UNLOCKED);
  expect(await billing.currentEntitlement()).toMatchObject([{ isFinished: true }]);
});

test('restore unlocks a purchase from another device', async () => {
  const { billing } = await renderPaywall();
  billing.purchaseOnOtherDevice('lifetime');

  await pressButton('Restore purchases');

  expect(await screen.findByText(UNLOCKED)).toBeOnTheScreen();
});

test('restore of a purchase that the server refuses unlocks nothing', async () => {
  api.setError('POST /purchases', 422, 'purchase_refunded');
  const { billing } = await renderPaywall();
  billing.purchaseOnOtherDevice('lifetime');

  await pressButton('Restore purchases');

  expect(await screen.findByText('No purchase found')).toBeVisible();
});

test('a failed restore is explained', async () => {
  await renderPaywall('unreachable');

  await pressButton('Restore purchases');

  expect(await screen.findByText('Couldn’t restore your purchases')).toBeVisible();
});

test('Retry loads the prices after a store failure', async () => {
  const { billing } = await renderPaywall('unreachable');
  await screen.findByText('Couldn’t load the prices');
  billing.setOutcome('success');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: SUBSCRIBE })).toBeVisible();
});

test.each([
  ['Terms', '/terms'],
  ['Privacy', '/privacy'],
])('the %s link opens the page of the server', async (name, path) => {
  await renderPaywall();

  fireEvent.press(await screen.findByRole('link', { name }));

  expect(await screen.findByTestId('web-page')).toHaveProp('url', `${api.getUrl()}${path}`);
});

test('a subscriber is offered only lifetime', async () => {
  await renderPaywallOfSubscriber();

  await screen.findByRole('button', { name: BUY_LIFETIME });
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

test('lifetime bought during weekly leads to the store to cancel weekly', async () => {
  api.setResponse(
    'POST /purchases',
    buildEntitlement('lifetime', { hasRenewingSubscription: true }),
  );
  const { billing, system } = await renderPaywallOfSubscriber();

  await pressButton(BUY_LIFETIME);
  await pressButton('Manage');

  expect(system.openUrl).toHaveBeenCalledWith(billing.manageUrl);
});
