import type { RgbImage } from '../decoding.js';
import {
  calculateCentroid,
  calculatePointDistance,
  createSquareCrop,
  mirrorCrop,
  type Crop,
  type Point,
} from '../geometry.js';
import { LANDMARK } from '../landmarks.js';
import type { Mesh } from '../mesh.js';
import { runModel } from '../models.js';
import { sampleTensor, type TensorFormat } from '../sampling.js';
import type { Side } from '../types.js';

export interface EyeAspectRatios {
  earLeft: number;
  earRight: number;
}

/**
 * Lengths are multiples of the distance between the eye's corners. The two crops have different
 * errors, so their mean EAR gives fewer false winks than either alone.
 */
const EYE_CROPS = [
  { scale: 2.3, shiftY: 0 },
  { scale: 2, shiftY: -0.2 },
];
const CORNER_INDICES = {
  left: [LANDMARK.leftEyeInner, LANDMARK.leftEyeOuter],
  right: [LANDMARK.rightEyeInner, LANDMARK.rightEyeOuter],
};
const INPUT_FORMAT: TensorFormat = {
  width: 64,
  height: 64,
  channelOrder: 'rgb',
  mean: 0,
  scale: 1 / 255,
  antialias: true,
};
/** Indices of p1…p6 in the iris model's eye contour. */
const CONTOUR_INDICES = [0, 12, 13, 8, 5, 4];

/** p1 and p4 are the corners, p2 and p3 are on the upper lid, and p5 and p6 on the lower lid. */
export function calculateEyeAspectRatio([p1, p2, p3, p4, p5, p6]: Point[]): number {
  const heightSum = calculatePointDistance(p2, p6) + calculatePointDistance(p3, p5);
  return heightSum / (2 * calculatePointDistance(p1, p4));
}

/** Measures each eye with the iris model, because the face mesh moves both eyelids together. */
export async function measureEyes(image: RgbImage, face: Mesh): Promise<EyeAspectRatios> {
  return {
    earLeft: await measureEye(image, face, 'left'),
    earRight: await measureEye(image, face, 'right'),
  };
}

async function measureEye(image: RgbImage, face: Mesh, side: Side): Promise<number> {
  const [innerCorner, outerCorner] = CORNER_INDICES[side].map(index => face.landmarks[index]);
  const eyeSquare = {
    center: calculateCentroid([innerCorner, outerCorner]),
    size: calculatePointDistance(innerCorner, outerCorner),
    angle: face.square.angle,
  };
  let ratioSum = 0;
  for (const { scale, shiftY } of EYE_CROPS) {
    const crop = createSquareCrop(eyeSquare, scale, shiftY);
    // The model expects the outer corner on the left of its input.
    const contour = await findEyeContour(image, side === 'left' ? mirrorCrop(crop) : crop);
    ratioSum += calculateEyeAspectRatio(contour);
  }
  return ratioSum / EYE_CROPS.length;
}

/** Returns p1…p6 in pixels of the model's input. */
async function findEyeContour(image: RgbImage, crop: Crop): Promise<Point[]> {
  const { coordinates } = await runModel('iris', sampleTensor(image, crop, INPUT_FORMAT));
  return CONTOUR_INDICES.map(index => ({
    x: coordinates[3 * index],
    y: coordinates[3 * index + 1],
  }));
}
