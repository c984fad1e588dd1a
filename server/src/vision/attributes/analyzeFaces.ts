import type { RgbImage } from '../decoding.js';
import type { DetectedFace } from '../detection.js';
import { processFaces } from '../pipelines.js';
import { MAX_FACE_COUNT } from '../selection.js';
import type { AnalyzedFace, ProcessedImage } from '../types.js';
import { estimateAge, estimateGender, runAgeGenderModels } from './ageGender.js';
import calibration from './calibration.json' with { type: 'json' };
import { classifyExpression, extractExpressionFeatures } from './expression.js';

/** Estimates age, gender and expression for the `MAX_FACE_COUNT` largest usable faces. */
export function analyzeFaces(bytes: Uint8Array): Promise<ProcessedImage<AnalyzedFace>> {
  return processFaces(bytes, MAX_FACE_COUNT, analyzeFace);
}

async function analyzeFace(image: RgbImage, face: DetectedFace): Promise<AnalyzedFace> {
  const ageGenderOutputs = await runAgeGenderModels(image, face);
  const expressionFeatures = await extractExpressionFeatures(image, face);
  return {
    box: face.box,
    ...estimateAge(ageGenderOutputs, calibration.age),
    ...estimateGender(ageGenderOutputs, calibration.gender),
    ...classifyExpression(expressionFeatures, calibration.expression),
    landmarks: face.landmarks.map(({ x, y, z }) => [x, y, z].map(roundCoordinate)),
  };
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}
