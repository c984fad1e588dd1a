import { decodeImage, type RgbImage } from '../decoding.js';
import { detectFaces, type DetectedFace } from '../detection.js';
import { calculateNoseOffsetRatio } from '../landmarks.js';
import { calculateMeanLuminance } from '../quality.js';
import type { TrackedFrame } from '../types.js';
import { measureEyes } from './eyeAspectRatio.js';

/** Lower than the default of `detectFaces`, which loses a head as it turns. */
const MIN_MESH_PROBABILITY = 0.9;
/** The mesh model can accept a low-scoring region, such as a chin and neck, beside a real face. */
const MIN_PREFERRED_DETECTOR_SCORE = 0.5;

/** Returns the faces of a camera frame, largest first, including those under `MIN_FACE_SIZE`. */
export async function detectFrameFaces(image: RgbImage): Promise<DetectedFace[]> {
  const faces = await detectFaces(image, {
    minMeshProbability: MIN_MESH_PROBABILITY,
    skipFallbackPasses: true,
  });
  const preferredFaces = faces.filter(face => face.detectorScore >= MIN_PREFERRED_DETECTOR_SCORE);
  return preferredFaces.length > 0 ? preferredFaces : faces;
}

/** Returns the face that `trackFace` measures. */
export async function findTrackedFace(image: RgbImage): Promise<DetectedFace | undefined> {
  return (await detectFrameFaces(image)).at(0);
}

/** Measures the largest face of a camera frame. A frame with no face is not an error. */
export async function trackFace(bytes: Uint8Array): Promise<TrackedFrame> {
  const image = await decodeImage(bytes);
  const imageSize = { width: image.width, height: image.height };
  const face = await findTrackedFace(image);
  if (!face) return { imageSize, face: null };
  return {
    imageSize,
    face: {
      box: face.box,
      ...(await measureEyes(image, face)),
      noseOffsetRatio: calculateNoseOffsetRatio(face.landmarks),
      meanLuminance: calculateMeanLuminance(image, face),
    },
  };
}
