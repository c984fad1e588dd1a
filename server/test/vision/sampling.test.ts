import { describe, expect, it } from 'vitest';
import {
  createBoxCrop,
  createSquareCrop,
  mirrorCrop,
  type Crop,
} from '../../src/vision/geometry.js';
import { sampleTensor, type TensorFormat } from '../../src/vision/sampling.js';

const image = {
  width: 2,
  height: 2,
  pixels: Uint8Array.of(10, 11, 12, 20, 21, 22, 30, 31, 32, 40, 41, 42),
};
const fullCrop = createBoxCrop({ x: 0, y: 0, w: 2, h: 2 });
const rawFormat: TensorFormat = { width: 2, height: 2, channelOrder: 'rgb', mean: 0, scale: 1 };

function sampleValues(crop: Crop, overrides: Partial<TensorFormat> = {}) {
  return [...sampleTensor(image, crop, { ...rawFormat, ...overrides }).data].map(Math.round);
}

describe('sampleTensor', () => {
  it('returns one plane for each channel', () => {
    expect(sampleValues(fullCrop)).toEqual([10, 20, 30, 40, 11, 21, 31, 41, 12, 22, 32, 42]);
  });

  it('applies the means in channel order, and then the scale', () => {
    const values = sampleValues(fullCrop, { channelOrder: 'bgr', mean: [2, 0, 5], scale: 2 });

    expect(values).toEqual([20, 40, 60, 80, 22, 42, 62, 82, 10, 30, 50, 70]);
  });

  it('converts to one luma plane', () => {
    expect(sampleValues(fullCrop, { channelOrder: 'gray' })).toEqual([11, 21, 31, 41]);
  });

  it.each([
    ['a mirrored crop', mirrorCrop(fullCrop), [20, 10, 40, 30]],
    [
      'a rotated crop',
      createSquareCrop({ center: { x: 1, y: 1 }, size: 2, angle: Math.PI / 2 }),
      [20, 40, 10, 30],
    ],
    ['black outside the image', createBoxCrop({ x: 1, y: -1, w: 2, h: 2 }), [0, 0, 20, 0]],
    ['between pixels', createBoxCrop({ x: 0.2, y: 0, w: 2, h: 2 }), [12, 20, 32, 40]],
  ])('samples %s', (_, crop, expectedRedPlane) => {
    expect(sampleValues(crop).slice(0, 4)).toEqual(expectedRedPlane);
  });

  it('averages the pixels under each value when antialiasing', () => {
    const dot = { width: 3, height: 3, pixels: new Uint8Array(27).fill(90, 12, 15) };
    const crop = createBoxCrop({ x: 0, y: 0, w: 3, h: 3 });

    const { data } = sampleTensor(dot, crop, {
      ...rawFormat,
      width: 1,
      height: 1,
      antialias: true,
    });

    expect(data[0]).toBeCloseTo(10);
  });
});
