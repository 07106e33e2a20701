import { OperationError, rethrowAs } from '../../domain/OperationError';
import { setRemovedFromPhotos, type Screenshot } from '../../domain/screenshot';
import { requirePermission } from '../device/deviceThunks';
import { selectScreenshot } from '../library/librarySelectors';
import {
  updateScreenshot,
  updateScreenshots,
} from '../library/saveScreenshots';
import { IMAGE_LOAD_TIMEOUT_MS, storeImage } from '../library/storedImages';
import type { AsyncThunk } from '../types';
import { verifyOriginal } from './verifyOriginals';

const archiveOriginal =
  ({ id, assetId }: Screenshot): AsyncThunk =>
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
  (screenshotId: string): AsyncThunk =>
  async (dispatch, getState, { imageStore }) => {
    if ((await dispatch(verifyOriginal(screenshotId))) !== 'present') return;
    const path = selectScreenshot(getState(), screenshotId)?.archivedImage;
    dispatch(updateScreenshot(screenshotId, () => ({ archivedImage: null })));
    if (path) await imageStore.remove(path).catch(rethrowAs('storage'));
  };

/**
 * Archives the originals of `screenshots`, then deletes them behind one OS prompt. An original that
 * cannot be archived stays in Photos, and makes the call reject after the others are done.
 */
export const removeFromPhotos =
  (
    screenshots: readonly Screenshot[],
  ): AsyncThunk<'deleted' | 'declined' | 'postponed'> =>
  (dispatch, getState, { locks, photoLibrary }) =>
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

      if (!getState().device.isForeground) return 'postponed';
      // A record that was deleted in the meantime has lost its archived image.
      const batch = archived.filter(
        ({ id }) => selectScreenshot(getState(), id)?.archivedImage,
      );
      const batchIds = batch.map(({ id }) => id);
      const outcome =
        batch.length === 0
          ? 'deleted'
          : await photoLibrary
              .deleteAssets(batch.map(({ assetId }) => assetId))
              .catch(rethrowAs('photos'));

      if (outcome === 'deleted')
        dispatch(
          updateScreenshots(batchIds, screenshot =>
            setRemovedFromPhotos(screenshot, true),
          ),
        );
      else for (const id of batchIds) await dispatch(discardArchive(id));

      if (failure) throw failure;
      return outcome;
    });
