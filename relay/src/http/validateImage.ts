import { MAX_IMAGE_EDGE_PIXELS } from '@snapsprig/contract';
import sharp from 'sharp';
import { RelayError } from '../RelayError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// The libvips operation cache would keep images in memory after their requests have ended.
sharp.cache(false);

function rejectImage(): never {
  throw new RelayError('unsupported_image', 'image is not a decodable JPEG.');
}

/** Rejects unless `image` is a complete JPEG within the pixel limit. */
export async function validateImage(image: Buffer): Promise<void> {
  // Checked first, so that uploads never reach the parsers of other formats.
  if (!image.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectImage();
  }

  // `metadata` reads only the header, so it is safe at any stated size.
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(rejectImage);
  if (Math.max(width, height) > MAX_IMAGE_EDGE_PIXELS) {
    throw new RelayError(
      'limit_exceeded',
      `The long edge of image exceeds ${MAX_IMAGE_EDGE_PIXELS} pixels.`,
    );
  }

  // Reducing to one pixel reads all the data, with the decoder at its fastest scale of 1/8.
  await sharp(image)
    .resize(1, 1, { fit: 'fill' })
    .raw()
    .toBuffer()
    .catch(rejectImage);
}
