import type * as ExpoFileSystem from 'expo-file-system';
import type { Image } from 'expo-image';
import type { ImageStore } from '../services/ImageStore';

function deleteIfPresent(
  entry: ExpoFileSystem.File | ExpoFileSystem.Directory,
): void {
  if (entry.exists) entry.delete();
}

export function createImageStore(
  {
    Directory,
    File,
    Paths,
  }: Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>,
  imageCache: Pick<typeof Image, 'clearDiskCache' | 'clearMemoryCache'>,
): ImageStore {
  const imageDirectory = new Directory(Paths.document, 'images');
  const manipulatorDirectory = new Directory(Paths.cache, 'ImageManipulator');
  const getFile = (relativePath: string) =>
    new File(imageDirectory, relativePath);

  return {
    async save(relativePath, image) {
      const file = getFile(relativePath);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(image.uri).copy(file, { overwrite: true });
    },
    resolveUri: relativePath => Paths.join(imageDirectory, relativePath),
    remove: relativePath =>
      Promise.resolve(relativePath).then(getFile).then(deleteIfPresent),
    async clear() {
      deleteIfPresent(imageDirectory);
      deleteIfPresent(manipulatorDirectory);
      await imageCache.clearDiskCache();
      await imageCache.clearMemoryCache();
    },
  };
}
