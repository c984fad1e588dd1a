import type { DetectedFace } from './detection.js';
import type { Box } from './types.js';
import { VisionError } from './VisionError.js';

export const MIN_FACE_SIZE = 80;
export const MAX_FACE_COUNT = 10;

export function isFaceTooSmall({ w, h }: Box): boolean {
  return Math.max(w, h) < MIN_FACE_SIZE;
}

/** Returns the first `maxFaceCount` faces that are large enough. Throws when there is none. */
export function selectFaces(detectedFaces: DetectedFace[], maxFaceCount: number) {
  if (detectedFaces.length === 0) throw new VisionError('NO_FACE', 'No face found');
  const faces = detectedFaces.filter(({ box }) => !isFaceTooSmall(box)).slice(0, maxFaceCount);
  if (faces.length === 0) throw new VisionError('FACE_TOO_SMALL', 'Face too small');
  return { faces, skippedFaceCount: detectedFaces.length - faces.length };
}

/** Returns the face of an enrolment photo. A second face is an error, however small it is. */
export function selectOnlyFace(detectedFaces: DetectedFace[]): DetectedFace {
  if (detectedFaces.length !== 1) {
    const errorCode = detectedFaces.length === 0 ? 'NO_FACE' : 'MULTIPLE_FACES';
    throw new VisionError(errorCode, 'Exactly one face required');
  }
  return selectFaces(detectedFaces, 1).faces[0];
}
