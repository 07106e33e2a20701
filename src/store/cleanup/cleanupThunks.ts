import type { Screenshot } from '../../domain/screenshot';
import { grantsAccess } from '../../services/Permissions';
import { createAppSelector } from '../createAppSelector';
import { selectScreenshots } from '../library/librarySlice';
import { updateScreenshots } from '../library/saveScreenshots';
import { selectQueueStatus } from '../queue/queueSelectors';
import { saveSettings } from '../settings/saveSettings';
import type { AppThunk, AsyncThunk, RootState } from '../types';
import { removeFromPhotos } from './removeFromPhotos';

export const selectCleanupBatch = createAppSelector(
  [selectScreenshots],
  screenshots => screenshots.filter(({ isCleanupPending }) => isCleanupPending),
);

/** Cleanup waits for the queue, so that one prompt covers the whole batch. */
export function selectIsCleanupDue(state: RootState): boolean {
  return (
    state.settings.cleanupAfterProcess &&
    state.device.isForeground &&
    grantsAccess(state.device.permissions.photos) &&
    ['idle', 'over-quota'].includes(selectQueueStatus(state)) &&
    selectCleanupBatch(state).length > 0
  );
}

/** Takes `screenshots` out of cleanup, so that the user is not asked about them again. */
export const endCleanup = (screenshots: readonly Screenshot[]) =>
  updateScreenshots(
    screenshots.map(({ id }) => id),
    () => ({ isCleanupPending: false }),
  );

export const setCleanupEnabled =
  (isEnabled: boolean): AppThunk =>
  (dispatch, getState) => {
    dispatch(endCleanup(selectCleanupBatch(getState())));
    dispatch(saveSettings({ cleanupAfterProcess: isEnabled }));
  };

/** Removes the originals of `batch`, which stays pending only if the app left the foreground. */
export const cleanUpBatch =
  (batch: readonly Screenshot[]): AsyncThunk =>
  async dispatch => {
    let outcome;
    try {
      outcome = await dispatch(removeFromPhotos(batch));
    } finally {
      if (outcome !== 'postponed') dispatch(endCleanup(batch));
    }
  };

/** Cleans up where the OS asks the user. Elsewhere the UI asks, then dispatches `cleanUpBatch`. */
export const runCleanup =
  (): AsyncThunk =>
  (dispatch, getState, { locks, photoLibrary }) =>
    locks.cleanup.runExclusive(async () => {
      while (photoLibrary.confirmsDeletion && selectIsCleanupDue(getState())) {
        await dispatch(cleanUpBatch(selectCleanupBatch(getState())));
      }
    });
