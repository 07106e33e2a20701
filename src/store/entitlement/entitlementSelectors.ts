import { toTimestamp } from '../../domain/dates';
import { FREE_EXTRACTION_LIMIT } from '../../domain/entitlement';
import { selectNow } from '../device/deviceSlice';
import type { RootState } from '../types';

export const selectEntitlement = (state: RootState) => state.entitlement.value;
export const selectEntitlementStatus = (state: RootState) =>
  state.entitlement.status;
export const selectIsPro = (state: RootState) => selectEntitlement(state).isPro;
export const selectFreeUsed = (state: RootState) =>
  selectEntitlement(state).freeUsed;

/** Returns the extractions that are not charged yet, which is `Infinity` on Pro. */
export const selectRemainingQuota = (state: RootState) =>
  selectIsPro(state) ? Infinity : FREE_EXTRACTION_LIMIT - selectFreeUsed(state);

/** True from `expiresAt` until the store has been asked. If it is unreachable, Pro stays in force. */
export function selectIsRenewalUnknown(state: RootState): boolean {
  const { isPro, expiresAt } = selectEntitlement(state);
  if (!isPro || expiresAt === null) return false;
  const expiry = toTimestamp(expiresAt);
  return (
    state.entitlement.storeQueriedAt < expiry && expiry <= selectNow(state)
  );
}
