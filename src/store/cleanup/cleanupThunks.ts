import type { Screenshot } from '../../domain/screenshot';
import { updateScreenshots } from '../library/saveScreenshots';
import { saveSettings } from '../settings/saveSettings';
import type { AppThunk, AppAsyncThunk } from '../types';
import {
  selectCleanupBatch,
  selectCleanupPending,
  selectIsCleanupDue,
} from './cleanupSelectors';
import { removeFromPhotos } from './removeFromPhotos';

/** Takes `screenshots` out of cleanup, so that the user is not asked about them again. */
const endCleanup = (screenshots: readonly Screenshot[]) =>
  updateScreenshots(
    screenshots.map(({ id }) => id),
    () => ({ isCleanupPending: false }),
  );

export const setCleanupEnabled =
  (isEnabled: boolean): AppThunk =>
  (dispatch, getState) => {
    dispatch(endCleanup(selectCleanupPending(getState())));
    dispatch(saveSettings({ cleanupAfterProcess: isEnabled }));
  };

/**
 * Removes the originals of each batch that is due. A batch is asked about once, and stays pending
 * only if the app left the foreground first. `askUser` stands in where the OS shows no prompt.
 */
export const runCleanup =
  (askUser: (screenshotCount: number) => Promise<boolean>): AppAsyncThunk =>
  (dispatch, getState, { locks, photoLibrary }) =>
    locks.cleanup.runExclusive(async () => {
      while (selectIsCleanupDue(getState())) {
        const batch = selectCleanupBatch(getState());
        let isPostponed = false;
        try {
          if (photoLibrary.confirmsDeletion || (await askUser(batch.length))) {
            isPostponed =
              (await dispatch(removeFromPhotos(batch))) === 'postponed';
          }
        } finally {
          if (!isPostponed) dispatch(endCleanup(batch));
        }
      }
    });
