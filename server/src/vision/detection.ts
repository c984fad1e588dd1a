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
}

const DETECTOR_SIZE = 256;
const SMALL_FACE_DETECTOR_SIZE = 640;

/** Returns every face in `image`, largest first. */
export async function detectFaces(
  image: RgbImage,
  { minMeshProbability = 0.999, skipFallbackPasses = false }: DetectionOptions = {},
): Promise<DetectedFace[]> {
  const faces = await runDetectionPass(image, DETECTOR_SIZE, minMeshProbability);
  if (faces.length > 0 || skipFallbackPasses) return faces;
  return runDetectionPass(image, SMALL_FACE_DETECTOR_SIZE, minMeshProbability);
}

async function runDetectionPass(image: RgbImage, inputSize: number, minMeshProbability: number) {
  const faces: DetectedFace[] = [];
  for (const candidate of await findCandidates(image, inputSize)) {
    const coarseMesh = await fitMesh(image, candidate.square);
    const mesh = await fitMesh(image, coarseMesh.square);
    if (mesh.probability < minMeshProbability) continue;
    faces.push({ ...mesh, box: clampBox(calculateBounds(mesh.landmarks), image) });
  }
  return suppressOverlaps(faces).sort(
    (first, second) => second.box.w * second.box.h - first.box.w * first.box.h,
  );
}
