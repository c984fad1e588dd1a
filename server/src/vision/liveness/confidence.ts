import { applyLinearModel, computeSigmoid, type LinearModel } from '../attributes/linearModel.js';
import {
  scoreLiveness,
  type ChallengeOutcome,
  type LivenessFeatures,
  type LivenessScore,
  type ScoreCalibration,
} from './scoring.js';

export interface LivenessCalibration extends ScoreCalibration {
  /** Each maps a score to the log-odds of a live face, when a spoof is equally likely beforehand. */
  confidenceModels: { absent: LinearModel; passed: LinearModel };
}

/** An assumed rate: the data has too few live subjects who fail the challenge to estimate it. */
const LIVE_CHALLENGE_FAILURE_RATE = 0.05;

/** Adds `confidence`: the probability, from 0 to 100, that the verdict is correct. */
export function scoreWithConfidence(
  features: LivenessFeatures,
  outcome: ChallengeOutcome,
  calibration: LivenessCalibration,
): LivenessScore & { confidence: number } {
  const result = scoreLiveness(features, outcome, calibration);
  const liveLogOdds = estimateLiveLogOdds(features, outcome, calibration);
  const confidence = 100 * computeSigmoid(result.verdict === 'live' ? liveLogOdds : -liveLogOdds);
  return { ...result, confidence };
}

function estimateLiveLogOdds(
  features: LivenessFeatures,
  outcome: ChallengeOutcome,
  calibration: LivenessCalibration,
): number {
  if (outcome === 'failed') {
    // Bayes' rule on the passive evidence, given that a flat picture always fails.
    const passiveLogOdds = estimateLiveLogOdds(features, 'absent', calibration);
    return passiveLogOdds + Math.log(LIVE_CHALLENGE_FAILURE_RATE);
  }
  const { score } = scoreLiveness(features, outcome, calibration);
  return applyLinearModel(calibration.confidenceModels[outcome], [score]);
}
