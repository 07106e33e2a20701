import { z } from 'zod';

export const photoAssetSchema = z.object({
  /** The photo library's local identifier. */
  assetId: z.string(),
  /** A UTC instant, as `Date.prototype.toISOString` writes it. */
  capturedAt: z.iso.datetime(),
  width: z.number(),
  height: z.number(),
});
export type PhotoAsset = z.infer<typeof photoAssetSchema>;

/** Copies the asset's own fields out of its argument, which can be a whole record. */
export function toPhotoAsset({
  assetId,
  capturedAt,
  width,
  height,
}: PhotoAsset): PhotoAsset {
  return { assetId, capturedAt, width, height };
}

export function removeDuplicateAssets(
  assets: readonly PhotoAsset[],
): PhotoAsset[] {
  return [...new Map(assets.map(asset => [asset.assetId, asset])).values()];
}
