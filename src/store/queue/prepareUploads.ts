import { planUploads } from '@snapsprig/contract';
import { getFailureKind } from '../../domain/OperationError';
import { hasResult, type Screenshot } from '../../domain/screenshot';
import type { JpegImage, LoadedImage } from '../../services/ImagePreparer';
import { IMAGE_LOAD_TIMEOUT_MS, storeImage } from '../library/storedImages';
import type { AppAsyncThunk } from '../types';
import type { PreparationFailure } from './jobFailure';

export type PreparationResult =
  { kind: 'ok'; tiles: JpegImage[] } | PreparationFailure;

/** Loads the best image that exists: the archived one, the original, or the thumbnail. */
const loadSourceImage =
  (
    screenshot: Screenshot,
    signal: AbortSignal,
  ): AppAsyncThunk<{ kind: 'ok'; image: LoadedImage } | PreparationFailure> =>
  async (_dispatch, _getState, { imagePreparer, imageStore, photoLibrary }) => {
    const { assetId, archivedImage, thumbnail } = screenshot;
    const hasOriginal = await photoLibrary.hasAsset(assetId).catch(() => false);
    // A photo that the user deleted or withheld before its first upload is not sent as a thumbnail.
    const storedPath =
      archivedImage ??
      (!hasOriginal && hasResult(screenshot) ? thumbnail : null);
    if (!hasOriginal && storedPath === null) return { kind: 'inaccessible' };

    const uri =
      storedPath === null
        ? photoLibrary.resolveUri(assetId)
        : imageStore.resolveUri(storedPath);
    const timeout = AbortSignal.timeout(IMAGE_LOAD_TIMEOUT_MS);
    try {
      return {
        kind: 'ok',
        image: await imagePreparer.loadImage(
          uri,
          AbortSignal.any([signal, timeout]),
        ),
      };
    } catch {
      return { kind: timeout.aborted ? 'stalled' : 'undecodable' };
    }
  };

export function releaseTiles(tiles: readonly JpegImage[]): void {
  for (const tile of tiles) tile.release();
}

/** Encodes the JPEGs to upload, and stores the thumbnail. The caller releases the tiles. */
export const prepareUploads =
  (
    screenshot: Screenshot,
    signal: AbortSignal,
  ): AppAsyncThunk<PreparationResult> =>
  async dispatch => {
    const source = await dispatch(loadSourceImage(screenshot, signal));
    if (source.kind !== 'ok') return source;

    const tiles: JpegImage[] = [];
    try {
      const plans = planUploads(source.image);
      if (plans === null) return { kind: 'too-tall' };
      for (const plan of plans) tiles.push(await source.image.encodeJpeg(plan));
      if (screenshot.thumbnail === null)
        await dispatch(storeImage(screenshot.id, 'thumbnail', source.image));
      return { kind: 'ok', tiles };
    } catch (error) {
      releaseTiles(tiles);
      return {
        kind: getFailureKind(error) === 'storage' ? 'storage' : 'unencodable',
      };
    } finally {
      source.image.release();
    }
  };
