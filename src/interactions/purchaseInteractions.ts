import { showToast, type ToastContent } from '../components/Toast/showToast';
import type { PurchaseResult } from '../services/Billing';
import {
  purchasePro,
  type RestoreOutcome,
  restorePurchases,
} from '../store/entitlement/entitlementThunks';
import type { AppAsyncThunk } from '../store/types';
import { FAILURE_MESSAGES } from './showFailure';

const OUTCOME_TOASTS: Record<
  PurchaseResult['kind'] | RestoreOutcome,
  ToastContent
> = {
  purchased: { message: 'Welcome to Snapsprig Pro' },
  cancelled: {
    kind: 'info',
    message: 'Purchase cancelled. You were not charged.',
  },
  pending: {
    kind: 'info',
    message:
      'Your purchase is waiting for approval. Pro starts once it is approved.',
  },
  failed: {
    kind: 'error',
    message:
      "The purchase didn't go through. Check your payment method and try again.",
  },
  unreachable: {
    kind: 'error',
    message: FAILURE_MESSAGES['store-unreachable'],
  },
  restored: { message: 'Snapsprig Pro restored' },
  expired: {
    kind: 'info',
    message:
      'Your Pro subscription has expired. Subscribe again to get it back.',
  },
  'nothing-to-restore': {
    kind: 'info',
    message: 'This store account has no purchases to restore.',
  },
};

export const buyPro =
  (productId: string): AppAsyncThunk =>
  async dispatch =>
    showToast(OUTCOME_TOASTS[await dispatch(purchasePro(productId))]);

export const restorePro = (): AppAsyncThunk => async dispatch =>
  showToast(OUTCOME_TOASTS[await dispatch(restorePurchases())]);
