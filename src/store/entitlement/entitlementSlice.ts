import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type Entitlement,
  INITIAL_ENTITLEMENT,
} from '../../domain/entitlement';
import { storageLoaded } from '../storageActions';

interface EntitlementState {
  /** Nothing is queued or started unless `ready`: a failed keychain read must not count as zero. */
  status: 'loading' | 'ready' | 'unreadable';
  value: Entitlement;
}

const initialState: EntitlementState = {
  status: 'loading',
  value: INITIAL_ENTITLEMENT,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    keychainRead(state, { payload }: PayloadAction<Entitlement>) {
      state.status = 'ready';
      state.value = {
        ...payload,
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
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (state, { payload }) => {
      state.value.freeUsed = payload.freeUsed;
    }),
});

export const { entitlementChanged, keychainRead, keychainReadFailed } =
  entitlementSlice.actions;
