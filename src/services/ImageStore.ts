import type { JpegImage } from './ImagePreparer';

/** The app's own image files. Paths are relative because the app's directory can move. */
export interface ImageStore {
  /** Copies `image` to `relativePath`, creating its directory and replacing an existing file. */
  save(relativePath: string, image: JpegImage): Promise<void>;
  /** Returns a URI that an image view and `ImagePreparer.loadImage` accept. */
  resolveUri(relativePath: string): string;
  /** Succeeds for a missing file. */
  remove(relativePath: string): Promise<void>;
  /** Deletes every stored image, temporary image and image cache. */
  clear(): Promise<void>;
}
