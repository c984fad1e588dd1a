// The two networks are mocked, because no fixture photo produces these combinations of scores.
import { describe, expect, it, vi } from 'vitest';
import { findCandidates } from '../../src/vision/candidates.js';
import { detectFaces } from '../../src/vision/detection.js';
import { findTrackedFace } from '../../src/vision/eyes/trackFace.js';
import { fitMesh } from '../../src/vision/mesh.js';

vi.mock('../../src/vision/candidates.js', { spy: true });
vi.mock('../../src/vision/mesh.js', { spy: true });

const image = { width: 1280, height: 1280, pixels: new Uint8Array() };

/** A square region at `x`, which the detector proposes in the view whose angle is `angle`. */
function createRegion({ x, size, score, probability, angle = 0 }) {
  const square = { center: { x: x + size / 2, y: size / 2 }, size, angle };
  return { box: { x, y: 0, w: size, h: size }, square, score, probability };
}

function mockRegions(...regions) {
  vi.mocked(findCandidates).mockImplementation(async (_image, view) =>
    regions.filter(({ square }) => square.angle === view.angle),
  );
  vi.mocked(fitMesh).mockImplementation(async (_image, square) => {
    const region = regions.find(region => region.square.center === square.center);
    const { x, y, w, h } = region.box;
    return {
      square,
      landmarks: [
        { x, y },
        { x: x + w, y: y + h },
      ],
      probability: square.angle === region.square.angle ? region.probability : 0,
    };
  });
}

describe('detection rules', () => {
  it('track a confident face in preference to a larger, weak one', async () => {
    const face = createRegion({ x: 0, size: 200, score: 0.9, probability: 0.999 });
    const neck = createRegion({ x: 400, size: 300, score: 0.3, probability: 0.95 });
    mockRegions(face, neck);

    expect(await findTrackedFace(image)).toMatchObject({ box: face.box });
  });

  it("prefer another view's probable face to a weak one with a better mesh", async () => {
    const background = createRegion({ x: 0, size: 50, score: 0.5, probability: 1 - 1e-12 });
    const angle = Math.PI / 2;
    const face = createRegion({ x: 400, size: 300, score: 0.7, probability: 0.9999, angle });
    mockRegions(background, face);

    expect(await detectFaces(image)).toMatchObject([{ box: face.box }]);
  });

  it('refuse weak faces when the best of them is upside down', async () => {
    mockRegions(
      createRegion({ x: 0, size: 200, score: 0.4, probability: 0.9995 }),
      createRegion({ x: 10, size: 200, score: 0.4, probability: 0.9999, angle: Math.PI }),
    );

    expect(await detectFaces(image)).toEqual([]);
  });
});
