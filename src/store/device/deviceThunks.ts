import { OperationError } from '../../domain/OperationError';
import {
  grantsAccess,
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../services/Permissions';
import type { Services } from '../../services/Services';
import type { AppThunk, AppAsyncThunk } from '../types';
import { invalidateTags } from './deviceQueries';
import { clockRead, permissionRead } from './deviceSlice';

export const getServices =
  (): AppThunk<Services> => (_dispatch, _getState, services) =>
    services;

export const refreshClock =
  (): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(clockRead(clock.now()));
  };

export const readPermission =
  (name: PermissionName): AppAsyncThunk<PermissionStatus> =>
  async (dispatch, _getState, { permissions }) => {
    const status = await permissions.getStatus(name);
    dispatch(permissionRead({ name, status }));
    return status;
  };

export const refreshPermissions = (): AppAsyncThunk => async dispatch => {
  await Promise.all(
    PERMISSION_NAMES.map(name => dispatch(readPermission(name))),
  );
};

/** Prompts unless access is already granted, and returns the resulting status. */
export const requestPermission =
  (name: PermissionName): AppAsyncThunk<PermissionStatus> =>
  async (dispatch, _getState, { permissions }) => {
    const currentStatus = await dispatch(readPermission(name));
    if (grantsAccess(currentStatus)) return currentStatus;

    const status = await permissions.request(name);
    // One answer can settle two permissions, where reminders are calendar events.
    await dispatch(refreshPermissions());
    return status;
  };

/** Like `requestPermission`, but rejects when access is refused. */
export const requirePermission =
  (name: Exclude<PermissionName, 'notifications'>): AppAsyncThunk =>
  async dispatch => {
    if (!grantsAccess(await dispatch(requestPermission(name))))
      throw new OperationError(`${name}-permission`);
  };

export const extendPhotoSelection =
  (): AppAsyncThunk =>
  async (dispatch, _getState, { permissions }) => {
    await permissions.selectMorePhotos();
    await dispatch(readPermission('photos'));
    dispatch(invalidateTags(['Photos']));
  };

export const openSystemSettings =
  (): AppAsyncThunk =>
  (_dispatch, _getState, { permissions }) =>
    permissions.openSettings();
