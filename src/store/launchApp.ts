import { invalidateTags } from './device/deviceQueries';
import { connectivityChanged, foregroundChanged } from './device/deviceSlice';
import { refreshClock, refreshPermissions } from './device/deviceThunks';
import { refreshEntitlement } from './entitlement/entitlementThunks';
import { resumeDeletion } from './library/deleteScreenshots';
import { runUnattended } from './notices/runUnattended';
import { storageLoaded } from './storageActions';
import { scanForScreenshots } from './sync/autoSync';
import type { AppThunk, AppAsyncThunk } from './types';

/** Reads everything that can change while the app is not running, then runs auto-sync. */
export const refreshFromDevice = (): AppAsyncThunk => async dispatch => {
  dispatch(refreshClock());
  dispatch(invalidateTags(['Photos', 'Calendar', 'Destinations']));
  await Promise.all([
    dispatch(runUnattended(refreshPermissions())),
    dispatch(runUnattended(refreshEntitlement())),
  ]);
  await dispatch(runUnattended(scanForScreenshots()));
};

export const launchApp =
  (): AppThunk =>
  (dispatch, _getState, { appLifecycle, connectivity, repository }) => {
    dispatch(storageLoaded(repository.loadAll()));
    dispatch(foregroundChanged(appLifecycle.isForeground()));
    void dispatch(runUnattended(resumeDeletion()));
    void dispatch(refreshFromDevice());

    connectivity.subscribe(isOnline => dispatch(connectivityChanged(isOnline)));
    appLifecycle.subscribe(isForeground => {
      dispatch(foregroundChanged(isForeground));
      if (isForeground) void dispatch(refreshFromDevice());
    });
  };
