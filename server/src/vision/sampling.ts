import type { RgbImage } from './decoding.js';
import { clampValue, mapCropToImage, type Crop } from './geometry.js';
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

/** Resamples `crop` bilinearly into an NCHW tensor. Pixels outside the image are black. */
export function sampleTensor(image: RgbImage, crop: Crop, format: TensorFormat): Tensor {
  const { width, height, channelOrder, mean, scale, antialias } = format;
  const planeSize = width * height;
  const reduction = Math.hypot(crop.xAxis.x, crop.xAxis.y) / width;
  const samplesPerAxis = antialias ? clampValue(Math.round(reduction), 1, MAX_SAMPLES_PER_AXIS) : 1;

  const planes = new Float32Array(3 * planeSize);
  for (let row = 0; row < samplesPerAxis; row++) {
    for (let column = 0; column < samplesPerAxis; column++) {
      const origin = mapCropToImage(crop, {
        x: (column + 0.5) / samplesPerAxis / width,
        y: (row + 0.5) / samplesPerAxis / height,
      });
      accumulateSamples(image, { ...crop, origin }, format, planes);
    }
  }

  const data = channelOrder === 'gray' ? convertToGray(planes) : planes;
  const channelCount = data.length / planeSize;
  const gain = scale / samplesPerAxis ** 2;
  for (let channel = 0; channel < channelCount; channel++) {
    const offset = (typeof mean === 'number' ? mean : mean[channel]) * scale;
    for (let index = channel * planeSize; index < (channel + 1) * planeSize; index++) {
      data[index] = data[index] * gain - offset;
    }
  }
  return { data, shape: [1, channelCount, height, width] };
}

/** Adds one sample to each value of `planes`. The first sample is at the origin of `grid`. */
function accumulateSamples(
  { pixels, width: imageWidth, height: imageHeight }: RgbImage,
  grid: Crop,
  { width, height, channelOrder }: TensorFormat,
  planes: Float32Array,
): void {
  const planeSize = width * height;
  const redPlane = channelOrder === 'bgr' ? 2 * planeSize : 0;
  const greenPlane = planeSize;
  const bluePlane = 2 * planeSize - redPlane;
  const stepX = grid.xAxis.x / width;
  const stepY = grid.xAxis.y / width;

  for (let row = 0; row < height; row++) {
    let { x, y } = mapCropToImage(grid, { x: 0, y: row / height });
    for (let index = row * width; index < (row + 1) * width; index++, x += stepX, y += stepY) {
      if (!(x >= 0 && y >= 0 && x < imageWidth && y < imageHeight)) continue;
      const sourceX = x > 0.5 ? x - 0.5 : 0;
      const sourceY = y > 0.5 ? y - 0.5 : 0;
      const left = sourceX | 0;
      const top = sourceY | 0;
      const weightX = sourceX - left;
      const weightY = sourceY - top;
      const topLeft = (top * imageWidth + left) * 3;
      const topRight = left + 1 < imageWidth ? topLeft + 3 : topLeft;
      const rowOffset = top + 1 < imageHeight ? 3 * imageWidth : 0;
      const bottomLeft = topLeft + rowOffset;
      const bottomRight = topRight + rowOffset;
      const bottomRightWeight = weightX * weightY;
      const bottomLeftWeight = weightY - bottomRightWeight;
      const topRightWeight = weightX - bottomRightWeight;
      const topLeftWeight = 1 - weightY - topRightWeight;
      // A loop over the three channels is markedly slower.
      planes[redPlane + index] +=
        pixels[topLeft] * topLeftWeight +
        pixels[topRight] * topRightWeight +
        pixels[bottomLeft] * bottomLeftWeight +
        pixels[bottomRight] * bottomRightWeight;
      planes[greenPlane + index] +=
        pixels[topLeft + 1] * topLeftWeight +
        pixels[topRight + 1] * topRightWeight +
        pixels[bottomLeft + 1] * bottomLeftWeight +
        pixels[bottomRight + 1] * bottomRightWeight;
      planes[bluePlane + index] +=
        pixels[topLeft + 2] * topLeftWeight +
        pixels[topRight + 2] * topRightWeight +
        pixels[bottomLeft + 2] * bottomLeftWeight +
        pixels[bottomRight + 2] * bottomRightWeight;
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
