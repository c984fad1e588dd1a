import type { TrackedFrame } from './types';

export type FramingProblem = 'noFace' | 'tooFar' | 'tooClose' | 'tooDark' | 'tooBright';

/** A face's size is the longer side of its box over the longer side of the frame. */
export interface FramingLimits {
  minFaceSize: number;
  maxFaceSize?: number;
  minLuminance?: number;
  maxLuminance?: number;
}

export function findFramingProblem(
  { face, imageSize }: TrackedFrame,
  { minFaceSize, maxFaceSize = 1, minLuminance = 0, maxLuminance = 255 }: FramingLimits,
): FramingProblem | null {
  if (!face) return 'noFace';
  const faceSize = Math.max(face.box.w, face.box.h) / Math.max(imageSize.width, imageSize.height);
  if (faceSize < minFaceSize) return 'tooFar';
  if (faceSize > maxFaceSize) return 'tooClose';
  if (face.meanLuminance < minLuminance) return 'tooDark';
  if (face.meanLuminance > maxLuminance) return 'tooBright';
  return null;
}
