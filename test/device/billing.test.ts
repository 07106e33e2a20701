import { createStoreKitBilling } from '../../src/device/createStoreKitBilling';
import { unavailableBilling } from '../../src/device/unavailableBilling';
import { NO_SUBSCRIPTION } from '../../src/domain/entitlement';

const JULY = '2027-07-01T00:00:00.000Z';
const AUGUST = '2027-08-01T00:00:00.000Z';
const MONTHLY_PRO = { isPro: true, productId: 'monthly', expiresAt: JULY };
const EXPIRED_MONTHLY = { ...MONTHLY_PRO, isPro: false };
const EXPIRED_YEARLY = { isPro: false, productId: 'yearly', expiresAt: AUGUST };

const toTransaction = ({ isPro, productId, expiresAt }) => ({
  productId,
  isActive: isPro,
  expiresAt: Date.parse(expiresAt),
});
const createBilling = storeKit =>
  createStoreKitBilling(storeKit, { month: 'monthly', year: 'yearly' });

describe('Billing on ios', () => {
  test('lists the products with their periods, monthly first', async () => {
    const monthly = {
      productId: 'monthly',
      displayPrice: '3,99 €',
      price: 3.99,
    };
    const yearly = {
      productId: 'yearly',
      displayPrice: '29,99 €',
      price: 29.99,
    };
    const getProducts = jest.fn(async () => [yearly, monthly]);
    expect(await createBilling({ getProducts }).getProducts()).toEqual([
      { ...monthly, period: 'month' },
      { ...yearly, period: 'year' },
    ]);
    expect(getProducts).toHaveBeenCalledWith(['monthly', 'yearly']);
  });

  test.each([
    [
      { kind: 'purchased', transaction: toTransaction(MONTHLY_PRO) },
      { kind: 'purchased', subscription: MONTHLY_PRO },
    ],
    [
      { kind: 'purchased', transaction: toTransaction(EXPIRED_MONTHLY) },
      { kind: 'failed' },
    ],
    ...['cancelled', 'pending', 'failed', 'unreachable'].map(kind => [
      { kind },
      { kind },
    ]),
  ])('maps the purchase result %j', async (result, expected) => {
    const billing = createBilling({ purchase: async () => result });
    expect(await billing.purchase('monthly')).toEqual(expected);
  });

  test.each([
    ['nothing', [], NO_SUBSCRIPTION],
    ['the active subscription', [EXPIRED_YEARLY, MONTHLY_PRO], MONTHLY_PRO],
    [
      'the subscription that expired last',
      [EXPIRED_MONTHLY, EXPIRED_YEARLY],
      EXPIRED_YEARLY,
    ],
  ])('reports %s as the entitlement', async (_, subscriptions, expected) => {
    const billing = createBilling({
      getLatestTransactions: async () => subscriptions.map(toTransaction),
    });
    expect(await billing.currentEntitlement()).toEqual(expected);
  });

  test('restores from the transactions that a sync downloads', async () => {
    const getLatestTransactions = jest.fn(async () => []);
    const billing = createBilling({
      getLatestTransactions,
      async syncTransactions() {
        getLatestTransactions.mockResolvedValue([toTransaction(MONTHLY_PRO)]);
      },
    });
    expect(await billing.restore()).toEqual(MONTHLY_PRO);
  });
});

test('Billing on android is unavailable, shows no price and never grants Pro', async () => {
  expect(unavailableBilling.isAvailable).toBe(false);
  expect(await unavailableBilling.getProducts()).toEqual([]);
  expect(await unavailableBilling.purchase('monthly')).toEqual({
    kind: 'failed',
  });
  expect(await unavailableBilling.restore()).toEqual(NO_SUBSCRIPTION);
  expect(await unavailableBilling.currentEntitlement()).toEqual(
    NO_SUBSCRIPTION,
  );
});
