import {
  buildAnalyzedFace,
  buildRecognizedFace,
  buildVerifiedFace,
  computeConfidence,
  IMAGE_SIZE,
} from './faces';
import { buildBox } from './records';
import type { Schemas } from './schemas';

const IMAGE_RESULT = { imageSize: IMAGE_SIZE, skippedFaceCount: 0 };

/** `isMatch` and `confidence` follow from `distance`. */
export function buildVerifyResult(
  overrides: Partial<Schemas['VerifyResult']> = {},
): Schemas['VerifyResult'] {
  const { distance = 0.2 } = overrides;
  const confidence = computeConfidence(distance);
  return {
    isMatch: distance <= 0.4,
    distance,
    confidence,
    faces: [buildVerifiedFace({ confidence }), buildVerifiedFace({ confidence })],
    ...overrides,
  };
}

export function buildRecognizeResult(
  overrides: Partial<Schemas['RecognizeResult']> = {},
): Schemas['RecognizeResult'] {
  return { ...IMAGE_RESULT, faces: [buildRecognizedFace()], ...overrides };
}

export function buildAnalyzeResult(
  overrides: Partial<Schemas['AnalyzeResult']> = {},
): Schemas['AnalyzeResult'] {
  return { ...IMAGE_RESULT, faces: [buildAnalyzedFace()], ...overrides };
}

/** `verdict` follows from `score`. */
export function buildLivenessResult(
  overrides: Partial<Schemas['LivenessResult']> = {},
): Schemas['LivenessResult'] {
  const { score = 88 } = overrides;
  return {
    ...IMAGE_RESULT,
    box: buildBox(),
    score,
    confidence: 93,
    verdict: score >= 70 ? 'live' : 'spoof',
    subScores: { texture: 84, color: 80, frequency: 85, model: 95 },
    challengePassed: null,
    ...overrides,
  };
}

export function buildWinkResult(
  overrides: Partial<Schemas['WinkResult']> = {},
): Schemas['WinkResult'] {
  return {
    ...IMAGE_RESULT,
    box: buildBox(),
    earLeft: 0.11,
    earRight: 0.31,
    eye: 'left',
    confirmed: true,
    confidence: 91,
    ...overrides,
  };
}
