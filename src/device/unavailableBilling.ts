import { NO_SUBSCRIPTION } from '../domain/entitlement';
import type { Billing } from '../services/Billing';

/** Google Play sells only through the Play Billing Library, which the app does not include. */
export const unavailableBilling: Billing = {
  isAvailable: false,
  getProducts: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ kind: 'failed' }),
  restore: () => Promise.resolve(NO_SUBSCRIPTION),
  currentEntitlement: () => Promise.resolve(NO_SUBSCRIPTION),
};
