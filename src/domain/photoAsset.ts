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
