import { planThumbnail } from '../../src/domain/imagePlans';
import { encodeBitmap, loadBitmap } from './canvasImagePreparer';
import { resolveSampleUri } from './resolveSampleUri';

async function createThumbnail(fileName: string): Promise<Blob> {
  const bitmap = await loadBitmap(resolveSampleUri(fileName));
  return encodeBitmap(bitmap, planThumbnail(bitmap)).finally(() =>
    bitmap.close(),
  );
}

/** Pairs each path with the thumbnail of its sample, and encodes each sample once. */
export function createSampleThumbnails(
  sampleByPath: Record<string, string>,
): Promise<[string, Blob][]> {
  const thumbnails = new Map<string, Promise<Blob>>();
  return Promise.all(
    Object.entries(sampleByPath).map(
      async ([path, fileName]): Promise<[string, Blob]> => {
        const thumbnail = thumbnails.get(fileName) ?? createThumbnail(fileName);
        thumbnails.set(fileName, thumbnail);
        return [path, await thumbnail];
      },
    ),
  );
}
