import { createNativeError } from './nativeError';

function toEdge(photo, include, platformFields) {
  const { uri, filename = 'IMG_1.jpg', capturedAt } = photo;
  const hasSize = include.includes('imageSize');
  return {
    node: {
      ...platformFields,
      timestamp: capturedAt / 1000,
      image: {
        uri,
        filename: include.includes('filename') ? filename : null,
        width: hasSize ? 1170 : null,
        height: hasSize ? 2532 : null,
      },
    },
  };
}

const truncateToSeconds = timestamp => Math.floor(timestamp / 1000) * 1000;

/** Follows RNCCameraRoll.mm. */
function createIosLibrary(device) {
  return {
    async getPhotos({
      first,
      after,
      groupTypes = 'All',
      groupName,
      fromTime,
      toTime,
      include,
    }) {
      const matches = device.photos.filter(
        photo =>
          (groupTypes === 'All' ||
            (groupName === device.albumTitle && photo.isScreenshot)) &&
          (!fromTime || photo.capturedAt > truncateToSeconds(fromTime)) &&
          (!toTime || photo.capturedAt <= truncateToSeconds(toTime)),
      );
      const afterIndex = matches.findIndex(photo => photo.uri === after);
      const rows = after && afterIndex < 0 ? [] : matches.slice(afterIndex + 1);
      return {
        edges: rows.slice(0, first).map(photo =>
          toEdge(photo, include, {
            subTypes: photo.isScreenshot ? ['PhotoScreenshot'] : [],
          }),
        ),
        page_info: { has_next_page: rows.length > first },
      };
    },
    async getPhotoThumbnail(uri) {
      const photo = device.findPhoto(uri);
      if (!photo) throw createNativeError('No asset found');
      if (photo.isInCloud)
        throw createNativeError('Error while getting thumbnail image');
      return { thumbnailBase64: '' };
    },
    async deletePhotos(uris) {
      if (!(await device.promptDeletion(uris)))
        throw createNativeError("Couldn't delete");
      device.removePhotos(uris);
    },
  };
}

/** Follows CameraRollModule.java. */
function createAndroidLibrary(device) {
  let pendingDeletion;
  return {
    async getPhotos({ first, after = '0', fromTime = 0, include }) {
      const rows = device.photos
        .filter(photo => photo.capturedAt > fromTime)
        .slice(Number(after));
      return {
        edges: rows
          .slice(0, first + 1)
          .filter(photo => !photo.isUnreadable)
          .slice(0, first)
          .map(photo => {
            const bucket =
              photo.bucket ?? (photo.isScreenshot ? 'Screenshots' : 'Camera');
            return toEdge(photo, include, {
              subTypes: [],
              group_name: include.includes('albums') ? [bucket] : [],
            });
          }),
        page_info: { has_next_page: rows.length > first },
      };
    },
    async deletePhotos(uris) {
      if (uris.length === 0) throw createNativeError('E_UNABLE_TO_DELETE');
      if (uris.length > 2000 || !uris.every(device.findPhoto)) {
        throw createNativeError('ERROR', 'Invalid delete request');
      }
      return new Promise((resolve, reject) => {
        // The module has one promise field, which each call overwrites.
        pendingDeletion = { resolve, reject };
        device.promptDeletion(uris).then(isAccepted => {
          if (!isAccepted) {
            return pendingDeletion.reject(
              createNativeError('ERROR', 'Deletion was not completed'),
            );
          }
          device.removePhotos(uris);
          pendingDeletion.resolve();
        });
      });
    },
  };
}

/** A double of @react-native-camera-roll/camera-roll over `photos`, which are newest first. */
export function createCameraRollDouble({ os }, photos) {
  const device = {
    photos,
    albumTitle: 'Screenshots',
    promptDeletion: jest.fn(async () => true),
    findPhoto: uri => device.photos.find(photo => photo.uri === uri),
    removePhotos(uris) {
      device.photos = device.photos.filter(photo => !uris.includes(photo.uri));
    },
  };
  const library =
    os === 'ios' ? createIosLibrary(device) : createAndroidLibrary(device);
  return { library, device };
}
