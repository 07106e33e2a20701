import { rethrowAs } from '../../domain/OperationError';
import type { Screenshot } from '../../domain/screenshot';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { selectFreeUsed } from '../entitlement/entitlementSelectors';
import { writeKeychain } from '../entitlement/entitlementThunks';
import { stopJobs } from '../queue/processQueue';
import { saveSettings } from '../settings/saveSettings';
import { storageCleared } from '../storageActions';
import { ignoreAssets } from '../sync/ignoreAssets';
import type { AppThunk, AppAsyncThunk } from '../types';
import { selectScreenshot } from './librarySelectors';
import { screenshotsRemoved, selectScreenshots } from './librarySlice';
import { removeStoredImages } from './storedImages';

const beginDeletion =
  (screenshots: Screenshot[], { includesAllData = false } = {}): AppThunk =>
  (dispatch, getState, { repository }) => {
    const screenshotIds = screenshots.map(({ id }) => id);
    repository.retainCharge(selectFreeUsed(getState()));
    repository.beginDeletion({ screenshotIds, includesAllData });
    dispatch(screenshotsRemoved(screenshots));
    dispatch(stopJobs(screenshotIds));
  };

const finishDeletion =
  (ids: readonly string[]): AppAsyncThunk =>
  (dispatch, _getState, { locks, repository }) =>
    locks.images.runExclusive(async () => {
      await Promise.all(ids.map(id => dispatch(removeStoredImages(id)))).catch(
        rethrowAs('storage'),
      );
      repository.finishDeletion(ids);
    });

/** Deletes records and their images. Photos, calendar entries and reminders are not touched. */
export const deleteScreenshots =
  (ids: readonly string[]): AppAsyncThunk =>
  async (dispatch, getState) => {
    const screenshots = ids.flatMap(
      id => selectScreenshot(getState(), id) ?? [],
    );
    if (screenshots.length === 0) return;
    dispatch(ignoreAssets(screenshots));
    dispatch(beginDeletion(screenshots));
    await dispatch(finishDeletion(ids));
  };

const clearStorage =
  (): AppThunk =>
  (dispatch, _getState, { jobs, repository }) => {
    repository.clearAll();
    dispatch(storageCleared());
    dispatch(stopJobs([...jobs.keys()]));
  };

/** Deletes every record, image and setting. Keeps `freeUsed` and the subscription. */
export const deleteAllData =
  (): AppAsyncThunk =>
  async (dispatch, getState, { imageStore, locks, repository }) => {
    try {
      dispatch(saveSettings(DEFAULT_SETTINGS));
      dispatch(
        beginDeletion(selectScreenshots(getState()), { includesAllData: true }),
      );
    } catch {
      // A full disk refuses these writes, and must not keep the user from freeing it.
      dispatch(clearStorage());
    }
    await locks.images.runExclusive(async () => {
      // The storage is cleared last, because it holds the pending deletion and the retained charge.
      await imageStore.clear().catch(rethrowAs('storage'));
      await dispatch(writeKeychain());
      dispatch(clearStorage());
      repository.retainCharge(selectFreeUsed(getState()));
    });
  };

/** Completes a deletion that a kill or a failure interrupted. Records created since then stay. */
export const resumeDeletion =
  (): AppAsyncThunk =>
  async (dispatch, getState, { repository }) => {
    const deletion = repository.readPendingDeletion();
    if (!deletion) return;
    await dispatch(
      deletion.includesAllData && selectScreenshots(getState()).length === 0
        ? deleteAllData()
        : finishDeletion(deletion.screenshotIds),
    );
  };
