import sharp, { type Region } from 'sharp';
import type { Box, ImageSize } from '../vision/types.js';

const THUMBNAIL_SIZE = 320;

/** The side of the crop relative to the longer side of the face box. */
const CROP_SCALE = 1.7;

// libvips would otherwise keep the pixels of recently read, and possibly deleted, images.
sharp.cache(false);

/** Returns a square that is centred on `faceBox` as far as the image bounds allow. */
export function calculateThumbnailRegion({ width, height }: ImageSize, faceBox: Box): Region {
  const side = Math.min(Math.ceil(Math.max(faceBox.w, faceBox.h) * CROP_SCALE), width, height);
  const calculateOffset = (center: number, imageLength: number) =>
    Math.min(Math.max(Math.round(center - side / 2), 0), imageLength - side);
  return {
    left: calculateOffset(faceBox.x + faceBox.w / 2, width),
    top: calculateOffset(faceBox.y + faceBox.h / 2, height),
    width: side,
    height: side,
  };
}

export function createThumbnail(jpeg: Buffer, imageSize: ImageSize, faceBox: Box): Promise<Buffer> {
  return sharp(jpeg, { failOn: 'error' })
    .extract(calculateThumbnailRegion(imageSize, faceBox))
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE)
    .jpeg()
    .toBuffer();
}
