import {
  findCandidates,
  suppressOverlaps,
  type Candidate,
  type DetectorView,
} from './candidates.js';
import type { RgbImage } from './decoding.js';
import { calculateBounds, clampBox } from './geometry.js';
import { fitMesh, type Mesh } from './mesh.js';
import type { Box } from './types.js';

export interface DetectedFace extends Mesh {
  box: Box;
  detectorScore: number;
}

export interface DetectionOptions {
  /** The default rejects animals and patterns. A lower value keeps more strongly turned faces. */
  minMeshProbability?: number;
  /** Uses only the standard view and does not check orientation, for frames from a live camera. */
  skipFallbackPasses?: boolean;
}

/** A candidate whose first fit is less probable than this is rejected without a second fit. */
const MIN_COARSE_MESH_PROBABILITY = 0.01;
const MIN_MESH_PROBABILITY = 0.999;
/** A mesh that is fitted the wrong way up rarely reaches this probability. */
const CERTAIN_MESH_PROBABILITY = 1 - 1e-6;
const PROBABLE_DETECTOR_SCORE = 0.6;
const CERTAIN_DETECTOR_SCORE = 0.75;
/** Beyond this roll the detector's box is too inexact to start a mesh from. */
export const MAX_ROLL = (50 * Math.PI) / 180;

const STANDARD_VIEW: DetectorView = { imageSize: 256, angle: 0, margin: 0 };
const CLOSE_UP_VIEW: DetectorView = { imageSize: 96, angle: 0, margin: 48 };
const ROTATED_VIEWS = [Math.PI / 2, -Math.PI / 2, Math.PI].map(angle => ({
  ...STANDARD_VIEW,
  angle,
}));
const SMALL_FACE_VIEW: DetectorView = { ...STANDARD_VIEW, imageSize: 640 };

/**
 * Returns every face in `image`, largest first. Most photos need only the standard view. When it
 * shows no certain face, the other views are tried and the one with the best upright face is used.
 */
export async function detectFaces(
  image: RgbImage,
  options: DetectionOptions = {},
): Promise<DetectedFace[]> {
  const standardFaces = await detectInView(image, STANDARD_VIEW, options);
  if (options.skipFallbackPasses || hasCertainFace(standardFaces, STANDARD_VIEW))
    return mergeFaces(standardFaces);

  let bestFaces = filterUpright(standardFaces, STANDARD_VIEW);
  for (const view of [CLOSE_UP_VIEW, ...ROTATED_VIEWS]) {
    const faces = await detectInView(image, view, options);
    const combinedFaces = [...faces, ...filterUpright(standardFaces, view)];
    if (hasCertainFace(faces, view)) return mergeFaces(combinedFaces);
    const uprightFaces = filterUpright(faces, view);
    if (uprightFaces.some(face => isBetterFace(face, bestFaces))) bestFaces = combinedFaces;
    if (view.angle === Math.PI && isOrientationAmbiguous(bestFaces, uprightFaces)) return [];
  }
  if (bestFaces.length > 0) return mergeFaces(bestFaces);

  const smallFaces = await detectInView(image, SMALL_FACE_VIEW, options);
  return mergeFaces(filterUpright(smallFaces, SMALL_FACE_VIEW));
}

/** Returns the faces that the mesh model confirms, highest detector score first. */
async function detectInView(image: RgbImage, view: DetectorView, options: DetectionOptions) {
  const faces: DetectedFace[] = [];
  for (const candidate of await findCandidates(image, view)) {
    const mesh = await confirmCandidate(image, candidate, options);
    if (!mesh) continue;
    const box = clampBox(calculateBounds(mesh.landmarks), image);
    faces.push({ ...mesh, box, detectorScore: candidate.score });
  }
  return faces;
}

/** Returns the candidate's mesh, or null when the candidate is not a face. */
async function confirmCandidate(
  image: RgbImage,
  { square, score }: Candidate,
  { minMeshProbability = MIN_MESH_PROBABILITY, skipFallbackPasses }: DetectionOptions,
): Promise<Mesh | null> {
  const coarseMesh = await fitMesh(image, square);
  if (coarseMesh.probability < MIN_COARSE_MESH_PROBABILITY) return null;

  // The mesh's own square frames the face better than the detector's, so a second fit is closer.
  const mesh = await fitMesh(image, coarseMesh.square);
  const confirmingMeshes = score >= PROBABLE_DETECTOR_SCORE ? [coarseMesh, mesh] : [mesh];
  if (confirmingMeshes.every(({ probability }) => probability < minMeshProbability)) return null;
  if (skipFallbackPasses || mesh.probability >= CERTAIN_MESH_PROBABILITY) return mesh;

  // The detector reports an upside-down face as upright, and that mesh gives a wrong embedding.
  const invertedMesh = await fitMesh(image, { ...mesh.square, angle: mesh.square.angle + Math.PI });
  return invertedMesh.probability > mesh.probability ? null : mesh;
}

function hasCertainFace(faces: DetectedFace[], view: DetectorView): boolean {
  return filterUpright(faces, view).some(
    ({ probability, detectorScore }) =>
      probability >= CERTAIN_MESH_PROBABILITY && detectorScore >= CERTAIN_DETECTOR_SCORE,
  );
}

function filterUpright(faces: DetectedFace[], view: DetectorView): DetectedFace[] {
  return faces.filter(({ square }) => Math.cos(square.angle - view.angle) >= Math.cos(MAX_ROLL));
}

/** True when `faces` are all weak and a face of the inverted view has a better mesh than each. */
function isOrientationAmbiguous(faces: DetectedFace[], invertedFaces: DetectedFace[]): boolean {
  return invertedFaces.some(({ probability }) =>
    faces.every(face => !isProbableFace(face) && face.probability < probability),
  );
}

function isProbableFace({ detectorScore }: DetectedFace): boolean {
  return detectorScore >= PROBABLE_DETECTOR_SCORE;
}

/** The mesh also counts, because the detector alone can prefer a misplaced box. */
function isBetterFace(face: DetectedFace, otherFaces: DetectedFace[]): boolean {
  const getEvidence = ({ detectorScore, probability }: DetectedFace) =>
    detectorScore * -Math.log1p(-probability);
  return (
    isProbableFace(face) &&
    otherFaces.every(
      other => face.detectorScore > other.detectorScore || getEvidence(face) > getEvidence(other),
    )
  );
}

/** Keeps the earliest detection of each face, and sorts the largest first. */
function mergeFaces(faces: DetectedFace[]): DetectedFace[] {
  const getArea = ({ box }: DetectedFace) => box.w * box.h;
  return suppressOverlaps(faces).sort((first, second) => getArea(second) - getArea(first));
}
