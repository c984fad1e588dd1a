import { getIntersection, hasOverlap } from '../../../src/services/overlays/boxGeometry';
import { layOutPhoto } from '../../../src/services/overlays/photoLayout';
import type { MeshStyle, PhotoLayout } from '../../../src/services/overlays/types';
import { describeOperation } from '../../../src/services/results/describeOperation';
import type { Box, ImageSize, Operation } from '../../../src/types/api';
import {
  buildAccount,
  buildAnalyzedFace,
  buildAnalyzeOperation,
  buildRecognizedFace,
  buildRecognizeOperation,
} from '../../factories';

const { thresholds } = buildAccount();
const IMAGE_SIZES = [
  { width: 1280, height: 960 },
  { width: 720, height: 1280 },
  { width: 1280, height: 320 },
];

function layOutResult(operation: Operation, meshStyle?: MeshStyle): PhotoLayout {
  return layOutPhoto(describeOperation(operation, { thresholds, meshStyle }).photos[0]);
}

function projectBox(box: Box, { imageBox }: PhotoLayout, imageSize: ImageSize): Box {
  const scale = imageBox.w / imageSize.width;
  return {
    x: imageBox.x + box.x * scale,
    y: imageBox.y + box.y * scale,
    w: box.w * scale,
    h: box.h * scale,
  };
}

function isInsideVisibleImage(box: Box, { imageBox, frameSize }: PhotoLayout): boolean {
  const frame = { x: 0, y: 0, w: frameSize.width, h: frameSize.height };
  const visiblePart = getIntersection(getIntersection(imageBox, frame), box);
  return visiblePart.w > box.w - 1e-6 && visiblePart.h > box.h - 1e-6;
}

/** Reproducible groups of 1 to 10 faces with 60-character names, anywhere in the image. */
function createRandomGroups(imageSize: ImageSize) {
  let seed = 1;
  const getRandom = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  return Array.from({ length: 100 }, (_, groupIndex) => {
    const faces = Array.from({ length: (groupIndex % 10) + 1 }, () => {
      const side = 80 + getRandom() * 240;
      const box = {
        x: getRandom() * (imageSize.width - side),
        y: getRandom() * (imageSize.height - side),
        w: side,
        h: side,
      };
      return buildRecognizedFace({ box, name: 'W'.repeat(60) });
    });
    return { faces, layout: layOutResult(buildRecognizeOperation({ imageSize, faces })) };
  });
}

describe.each(IMAGE_SIZES)('in a $width × $height image', imageSize => {
  const groups = createRandomGroups(imageSize);

  test('no face is cropped', () => {
    const croppedFaces = groups.flatMap(({ faces, layout }) =>
      faces.filter(({ box }) => !isInsideVisibleImage(projectBox(box, layout, imageSize), layout)),
    );
    expect(croppedFaces).toEqual([]);
  });

  test('every face has a label', () => {
    expect(groups.map(({ layout }) => layout.labels.length)).toEqual(
      groups.map(({ faces }) => faces.length),
    );
  });

  test('labels stay inside the visible image', () => {
    const outsideLabels = groups.flatMap(({ layout }) =>
      layout.labels.filter(({ box }) => !isInsideVisibleImage(box, layout)),
    );
    expect(outsideLabels).toEqual([]);
  });

  test('no label overlaps another', () => {
    const overlappingLabels = groups.flatMap(({ layout: { labels } }) =>
      labels.filter(label =>
        labels.some(other => other !== label && hasOverlap(other.box, label.box)),
      ),
    );
    expect(overlappingLabels).toEqual([]);
  });

  test.each(['mesh', 'wireframe'] as const)('the %s spans exactly the face', meshStyle => {
    const box = { x: 500, y: 40, w: 180, h: 240 };
    const layout = layOutResult(
      buildAnalyzeOperation({ imageSize, faces: [buildAnalyzedFace({ box })] }),
      meshStyle,
    );

    const points = layout.paths.flatMap(({ d }) => [...d.matchAll(/([\d.]+) ([\d.]+)/g)]);
    const [xs, ys] = [1, 2].map(group => points.map(point => Number(point[group])));
    const { x, y, w, h } = projectBox(box, layout, imageSize);
    expect([Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)]).toEqual(
      [x, y, x + w, y + h].map(coordinate => expect.closeTo(coordinate, 1)),
    );
  });
});

test('five faces in a row all keep their names on the photo', () => {
  const faces = [60, 310, 560, 810, 1060].map(x =>
    buildRecognizedFace({ box: { x, y: 300, w: 150, h: 190 } }),
  );

  const { labels } = layOutResult(buildRecognizeOperation({ imageSize: IMAGE_SIZES[0], faces }));

  expect(labels.map(label => label.name)).toEqual(Array(5).fill('Ana Test'));
});

test.each([
  ['mesh', 16],
  ['wireframe', 2],
] as const)('the %s of a face has at most %d paths', (meshStyle, maxPathCount) => {
  expect(layOutResult(buildAnalyzeOperation(), meshStyle).paths.length).toBeLessThanOrEqual(
    maxPathCount,
  );
});

test('the nearer of two parallel mesh triangles is lighter', () => {
  const buildTriangle = (x: number, z: number) => [
    [x, 400, z],
    [x + 50, 400, z],
    [x, 450, z],
  ];
  const face = buildAnalyzedFace({
    landmarks: [...buildTriangle(300, -40), ...buildTriangle(400, 40)],
    meshTriangles: [
      [0, 1, 2],
      [3, 4, 5],
    ],
  });

  const { paths } = layOutResult(buildAnalyzeOperation({ faces: [face] }), 'mesh');

  const [nearGray, farGray] = paths.map(({ fill }) => Number(fill.match(/\d+/)));
  expect(nearGray).toBeGreaterThan(farGray);
});
