import { z } from 'zod';

export const MAX_IMAGE_EDGE_PIXELS = 1568;
export const MAX_IMAGE_BYTES = 4 * 1024 * 1024;
export const UPLOAD_JPEG_QUALITY = 0.8;

export const tierSchema = z.enum(['standard', 'fast']);
export type Tier = z.infer<typeof tierSchema>;

/** The text fields of `POST /extract`. The JPEG is the file field `image`. */
export const requestFieldsSchema = z.object({
  tier: tierSchema,
  /** Device wall time of the capture, such as `2027-01-05T18:30:00`. */
  capturedAt: z.iso.datetime({ local: true }).optional(),
  locale: z
    .string()
    .max(64)
    .regex(/^[a-z]{2,3}(-[a-z0-9]{1,8})*$/i, 'Expected a BCP 47 language tag')
    .default('en-US'),
});
export type RequestFields = z.infer<typeof requestFieldsSchema>;
