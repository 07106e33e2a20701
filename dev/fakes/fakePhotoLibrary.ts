import { createSelector } from '@reduxjs/toolkit';
import type { PhotoAsset } from '../../src/domain/photoAsset';
import { compareNewestFirst } from '../../src/domain/screenshot';
import type { PhotoLibrary } from '../../src/services/PhotoLibrary';
import { assertPermission } from './fakePermissions';
import { type Phone, throwOnFault } from './phone';
import type { PhoneState, Photo } from './phoneState';
import { createDeletionPrompt, type ShowPrompt } from './prompts';

/** An empty resource, which fails to decode without a network error. */
export const MISSING_IMAGE_URI = 'data:,';

/** Selects the photos that the app may read, by asset id and newest first. */
const selectAccessiblePhotos = createSelector(
  [
    (state: PhoneState) => state.photos,
    (state: PhoneState) => state.permissions.photos,
    (state: PhoneState) => state.limitedAssetIds,
  ],
  (photos, status, limitedAssetIds) =>
    new Map(
      photos
        .filter(({ assetId }) =>
          status === 'limited'
            ? limitedAssetIds.includes(assetId)
            : status === 'granted',
        )
        .sort(compareNewestFirst)
        .map(photo => [photo.assetId, photo]),
    ),
);

function toAsset({ assetId, capturedAt, width, height }: Photo): PhotoAsset {
  return { assetId, capturedAt, width, height };
}

export function createFakePhotoLibrary(
  phone: Phone,
  showPrompt: ShowPrompt,
  resolvePhotoUri: (photo: Photo) => string,
): PhotoLibrary {
  const getAccessiblePhotos = () => selectAccessiblePhotos(phone.getState());

  return {
    get confirmsDeletion() {
      return phone.getState().confirmsDeletion;
    },

    async getScreenshots({
      pageSize,
      cursor = '0',
      capturedAfter = -Infinity,
    }) {
      assertPermission(phone, 'photos');
      throwOnFault(phone, 'photoLibraryRead');
      const photos = [...getAccessiblePhotos().values()].filter(
        photo => Date.parse(photo.capturedAt) > capturedAfter,
      );
      const startIndex = Number(cursor);
      const endIndex = startIndex + pageSize;
      return {
        assets: photos.slice(startIndex, endIndex).map(toAsset),
        nextCursor: endIndex < photos.length ? String(endIndex) : null,
      };
    },

    resolveUri(assetId) {
      const photo = getAccessiblePhotos().get(assetId);
      return photo ? resolvePhotoUri(photo) : MISSING_IMAGE_URI;
    },

    hasAsset: async assetId => getAccessiblePhotos().has(assetId),

    async deleteAssets(assetIds) {
      assertPermission(phone, 'photos');
      const { platform, confirmsDeletion, isForeground } = phone.getState();
      if (!isForeground)
        throw new Error('deleteAssets requires the foreground');

      const existingIds = new Set(
        assetIds.filter(id => getAccessiblePhotos().has(id)),
      );
      if (confirmsDeletion && existingIds.size > 0) {
        const answer = await showPrompt(
          createDeletionPrompt(platform, existingIds.size),
        );
        if (answer !== 'allow') return 'declined';
      }
      phone.setState(({ photos }) => ({
        photos: photos.filter(photo => !existingIds.has(photo.assetId)),
      }));
      return 'deleted';
    },
  };
}
