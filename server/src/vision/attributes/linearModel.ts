/** Coefficients in the units of the unscaled features. */
export interface LinearModel {
  weights: number[];
  bias: number;
}

export function applyLinearModel(model: LinearModel, features: ArrayLike<number>): number {
  if (features.length !== model.weights.length) {
    throw new RangeError(`Expected ${model.weights.length} features, received ${features.length}`);
  }
  return model.weights.reduce((sum, weight, index) => sum + weight * features[index], model.bias);
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

const MIN_PROBABILITY = 1e-6;

/** Inverse of `computeSigmoid`. `probability` is clamped so that the result is finite. */
export function computeLogit(probability: number): number {
  const clamped = Math.min(Math.max(probability, MIN_PROBABILITY), 1 - MIN_PROBABILITY);
  return Math.log(clamped / (1 - clamped));
}

export function computeSoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map(logit => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map(value => value / total);
}

/** Probability of the positive class under a binary logistic model. */
export function predictProbability(model: LinearModel, features: ArrayLike<number>): number {
  return computeSigmoid(applyLinearModel(model, features));
}
