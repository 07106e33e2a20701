import { Mutex } from 'async-mutex';
import { toInstant } from '../../domain/dates';
import type { PhotoAsset } from '../../domain/photoAsset';
import { grantsAccess, type Permissions } from '../../services/Permissions';
import type {
  PhotoLibrary,
  ScreenshotPage,
  ScreenshotQuery,
} from '../../services/PhotoLibrary';
import type { RunPrompt } from '../createAppLifecycle';
import type { PhotoNode, PhotoSource, ScreenshotBatch } from './PhotoSource';

function getCaptureTime(node: PhotoNode): number {
  return Math.round(node.timestamp * 1000);
}

function toPhotoAsset(node: PhotoNode): PhotoAsset {
  const { uri, width, height } = node.image;
  const capturedAt = toInstant(getCaptureTime(node));
  return { assetId: uri, capturedAt, width, height };
}

/** Reads batches until the page is full or the library ends. */
async function readPage(
  source: PhotoSource,
  { pageSize, cursor, capturedAfter = 0 }: ScreenshotQuery,
): Promise<ScreenshotPage> {
  const screenshots: ScreenshotBatch['screenshots'] = [];
  let nextCursor = cursor;
  do {
    const batch = await source.readBatch(nextCursor, capturedAfter);
    // iOS truncates the bound to whole seconds.
    screenshots.push(
      ...batch.screenshots.filter(
        ({ node }) => getCaptureTime(node) > capturedAfter,
      ),
    );
    nextCursor = batch.nextCursor;
  } while (nextCursor !== undefined && screenshots.length < pageSize);

  const page = screenshots.slice(0, pageSize);
  if (screenshots.length > pageSize) nextCursor = page.at(-1)?.cursor;
  return {
    // Android orders rows by the time that they were added.
    assets: page
      .sort((a, b) => b.node.timestamp - a.node.timestamp)
      .map(({ node }) => toPhotoAsset(node)),
    nextCursor: nextCursor ?? null,
  };
}

/** An asset's id is its `ph://` or `content://` URI. */
export function createPhotoLibrary(
  source: PhotoSource,
  permissions: Pick<Permissions, 'getStatus'>,
  runPrompt: RunPrompt,
): PhotoLibrary {
  // On Android a second deletion would replace the promise of the first.
  const deletionMutex = new Mutex();

  // Without access, the library prompts on iOS and reports an empty library on Android.
  async function hasAccess() {
    return grantsAccess(await permissions.getStatus('photos'));
  }

  async function assertAccess() {
    if (!(await hasAccess())) {
      throw new Error('The photos permission is neither granted nor limited.');
    }
  }

  return {
    confirmsDeletion: source.confirmsDeletion,
    async getScreenshots(query) {
      await assertAccess();
      return readPage(source, query);
    },
    resolveUri: assetId => assetId,
    hasAsset: async assetId => (await hasAccess()) && source.hasAsset(assetId),
    async deleteAssets(assetIds) {
      await assertAccess();
      try {
        await deletionMutex.runExclusive(() =>
          runPrompt(() => source.deleteAssets([...assetIds])),
        );
        return 'deleted';
      } catch (error) {
        if (source.isDeclined(error)) return 'declined';
        throw error;
      }
    },
  };
}
