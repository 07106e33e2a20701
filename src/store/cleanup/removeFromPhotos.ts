import { OperationError, rethrowAs } from '../../domain/OperationError';
import { setRemovedFromPhotos, type Screenshot } from '../../domain/screenshot';
import { requirePermission } from '../device/deviceThunks';
import { selectScreenshot } from '../library/librarySelectors';
import {
  updateScreenshot,
  updateScreenshots,
} from '../library/saveScreenshots';
import { IMAGE_LOAD_TIMEOUT_MS, storeImage } from '../library/storedImages';
import type { AppAsyncThunk } from '../types';
import { verifyOriginal } from './verifyOriginals';

const archiveOriginal =
  ({ id, assetId }: Screenshot): AppAsyncThunk =>
  async (dispatch, _getState, { imagePreparer, photoLibrary }) => {
    const image = await imagePreparer.loadImage(
      photoLibrary.resolveUri(assetId),
      AbortSignal.timeout(IMAGE_LOAD_TIMEOUT_MS),
    );
    await dispatch(storeImage(id, 'archivedImage', image)).finally(() =>
      image.release(),
    );
  };

/** Frees the archived image of a record whose original is known to be in Photos. */
const discardArchive =
  (screenshotId: string): AppAsyncThunk =>
  async (dispatch, getState, { imageStore }) => {
    if ((await dispatch(verifyOriginal(screenshotId))) !== 'present') return;
    const path = selectScreenshot(getState(), screenshotId)?.archivedImage;
    dispatch(updateScreenshot(screenshotId, () => ({ archivedImage: null })));
    if (path) await imageStore.remove(path).catch(rethrowAs('storage'));
  };

type RemovalOutcome = 'deleted' | 'declined' | 'postponed';

const deleteOriginals =
  (archived: readonly Screenshot[]): AppAsyncThunk<RemovalOutcome> =>
  async (dispatch, getState, { photoLibrary }) => {
    if (!getState().device.isForeground) return 'postponed';
    // A record that was deleted in the meantime has lost its archived image.
    const batch = archived.filter(
      ({ id }) => selectScreenshot(getState(), id)?.archivedImage,
    );
    if (batch.length === 0) return 'deleted';

    const outcome = await photoLibrary
      .deleteAssets(batch.map(({ assetId }) => assetId))
      .catch(rethrowAs('photos'));
    if (outcome === 'deleted')
      dispatch(
        updateScreenshots(
          batch.map(({ id }) => id),
          screenshot => setRemovedFromPhotos(screenshot, true),
        ),
      );
    return outcome;
  };

/**
 * Archives the originals of `screenshots`, then deletes them behind one OS prompt. An original that
 * cannot be archived stays in Photos, and makes the call reject after the others are done.
 */
export const removeFromPhotos =
  (screenshots: readonly Screenshot[]): AppAsyncThunk<RemovalOutcome> =>
  (dispatch, getState, { locks }) =>
    locks.photos.runExclusive(async () => {
      await dispatch(requirePermission('photos'));

      const archived: Screenshot[] = [];
      let failure: OperationError | undefined;
      for (const screenshot of screenshots) {
        const status = await dispatch(verifyOriginal(screenshot.id));
        if (status === 'hidden' && selectScreenshot(getState(), screenshot.id))
          failure = new OperationError('photos-permission');
        if (status !== 'present') continue;
        try {
          await dispatch(archiveOriginal(screenshot));
          archived.push(screenshot);
        } catch (error) {
          failure = new OperationError('archive', error);
        }
      }

      let outcome: RemovalOutcome | undefined;
      try {
        outcome = await dispatch(deleteOriginals(archived));
      } finally {
        if (outcome !== 'deleted')
          for (const { id } of archived) await dispatch(discardArchive(id));
      }
      if (failure && outcome !== 'postponed') throw failure;
      return outcome;
    });
