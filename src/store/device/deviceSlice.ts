import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/Permissions';

interface DeviceState {
  /** The time that selectors and screens use. Thunks read the `Clock` itself. */
  now: number;
  isOnline: boolean;
  isForeground: boolean;
  /** A status is absent until it has been read. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
}

const initialState: DeviceState = {
  now: 0,
  isOnline: true,
  isForeground: false,
  permissions: {},
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockRead(state, { payload }: PayloadAction<number>) {
      state.now = payload;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    permissionRead(
      state,
      {
        payload,
      }: PayloadAction<{ name: PermissionName; status: PermissionStatus }>,
    ) {
      state.permissions[payload.name] = payload.status;
    },
  },
  selectors: {
    selectNow: state => state.now,
    selectPermissions: state => state.permissions,
  },
});

export const {
  clockRead,
  connectivityChanged,
  foregroundChanged,
  permissionRead,
} = deviceSlice.actions;
export const { selectNow, selectPermissions } = deviceSlice.selectors;
