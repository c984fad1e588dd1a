import type { TrackedFace } from '../../src/services/tracking/types';
import { buildBox } from './records';
import { createId, type Schemas } from './schemas';

export const IMAGE_SIZE = { width: 960, height: 1280 };

export function computeConfidence(distance: number): number {
  return Math.max(0, (1 - distance / 0.8) * 100);
}

export function buildDetectedFace({
  warnings = [],
  ...overrides
}: Partial<
  Schemas['DetectedFace'] & { warnings: Schemas['QualityWarning'][] }
> = {}): Schemas['DetectedFace'] {
  return {
    box: buildBox(),
    isTooSmall: false,
    quality: { sharpness: 200, meanLuminance: 128, yawDegrees: 0, pitchDegrees: 0, warnings },
    ...overrides,
  };
}

export function buildDetection(faces = [buildDetectedFace()]): Schemas['Detection'] {
  return { imageSize: IMAGE_SIZE, faces };
}

/** By default a centred, frontal, well-lit face with open eyes. `null` is a frame with no face. */
export function buildTrackedFrame(face: Partial<TrackedFace> | null = {}): Schemas['TrackedFrame'] {
  return {
    imageSize: { width: 480, height: 640 },
    face: face && {
      box: { x: 130, y: 180, w: 220, h: 280 },
      earLeft: 0.3,
      earRight: 0.3,
      noseOffsetRatio: 0,
      meanLuminance: 128,
      ...face,
    },
  };
}

export function buildIdentity(overrides: Partial<Schemas['Identity']> = {}): Schemas['Identity'] {
  const { distance = 0.2 } = overrides;
  return {
    personId: createId('person'),
    name: 'Ana Test',
    distance,
    confidence: computeConfidence(distance),
    ...overrides,
  };
}

export function buildRecognizedFace(
  overrides: Partial<Schemas['RecognizedFace']> = {},
): Schemas['RecognizedFace'] {
  return { box: buildBox(), ...buildIdentity(overrides) };
}

export function buildUnknownFace(
  overrides: Partial<Schemas['RecognizedFace']> = {},
): Schemas['RecognizedFace'] {
  return buildRecognizedFace({
    personId: undefined,
    name: undefined,
    distance: 0.72,
    ...overrides,
  });
}

export function buildVerifiedFace(
  overrides: Partial<Schemas['VerifiedFace']> = {},
): Schemas['VerifiedFace'] {
  return {
    imageSize: IMAGE_SIZE,
    skippedFaceCount: 0,
    box: buildBox(),
    confidence: 75,
    ...overrides,
  };
}

/** 468 landmarks on a grid that fills `box`, with one triangle per grid cell. */
function buildMesh(box: Schemas['Box']) {
  const columnCount = 18;
  const rowCount = 26;
  const landmarks = [];
  const meshTriangles = [];
  for (let index = 0; index < columnCount * rowCount; index++) {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    landmarks.push([
      box.x + (box.w * column) / (columnCount - 1),
      box.y + (box.h * row) / (rowCount - 1),
      -column,
    ]);
    if (column > 0 && row > 0) {
      meshTriangles.push([index, index - 1, index - columnCount]);
    }
  }
  return { landmarks, meshTriangles };
}

export function buildAnalyzedFace(
  overrides: Partial<Schemas['AnalyzedFace']> = {},
): Schemas['AnalyzedFace'] {
  const { box = buildBox() } = overrides;
  return {
    box,
    confidence: 82,
    age: 31,
    ageConfidence: 64,
    gender: 'female',
    genderConfidence: 97,
    expression: 'happy',
    expressions: {
      happy: 0.82,
      sad: 0.03,
      angry: 0.02,
      surprise: 0.04,
      disgust: 0.01,
      neutral: 0.08,
    },
    ...buildMesh(box),
    ...overrides,
  };
}
