import { describe, expect, it } from 'vitest';
import { calculateDistanceMatrix } from '../../src/vision/distanceMatrix.js';
import {
  calculateDistance,
  calculateMatchConfidence,
  EMBEDDING_LENGTH,
} from '../../src/vision/matching.js';

/** Concatenates unit vectors that lie in one plane at the given angles. */
function createEmbeddings(...angles: number[]) {
  const embeddings = new Float32Array(angles.length * EMBEDDING_LENGTH);
  angles.forEach((angle, index) =>
    embeddings.set([Math.cos(angle), Math.sin(angle)], index * EMBEDDING_LENGTH),
  );
  return embeddings;
}

describe('calculateDistance', () => {
  it.each([
    ['identical', 0, 0],
    ['orthogonal', Math.PI / 2, 1],
    ['opposite', Math.PI, 2],
  ])('is the cosine distance of %s embeddings', (_, angle, expectedDistance) => {
    expect(calculateDistance(createEmbeddings(0), createEmbeddings(angle))).toBeCloseTo(
      expectedDistance,
    );
  });
});

describe('calculateMatchConfidence', () => {
  it.each([
    [0, 100],
    [0.4, 50],
    [0.8, 0],
    [2, 0],
  ])('maps distance %d to %d', (distance, expectedConfidence) => {
    expect(calculateMatchConfidence(distance)).toBeCloseTo(expectedConfidence);
  });
});

describe('calculateDistanceMatrix', () => {
  it('returns a row of distances for each query', async () => {
    const distances = await calculateDistanceMatrix(
      createEmbeddings(0, Math.PI),
      createEmbeddings(0, Math.PI / 3, Math.PI),
    );

    expect([...distances]).toEqual([0, 0.5, 2, 2, 1.5, 0].map(value => expect.closeTo(value)));
  });

  it('returns no distances for an empty gallery', async () => {
    expect(await calculateDistanceMatrix(createEmbeddings(0), createEmbeddings())).toHaveLength(0);
  });
});
