import { planUploads } from '@snapsprig/contract';
import sharp from 'sharp';

/** Encodes the JPEGs that the app would upload for `image`: one, or the tiles of a tall screenshot. */
export async function prepareUploads(
  image: string | Buffer,
): Promise<Buffer[]> {
  const { autoOrient: size } = await sharp(image).metadata();
  const plans = planUploads(size);
  if (!plans)
    throw new RangeError(
      `${size.width}x${size.height} px is too tall to upload`,
    );
  return Promise.all(
    plans.map(({ crop, outputSize, quality }) =>
      sharp(image)
        .autoOrient()
        .extract({ ...crop, left: crop.originX, top: crop.originY })
        .resize({ ...outputSize, fit: 'fill' })
        .flatten({ background: 'white' })
        .jpeg({ quality: quality * 100 })
        .toBuffer(),
    ),
  );
}
