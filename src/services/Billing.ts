import type { Subscription } from '../domain/entitlement';

export interface Product {
  productId: string;
  period: 'month' | 'year';
  /** The price as the store formats it, such as `$3.99`. */
  displayPrice: string;
  /** The price in the store's currency, for comparing products. */
  price: number;
}

export type PurchaseResult =
  | { kind: 'purchased'; subscription: Subscription }
  | { kind: 'cancelled' | 'pending' | 'failed' | 'unreachable' };

/** `getProducts`, `restore` and `currentEntitlement` reject when the store is unreachable. */
export interface Billing {
  /** False where this build cannot sell subscriptions. */
  readonly isAvailable: boolean;
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Subscription>;
  currentEntitlement(): Promise<Subscription>;
}
