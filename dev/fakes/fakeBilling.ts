import dayjs from 'dayjs';
import {
  NO_SUBSCRIPTION,
  type Subscription,
} from '../../src/domain/entitlement';
import type { Billing, Product } from '../../src/services/Billing';
import { getPhoneTime, type Phone } from './phone';

export const MONTHLY_PRODUCT: Product = {
  productId: 'snapsprig.pro.monthly',
  period: 'month',
  displayPrice: '$3.99',
  price: 3.99,
};

const YEARLY_PRODUCT: Product = {
  productId: 'snapsprig.pro.yearly',
  period: 'year',
  displayPrice: '$29.99',
  price: 29.99,
};

const PRODUCTS = [MONTHLY_PRODUCT, YEARLY_PRODUCT];

/** Returns a subscription that lasts one period from the timestamp `purchasedAt`. */
export function createSubscription(
  purchasedAt: number,
  { productId, period } = YEARLY_PRODUCT,
): Subscription {
  return {
    isPro: true,
    productId,
    expiresAt: dayjs(purchasedAt).add(1, period).toISOString(),
  };
}

/** Returns `subscription` as the store reports it at the timestamp `now`. */
export function applyExpiry(
  subscription: Subscription,
  now: number,
): Subscription {
  const { expiresAt } = subscription;
  return expiresAt !== null && Date.parse(expiresAt) <= now
    ? { ...subscription, isPro: false }
    : subscription;
}

export function createFakeBilling(phone: Phone): Billing {
  function assertReachable() {
    if (getAnswer() === 'unreachable')
      throw new Error('The store is unreachable');
  }

  function getAnswer() {
    const { isBillingAvailable, isOnline, storeAnswer } = phone.getState();
    if (!isBillingAvailable) return 'failed';
    return isOnline ? storeAnswer : 'unreachable';
  }

  async function getSubscription() {
    assertReachable();
    const { isBillingAvailable, subscription } = phone.getState();
    return isBillingAvailable
      ? applyExpiry(subscription, getPhoneTime(phone))
      : NO_SUBSCRIPTION;
  }

  return {
    get isAvailable() {
      return phone.getState().isBillingAvailable;
    },
    async getProducts() {
      assertReachable();
      return phone.getState().isBillingAvailable ? [...PRODUCTS] : [];
    },
    async purchase(productId) {
      const kind = getAnswer();
      if (kind !== 'purchased') return { kind };
      const product = PRODUCTS.find(
        candidate => candidate.productId === productId,
      );
      if (!product) return { kind: 'failed' };
      const subscription = createSubscription(getPhoneTime(phone), product);
      phone.setState({ subscription });
      return { kind, subscription };
    },
    restore: getSubscription,
    currentEntitlement: getSubscription,
  };
}
