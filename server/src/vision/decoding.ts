import sharp from 'sharp';
import type { ImageSize } from './types.js';
import { VisionError } from './VisionError.js';

export const MAX_IMAGE_SIDE = 1280;
const MAX_MEGAPIXELS = 50;

// Uploads are untrusted, so every loader except these is disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng'] });
// The worker pool supplies the parallelism, and no image is decoded twice.
sharp.concurrency(1);
sharp.cache(false);

/** An upright sRGB image of at most `MAX_IMAGE_SIDE` px, as interleaved 8-bit RGB. */
export interface RgbImage extends ImageSize {
  pixels: Uint8Array;
}

/** Decodes a JPEG or PNG. Throws a `VisionError` whose message names the cause. */
export async function decodeImage(bytes: Uint8Array): Promise<RgbImage> {
  assertSupportedFormat(bytes);
  try {
    const { data, info } = await sharp(bytes, {
      failOn: 'error',
      limitInputPixels: MAX_MEGAPIXELS * 1e6,
    })
      .autoOrient()
      .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof Error && error.message.includes('exceeds pixel limit')) {
      throw new VisionError('IMAGE_TOO_LARGE', `The image is over ${MAX_MEGAPIXELS} megapixels`);
    }
    throw new VisionError('INVALID_IMAGE', 'The image file is truncated or damaged');
  }
}

function assertSupportedFormat(bytes: Uint8Array): void {
  const header = Buffer.from(bytes.subarray(0, 12)).toString('latin1');
  if (header.startsWith('\xff\xd8') || header.startsWith('\x89PNG')) return;
  if (header === '') throw new VisionError('INVALID_IMAGE', 'The image file is empty');
  if (/ftyp(hei[cmsx]|hev[cmsx]|mif1|msf1)$/.test(header)) {
    throw new VisionError('INVALID_IMAGE', 'HEIC images are not supported. Use a JPEG or PNG');
  }
  throw new VisionError('INVALID_IMAGE', 'The file is not a JPEG or PNG image');
}
