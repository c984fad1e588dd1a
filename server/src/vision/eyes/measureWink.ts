import { decodeImage } from '../decoding.js';
import { selectFaces } from '../selection.js';
import { createStorableImage } from '../storableImage.js';
import type { ProcessedImage, WinkFace } from '../types.js';
import { measureEyes } from './eyeAspectRatio.js';
import { detectFrameFaces } from './trackFace.js';
import { applyWinkRule } from './winkRule.js';

/** Applies the wink rule to the face that `trackFace` measures in the same frame. */
export async function measureWink(bytes: Uint8Array): Promise<ProcessedImage<WinkFace>> {
  const image = await decodeImage(bytes);
  const { faces, skippedFaceCount } = selectFaces(await detectFrameFaces(image), 1);
  const ratios = await measureEyes(image, faces[0]);
  return {
    image: await createStorableImage(bytes, image),
    faces: [{ box: faces[0].box, ...applyWinkRule(ratios) }],
    skippedFaceCount,
  };
}
