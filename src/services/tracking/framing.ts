import type { TrackedFrame } from './types';

export type FramingProblem = 'noFace' | 'tooFar' | 'tooDark';

/** A face's size is the longer side of its box over the longer side of the frame. */
export interface FramingLimits {
  minFaceSize: number;
  minLuminance?: number;
}

export function findFramingProblem(
  { face, imageSize }: TrackedFrame,
  { minFaceSize, minLuminance = 0 }: FramingLimits,
): FramingProblem | null {
  if (!face) return 'noFace';
  const faceSize = Math.max(face.box.w, face.box.h) / Math.max(imageSize.width, imageSize.height);
  if (faceSize < minFaceSize) return 'tooFar';
  if (face.meanLuminance < minLuminance) return 'tooDark';
  return null;
}
