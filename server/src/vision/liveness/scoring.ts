import {
  applyLinearModel,
  computeLogit,
  computeSigmoid,
  type LinearModel,
} from '../attributes/linearModel.js';
import type { LivenessFace } from '../types.js';
import { MIN_LIVENESS_SCORE } from './thresholds.js';

export type SubScores = LivenessFace['subScores'];
export type Cue = keyof SubScores;
export type LivenessFeatures = Record<Cue, number[]>;
export type LivenessScore = Pick<LivenessFace, 'score' | 'verdict' | 'subScores'>;
export type ChallengeOutcome = 'absent' | 'passed' | 'failed';

export interface ScoreCalibration {
  /** Each cue's term of the log-odds of a live face. It is 0 when the evidence is neutral. */
  cues: Record<Cue, LinearModel>;
  /** Log-odds added to the model cue's term. They set the two operating points. */
  modelOffsets: { absent: number; passed: number };
}

export const CUES: Cue[] = ['texture', 'color', 'frequency', 'model'];
/** Integer percentages, so that a weighted mean of exactly 69.5 has no floating-point error. */
const CUE_WEIGHTS: SubScores = { texture: 25, color: 15, frequency: 20, model: 40 };

/** Near the threshold, one unit of log-odds moves the score by about 3 points. */
const EVIDENCE_GAIN = 15;

export function mapCues<Value>(getValue: (cue: Cue) => Value): Record<Cue, Value> {
  return {
    texture: getValue('texture'),
    color: getValue('color'),
    frequency: getValue('frequency'),
    model: getValue('model'),
  };
}

/** Sub-scores are rounded before they are weighted, so that the printed ones reproduce the score. */
export function scoreLiveness(
  features: LivenessFeatures,
  outcome: ChallengeOutcome,
  { cues, modelOffsets }: ScoreCalibration,
): LivenessScore {
  const modelOffset = outcome === 'failed' ? -Infinity : modelOffsets[outcome];
  const subScores = mapCues(cue => {
    const logOdds = applyLinearModel(cues[cue], features[cue]);
    return calculateSubScore(cue === 'model' ? logOdds + modelOffset : logOdds, CUE_WEIGHTS[cue]);
  });
  const weightedSum = CUES.reduce((sum, cue) => sum + CUE_WEIGHTS[cue] * subScores[cue], 0);
  const score = Math.round(weightedSum / 100);
  return { score, verdict: score >= MIN_LIVENESS_SCORE ? 'live' : 'spoof', subScores };
}

/**
 * Neutral evidence maps to `MIN_LIVENESS_SCORE`, so it moves the verdict neither way. Dividing by
 * `weight` makes equal log-odds count equally in the weighted mean, whichever cue they come from.
 */
function calculateSubScore(logOdds: number, weight: number): number {
  const neutralLogit = computeLogit(MIN_LIVENESS_SCORE / 100);
  return Math.round(100 * computeSigmoid(neutralLogit + (EVIDENCE_GAIN * logOdds) / weight));
}
