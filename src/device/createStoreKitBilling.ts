import type {
  StoreKitBillingModule,
  StoreTransaction,
} from '../../modules/snapsprig-native';
import { toInstant } from '../domain/dates';
import { NO_SUBSCRIPTION, type Subscription } from '../domain/entitlement';
import type { Billing, Product } from '../services/Billing';

const PERIODS = ['month', 'year'] as const;

function toSubscription(transaction: StoreTransaction): Subscription {
  return {
    isPro: transaction.isActive,
    productId: transaction.productId,
    expiresAt: toInstant(transaction.expiresAt),
  };
}

/** Orders active transactions first, then the latest expiry. */
function compareTransactions(a: StoreTransaction, b: StoreTransaction): number {
  return Number(b.isActive) - Number(a.isActive) || b.expiresAt - a.expiresAt;
}

export function createStoreKitBilling(
  storeKit: StoreKitBillingModule,
  productIdByPeriod: Record<Product['period'], string>,
): Billing {
  const productIds = Object.values(productIdByPeriod);

  async function readSubscription(): Promise<Subscription> {
    const transactions = await storeKit.getLatestTransactions(productIds);
    const [transaction] = transactions.sort(compareTransactions);
    return transaction ? toSubscription(transaction) : NO_SUBSCRIPTION;
  }

  return {
    isAvailable: true,
    async getProducts() {
      const products = await storeKit.getProducts(productIds);
      return PERIODS.flatMap(period =>
        products
          .filter(({ productId }) => productId === productIdByPeriod[period])
          .map(product => ({ ...product, period })),
      );
    },
    async purchase(productId) {
      const result = await storeKit.purchase(productId);
      if (result.kind !== 'purchased') return result;
      // StoreKit can answer a purchase with an expired transaction that was never finished.
      return result.transaction.isActive
        ? {
            kind: 'purchased',
            subscription: toSubscription(result.transaction),
          }
        : { kind: 'failed' };
    },
    async restore() {
      await storeKit.syncTransactions();
      return readSubscription();
    },
    currentEntitlement: readSubscription,
  };
}
