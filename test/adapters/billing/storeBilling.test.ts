import { createStoreBilling } from '@/adapters/billing/storeBilling';
import type { NativeOffer, NativePurchase } from '@/modules/store-billing';

const WEEKLY_OFFERS: NativeOffer[] = [
  { displayPrice: '€0.99', offerToken: 'promotion', offerId: 'intro', billingPeriod: 'P1W' },
  { displayPrice: '€12.99', offerToken: 'monthly', offerId: null, billingPeriod: 'P1M' },
  { displayPrice: '€3.99', offerToken: 'base-plan', offerId: null, billingPeriod: 'P1W' },
];

const PURCHASE_FIELDS = { transactionId: '1', proof: 'proof', isFinished: false };
const WEEKLY_PURCHASE = { plan: 'weekly', ...PURCHASE_FIELDS } as const;

function buildNativePurchase(overrides: Partial<NativePurchase> = {}): NativePurchase {
  return {
    productId: 'tripoint_premium_weekly',
    isPending: false,
    ...PURCHASE_FIELDS,
    ...overrides,
  };
}

function buildNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

function createNativeModule() {
  return {
    listOffers: jest.fn(async (_productId: string, isSubscription: boolean) =>
      isSubscription ? WEEKLY_OFFERS : [{ displayPrice: '€59.99' }],
    ),
    purchaseProduct: jest.fn(async () => [buildNativePurchase()]),
    listPurchases: jest.fn(async () => [buildNativePurchase()]),
    syncPurchases: jest.fn(async () => {}),
    finishTransaction: jest.fn(async () => {}),
    addListener: jest.fn(),
  };
}

let native: ReturnType<typeof createNativeModule>;

beforeEach(() => {
  native = createNativeModule();
});

test('prices are those of the weekly base plan and the lifetime product', async () => {
  expect(await createStoreBilling(native, 'google').getProducts()).toEqual([
    { id: 'weekly', displayPrice: '€3.99' },
    { id: 'lifetime', displayPrice: '€59.99' },
  ]);
});

test('a product that the store does not offer is omitted', async () => {
  native.listOffers.mockResolvedValueOnce([]);

  expect(await createStoreBilling(native, 'apple').getProducts()).toEqual([
    { id: 'lifetime', displayPrice: '€59.99' },
  ]);
});

test('a subscription is bought with the offer whose price was shown', async () => {
  await createStoreBilling(native, 'google').purchase('weekly');

  expect(native.purchaseProduct).toHaveBeenCalledWith('tripoint_premium_weekly', true, 'base-plan');
});

test('a paid purchase carries its proof', async () => {
  expect(await createStoreBilling(native, 'apple').purchase('weekly')).toEqual({
    status: 'purchased',
    purchase: WEEKLY_PURCHASE,
  });
});

test.each([
  ['apple', []],
  ['google', [buildNativePurchase({ isPending: true })]],
] as const)('an unpaid purchase on %s is pending', async (store, purchases) => {
  native.purchaseProduct.mockResolvedValue([...purchases]);

  expect(await createStoreBilling(native, store).purchase('weekly')).toEqual({ status: 'pending' });
});

test.each(['STOREKIT_USER_CANCELLED', 'PLAY_1'])('code %s is a cancellation', async (code) => {
  native.purchaseProduct.mockRejectedValue(buildNativeError(code));

  expect(await createStoreBilling(native).purchase('weekly')).toEqual({ status: 'cancelled' });
});

test('buying a product that is already owned returns the existing purchase', async () => {
  native.purchaseProduct.mockRejectedValue(buildNativeError('PLAY_7'));

  expect(await createStoreBilling(native, 'google').purchase('weekly')).toEqual({
    status: 'purchased',
    purchase: WEEKLY_PURCHASE,
  });
});

test.each([
  ['STOREKIT_NETWORK_ERROR', 'unreachable'],
  ['PLAY_12', 'unreachable'],
  ['STOREKIT_NOT_ALLOWED', 'notAllowed'],
  ['PLAY_3', 'notAllowed'],
  ['PLAY_6', 'failed'],
])('code %s rejects with kind %s', async (code, kind) => {
  native.purchaseProduct.mockRejectedValue(buildNativeError(code));

  await expect(createStoreBilling(native).purchase('weekly')).rejects.toMatchObject({ kind });
});

test('current purchases exclude pending payments and unknown products', async () => {
  native.listPurchases.mockResolvedValue([
    buildNativePurchase({ isPending: true }),
    buildNativePurchase({ productId: 'other' }),
    buildNativePurchase(),
  ]);

  expect(await createStoreBilling(native).currentEntitlement()).toEqual([WEEKLY_PURCHASE]);
});

describe.each([
  ['apple', 1],
  ['google', 0],
] as const)('on %s', (store, expectedCallCount) => {
  test(`a restore calls syncPurchases ${expectedCallCount} times`, async () => {
    await createStoreBilling(native, store).restore();

    expect(native.syncPurchases).toHaveBeenCalledTimes(expectedCallCount);
  });

  test(`finishing a purchase calls finishTransaction ${expectedCallCount} times`, async () => {
    await createStoreBilling(native, store).finishPurchase(WEEKLY_PURCHASE);

    expect(native.finishTransaction).toHaveBeenCalledTimes(expectedCallCount);
  });
});
