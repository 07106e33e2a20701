import { rethrowAs } from '../../domain/OperationError';
import { selectFreeUsed } from '../entitlement/entitlementSelectors';
import { stopJobs } from '../queue/processQueue';
import { storageCleared } from '../storageActions';
import { ignoreAssets } from '../sync/ignoreAssets';
import type { AsyncThunk } from '../types';
import { selectScreenshot } from './librarySelectors';
import { screenshotsRemoved } from './librarySlice';
import { writeThenCommit } from './saveScreenshots';
import { removeStoredImages } from './storedImages';

/** Deletes records and their images. Photos, calendar entries and reminders are not touched. */
export const deleteScreenshots =
  (ids: readonly string[]): AsyncThunk =>
  async (dispatch, getState, { repository }) => {
    const screenshots = ids.flatMap(
      id => selectScreenshot(getState(), id) ?? [],
    );
    dispatch(ignoreAssets(screenshots));
    writeThenCommit(
      screenshots,
      screenshot => repository.removeScreenshot(screenshot),
      removed => {
        dispatch(screenshotsRemoved(removed));
        dispatch(stopJobs(removed.map(({ id }) => id)));
      },
    );
    await Promise.all(
      screenshots.map(({ id }) => dispatch(removeStoredImages(id))),
    ).catch(rethrowAs('storage'));
  };

/** Deletes every record, image and setting. Keeps `freeUsed` and the subscription. */
export const deleteAllData =
  (): AsyncThunk =>
  async (dispatch, getState, { imageStore, jobs, repository }) => {
    repository.clearAll();
    dispatch(storageCleared());
    dispatch(stopJobs([...jobs.keys()]));
    try {
      repository.retainCharge(selectFreeUsed(getState()));
    } finally {
      await imageStore.clear().catch(rethrowAs('storage'));
    }
  };
