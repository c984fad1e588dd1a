import { mean } from 'simple-statistics';
import { calculateRate } from '../../benchmarks/accuracy/metrics.js';
import { applyLinearModel, type LinearModel } from '../../src/vision/attributes/linearModel.js';
import type { LivenessCalibration } from '../../src/vision/liveness/confidence.js';
import {
  CUES,
  mapCues,
  scoreLiveness,
  type ScoreCalibration,
} from '../../src/vision/liveness/scoring.js';
import { isLive, type LivenessSample } from './livenessSamples.js';
import { fitLogisticRegression } from './logisticRegression.js';

/** The classical cues easily learn a source's camera, so they are shrunk and the network is not. */
const CLASSICAL_CUE_L2_PENALTY = 30;

/** The fraction of the fitted live faces that is rejected. On a new source it is higher. */
const FITTED_REJECTION_RATES = { absent: 0.15, passed: 0.02 };

const MAX_MODEL_OFFSET = 20;
const MODEL_OFFSET_TOLERANCE = 1e-3;

export function fitLivenessCalibration(samples: LivenessSample[]): LivenessCalibration {
  // Scores of fitted samples separate too well, and would make the confidence too high.
  const heldOutSamples = leaveEachSourceOut(samples, fitScoreCalibration);
  const samplesAbleToTurn = heldOutSamples.filter(({ label }) => label !== 'print');
  return {
    ...fitScoreCalibration(samples),
    confidenceModels: {
      absent: fitConfidenceModel(heldOutSamples, 'absent'),
      passed: fitConfidenceModel(samplesAbleToTurn, 'passed'),
    },
  };
}

/** Pairs each sample with a calibration that was fitted on the other sources only. */
export function leaveEachSourceOut<Calibration>(
  samples: LivenessSample[],
  fitCalibration: (samples: LivenessSample[]) => Calibration,
): (LivenessSample & { calibration: Calibration })[] {
  const sources = new Set(samples.map(({ source }) => source));
  return [...sources].flatMap(heldOutSource => {
    const calibration = fitCalibration(samples.filter(({ source }) => source !== heldOutSource));
    return samples
      .filter(({ source }) => source === heldOutSource)
      .map(sample => ({ ...sample, calibration }));
  });
}

function fitScoreCalibration(samples: LivenessSample[]): ScoreCalibration {
  const cues = fitCues(samples);
  const liveSamples = samples.filter(isLive);
  return {
    cues,
    modelOffsets: {
      absent: findModelOffset(liveSamples, cues, FITTED_REJECTION_RATES.absent),
      passed: findModelOffset(liveSamples, cues, FITTED_REJECTION_RATES.passed),
    },
  };
}

/** Fits one logistic regression on all features, and splits it into a zero-mean term per cue. */
function fitCues(samples: LivenessSample[]): ScoreCalibration['cues'] {
  const cueByFeatureIndex = CUES.flatMap(cue => samples[0].features[cue].map(() => cue));
  const jointModel = fitLogisticRegression(
    samples.map(sample => ({
      features: CUES.flatMap(cue => sample.features[cue]),
      label: isLive(sample),
    })),
    cueByFeatureIndex.map(cue => (cue === 'model' ? 0 : CLASSICAL_CUE_L2_PENALTY)),
  );
  return mapCues(cue => {
    const weights = jointModel.weights.filter((_, index) => cueByFeatureIndex[index] === cue);
    const terms = samples.map(({ features }) =>
      applyLinearModel({ weights, bias: 0 }, features[cue]),
    );
    return { weights, bias: -mean(terms) };
  });
}

/** Bisects for the lowest offset that rejects at most `maxRejectionRate` of `liveSamples`. */
function findModelOffset(
  liveSamples: LivenessSample[],
  cues: ScoreCalibration['cues'],
  maxRejectionRate: number,
): number {
  let lowerBound = -MAX_MODEL_OFFSET;
  let upperBound = MAX_MODEL_OFFSET;
  while (upperBound - lowerBound > MODEL_OFFSET_TOLERANCE) {
    const offset = (lowerBound + upperBound) / 2;
    const calibration = { cues, modelOffsets: { absent: offset, passed: offset } };
    const rejectionRate = calculateRate(
      liveSamples,
      ({ features }) => scoreLiveness(features, 'absent', calibration).verdict === 'spoof',
    );
    if (rejectionRate > maxRejectionRate) lowerBound = offset;
    else upperBound = offset;
  }
  return upperBound;
}

/** Platt scaling of the score, with live faces and spoofs given the same total weight. */
function fitConfidenceModel(
  samples: (LivenessSample & { calibration: ScoreCalibration })[],
  outcome: 'absent' | 'passed',
): LinearModel {
  const liveRate = calculateRate(samples, isLive);
  const weightedSamples = samples.map(sample => ({
    features: [scoreLiveness(sample.features, outcome, sample.calibration).score],
    label: isLive(sample),
    weight: isLive(sample) ? 1 - liveRate : liveRate,
  }));
  return fitLogisticRegression(weightedSamples, 0);
}
