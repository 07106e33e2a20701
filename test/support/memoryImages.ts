import type { ImageSize } from '@snapsprig/contract';
import type { Phone } from '../../dev/fakes/phone';
import type { Photo } from '../../dev/fakes/phoneState';
import type { ImagePreparer } from '../../src/services/ImagePreparer';
import type { ImageStore } from '../../src/services/ImageStore';

const STORE_SCHEME = 'stored://';

const resolvePhotoUri = (photo: Photo) => `photo://${photo.assetId}`;

/** Creates image services for Node, in which an image is only its size. */
export function createMemoryImages(phone: Phone) {
  /** The contents of the `ImageStore`, by relative path. */
  const storedImages = new Map<string, ImageSize>();
  /** The loaded and encoded images that have not been released, by URI. */
  const temporaryImages = new Map<string, ImageSize>();
  let allocationCount = 0;

  function allocateImage(size: ImageSize) {
    const uri = `temporary://${++allocationCount}`;
    temporaryImages.set(uri, size);
    return { uri, release: () => void temporaryImages.delete(uri) };
  }

  function readImage(uri: string): ImageSize {
    const image = uri.startsWith(STORE_SCHEME)
      ? storedImages.get(uri.slice(STORE_SCHEME.length))
      : (temporaryImages.get(uri) ??
        phone.getState().photos.find(photo => resolvePhotoUri(photo) === uri));
    if (!image?.width)
      throw new Error(`The image at ${uri} is missing or undecodable`);
    return { width: image.width, height: image.height };
  }

  const imagePreparer: ImagePreparer = {
    async loadImage(sourceUri) {
      const size = readImage(sourceUri);
      const pixels = allocateImage(size);
      return {
        ...size,
        release: pixels.release,
        async encodeJpeg({ crop, outputSize }) {
          const { width, height } = readImage(pixels.uri);
          if (
            crop.originX + crop.width > width ||
            crop.originY + crop.height > height
          )
            throw new Error(
              `crop ${JSON.stringify(crop)} exceeds ${width}x${height}`,
            );
          const { uri, release } = allocateImage(outputSize);
          return {
            uri,
            release,
            formDataPart: { uri, type: 'image/jpeg', name: 'image.jpg' },
          };
        },
      };
    },
  };

  const imageStore: ImageStore = {
    save: async (relativePath, { uri }) =>
      void storedImages.set(relativePath, readImage(uri)),
    resolveUri: relativePath => STORE_SCHEME + relativePath,
    remove: async relativePath => void storedImages.delete(relativePath),
    clear: async () => storedImages.clear(),
  };

  return {
    imagePreparer,
    imageStore,
    resolvePhotoUri,
    storedImages,
    temporaryImages,
  };
}
