import { MAX_IMAGE_EDGE_PIXELS, UPLOAD_JPEG_QUALITY } from './request';

export interface ImageSize {
  width: number;
  height: number;
}

/** Describes one JPEG. Pixel values are integers, and `crop` lies inside the source image. */
export interface JpegPlan {
  crop: ImageSize & { originX: number; originY: number };
  /** Never larger than `crop`. */
  outputSize: ImageSize;
  /** From 0 to 1. */
  quality: number;
}

const MAX_TILE_COUNT = 10;

// These three heights are multiples of the image width.
const MAX_UNTILED_HEIGHT = 3;
const TILE_HEIGHT = 2.25;
const MIN_TILE_OVERLAP = 0.25;

/** Plans a JPEG of the full-width band at `originY`, scaled by `scale` but never enlarged. */
export function planJpeg(
  { width, height }: ImageSize,
  scale: number,
  quality: number,
  originY = 0,
): JpegPlan {
  const scaleEdge = (edge: number) =>
    Math.max(1, Math.round(edge * Math.min(1, scale)));
  return {
    crop: { originX: 0, originY, width, height },
    outputSize: { width: scaleEdge(width), height: scaleEdge(height) },
    quality,
  };
}

function planUpload(size: ImageSize, originY?: number): JpegPlan {
  const scale = MAX_IMAGE_EDGE_PIXELS / Math.max(size.width, size.height);
  return planJpeg(size, scale, UPLOAD_JPEG_QUALITY, originY);
}

/** Plans one upload, or overlapping tiles for a tall image. Returns null past `MAX_TILE_COUNT`. */
export function planUploads({ width, height }: ImageSize): JpegPlan[] | null {
  if (height <= width * MAX_UNTILED_HEIGHT)
    return [planUpload({ width, height })];

  const tileHeight = Math.round(width * TILE_HEIGHT);
  const overlap = width * MIN_TILE_OVERLAP;
  const tileCount = Math.ceil((height - overlap) / (tileHeight - overlap));
  if (tileCount > MAX_TILE_COUNT) return null;

  const stride = (height - tileHeight) / (tileCount - 1);
  return Array.from({ length: tileCount }, (_, index) =>
    planUpload({ width, height: tileHeight }, Math.round(index * stride)),
  );
}
