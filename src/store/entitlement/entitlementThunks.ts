import { toInstant } from '../../domain/dates';
import {
  INITIAL_ENTITLEMENT,
  type Subscription,
} from '../../domain/entitlement';
import { rethrowAs } from '../../domain/OperationError';
import type { PurchaseResult } from '../../services/Billing';
import { selectNow } from '../device/deviceSlice';
import { runUnattended } from '../notices/runUnattended';
import type { AppAsyncThunk } from '../types';
import {
  selectEntitlement,
  selectEntitlementStatus,
} from './entitlementSelectors';
import {
  entitlementChanged,
  keychainRead,
  keychainReadFailed,
  storeQueried,
} from './entitlementSlice';

const readKeychain =
  (): AppAsyncThunk =>
  (dispatch, getState, { locks, secureCounter }) =>
    locks.keychain.runExclusive(async () => {
      if (selectEntitlementStatus(getState()) === 'ready') return;
      dispatch(
        await secureCounter.read().then(
          entitlement => keychainRead(entitlement ?? INITIAL_ENTITLEMENT),
          () => keychainReadFailed(),
        ),
      );
    });

/** Writes the current entitlement. A failure is reported, and repaired by the next refresh. */
export const writeKeychain = (): AppAsyncThunk =>
  runUnattended((_dispatch, getState, { locks, secureCounter }) =>
    locks.keychain.runExclusive(async () => {
      if (selectEntitlementStatus(getState()) !== 'ready') return;
      await secureCounter
        .write(selectEntitlement(getState()))
        .catch(rethrowAs('keychain'));
    }),
  );

const applySubscription =
  (subscription: Subscription): AppAsyncThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(
      entitlementChanged({
        ...subscription,
        lastVerifiedAt: toInstant(clock.now()),
      }),
    );
    return dispatch(writeKeychain());
  };

/** Loads the entitlement and verifies it. An unreachable store leaves the last one in force. */
export const refreshEntitlement =
  (): AppAsyncThunk =>
  async (dispatch, getState, { billing, locks }) => {
    await dispatch(readKeychain());
    await locks.billing.runExclusive(async () => {
      const subscription = await billing.currentEntitlement().catch(() => null);
      await dispatch(
        subscription ? applySubscription(subscription) : writeKeychain(),
      );
      dispatch(storeQueried(selectNow(getState())));
    });
  };

export const purchasePro =
  (productId: string): AppAsyncThunk<PurchaseResult['kind']> =>
  (dispatch, _getState, { billing, locks }) =>
    locks.billing.runExclusive(async () => {
      const result = await billing.purchase(productId);
      if (result.kind === 'purchased')
        await dispatch(applySubscription(result.subscription));
      return result.kind;
    });

export type RestoreOutcome = 'restored' | 'expired' | 'nothing-to-restore';

export const restorePurchases =
  (): AppAsyncThunk<RestoreOutcome> =>
  (dispatch, _getState, { billing, locks }) =>
    locks.billing.runExclusive(async () => {
      const subscription = await billing
        .restore()
        .catch(rethrowAs('store-unreachable'));
      await dispatch(applySubscription(subscription));
      if (subscription.isPro) return 'restored';
      return subscription.productId === null ? 'nothing-to-restore' : 'expired';
    });
