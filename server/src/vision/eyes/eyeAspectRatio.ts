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
import { runModelOnCrop } from '../inference.js';
import type { TensorFormat } from '../sampling.js';
import type { Side } from '../types.js';
import { MIN_OPEN_EAR } from './thresholds.js';

export interface EyeAspectRatios {
  earLeft: number;
  earRight: number;
}

/** Lengths are multiples of the distance between the eye's corners. */
interface EyeFraming {
  scale: number;
  shiftY: number;
}

const CENTERED_FRAMING: EyeFraming = { scale: 2.3, shiftY: 0 };
const RAISED_FRAMING: EyeFraming = { scale: 2, shiftY: -0.2 };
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

/**
 * Measures each eye with the iris model, because the face mesh moves both eyelids together. Unless
 * both eyes are open, the result is the mean of two framings, which gives fewer false winks.
 */
export async function measureEyes(image: RgbImage, face: Mesh): Promise<EyeAspectRatios> {
  const earLeft = await measureEye(image, face, 'left', CENTERED_FRAMING);
  const earRight = await measureEye(image, face, 'right', CENTERED_FRAMING);
  if (Math.min(earLeft, earRight) > MIN_OPEN_EAR) return { earLeft, earRight };
  return {
    earLeft: (earLeft + (await measureEye(image, face, 'left', RAISED_FRAMING))) / 2,
    earRight: (earRight + (await measureEye(image, face, 'right', RAISED_FRAMING))) / 2,
  };
}

async function measureEye(image: RgbImage, face: Mesh, side: Side, framing: EyeFraming) {
  const crop = createEyeCrop(face, side, framing);
  const { coordinates } = await runModelOnCrop('iris', image, crop, INPUT_FORMAT);
  return calculateEyeAspectRatio(
    CONTOUR_INDICES.map(index => ({ x: coordinates[3 * index], y: coordinates[3 * index + 1] })),
  );
}

function createEyeCrop(face: Mesh, side: Side, { scale, shiftY }: EyeFraming): Crop {
  const [innerCorner, outerCorner] = CORNER_INDICES[side].map(index => face.landmarks[index]);
  const center = calculateCentroid([innerCorner, outerCorner]);
  const size = calculatePointDistance(innerCorner, outerCorner);
  const crop = createSquareCrop({ center, size, angle: face.square.angle }, scale, shiftY);
  // The model expects the outer corner on the left of its input.
  return side === 'left' ? mirrorCrop(crop) : crop;
}
