import sharp from 'sharp';
import type { RgbImage } from './decoding.js';
import { stripJpegMetadata } from './jpegSegments.js';
import type { StorableImage } from './types.js';

const JPEG_QUALITY = 90;

/**
 * Returns the JPEG to store for the upload `bytes`, which `decodeImage` decoded to `image`. An
 * upright JPEG of the final size keeps its compressed data, which is lossless and faster.
 */
export async function createStorableImage(
  bytes: Uint8Array,
  image: RgbImage,
): Promise<StorableImage> {
  const {
    format,
    width,
    height,
    orientation = 1,
  } = await sharp(bytes, { failOn: 'error' }).metadata();
  const isReusable =
    format === 'jpeg' && orientation === 1 && width === image.width && height === image.height;
  const strippedJpeg = isReusable ? stripJpegMetadata(bytes) : null;
  return strippedJpeg ? { jpeg: strippedJpeg, width, height } : encodeImage(image);
}

export async function encodeImage({ pixels, width, height }: RgbImage): Promise<StorableImage> {
  // Optimised Huffman tables would double the encoding time.
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: JPEG_QUALITY, optimizeCoding: false })
    .toBuffer();
  return { jpeg, width, height };
}
