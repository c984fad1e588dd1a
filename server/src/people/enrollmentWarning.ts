import { MAX_MATCH_DISTANCE, MAX_SAME_PERSON_DISTANCE } from '../vision/matching.js';
import type { GalleryComparison, NearestFace } from './Gallery.js';

interface EnrollmentWarning {
  errorCode: 'POSSIBLE_DUPLICATE' | 'PERSON_MISMATCH';
  message: string;
  conflictingFace: NearestFace;
}

/** When both warnings apply the duplicate is returned, because it says whose face this is. */
export function findEnrollmentWarning(
  comparison: GalleryComparison,
  targetPersonId: string,
): EnrollmentWarning | undefined {
  const otherFace = comparison.findNearestFace(personId => personId !== targetPersonId);
  if (otherFace && otherFace.distance <= MAX_MATCH_DISTANCE) {
    return {
      errorCode: 'POSSIBLE_DUPLICATE',
      message: 'This face matches another enrolled person',
      conflictingFace: otherFace,
    };
  }

  const targetFace = comparison.findNearestFace(personId => personId === targetPersonId);
  if (targetFace && targetFace.distance > MAX_SAME_PERSON_DISTANCE) {
    return {
      errorCode: 'PERSON_MISMATCH',
      message: "This face does not match the person's other photos",
      conflictingFace: targetFace,
    };
  }
  return undefined;
}
