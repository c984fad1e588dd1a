import { sum } from 'simple-statistics';
import {
  AGE_TOLERANCE_YEARS,
  blendAges,
  getAgeConfidenceFeatures,
  type AgeCalibration,
} from '../../src/vision/attributes/ageGender.js';
import { EXPRESSIONS, HIDDEN_FEATURE_COUNT } from '../../src/vision/attributes/expression.js';
import type { LinearModel } from '../../src/vision/attributes/linearModel.js';
import type { AgeGenderSample, ExpressionSample } from './attributeSamples.js';
import { fitLogisticRegression, fitMultinomialRegression } from './logisticRegression.js';

const L2_PENALTY = 5;
const HIDDEN_FEATURE_L2_PENALTY = 500;
/** RAF-DB is larger but has only tight crops, and a fit that it dominates fails on whole photos. */
const KDEF_SAMPLE_WEIGHT = 2;
/** Neutral faces are more common in an operator's photos than in the data sets. */
const NEUTRAL_SAMPLE_WEIGHT = 2;

export function fitAge(samples: AgeGenderSample[]): AgeCalibration {
  const candidateWeights = Array.from({ length: 21 }, (_, index) => index / 20);
  const totalErrors = candidateWeights.map(weight =>
    sum(samples.map(({ outputs, age }) => Math.abs(blendAges(outputs, weight) - age))),
  );
  const regressionWeight = candidateWeights[totalErrors.indexOf(Math.min(...totalErrors))];
  const confidenceSamples = samples.map(({ outputs, age }) => {
    const estimatedAge = blendAges(outputs, regressionWeight);
    return {
      features: getAgeConfidenceFeatures(outputs, estimatedAge),
      label: Math.abs(estimatedAge - age) <= AGE_TOLERANCE_YEARS,
    };
  });
  return {
    regressionWeight,
    confidenceModel: fitLogisticRegression(confidenceSamples, L2_PENALTY),
  };
}

export function fitGender(samples: AgeGenderSample[]): LinearModel {
  return fitLogisticRegression(
    samples.map(({ outputs, gender }) => ({
      features: outputs.maleLogits,
      label: gender === 'male',
    })),
    L2_PENALTY,
  );
}

export function fitExpression(
  rafDbSamples: ExpressionSample[],
  kdefSamples: ExpressionSample[],
): LinearModel[] {
  const samples = [
    ...rafDbSamples.map(sample => createWeightedSample(sample, 1)),
    ...kdefSamples.map(sample => createWeightedSample(sample, KDEF_SAMPLE_WEIGHT)),
  ];
  const penalties = samples[0].features.map((_, index) =>
    index < HIDDEN_FEATURE_COUNT ? HIDDEN_FEATURE_L2_PENALTY : L2_PENALTY,
  );
  return fitMultinomialRegression(samples, EXPRESSIONS.length, penalties);
}

function createWeightedSample({ features, expression }: ExpressionSample, sourceWeight: number) {
  const label = EXPRESSIONS.findIndex(name => name === expression);
  if (label < 0) throw new Error(`Directory name ${expression} is not one of ${EXPRESSIONS}`);
  const classWeight = expression === 'neutral' ? NEUTRAL_SAMPLE_WEIGHT : 1;
  return { features, label, weight: sourceWeight * classWeight };
}
