import type { RgbImage } from '../decoding.js';
import { clampValue, createBoxCrop, getBoxCenter, type Crop } from '../geometry.js';
import { sampleTensor } from '../sampling.js';
import type { Box, ImageSize } from '../types.js';

/** A square image as the Y and Cr planes of YCbCr. Luma is from 0 to 255, and the chroma of grey is 0. */
export interface Patch {
  luma: Float32Array;
  redChroma: Float32Array;
}

export function samplePatch(image: RgbImage, crop: Crop, size: number): Patch {
  const { data } = sampleTensor(image, crop, {
    width: size,
    height: size,
    channelOrder: 'rgb',
    mean: 0,
    scale: 1,
    antialias: true,
  });
  const [red, green, blue] = [0, 1, 2].map(channel =>
    data.subarray(channel * size ** 2, (channel + 1) * size ** 2),
  );
  const luma = red.map(
    (value, index) => 0.299 * value + 0.587 * green[index] + 0.114 * blue[index],
  );
  return {
    luma,
    redChroma: red.map((value, index) => 0.713 * (value - luma[index])),
  };
}

/** Returns `box` enlarged by `scale`, cut to the image's size and moved inside the image. */
export function createContextCrop(image: ImageSize, box: Box, scale: number): Crop {
  const center = getBoxCenter(box);
  const w = Math.min(box.w * scale, image.width);
  const h = Math.min(box.h * scale, image.height);
  const x = clampValue(center.x - w / 2, 0, image.width - w);
  const y = clampValue(center.y - h / 2, 0, image.height - h);
  return createBoxCrop({ x, y, w, h });
}
