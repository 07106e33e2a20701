import type {
  CameraRoll,
  GetPhotosParams,
} from '@react-native-camera-roll/camera-roll';
import { hasErrorCode } from '../hasErrorCode';
import {
  BATCH_SIZE,
  type PhotoNode,
  type PhotoSource,
  type ScreenshotBatch,
} from './PhotoSource';

type Position = Pick<
  GetPhotosParams,
  'groupTypes' | 'groupName' | 'after' | 'toTime'
>;

const SCREENSHOTS_ALBUM: Position = {
  groupTypes: 'SmartAlbum',
  groupName: 'Screenshots',
};
const ALL_PHOTOS: Position = { groupTypes: 'All' };
const EMPTY_BATCH: ScreenshotBatch = { screenshots: [], nextCursor: undefined };

function createCursor(position: Position, node: PhotoNode): string {
  // The library truncates `toTime` to whole seconds.
  const toTime = Math.ceil(node.timestamp) * 1000;
  return JSON.stringify({ ...position, after: node.image.uri, toTime });
}

/** Returns the position to read, and the one to read if that yields no photo. */
function getPositions(cursor: string | undefined): Position[] {
  // The library finds the smart album by its localized title, which need not be the English one.
  if (cursor === undefined) return [SCREENSHOTS_ALBUM, ALL_PHOTOS];
  // It returns nothing after a deleted asset, in which case `toTime` alone marks the position.
  const position = JSON.parse(cursor) as Position;
  return [position, { ...position, after: undefined }];
}

export function createIosPhotoSource(
  cameraRoll: Pick<
    typeof CameraRoll,
    'getPhotos' | 'getPhotoThumbnail' | 'deletePhotos'
  >,
): PhotoSource {
  return {
    confirmsDeletion: true,

    async readBatch(cursor, fromTime) {
      for (const position of getPositions(cursor)) {
        const { edges, page_info: pageInfo } = await cameraRoll.getPhotos({
          ...position,
          first: BATCH_SIZE,
          fromTime,
          assetType: 'Photos',
          include: ['imageSize'],
        });
        const lastEdge = edges.at(-1);
        if (!lastEdge) continue;
        return {
          screenshots: edges
            // `subTypes` is an array, although the library types it as a string.
            .filter(({ node }) => node.subTypes.includes('PhotoScreenshot'))
            .map(({ node }) => ({
              node,
              cursor: createCursor(position, node),
            })),
          nextCursor: pageInfo.has_next_page
            ? createCursor(position, lastEdge.node)
            : undefined,
        };
      }
      return EMPTY_BATCH;
    },

    async hasAsset(uri) {
      try {
        await cameraRoll.getPhotoThumbnail(uri, {
          allowNetworkAccess: false,
          targetSize: { width: 1, height: 1 },
          quality: 0,
        });
        return true;
      } catch (error) {
        // An asset that is only in iCloud fails with another code.
        return !hasErrorCode(error, 'No asset found');
      }
    },

    deleteAssets: uris => cameraRoll.deletePhotos(uris),

    // A failed deletion has the same code, and leaves the assets in place too.
    isDeclined: error => hasErrorCode(error, "Couldn't delete"),
  };
}
