import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateThumbnailRegion } from '../../src/images/thumbnail.js';

/** An image length, and the start and end of a box along it. */
const axis = fc
  .uniqueArray(fc.nat(1280), { minLength: 3, maxLength: 3 })
  .map(values => values.sort((first, second) => first - second));

describe('calculateThumbnailRegion', () => {
  it('returns a square inside the image that contains the centre of the face', () => {
    const property = fc.property(axis, axis, ([x, right, width], [y, bottom, height]) => {
      const region = calculateThumbnailRegion(
        { width, height },
        { x, y, w: right - x, h: bottom - y },
      );

      expect(region.width).toBe(region.height);
      for (const [start, center, length] of [
        [region.left, (x + right) / 2, width],
        [region.top, (y + bottom) / 2, height],
      ]) {
        const positions = [0, start, center, start + region.width, length];
        expect(positions).toEqual(positions.toSorted((first, second) => first - second));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
