import { describe, expect, it } from 'vitest';
import { decodeImage } from '../../src/vision/decoding.js';
import { fitMesh } from '../../src/vision/mesh.js';
import { createStrangerPhoto } from '../fixtures/photos.js';

describe('model input buffers', () => {
  it('are not shared by simultaneous runs', async () => {
    const image = await decodeImage(await createStrangerPhoto());
    const squares = [200, 400].map(size => ({ center: { x: 300, y: 400 }, size, angle: 0 }));
    const serialMeshes = [await fitMesh(image, squares[0]), await fitMesh(image, squares[1])];

    expect(await Promise.all(squares.map(square => fitMesh(image, square)))).toEqual(serialMeshes);
  });
});
