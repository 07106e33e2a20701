import type { ImageSize, JpegPlan } from '@snapsprig/contract';

/** A temporary JPEG without metadata. */
export interface JpegImage {
  uri: string;
  /** A `Blob` in a browser, and a file reference on a phone. */
  formDataPart: Blob | { uri: string; type: string; name: string };
  /** Deletes the temporary data. Never throws. */
  release(): void;
}

/** Decoded pixels, upright. */
export interface LoadedImage extends ImageSize {
  encodeJpeg(plan: JpegPlan): Promise<JpegImage>;
  /** Frees the pixels. Never throws. */
  release(): void;
}

export interface ImagePreparer {
  /**
   * Rejects when `uri` is missing or undecodable, and as soon as `signal` aborts: a download from
   * the cloud library can stall indefinitely.
   */
  loadImage(uri: string, signal: AbortSignal): Promise<LoadedImage>;
}
