import {
  calculateAngle,
  calculateBoundingSquare,
  calculateCentroid,
  mapImageToCrop,
  type Point,
  type RotatedSquare,
} from './geometry.js';

/** A mesh point in image pixels. A smaller z is nearer the camera. */
export interface Landmark extends Point {
  z: number;
}

/** Indices into the 468 mesh points. Left and right are the subject's own. */
export const LANDMARK = {
  noseTip: 4,
  forehead: 10,
  chin: 152,
  rightEyeOuter: 33,
  rightEyeInner: 133,
  rightEyeTop: 159,
  rightEyeBottom: 145,
  leftEyeOuter: 263,
  leftEyeInner: 362,
  leftEyeTop: 386,
  leftEyeBottom: 374,
  mouthRight: 61,
  mouthLeft: 291,
} as const;

/** Returns the square around the mesh whose top edge is parallel to the eye line. */
export function calculateFaceSquare(landmarks: Point[]): RotatedSquare {
  const angle = calculateAngle(landmarks[LANDMARK.rightEyeOuter], landmarks[LANDMARK.leftEyeOuter]);
  return calculateBoundingSquare(landmarks, angle);
}

/**
 * Returns the nose tip's offset from the face's midline, as a fraction of the distance between the
 * outer eye corners. It is positive when the subject turns to their left. It is measured in the
 * affine frame of the eyes and mouth, so tilting a flat picture does not change it.
 */
export function calculateNoseOffsetRatio(landmarks: Point[]): number {
  const rightEye = landmarks[LANDMARK.rightEyeOuter];
  const leftEye = landmarks[LANDMARK.leftEyeOuter];
  const origin = calculateCentroid([rightEye, leftEye]);
  const mouth = calculateCentroid([landmarks[LANDMARK.mouthRight], landmarks[LANDMARK.mouthLeft]]);
  const frame = {
    origin,
    xAxis: { x: leftEye.x - rightEye.x, y: leftEye.y - rightEye.y },
    yAxis: { x: mouth.x - origin.x, y: mouth.y - origin.y },
  };
  return mapImageToCrop(frame, landmarks[LANDMARK.noseTip]).x;
}
