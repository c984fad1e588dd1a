import { computeSigmoid } from './attributes/linearModel.js';
import type { RgbImage } from './decoding.js';
import { createSquareCrop, mapCropToImage, type RotatedSquare } from './geometry.js';
import { calculateFaceSquare, type Landmark } from './landmarks.js';
import { runModelOnCrop } from './inference.js';
import type { TensorFormat } from './sampling.js';

export interface Mesh {
  /** 468 points. */
  landmarks: Landmark[];
  /** The levelled square around `landmarks`, from which the other models' crops are derived. */
  square: RotatedSquare;
  /** The model's probability that the crop contains a face. */
  probability: number;
}

const INPUT_SIZE = 192;
const CROP_SCALE = 1.5;
const INPUT_FORMAT: TensorFormat = {
  width: INPUT_SIZE,
  height: INPUT_SIZE,
  channelOrder: 'rgb',
  mean: 0,
  scale: 1 / 255,
};

/** Fits the face mesh to the face that is approximately in `square`. */
export async function fitMesh(image: RgbImage, square: RotatedSquare): Promise<Mesh> {
  const crop = createSquareCrop(square, CROP_SCALE);
  const { coordinates, faceLogit } = await runModelOnCrop('facemesh', image, crop, INPUT_FORMAT);
  const depthScale = (square.size * CROP_SCALE) / INPUT_SIZE;
  const landmarks: Landmark[] = [];
  for (let index = 0; index < coordinates.length; index += 3) {
    const { x, y } = mapCropToImage(crop, {
      x: coordinates[index] / INPUT_SIZE,
      y: coordinates[index + 1] / INPUT_SIZE,
    });
    landmarks.push({ x, y, z: coordinates[index + 2] * depthScale });
  }
  return {
    landmarks,
    square: calculateFaceSquare(landmarks),
    probability: computeSigmoid(faceLogit[0]),
  };
}
