import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoImageManipulator from 'expo-image-manipulator';
import type {
  ImagePreparer,
  JpegImage,
  LoadedImage,
} from '../services/ImagePreparer';

type ImageRef = ExpoImageManipulator.ImageRef;

async function renderImage(
  context: ExpoImageManipulator.ImageManipulatorContext,
): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export function createImagePreparer(
  {
    ImageManipulator,
    SaveFormat,
  }: Pick<typeof ExpoImageManipulator, 'ImageManipulator' | 'SaveFormat'>,
  { File }: Pick<typeof ExpoFileSystem, 'File'>,
): ImagePreparer {
  function toJpegImage(uri: string): JpegImage {
    return {
      uri,
      formDataPart: { uri, type: 'image/jpeg', name: 'screenshot.jpg' },
      release() {
        try {
          new File(uri).delete();
        } catch {
          // The OS or `ImageStore.clear` has already emptied the cache directory.
        }
      },
    };
  }

  function toLoadedImage(source: ImageRef): LoadedImage {
    return {
      width: source.width,
      height: source.height,
      async encodeJpeg({ crop, outputSize, quality }) {
        const output = await renderImage(
          ImageManipulator.manipulate(source).crop(crop).resize(outputSize),
        );
        try {
          const { uri } = await output.saveAsync({
            format: SaveFormat.JPEG,
            compress: quality,
          });
          return toJpegImage(uri);
        } finally {
          output.release();
        }
      },
      release: () => source.release(),
    };
  }

  return {
    loadImage: (uri, signal) =>
      new Promise((resolve, reject) => {
        const rejectAsAborted = () =>
          reject(new Error(`Loading image "${uri}" was aborted.`));
        if (signal.aborted) return rejectAsAborted();

        // The native load cannot be cancelled, so an image that arrives late is released.
        signal.addEventListener('abort', rejectAsAborted);
        renderImage(ImageManipulator.manipulate(uri))
          .then(image =>
            signal.aborted ? image.release() : resolve(toLoadedImage(image)),
          )
          .catch(reject)
          .finally(() => signal.removeEventListener('abort', rejectAsAborted));
      }),
  };
}
