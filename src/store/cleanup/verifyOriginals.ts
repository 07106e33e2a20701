import { DAY_MS, toTimestamp } from '../../domain/dates';
import { rethrowAs } from '../../domain/OperationError';
import {
  hasResult,
  type Screenshot,
  setRemovedFromPhotos,
} from '../../domain/screenshot';
import { readPermission } from '../device/deviceThunks';
import { listAssetsAfter } from '../device/listAssetsAfter';
import { selectScreenshot } from '../library/librarySelectors';
import { selectScreenshots } from '../library/librarySlice';
import { updateScreenshots } from '../library/saveScreenshots';
import type { AppAsyncThunk } from '../types';

/** `hidden` means that limited or revoked access makes it impossible to tell. */
type OriginalStatus = 'present' | 'removed' | 'hidden';

const readOriginalStatus =
  (assetId: string): AppAsyncThunk<OriginalStatus> =>
  async (dispatch, _getState, { photoLibrary }) => {
    const isPresent = await photoLibrary.hasAsset(assetId).catch(() => null);
    if (isPresent) return 'present';
    return isPresent === false &&
      (await dispatch(readPermission('photos'))) === 'granted'
      ? 'removed'
      : 'hidden';
  };

/** Returns the status of each original, and saves those that changed in one batch. */
export const verifyOriginals =
  (screenshots: readonly Screenshot[]): AppAsyncThunk<OriginalStatus[]> =>
  async dispatch => {
    const statuses = await Promise.all(
      screenshots.map(({ assetId }) => dispatch(readOriginalStatus(assetId))),
    );
    for (const isRemoved of [true, false]) {
      const changed = screenshots.filter(
        (screenshot, index) =>
          statuses[index] === (isRemoved ? 'removed' : 'present') &&
          hasResult(screenshot) &&
          screenshot.removedFromPhotos !== isRemoved,
      );
      dispatch(
        updateScreenshots(
          changed.map(({ id }) => id),
          screenshot => setRemovedFromPhotos(screenshot, isRemoved),
        ),
      );
    }
    return statuses;
  };

/** Looks for the original in Photos, and records a deletion or a recovery made elsewhere. */
export const verifyOriginal =
  (screenshotId: string): AppAsyncThunk<OriginalStatus> =>
  async (dispatch, getState) => {
    const screenshot = selectScreenshot(getState(), screenshotId);
    const statuses =
      screenshot && (await dispatch(verifyOriginals([screenshot])));
    return statuses?.[0] ?? 'hidden';
  };

/** Verifies the records that disagree with one listing of the screenshots album. */
export const verifyLibrary =
  (): AppAsyncThunk =>
  async (dispatch, getState, { photoLibrary }) => {
    const { permissions } = getState().device;
    const oldest = selectScreenshots(getState()).at(-1);
    if (!oldest || permissions.photos !== 'granted') return;

    const assets = await listAssetsAfter(
      photoLibrary,
      toTimestamp(oldest.capturedAt) - DAY_MS,
    ).catch(rethrowAs('photos'));
    const listedIds = new Set(assets.map(({ assetId }) => assetId));
    await dispatch(
      verifyOriginals(
        selectScreenshots(getState()).filter(
          ({ assetId, removedFromPhotos }) =>
            listedIds.has(assetId) === removedFromPhotos,
        ),
      ),
    );
  };
