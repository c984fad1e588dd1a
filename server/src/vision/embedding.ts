import type { RgbImage } from './decoding.js';
import { calculateCentroid, fitSquareCrop, type Crop, type Point } from './geometry.js';
import { LANDMARK } from './landmarks.js';
import { EMBEDDING_LENGTH } from './matching.js';
import { runModelOnCrop, runModelWithMirror } from './inference.js';
import type { TensorFormat } from './sampling.js';

const INPUT_SIZE = 112;
const INPUT_FORMAT: TensorFormat = {
  width: INPUT_SIZE,
  height: INPUT_SIZE,
  channelOrder: 'bgr',
  mean: 127.5,
  scale: 1 / 128,
  antialias: true,
};

/** ArcFace's template: where the centroid of each group of landmarks belongs in the input. */
const ALIGNMENT_TEMPLATE = [
  {
    x: 38.2946,
    y: 51.6963,
    indices: [
      LANDMARK.rightEyeOuter,
      LANDMARK.rightEyeInner,
      LANDMARK.rightEyeTop,
      LANDMARK.rightEyeBottom,
    ],
  },
  {
    x: 73.5318,
    y: 51.5014,
    indices: [
      LANDMARK.leftEyeOuter,
      LANDMARK.leftEyeInner,
      LANDMARK.leftEyeTop,
      LANDMARK.leftEyeBottom,
    ],
  },
  { x: 56.0252, y: 71.7366, indices: [LANDMARK.noseTip] },
  { x: 41.5493, y: 92.3655, indices: [LANDMARK.mouthRight] },
  { x: 70.7299, y: 92.2041, indices: [LANDMARK.mouthLeft] },
];

/** The distance between two embeddings is this fraction of the distance between the raw outputs. */
const DISTANCE_SCALE = 0.795;

/** Returns the embedding of the face at `landmarks`. */
export async function embedFace(image: RgbImage, landmarks: Point[]): Promise<Float32Array> {
  const crop = createAlignedCrop(landmarks);
  const { output } = await runModelOnCrop('fr_feature', image, crop, INPUT_FORMAT);
  return calibrateEmbedding(output);
}

/** Averages the face with its mirror image: more accurate than `embedFace`, at twice the cost. */
export async function embedFaceWithMirror(
  image: RgbImage,
  landmarks: Point[],
): Promise<Float32Array> {
  const crop = createAlignedCrop(landmarks);
  const { output } = await runModelWithMirror('fr_feature', image, crop, INPUT_FORMAT);
  return calibrateEmbedding(output);
}

function createAlignedCrop(landmarks: Point[]): Crop {
  return fitSquareCrop(
    ALIGNMENT_TEMPLATE.map(({ x, y }) => ({ x: x / INPUT_SIZE, y: y / INPUT_SIZE })),
    ALIGNMENT_TEMPLATE.map(({ indices }) =>
      calculateCentroid(indices.map(index => landmarks[index])),
    ),
  );
}

/**
 * Replaces the last value with a constant and scales the others to give unit length, which
 * multiplies every cosine distance by `DISTANCE_SCALE`.
 */
function calibrateEmbedding(rawValues: Float32Array): Float32Array {
  const scale = Math.sqrt(DISTANCE_SCALE) / Math.hypot(...rawValues.subarray(0, -1));
  const embedding = rawValues.map(value => value * scale);
  embedding[EMBEDDING_LENGTH - 1] = Math.sqrt(1 - DISTANCE_SCALE);
  return embedding;
}
