import { decodeImage, type RgbImage } from '../decoding.js';
import { embedFace } from '../embedding.js';
import { findTrackedFace } from '../eyes/trackFace.js';
import { calculateNoseOffsetRatio, type Landmark } from '../landmarks.js';
import { calculateDistance, MAX_SAME_PERSON_DISTANCE } from '../matching.js';
import type { Side } from '../types.js';
import { MAX_CENTER_NOSE_OFFSET, MIN_TURN_NOSE_OFFSET } from './thresholds.js';

export type HeadPose = Side | 'center';

export interface ChallengeFace {
  noseOffsetRatio: number;
  embedding: Float32Array;
}

const TURN_COUNT = 3;

export async function measureChallengeFace(
  image: RgbImage,
  landmarks: Landmark[],
): Promise<ChallengeFace> {
  return {
    noseOffsetRatio: calculateNoseOffsetRatio(landmarks),
    embedding: await embedFace(image, landmarks),
  };
}

/** Measures the face that `trackFace` reports for the same frame. Null when there is none. */
export async function measureChallengeFrame(bytes: Uint8Array): Promise<ChallengeFace | null> {
  const image = await decodeImage(bytes);
  const face = await findTrackedFace(image);
  return face ? measureChallengeFace(image, face.landmarks) : null;
}

/** Returns the pose that each challenge frame must show: the turns, with the centre between them. */
export function listExpectedPoses(directions: Side[]): HeadPose[] {
  return directions.flatMap((direction): HeadPose[] => ['center', direction]).slice(1);
}

/** Null when `face` is between the centre and a turn. */
export function classifyPose(face: ChallengeFace, frontalFace: ChallengeFace): HeadPose | null {
  const noseOffset = face.noseOffsetRatio - frontalFace.noseOffsetRatio;
  if (Math.abs(noseOffset) <= MAX_CENTER_NOSE_OFFSET) return 'center';
  if (Math.abs(noseOffset) < MIN_TURN_NOSE_OFFSET) return null;
  return noseOffset > 0 ? 'left' : 'right';
}

export function isSamePerson(first: ChallengeFace, second: ChallengeFace): boolean {
  return calculateDistance(first.embedding, second.embedding) <= MAX_SAME_PERSON_DISTANCE;
}

/**
 * `directions` must include both sides. Close to the camera, perspective lets a flat picture that
 * starts tilted cover `MIN_TURN_NOSE_OFFSET` in one direction, but not in both.
 */
export function isChallengePassed(
  frontalFace: ChallengeFace,
  directions: Side[],
  faces: (ChallengeFace | null)[],
): boolean {
  if (directions.length !== TURN_COUNT || new Set(directions).size === 1) return false;
  const expectedPoses = listExpectedPoses(directions);
  return (
    faces.length === expectedPoses.length &&
    faces.every(
      (face, index) =>
        face !== null &&
        classifyPose(face, frontalFace) === expectedPoses[index] &&
        isSamePerson(face, frontalFace),
    )
  );
}
