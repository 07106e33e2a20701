import { planArchive, planThumbnail } from '../../domain/imagePlans';
import { rethrowAs } from '../../domain/OperationError';
import type { LoadedImage } from '../../services/ImagePreparer';
import type { AppAsyncThunk } from '../types';
import { selectScreenshot } from './librarySelectors';
import { updateScreenshot } from './saveScreenshots';

export const IMAGE_LOAD_TIMEOUT_MS = 30_000;

const STORED_IMAGES = {
  thumbnail: { directory: 'thumbnails', planImage: planThumbnail },
  archivedImage: { directory: 'archive', planImage: planArchive },
};

/** The field of a record that holds the image's path. */
type StoredImageField = keyof typeof STORED_IMAGES;

const getImagePath = (screenshotId: string, field: StoredImageField) =>
  `${STORED_IMAGES[field].directory}/${screenshotId}.jpg`;

/** Writes a JPEG of `image` to the `ImageStore`, then saves its path in `field` of the record. */
export const storeImage =
  (
    screenshotId: string,
    field: StoredImageField,
    image: LoadedImage,
  ): AppAsyncThunk =>
  async (dispatch, getState, { imageStore, locks }) => {
    const path = getImagePath(screenshotId, field);
    const jpeg = await image.encodeJpeg(STORED_IMAGES[field].planImage(image));
    // A deletion removes files under the same lock, so no file is written after it.
    await locks.images
      .runExclusive(async () => {
        if (!selectScreenshot(getState(), screenshotId)) return;
        await imageStore.save(path, jpeg).catch(rethrowAs('storage'));
        dispatch(updateScreenshot(screenshotId, () => ({ [field]: path })));
      })
      .finally(() => jpeg.release());
  };

/** Removes by path and not by field, since a file can exist before its path is saved. */
export const removeStoredImages =
  (screenshotId: string): AppAsyncThunk =>
  async (_dispatch, _getState, { imageStore }) => {
    await imageStore.remove(getImagePath(screenshotId, 'thumbnail'));
    await imageStore.remove(getImagePath(screenshotId, 'archivedImage'));
  };
