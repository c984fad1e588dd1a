import { processFaces } from '../pipelines.js';
import type { HeadTurnChallenge, LivenessFace, ProcessedImage } from '../types.js';
import calibration from './calibration.json' with { type: 'json' };
import {
  isChallengePassed,
  measureChallengeFace,
  measureChallengeFrame,
  type ChallengeFace,
} from './challenge.js';
import { scoreWithConfidence } from './confidence.js';
import { extractLivenessFeatures } from './features.js';
import type { ChallengeOutcome } from './scoring.js';

/** Scores the largest face of the frontal frame in `bytes`. */
export function assessLiveness(
  bytes: Uint8Array,
  challenge?: HeadTurnChallenge,
): Promise<ProcessedImage<LivenessFace>> {
  return processFaces(bytes, 1, async (image, face) => {
    const frontalFace = await measureChallengeFace(image, face.landmarks);
    const outcome = challenge ? await verifyChallenge(frontalFace, challenge) : 'absent';
    const features = await extractLivenessFeatures(image, face);
    return {
      box: face.box,
      embedding: frontalFace.embedding,
      ...scoreWithConfidence(features, outcome, calibration),
      challengePassed: challenge ? outcome === 'passed' : null,
    };
  });
}

async function verifyChallenge(
  frontalFace: ChallengeFace,
  { directions, frames }: HeadTurnChallenge,
): Promise<ChallengeOutcome> {
  const faces: (ChallengeFace | null)[] = [];
  for (const frame of frames) faces.push(await measureChallengeFrame(frame));
  return isChallengePassed(frontalFace, directions, faces) ? 'passed' : 'failed';
}
