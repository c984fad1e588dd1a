import { describe, expect, it } from 'vitest';
import { createBoxCrop } from '../../src/vision/geometry.js';
import { extractColorFeatures } from '../../src/vision/liveness/colorFeatures.js';
import { extractFrequencyFeatures } from '../../src/vision/liveness/frequencyFeatures.js';
import { createContextCrop } from '../../src/vision/liveness/patches.js';
import { extractTextureFeatures } from '../../src/vision/liveness/textureFeatures.js';

const PLANE_SIZE = 64;

function createPlane(getValue: (x: number, y: number) => number): Float32Array {
  return Float32Array.from({ length: PLANE_SIZE ** 2 }, (_, index) =>
    getValue(index % PLANE_SIZE, Math.floor(index / PLANE_SIZE)),
  );
}

/** A Gaussian spot. A narrow one has power at every frequency. */
function createSpot(radius: number): Float32Array {
  return createPlane((x, y) => 255 * Math.exp(-((Math.hypot(x - 32, y - 32) / radius) ** 2)));
}

it('gives finite features for a black patch', () => {
  const plane = createPlane(() => 0);

  const features = [
    ...extractTextureFeatures(plane),
    ...extractColorFeatures({ luma: plane, redChroma: plane }),
    ...extractFrequencyFeatures(plane),
  ];

  expect(features.filter(value => !Number.isFinite(value))).toEqual([]);
});

describe('extractTextureFeatures', () => {
  it('counts three brighter neighbours at every pixel of a horizontal gradient', () => {
    expect(extractTextureFeatures(createPlane(x => x))).toEqual([0, 0, 0, 1, 0, 0, 0, 0, 0, 0]);
  });

  it('ignores differences the size of a rounding error', () => {
    const noisyPlane = createPlane((x, y) => 20 + ((x * y) % 3) * 1e-5);

    expect(extractTextureFeatures(noisyPlane)).toEqual(
      extractTextureFeatures(createPlane(() => 20)),
    );
  });

  it('is unchanged by a rotation of 90°', () => {
    const getValue = (x: number, y: number) => (x * x + 3 * x * y) % 17;
    const rotatedPlane = createPlane((x, y) => getValue(y, PLANE_SIZE - 1 - x));

    expect(extractTextureFeatures(rotatedPlane)).toEqual(
      extractTextureFeatures(createPlane(getValue)),
    );
  });
});

describe('extractColorFeatures', () => {
  const luma = createSpot(8).map(value => 120 + value / 2);

  it('gives a lower highlight ratio when the highlights are clipped', () => {
    const redChroma = createPlane(() => 15);
    const clippedLuma = luma.map(value => Math.min(value, 150));

    const [highlightRatio] = extractColorFeatures({ luma, redChroma });
    const [clippedRatio] = extractColorFeatures({ luma: clippedLuma, redChroma });

    expect(clippedRatio).toBeLessThan(highlightRatio);
  });

  it('gives the same red chroma at half the exposure', () => {
    const [, , , chroma] = extractColorFeatures({ luma, redChroma: createPlane(() => 24) });

    const [, , , dimmedChroma] = extractColorFeatures({
      luma: luma.map(value => value / 2),
      redChroma: createPlane(() => 12),
    });

    expect(dimmedChroma).toBeCloseTo(chroma, 1);
  });

  it('gives a monochrome face the same features as a pale one', () => {
    const paleFeatures = extractColorFeatures({ luma, redChroma: createPlane(() => 10) });

    expect(extractColorFeatures({ luma, redChroma: createPlane(() => 0) })).toEqual(paleFeatures);
  });
});

describe('extractFrequencyFeatures', () => {
  it.each([
    ['vertical', createPlane(x => Math.sin(2 * x))],
    ['horizontal', createPlane((_, y) => Math.sin(2 * y))],
    ['diagonal', createPlane((x, y) => Math.sin(1.5 * (x - y)))],
  ])('gives a higher crest factor with %s moiré', (_, moire) => {
    const plane = createSpot(0.7);

    const [crestFactor] = extractFrequencyFeatures(plane);
    const [moireCrestFactor] = extractFrequencyFeatures(
      plane.map((value, index) => value + 2 * moire[index]),
    );

    expect(moireCrestFactor).toBeGreaterThan(crestFactor + 1);
  });

  it('gives a steeper roll-off for a blurred plane', () => {
    const [, , sharpRollOff] = extractFrequencyFeatures(createSpot(0.7));
    const [, , blurredRollOff] = extractFrequencyFeatures(createSpot(1.5));

    expect(blurredRollOff).toBeLessThan(sharpRollOff);
  });
});

describe('createContextCrop', () => {
  it.each([
    [
      'centres the crop on the box',
      { x: 300, y: 200, w: 100, h: 100 },
      { x: 250, y: 150, w: 200, h: 200 },
    ],
    [
      'moves the crop inside the image',
      { x: 540, y: 0, w: 100, h: 100 },
      { x: 440, y: 0, w: 200, h: 200 },
    ],
    [
      'cuts the crop to the image',
      { x: 170, y: 90, w: 300, h: 300 },
      { x: 20, y: 0, w: 600, h: 480 },
    ],
  ])('%s', (_, box, expectedBox) => {
    expect(createContextCrop({ width: 640, height: 480 }, box, 2)).toEqual(
      createBoxCrop(expectedBox),
    );
  });
});
