import type { RgbImage } from '../decoding.js';
import { createSquareCrop, mirrorCrop } from '../geometry.js';
import type { Mesh } from '../mesh.js';
import { runModelOnCrop, runModelWithMirror } from '../inference.js';
import type { TensorFormat } from '../sampling.js';
import type { AnalyzedFace } from '../types.js';
import { FACE_API_FORMAT } from './faceApiFormat.js';
import { computeLogit, predictProbability, type LinearModel } from './linearModel.js';

/** `ageConfidence` is the probability that the true age is within this many years of `age`. */
export const AGE_TOLERANCE_YEARS = 5;

export interface AgeGenderOutputs {
  /** From faceres. Index 0 is an age of 1 year. */
  ageProbabilities: Float32Array;
  /** From age_gender, in years. */
  regressedAge: number;
  /** From faceres, then from age_gender on its standard, tight and wide crops. */
  maleLogits: number[];
}

export interface AgeCalibration {
  /** Weight of `regressedAge` against the mean of `ageProbabilities`, from 0 to 1. */
  regressionWeight: number;
  confidenceModel: LinearModel;
}

const TIGHT_CROP_SCALE = 0.9;
const WIDE_CROP_SCALE = 1.12;
const FACERES_CROP_SCALE = 1.5;
const FACERES_CROP_SHIFT_Y = -0.1;
const FACERES_FORMAT: TensorFormat = {
  width: 224,
  height: 224,
  channelOrder: 'bgr',
  mean: [103.939, 116.779, 123.68],
  scale: 1,
  antialias: true,
};

export async function runAgeGenderModels(
  image: RgbImage,
  { square }: Mesh,
): Promise<AgeGenderOutputs> {
  const headCrop = createSquareCrop(square, FACERES_CROP_SCALE, FACERES_CROP_SHIFT_Y);
  const { ageProbabilities, maleProbability } = await runModelOnCrop(
    'faceres',
    image,
    headCrop,
    FACERES_FORMAT,
  );
  const { age, genderLogits } = await runModelWithMirror(
    'age_gender',
    image,
    createSquareCrop(square),
    FACE_API_FORMAT,
  );
  const maleLogits = [computeLogit(maleProbability[0]), getMaleLogit(genderLogits)];

  // Other crop sizes improve gender but bias age, so their age output is unused.
  const tightCrop = createSquareCrop(square, TIGHT_CROP_SCALE);
  const wideCrop = mirrorCrop(createSquareCrop(square, WIDE_CROP_SCALE));
  for (const crop of [tightCrop, wideCrop]) {
    const outputs = await runModelOnCrop('age_gender', image, crop, FACE_API_FORMAT);
    maleLogits.push(getMaleLogit(outputs.genderLogits));
  }
  return { ageProbabilities, regressedAge: age[0], maleLogits };
}

function getMaleLogit([maleScore, femaleScore]: Float32Array): number {
  return maleScore - femaleScore;
}

export function estimateAge(
  outputs: AgeGenderOutputs,
  { regressionWeight, confidenceModel }: AgeCalibration,
): Pick<AnalyzedFace, 'age' | 'ageConfidence'> {
  const age = blendAges(outputs, regressionWeight);
  const probability = predictProbability(confidenceModel, getAgeConfidenceFeatures(outputs, age));
  return { age, ageConfidence: 100 * probability };
}

/** Returns the weighted mean of the two models' ages, in whole years. */
export function blendAges(
  { ageProbabilities, regressedAge }: AgeGenderOutputs,
  regressionWeight: number,
): number {
  const expectedAge = ageProbabilities.reduce((sum, value, index) => sum + value * (index + 1), 0);
  return Math.max(0, Math.round(expectedAge + regressionWeight * (regressedAge - expectedAge)));
}

/** The error grows with `age`, and shrinks as `ageProbabilities` concentrates around `age`. */
export function getAgeConfidenceFeatures(
  { ageProbabilities }: AgeGenderOutputs,
  age: number,
): number[] {
  const probabilityWithinTolerance = ageProbabilities
    .filter((_, index) => Math.abs(index + 1 - age) <= AGE_TOLERANCE_YEARS)
    .reduce((sum, value) => sum + value, 0);
  return [Math.log1p(age), computeLogit(probabilityWithinTolerance)];
}

export function estimateGender(
  { maleLogits }: AgeGenderOutputs,
  model: LinearModel,
): Pick<AnalyzedFace, 'gender' | 'genderConfidence'> {
  const maleProbability = predictProbability(model, maleLogits);
  return {
    gender: maleProbability > 0.5 ? 'male' : 'female',
    genderConfidence: 100 * Math.max(maleProbability, 1 - maleProbability),
  };
}
