import { isInQueue, type Screenshot } from '../../domain/screenshot';
import { grantsAccess } from '../../services/Permissions';
import { createAppSelector } from '../createAppSelector';
import { createFilterSelector } from '../library/createChunkedSelector';
import { updateScreenshots } from '../library/saveScreenshots';
import { selectQueueStatus } from '../queue/queueSelectors';
import { saveSettings } from '../settings/saveSettings';
import type { AppThunk, AsyncThunk, RootState } from '../types';
import { removeFromPhotos } from './removeFromPhotos';

const selectCleanupPending = createFilterSelector(
  ({ isCleanupPending }) => isCleanupPending,
);

const selectCleanupBatch = createAppSelector([selectCleanupPending], pending =>
  pending.filter(screenshot => !isInQueue(screenshot)),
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
  (askUser: (screenshotCount: number) => Promise<boolean>): AsyncThunk =>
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
