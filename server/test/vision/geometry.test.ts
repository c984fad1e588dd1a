import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateBoundingSquare,
  calculateOverlap,
  clampBox,
  createSquareCrop,
  fitSquareCrop,
  mapCropToImage,
  mapImageToCrop,
  mirrorCrop,
  type Point,
} from '../../src/vision/geometry.js';
import { calculateNoseOffsetRatio, LANDMARK } from '../../src/vision/landmarks.js';

fc.configureGlobal({ seed: 468 });

const createDecimal = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
const coordinate = createDecimal(-2000, 2000);
const length = createDecimal(1, 2000);
const angle = createDecimal(-4, 4);
const point = fc.record({ x: coordinate, y: coordinate });
const cropPoint = fc.record({ x: createDecimal(0, 1), y: createDecimal(0, 1) });
const box = fc.record({ x: coordinate, y: coordinate, w: length, h: length });
const square = fc.record({ center: point, size: length, angle });
const affineCrop = fc
  .record({ origin: point, xAxis: point, yAxis: point })
  .filter(({ xAxis, yAxis }) => Math.abs(xAxis.x * yAxis.y - xAxis.y * yAxis.x) > 100);

function expectSamePoint(actual: Point, expected: Point) {
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(1e-6);
}

describe('crops', () => {
  it('map a point to the image and back unchanged', () => {
    fc.assert(
      fc.property(affineCrop, cropPoint, (crop, original) => {
        expectSamePoint(mapImageToCrop(crop, mapCropToImage(crop, original)), original);
      }),
    );
  });

  it('exchange left and right when mirrored', () => {
    fc.assert(
      fc.property(affineCrop, cropPoint, (crop, { x, y }) => {
        expectSamePoint(
          mapCropToImage(mirrorCrop(crop), { x, y }),
          mapCropToImage(crop, { x: 1 - x, y }),
        );
      }),
    );
  });

  it('keep the centre of their square at any scale', () => {
    fc.assert(
      fc.property(square, createDecimal(0.5, 3), (original, scale) => {
        expectSamePoint(
          mapCropToImage(createSquareCrop(original, scale), { x: 0.5, y: 0.5 }),
          original.center,
        );
      }),
    );
  });
});

describe('fitSquareCrop', () => {
  it('recovers any rotation, scale and translation', () => {
    const template = [
      { x: 0.3, y: 0.4 },
      { x: 0.7, y: 0.4 },
      { x: 0.5, y: 0.8 },
    ];
    fc.assert(
      fc.property(square, cropPoint, (original, probe) => {
        const crop = createSquareCrop(original);
        const fitted = fitSquareCrop(
          template,
          template.map(each => mapCropToImage(crop, each)),
        );
        expectSamePoint(mapCropToImage(fitted, probe), mapCropToImage(crop, probe));
      }),
    );
  });
});

describe('calculateBoundingSquare', () => {
  it('contains every point at any angle', () => {
    const distinctPoints = fc.uniqueArray(point, { minLength: 2, selector: ({ x }) => x });
    fc.assert(
      fc.property(distinctPoints, angle, (points, rotation) => {
        const crop = createSquareCrop(calculateBoundingSquare(points, rotation));
        for (const { x, y } of points.map(each => mapImageToCrop(crop, each))) {
          expect(Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5))).toBeLessThan(0.5 + 1e-6);
        }
      }),
    );
  });
});

describe('clampBox', () => {
  it('returns whole pixels inside the image', () => {
    fc.assert(
      fc.property(box, original => {
        const { x, y, w, h } = clampBox(original, { width: 1280, height: 960 });
        expect([x, y, w, h].every(value => Number.isInteger(value) && value >= 0)).toBe(true);
        expect(x + w).toBeLessThanOrEqual(1280);
        expect(y + h).toBeLessThanOrEqual(960);
      }),
    );
  });
});

describe('calculateOverlap', () => {
  it('is 1 for a box inside another', () => {
    fc.assert(
      fc.property(box, outer => {
        expect(calculateOverlap(outer, { ...outer, w: outer.w / 3 })).toBeCloseTo(1);
      }),
    );
  });

  it('is 0 for boxes that are apart on both axes', () => {
    fc.assert(
      fc.property(box, length, (first, gap) => {
        const second = { ...first, x: first.x + first.w + gap, y: first.y + first.h + gap };
        expect(calculateOverlap(first, second)).toBe(0);
      }),
    );
  });
});

describe('calculateNoseOffsetRatio', () => {
  it('is unchanged by any affine transform of a flat face', () => {
    fc.assert(
      fc.property(affineCrop, createDecimal(-1, 1), (transform, expectedRatio) => {
        const landmarks: Point[] = [];
        landmarks[LANDMARK.rightEyeOuter] = { x: 0, y: 0 };
        landmarks[LANDMARK.leftEyeOuter] = { x: 1, y: 0 };
        landmarks[LANDMARK.mouthRight] = { x: 0.25, y: 1 };
        landmarks[LANDMARK.mouthLeft] = { x: 0.75, y: 1 };
        landmarks[LANDMARK.noseTip] = { x: 0.5 + expectedRatio, y: 0.6 };

        const transformed = landmarks.map(each => mapCropToImage(transform, each));

        expect(calculateNoseOffsetRatio(transformed)).toBeCloseTo(expectedRatio, 5);
      }),
    );
  });
});
