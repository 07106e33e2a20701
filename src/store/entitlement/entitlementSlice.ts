import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type Entitlement,
  INITIAL_ENTITLEMENT,
} from '../../domain/entitlement';
import { connectivityChanged } from '../device/deviceSlice';
import { storageLoaded } from '../storageActions';

interface EntitlementState {
  /** Nothing is queued or started unless `ready`: a failed keychain read must not count as zero. */
  status: 'loading' | 'ready' | 'unreadable';
  value: Entitlement;
  /** The timestamp of the last query, answered or not, since the launch or the last reconnection. */
  storeQueriedAt: number;
}

const initialState: EntitlementState = {
  status: 'loading',
  value: INITIAL_ENTITLEMENT,
  storeQueriedAt: 0,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    keychainRead(state, { payload }: PayloadAction<Entitlement>) {
      state.status = 'ready';
      state.value = {
        // The store can have answered while the keychain was unreadable.
        ...(state.value.lastVerifiedAt === null ? payload : state.value),
        freeUsed: Math.max(payload.freeUsed, state.value.freeUsed),
      };
    },
    keychainReadFailed(state) {
      state.status = 'unreadable';
    },
    entitlementChanged(
      state,
      { payload }: PayloadAction<Partial<Entitlement>>,
    ) {
      Object.assign(state.value, payload);
    },
    storeQueried(state, { payload }: PayloadAction<number>) {
      state.storeQueriedAt = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (state, { payload }) => {
        state.value.freeUsed = payload.freeUsed;
      })
      .addCase(connectivityChanged, (state, { payload: isOnline }) => {
        if (isOnline) state.storeQueriedAt = 0;
      }),
});

export const {
  entitlementChanged,
  keychainRead,
  keychainReadFailed,
  storeQueried,
} = entitlementSlice.actions;
