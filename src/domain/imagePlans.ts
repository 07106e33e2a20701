import { type ImageSize, type JpegPlan, planJpeg } from '@snapsprig/contract';

/** Large enough to read again, since the thumbnail outlives an original deleted elsewhere. */
const THUMBNAIL_SHORT_EDGE_PIXELS = 480;
const THUMBNAIL_QUALITY = 0.7;
const ARCHIVE_QUALITY = 0.92;

export function planThumbnail(size: ImageSize): JpegPlan {
  const scale = THUMBNAIL_SHORT_EDGE_PIXELS / Math.min(size.width, size.height);
  return planJpeg(size, scale, THUMBNAIL_QUALITY);
}

/** Keeps the original pixel dimensions, so that a barcode still scans. */
export function planArchive(size: ImageSize): JpegPlan {
  return planJpeg(size, 1, ARCHIVE_QUALITY);
}
