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

export interface EyeAspectRatios {
  earLeft: number;
  earRight: number;
}

/** Side of the iris model's crop, as a multiple of the distance between the eye's corners. */
const CROP_SCALE = 2.3;
/** Moving the crop towards the brow lowers the EAR of a closed eye but not that of an open eye. */
const CROP_SHIFT_Y = -0.1;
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
  const leftCrop = createEyeCrop(face, LANDMARK.leftEyeInner, LANDMARK.leftEyeOuter);
  const rightCrop = createEyeCrop(face, LANDMARK.rightEyeInner, LANDMARK.rightEyeOuter);
  return {
    // The model expects the outer corner on the left of its input.
    earLeft: await measureEye(image, mirrorCrop(leftCrop)),
    earRight: await measureEye(image, rightCrop),
  };
}

function createEyeCrop({ landmarks, square }: Mesh, innerIndex: number, outerIndex: number): Crop {
  const center = calculateCentroid([landmarks[innerIndex], landmarks[outerIndex]]);
  const size = calculatePointDistance(landmarks[innerIndex], landmarks[outerIndex]);
  return createSquareCrop({ center, size, angle: square.angle }, CROP_SCALE, CROP_SHIFT_Y);
}

async function measureEye(image: RgbImage, crop: Crop): Promise<number> {
  const { coordinates } = await runModel('iris', sampleTensor(image, crop, INPUT_FORMAT));
  return calculateEyeAspectRatio(
    CONTOUR_INDICES.map(index => ({ x: coordinates[3 * index], y: coordinates[3 * index + 1] })),
  );
}
