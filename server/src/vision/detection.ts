import { findCandidates, suppressOverlaps } from './candidates.js';
import type { RgbImage } from './decoding.js';
import { calculateBounds, clampBox, type RotatedSquare } from './geometry.js';
import { fitMesh, type Mesh } from './mesh.js';
import type { Box } from './types.js';

export interface DetectedFace extends Mesh {
  box: Box;
}

export interface DetectionOptions {
  /** The default rejects animals and patterns. A lower value keeps more strongly turned faces. */
  minMeshProbability?: number;
  /** Skips the slower searches for small faces and for upside-down faces. */
  skipFallbackPasses?: boolean;
  /** Stops at the largest candidate that is a face, which saves fitting a mesh to the others. */
  largestOnly?: boolean;
}

const DETECTOR_SIZE = 256;
const SMALL_FACE_DETECTOR_SIZE = 640;
const MIN_COARSE_MESH_PROBABILITY = 0.5;
const MIN_MESH_PROBABILITY = 0.999;
/** A mesh that is fitted the wrong way up stays below this probability. */
const CERTAIN_MESH_PROBABILITY = 1 - 1e-6;

/** Returns every face in `image`, largest first. */
export async function detectFaces(
  image: RgbImage,
  options: DetectionOptions = {},
): Promise<DetectedFace[]> {
  const faces = await runDetectionPass(image, DETECTOR_SIZE, options);
  if (faces.length > 0 || options.skipFallbackPasses) return faces;
  return runDetectionPass(image, SMALL_FACE_DETECTOR_SIZE, options);
}

async function runDetectionPass(image: RgbImage, inputSize: number, options: DetectionOptions) {
  const { minMeshProbability = MIN_MESH_PROBABILITY, skipFallbackPasses, largestOnly } = options;
  const faces: DetectedFace[] = [];
  for (const { square } of sortLargestFirst(await findCandidates(image, inputSize))) {
    const initialMesh = await refineMesh(image, await fitMesh(image, square));
    const mesh = skipFallbackPasses
      ? initialMesh
      : await correctOrientation(image, square, initialMesh);
    if (!mesh || mesh.probability < minMeshProbability) continue;
    faces.push({ ...mesh, box: clampBox(calculateBounds(mesh.landmarks), image) });
    if (largestOnly) break;
  }
  return sortLargestFirst(suppressOverlaps(faces));
}

/** The mesh's own square frames the face better than the detector's, so a second fit is closer. */
function refineMesh(image: RgbImage, mesh: Mesh): Promise<Mesh> {
  return fitMesh(image, mesh.square);
}

/**
 * The detector reports an upside-down face as upright, and a mesh fitted that way up gives a wrong
 * embedding. Returns the best fit of the four orientations, or null when that is ambiguous.
 */
async function correctOrientation(image: RgbImage, square: RotatedSquare, initialMesh: Mesh) {
  if (initialMesh.probability >= CERTAIN_MESH_PROBABILITY) return initialMesh;
  let isAmbiguous = false;
  for (const rotation of [Math.PI, Math.PI / 2, -Math.PI / 2]) {
    const coarseMesh = await fitMesh(image, { ...square, angle: square.angle + rotation });
    if (coarseMesh.probability < MIN_COARSE_MESH_PROBABILITY) continue;
    const mesh = await refineMesh(image, coarseMesh);
    if (mesh.probability >= CERTAIN_MESH_PROBABILITY) return mesh;
    isAmbiguous ||= mesh.probability > Math.max(initialMesh.probability, MIN_MESH_PROBABILITY);
  }
  return isAmbiguous ? null : initialMesh;
}

function sortLargestFirst<Item extends { box: Box }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => second.box.w * second.box.h - first.box.w * first.box.h);
}
