import type { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type * as ExpoFileSystem from 'expo-file-system';
import { ANDROID_11 } from '../DevicePlatform';
import { BATCH_SIZE, type PhotoNode, type PhotoSource } from './PhotoSource';

/** `offset` counts the rows up to and including the photo `lastUri`. */
interface Position {
  offset: number;
  lastUri?: string;
}

/** A deletion shifts later rows to lower offsets, so each query starts this many rows early. */
const OVERLAP_ROW_COUNT = 100;

/** The limit of `MediaStore.createDeleteRequest`. */
const MAX_URIS_PER_PROMPT = 2000;

const SCREENSHOT_NAME_PATTERN = /screen[ _-]?(shot|capture)/i;

/** Android has no screenshot flag, and some phones save into one directory per captured app. */
function isScreenshot(node: PhotoNode): boolean {
  return [...node.group_name, node.image.filename].some(name =>
    SCREENSHOT_NAME_PATTERN.test(name ?? ''),
  );
}

function createCursor(offset: number, lastNode?: PhotoNode): string {
  return JSON.stringify({ offset, lastUri: lastNode?.image.uri });
}

function parseCursor(cursor: string | undefined): Position {
  return cursor === undefined
    ? { offset: 0 }
    : (JSON.parse(cursor) as Position);
}

export function createAndroidPhotoSource(
  cameraRoll: Pick<typeof CameraRoll, 'getPhotos' | 'deletePhotos'>,
  { File }: Pick<typeof ExpoFileSystem, 'File'>,
  apiLevel: number,
): PhotoSource {
  const isReadable = (uri: string) => new File(uri).exists;

  return {
    confirmsDeletion: apiLevel >= ANDROID_11,

    async readBatch(cursor, fromTime) {
      const { offset, lastUri } = parseCursor(cursor);
      const startOffset = Math.max(0, offset - OVERLAP_ROW_COUNT);
      const { edges, page_info: pageInfo } = await cameraRoll.getPhotos({
        after: String(startOffset),
        first: BATCH_SIZE,
        fromTime,
        assetType: 'Photos',
        include: ['imageSize', 'filename', 'albums'],
      });
      const lastIndex = edges.findIndex(
        ({ node }) => node.image.uri === lastUri,
      );

      return {
        screenshots: edges.flatMap(({ node }, index) =>
          index > lastIndex && isScreenshot(node)
            ? { node, cursor: createCursor(startOffset + index + 1, node) }
            : [],
        ),
        nextCursor: pageInfo.has_next_page
          ? createCursor(startOffset + BATCH_SIZE, edges.at(-1)?.node)
          : undefined,
      };
    },

    hasAsset: uri => Promise.resolve(isReadable(uri)),

    async deleteAssets(uris) {
      // One missing asset fails the whole request.
      const remainingUris = uris.filter(isReadable);
      while (remainingUris.length > 0) {
        await cameraRoll.deletePhotos(
          remainingUris.splice(0, MAX_URIS_PER_PROMPT),
        );
      }
    },

    // Every rejection has the code `ERROR`.
    isDeclined: error =>
      error instanceof Error && error.message === 'Deletion was not completed',
  };
}
