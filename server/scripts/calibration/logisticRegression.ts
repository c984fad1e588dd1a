import { Matrix, solve } from 'ml-matrix';
import { computeSoftmax, type LinearModel } from '../../src/vision/attributes/linearModel.js';

export interface Sample<Label> {
  features: number[];
  label: Label;
  /** Multiplies the sample's loss. Defaults to 1. */
  weight?: number;
}

/** One value for all features, or one for each feature. */
export type L2Penalty = number | number[];

const MAX_ITERATION_COUNT = 100;
const STEP_TOLERANCE = 1e-7;

/**
 * Standardises each feature and appends a constant column for the bias. `toLinearModel` converts
 * coefficients of that matrix back to the units of the unscaled features.
 */
function buildDesignMatrix(samples: Sample<unknown>[]) {
  const features = new Matrix(samples.map(sample => sample.features));
  const means = features.mean('column');
  const scales = features.standardDeviation('column').map(deviation => deviation || 1);
  const design = features.subRowVector(means).divRowVector(scales);
  design.addColumn(design.columns, new Array<number>(design.rows).fill(1));

  function toLinearModel(coefficients: number[]): LinearModel {
    const weights = scales.map((scale, index) => coefficients[index] / scale);
    const offset = weights.reduce((sum, weight, index) => sum + weight * means[index], 0);
    return { weights, bias: coefficients[scales.length] - offset };
  }
  return { design, toLinearModel };
}

/** Hessian of `l2Penalty / 2 × |weights|²`. The bias, which comes last, is not penalised. */
function buildPenaltyMatrix(coefficientCount: number, l2Penalty: L2Penalty): Matrix {
  const penalties = Array.isArray(l2Penalty)
    ? l2Penalty
    : new Array<number>(coefficientCount - 1).fill(l2Penalty);
  return Matrix.diag([...penalties, 0]);
}

/** `coefficients` has one row for each class except class 0. The step has the same shape. */
function computeNewtonStep(
  samples: Sample<number>[],
  design: Matrix,
  coefficients: Matrix,
  penalty: Matrix,
): Matrix {
  const { rows: modelCount, columns: blockSize } = coefficients;
  const transposedDesign = design.transpose();
  const probabilities = design
    .mmul(coefficients.transpose())
    .to2DArray()
    .map(logits => computeSoftmax([0, ...logits]).slice(1));
  const residuals = samples.map(({ label, weight = 1 }, index) =>
    probabilities[index].map((value, row) => weight * (value - Number(label === row + 1))),
  );
  const gradient = new Matrix(residuals).transpose().mmul(design).add(coefficients.mmul(penalty));

  const hessian = Matrix.zeros(coefficients.size, coefficients.size);
  for (let row = 0; row < modelCount; row++) {
    for (let column = 0; column <= row; column++) {
      const curvatures = probabilities.map(
        (values, index) =>
          (samples[index].weight ?? 1) * values[row] * (Number(row === column) - values[column]),
      );
      const block = transposedDesign.mmulByTranspose(curvatures);
      if (row === column) block.add(penalty);
      hessian.setSubMatrix(block, row * blockSize, column * blockSize);
      hessian.setSubMatrix(block, column * blockSize, row * blockSize);
    }
  }
  const step = solve(hessian, Matrix.columnVector(gradient.to1DArray()));
  return Matrix.from1DArray(modelCount, blockSize, step.to1DArray());
}

/**
 * Minimises `Σ weight × cross-entropy + l2Penalty / 2 × |standardised weights|²` by Newton's method.
 * A label is a class index. Returns one model per class, whose outputs are the softmax logits;
 * class 0 is the reference and has all coefficients 0.
 */
export function fitMultinomialRegression(
  samples: Sample<number>[],
  classCount: number,
  l2Penalty: L2Penalty,
): LinearModel[] {
  const { design, toLinearModel } = buildDesignMatrix(samples);
  const penalty = buildPenaltyMatrix(design.columns, l2Penalty);
  const coefficients = Matrix.zeros(classCount - 1, design.columns);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const step = computeNewtonStep(samples, design, coefficients, penalty);
    coefficients.sub(step);
    if (step.abs().max() < STEP_TOLERANCE) {
      const reference = new Array<number>(design.columns).fill(0);
      return [reference, ...coefficients.to2DArray()].map(toLinearModel);
    }
  }
  throw new Error(`No convergence in ${MAX_ITERATION_COUNT} iterations at l2Penalty ${l2Penalty}`);
}

/** Binary case of `fitMultinomialRegression`. The model's output is the logit of `label: true`. */
export function fitLogisticRegression(
  samples: Sample<boolean>[],
  l2Penalty: L2Penalty,
): LinearModel {
  const indexedSamples = samples.map(sample => ({ ...sample, label: Number(sample.label) }));
  return fitMultinomialRegression(indexedSamples, 2, l2Penalty)[1];
}
