// Entry points that take an encoded image and throw a VisionError when they refuse it.
import { decodeImage, type RgbImage } from './decoding.js';
import { detectFaces, type DetectedFace, type DetectionOptions } from './detection.js';
import { embedFace, embedFaceWithMirror } from './embedding.js';
import { countQuarterTurns, rotateUpright } from './orientation.js';
import { assessQuality } from './quality.js';
import { isFaceTooSmall, selectFaces, selectOnlyFace } from './selection.js';
import { createStorableImage, encodeImage } from './storableImage.js';
import type { EmbeddedFace, ImageInspection, ProcessedImage, StorableImage } from './types.js';

/** Returns every detected face, largest first. An image with no face is not an error. */
export async function inspectFaces(bytes: Uint8Array): Promise<ImageInspection> {
  const image = await decodeImage(bytes);
  const faces = await detectFaces(image);
  return {
    imageSize: { width: image.width, height: image.height },
    faces: faces.map(face => ({
      box: face.box,
      isTooSmall: isFaceTooSmall(face.box),
      quality: assessQuality(image, face),
    })),
  };
}

/** Embeds the face of a photo that must contain exactly one, and rotates the photo upright. */
export async function extractEnrollmentFace(
  bytes: Uint8Array,
): Promise<{ image: StorableImage } & EmbeddedFace> {
  const image = await decodeImage(bytes);
  const face = selectOnlyFace(await detectFaces(image));
  const embedding = await embedFaceWithMirror(image, face.landmarks);
  if (countQuarterTurns(face) === 0) {
    return { image: await createStorableImage(bytes, image), box: face.box, embedding };
  }
  const upright = await rotateUpright(image, face);
  return { image: await encodeImage(upright.image), box: upright.box, embedding };
}

/** Embeds the `maxFaceCount` largest usable faces. */
export function embedFaces(
  bytes: Uint8Array,
  maxFaceCount: number,
): Promise<ProcessedImage<EmbeddedFace>> {
  return processFaces(bytes, maxFaceCount, async (image, { box, landmarks }) => ({
    box,
    embedding: await embedFace(image, landmarks),
  }));
}

/** Decodes `bytes` and applies `processFace` to the `maxFaceCount` largest usable faces. */
export async function processFaces<Face>(
  bytes: Uint8Array,
  maxFaceCount: number,
  processFace: (image: RgbImage, face: DetectedFace) => Promise<Face>,
  detectionOptions?: DetectionOptions,
): Promise<ProcessedImage<Face>> {
  const image = await decodeImage(bytes);
  const selection = selectFaces(await detectFaces(image, detectionOptions), maxFaceCount);
  const faces: Face[] = [];
  for (const face of selection.faces) faces.push(await processFace(image, face));
  return {
    image: await createStorableImage(bytes, image),
    faces,
    skippedFaceCount: selection.skippedFaceCount,
  };
}
