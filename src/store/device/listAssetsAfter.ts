import {
  type PhotoAsset,
  removeDuplicateAssets,
} from '../../domain/photoAsset';
import type { PhotoLibrary } from '../../services/PhotoLibrary';

export async function listAssetsAfter(
  photoLibrary: PhotoLibrary,
  capturedAfter: number,
): Promise<PhotoAsset[]> {
  const assets: PhotoAsset[] = [];
  let cursor: string | undefined;
  do {
    const page = await photoLibrary.getScreenshots({
      pageSize: 1000,
      cursor,
      capturedAfter,
    });
    assets.push(...page.assets);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return removeDuplicateAssets(assets);
}
