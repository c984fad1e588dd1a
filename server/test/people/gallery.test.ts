import { describe, expect, it } from 'vitest';
import { Gallery } from '../../src/people/Gallery.js';
import { EMBEDDING_LENGTH } from '../../src/vision/matching.js';

/** Faces of different indices are orthogonal, so the distance between them is 1. */
function createFace(index: number) {
  const embedding = new Float32Array(EMBEDDING_LENGTH);
  embedding[index] = 1;
  return { faceId: `face-${index}`, personId: `person-${index}`, embedding };
}

const compareFaces = (gallery: Gallery, ...indices: number[]) =>
  gallery.compareEmbeddings(indices.map(index => createFace(index).embedding));

describe('Gallery', () => {
  it('finds nothing when empty', async () => {
    const [comparison] = await compareFaces(new Gallery([]), 0);
    expect(comparison.findNearestFace()).toBeUndefined();
  });

  it('finds the nearest face of each embedding after the matrix has grown', async () => {
    const gallery = new Gallery([createFace(0)]);
    for (let index = 1; index < 200; index++) gallery.addFace(createFace(index));

    const comparisons = await compareFaces(gallery, 199, 0);
    expect(comparisons.map(comparison => comparison.findNearestFace())).toEqual([
      { faceId: 'face-199', personId: 'person-199', distance: 0 },
      { faceId: 'face-0', personId: 'person-0', distance: 0 },
    ]);
  });

  it('omits a face that was removed after the comparison', async () => {
    const gallery = new Gallery([createFace(0), createFace(1)]);
    const [comparison] = await compareFaces(gallery, 0);
    gallery.removeFaces(['face-0']);
    expect(comparison.findNearestFace()).toMatchObject({ faceId: 'face-1', distance: 1 });
  });

  it('includes a face that was added after the comparison', async () => {
    const gallery = new Gallery([createFace(0)]);
    const [comparison] = await compareFaces(gallery, 1);
    gallery.addFace(createFace(1));
    expect(comparison.findNearestFace()).toMatchObject({ faceId: 'face-1', distance: 0 });
  });
});
