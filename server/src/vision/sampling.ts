import type { RgbImage } from './decoding.js';
import { clampValue, type Crop } from './geometry.js';
import type { Tensor } from './models.js';

/** A model's input format. Each value is (pixel − mean) × scale, with pixels from 0 to 255. */
export interface TensorFormat {
  width: number;
  height: number;
  channelOrder: 'rgb' | 'bgr' | 'gray';
  /** One value, or one for each channel in `channelOrder`. */
  mean: number | number[];
  scale: number;
  /** Averages up to 3 × 3 samples for each value when the crop is larger than the tensor. */
  antialias?: boolean;
}

const MAX_SAMPLES_PER_AXIS = 3;

/**
 * Resamples `crop` bilinearly into an NCHW tensor, overwriting `planes`. Pixels outside the image
 * are black.
 */
export function sampleTensor(
  image: RgbImage,
  crop: Crop,
  format: TensorFormat,
  planes: Float32Array = new Float32Array(3 * format.width * format.height),
): Tensor {
  const { width, height, channelOrder, mean, scale, antialias } = format;
  const planeSize = width * height;
  const reduction = Math.hypot(crop.xAxis.x, crop.xAxis.y) / width;
  const samplesPerAxis = antialias ? clampValue(Math.round(reduction), 1, MAX_SAMPLES_PER_AXIS) : 1;

  for (let channel = 0; channel < 3; channel++) {
    const blackValue = 0 - (typeof mean === 'number' ? mean : mean[channel]) * scale;
    planes.fill(blackValue, channel * planeSize, (channel + 1) * planeSize);
  }
  accumulateSamples(image, crop, format, samplesPerAxis, planes);

  const data = channelOrder === 'gray' ? convertToGray(planes) : planes;
  return { data, shape: [1, data.length / planeSize, height, width] };
}

/** Adds to each value of `planes` the scaled mean of a square grid of samples. */
function accumulateSamples(
  { pixels, width: imageWidth, height: imageHeight }: RgbImage,
  { origin, xAxis, yAxis }: Crop,
  { width, height, channelOrder, scale }: TensorFormat,
  samplesPerAxis: number,
  planes: Float32Array,
): void {
  // Interpolation reads a block of 2 × 2 pixels.
  if (imageWidth < 2 || imageHeight < 2) return;
  const pixelView = new DataView(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  const rowStride = 3 * imageWidth;
  const planeSize = width * height;
  const redPlane = channelOrder === 'bgr' ? 2 * planeSize : 0;
  const greenPlane = planeSize;
  const bluePlane = 2 * planeSize - redPlane;
  const stepX = xAxis.x / width;
  const stepY = xAxis.y / width;
  const passesPerRow = samplesPerAxis ** 2;
  const gain = scale / passesPerRow;

  // A row's passes are consecutive, so that its source pixels stay in the CPU cache.
  for (let pass = 0; pass < height * passesPerRow; pass++) {
    const row = (pass / passesPerRow) | 0;
    const cropX = ((pass % samplesPerAxis) + 0.5) / samplesPerAxis / width;
    const cropY = (Math.floor(pass / samplesPerAxis) + 0.5) / samplesPerAxis / height;
    let x = origin.x + cropX * xAxis.x + cropY * yAxis.x;
    let y = origin.y + cropX * xAxis.y + cropY * yAxis.y;
    for (let index = row * width; index < (row + 1) * width; index++, x += stepX, y += stepY) {
      if (!(x >= 0 && y >= 0 && x < imageWidth && y < imageHeight)) continue;
      let left = (x - 0.5) | 0;
      let top = (y - 0.5) | 0;
      let weightX = x > 0.5 ? x - 0.5 - left : 0;
      let weightY = y > 0.5 ? y - 0.5 - top : 0;
      if (left === imageWidth - 1) {
        left--;
        weightX = 1;
      }
      if (top === imageHeight - 1) {
        top--;
        weightY = 1;
      }
      const bottomRightWeight = gain * weightX * weightY;
      const bottomLeftWeight = gain * weightY - bottomRightWeight;
      const topRightWeight = gain * weightX - bottomRightWeight;
      const topLeftWeight = gain - gain * weightY - topRightWeight;

      // One 32-bit read for each pixel, with red in the lowest byte, is faster than three reads.
      const offset = top * rowStride + 3 * left;
      const topLeft = pixelView.getInt32(offset, true);
      const topRight = pixelView.getInt32(offset + 2, true) >> 8;
      const bottomLeft = pixelView.getInt32(offset + rowStride, true);
      const bottomRight = pixelView.getInt32(offset + rowStride + 2, true) >> 8;
      // A loop or a function for the three channels is markedly slower.
      planes[redPlane + index] +=
        (topLeft & 0xff) * topLeftWeight +
        (topRight & 0xff) * topRightWeight +
        (bottomLeft & 0xff) * bottomLeftWeight +
        (bottomRight & 0xff) * bottomRightWeight;
      planes[greenPlane + index] +=
        ((topLeft >> 8) & 0xff) * topLeftWeight +
        ((topRight >> 8) & 0xff) * topRightWeight +
        ((bottomLeft >> 8) & 0xff) * bottomLeftWeight +
        ((bottomRight >> 8) & 0xff) * bottomRightWeight;
      planes[bluePlane + index] +=
        ((topLeft >> 16) & 0xff) * topLeftWeight +
        ((topRight >> 16) & 0xff) * topRightWeight +
        ((bottomLeft >> 16) & 0xff) * bottomLeftWeight +
        ((bottomRight >> 16) & 0xff) * bottomRightWeight;
    }
  }
}

/** Converts RGB planes to Rec. 601 luma. */
function convertToGray(planes: Float32Array): Float32Array {
  const size = planes.length / 3;
  return planes
    .subarray(0, size)
    .map(
      (red, index) => 0.299 * red + 0.587 * planes[size + index] + 0.114 * planes[2 * size + index],
    );
}
