import sharp from 'sharp';
import type { RgbImage } from './decoding.js';
import type { StorableImage } from './types.js';

const JPEG_QUALITY = 90;

/** Returns the JPEG to store for the upload `bytes`, which `decodeImage` decoded to `image`. */
export async function createStorableImage(
  _bytes: Uint8Array,
  { pixels, width, height }: RgbImage,
): Promise<StorableImage> {
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: JPEG_QUALITY, optimizeCoding: false })
    .toBuffer();
  return { jpeg, width, height };
}
