import { suppressOverlaps } from '../candidates.js';
import { decodeImage } from '../decoding.js';
import { detectFaces } from '../detection.js';
import { selectFaces } from '../selection.js';
import { createStorableImage } from '../storableImage.js';
import type { ProcessedImage, WinkFace } from '../types.js';
import { measureEyes } from './eyeAspectRatio.js';
import { findTrackedFace } from './trackFace.js';
import { applyWinkRule } from './winkRule.js';

/** Applies the wink rule to the face that `trackFace` measures in the same frame. */
export async function measureWink(bytes: Uint8Array): Promise<ProcessedImage<WinkFace>> {
  const image = await decodeImage(bytes);
  // Tracking stops at one face, so a full detection supplies `skippedFaceCount`.
  const detectedFaces = [await findTrackedFace(image), ...(await detectFaces(image))];
  const {
    faces: [face],
    skippedFaceCount,
  } = selectFaces(suppressOverlaps(detectedFaces.filter(item => item !== undefined)), 1);
  return {
    image: await createStorableImage(bytes, image),
    faces: [{ box: face.box, ...applyWinkRule(await measureEyes(image, face)) }],
    skippedFaceCount,
  };
}
