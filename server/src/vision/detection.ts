import { findCandidates, suppressOverlaps } from './candidates.js';
import type { RgbImage } from './decoding.js';
import { calculateBounds, clampBox } from './geometry.js';
import { fitMesh, type Mesh } from './mesh.js';
import type { Box } from './types.js';

export interface DetectedFace extends Mesh {
  box: Box;
}

export interface DetectionOptions {
  /** The default rejects animals and patterns. A lower value keeps more strongly turned faces. */
  minMeshProbability?: number;
  /** Skips the slower passes that run when the first finds no face. */
  skipFallbackPasses?: boolean;
  /** Stops at the largest candidate that is a face, which saves fitting a mesh to the others. */
  largestOnly?: boolean;
}

const DETECTOR_SIZE = 256;
const SMALL_FACE_DETECTOR_SIZE = 640;

/** Returns every face in `image`, largest first. */
export async function detectFaces(
  image: RgbImage,
  options: DetectionOptions = {},
): Promise<DetectedFace[]> {
  const faces = await runDetectionPass(image, DETECTOR_SIZE, options);
  if (faces.length > 0 || options.skipFallbackPasses) return faces;
  return runDetectionPass(image, SMALL_FACE_DETECTOR_SIZE, options);
}

async function runDetectionPass(
  image: RgbImage,
  inputSize: number,
  { minMeshProbability = 0.999, largestOnly }: DetectionOptions,
) {
  const faces: DetectedFace[] = [];
  for (const candidate of sortLargestFirst(await findCandidates(image, inputSize))) {
    const coarseMesh = await fitMesh(image, candidate.square);
    const mesh = await fitMesh(image, coarseMesh.square);
    if (mesh.probability < minMeshProbability) continue;
    faces.push({ ...mesh, box: clampBox(calculateBounds(mesh.landmarks), image) });
    if (largestOnly) break;
  }
  return sortLargestFirst(suppressOverlaps(faces));
}

function sortLargestFirst<Item extends { box: Box }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => second.box.w * second.box.h - first.box.w * first.box.h);
}
