import type { JpegPlan } from '@snapsprig/contract';
import type { ImagePreparer } from '../../src/services/ImagePreparer';

/** Rejects when the resource at `uri` is not an image that the browser can decode. */
export async function loadBitmap(
  uri: string,
  signal?: AbortSignal,
): Promise<ImageBitmap> {
  const response = await fetch(uri, { signal });
  return createImageBitmap(await response.blob());
}

/** Creates a white canvas. JPEG has no alpha channel and would show transparency as black. */
export function createWhiteCanvas(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`Cannot allocate a ${width}x${height} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

export function encodeBitmap(
  bitmap: ImageBitmap,
  { crop, outputSize: { width, height }, quality }: JpegPlan,
): Promise<Blob> {
  const context = createWhiteCanvas(width, height);
  const source = [crop.originX, crop.originY, crop.width, crop.height] as const;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, ...source, 0, 0, width, height);
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality });
}

export const canvasImagePreparer: ImagePreparer = {
  async loadImage(sourceUri, signal) {
    const bitmap = await loadBitmap(sourceUri, signal);
    return {
      width: bitmap.width,
      height: bitmap.height,
      async encodeJpeg(plan) {
        const blob = await encodeBitmap(bitmap, plan);
        const uri = URL.createObjectURL(blob);
        return {
          uri,
          formDataPart: blob,
          release: () => URL.revokeObjectURL(uri),
        };
      },
      release: () => bitmap.close(),
    };
  },
};
