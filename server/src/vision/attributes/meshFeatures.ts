import { LANDMARK, type Landmark } from '../landmarks.js';

/**
 * Distances that change with expression, as pairs of mesh indices. A feature with a pair on each
 * side of the face is their sum, so that a mirrored face has the same features.
 */
// prettier-ignore
const LANDMARK_PAIRS = {
  mouthWidth: [[61, 291]],
  mouthOpening: [[13, 14]],
  mouthHeight: [[0, 17]],
  upperLipHeight: [[0, 13]],
  lowerLipHeight: [[14, 17]],
  noseToUpperLip: [[2, 0]],
  lowerLipToChin: [[17, 152]],
  upperBrowGap: [[107, 336]],
  lowerBrowGap: [[55, 285]],
  noseWidth: [[129, 358]],
  noseLength: [[168, 4]],
  eyeOpening: [[159, 145], [386, 374]],
  innerBrowToEye: [[107, 133], [336, 362]],
  middleBrowToEye: [[105, 33], [334, 263]],
  outerBrowToEye: [[70, 33], [300, 263]],
  browToUpperLid: [[105, 159], [334, 386]],
  cheekToLowerLid: [[205, 145], [425, 374]],
  nostrilToEye: [[129, 133], [358, 362]],
  upperLipToEye: [[39, 133], [269, 362]],
  mouthCornerToEye: [[61, 33], [291, 263]],
  mouthCornerToChin: [[61, 152], [291, 152]],
};

/** Returns each 3D distance of `LANDMARK_PAIRS` over the distance between the outer eye corners. */
export function calculateMeshFeatures(landmarks: Landmark[]): number[] {
  function measureDistance([firstIndex, secondIndex]: number[]): number {
    const [first, second] = [landmarks[firstIndex], landmarks[secondIndex]];
    return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
  }

  const eyeDistance = measureDistance([LANDMARK.rightEyeOuter, LANDMARK.leftEyeOuter]);
  return Object.values(LANDMARK_PAIRS).map(
    pairs => pairs.reduce((sum, pair) => sum + measureDistance(pair), 0) / eyeDistance,
  );
}
