import type { RgbImage } from '../decoding.js';
import {
  calculateAngle,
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

export interface EyeAspectRatios {
  earLeft: number;
  earRight: number;
}

/** Side of the iris model's crop, as a multiple of the distance between the eye's corners. */
const CROP_SCALE = 2.6;
const INPUT_FORMAT: TensorFormat = {
  width: 64,
  height: 64,
  channelOrder: 'rgb',
  mean: 0,
  scale: 1 / 255,
  antialias: true,
};
/** Indices of p1…p6 in the iris model's eye contour. */
const CONTOUR_INDICES = [0, 11, 13, 8, 5, 3];

/** p1 and p4 are the corners, p2 and p3 are on the upper lid, and p5 and p6 on the lower lid. */
export function calculateEyeAspectRatio([p1, p2, p3, p4, p5, p6]: Point[]): number {
  const heightSum = calculatePointDistance(p2, p6) + calculatePointDistance(p3, p5);
  return heightSum / (2 * calculatePointDistance(p1, p4));
}

/** Measures each eye with the iris model, because the face mesh moves both eyelids together. */
export async function measureEyes(image: RgbImage, { landmarks }: Mesh): Promise<EyeAspectRatios> {
  const leftCrop = createEyeCrop(
    landmarks[LANDMARK.leftEyeInner],
    landmarks[LANDMARK.leftEyeOuter],
  );
  const rightCrop = createEyeCrop(
    landmarks[LANDMARK.rightEyeOuter],
    landmarks[LANDMARK.rightEyeInner],
  );
  return {
    // The model expects the outer corner on the left of its input.
    earLeft: await measureEye(image, mirrorCrop(leftCrop)),
    earRight: await measureEye(image, rightCrop),
  };
}

function createEyeCrop(startCorner: Point, endCorner: Point): Crop {
  const square = {
    center: calculateCentroid([startCorner, endCorner]),
    size: calculatePointDistance(startCorner, endCorner),
    angle: calculateAngle(startCorner, endCorner),
  };
  return createSquareCrop(square, CROP_SCALE);
}

async function measureEye(image: RgbImage, crop: Crop): Promise<number> {
  const { coordinates } = await runModel('iris', sampleTensor(image, crop, INPUT_FORMAT));
  return calculateEyeAspectRatio(
    CONTOUR_INDICES.map(index => ({ x: coordinates[3 * index], y: coordinates[3 * index + 1] })),
  );
}
