import { describe, expect, it } from 'vitest';
import {
  fitLogisticRegression,
  fitMultinomialRegression,
} from '../../scripts/calibration/logisticRegression.js';
import {
  applyLinearModel,
  computeSigmoid,
  computeSoftmax,
  predictProbability,
} from '../../src/vision/attributes/linearModel.js';

describe('fitLogisticRegression', () => {
  it('recovers the coefficients that generated the sample weights', () => {
    const samples = [80, 95, 100, 110, 130].flatMap(value => {
      const probability = computeSigmoid(0.1 * value - 10);
      return [
        { features: [value], label: true, weight: probability },
        { features: [value], label: false, weight: 1 - probability },
      ];
    });

    const model = fitLogisticRegression(samples, 0);

    expect(model.weights[0]).toBeCloseTo(0.1, 6);
    expect(model.bias).toBeCloseTo(-10, 5);
  });

  it('shrinks the weights as l2Penalty grows', () => {
    const samples = [-2, -1, 1, 2].map(value => ({ features: [value], label: value > 0 }));

    const [lowPenaltyWeight] = fitLogisticRegression(samples, 0.1).weights;
    const [highPenaltyWeight] = fitLogisticRegression(samples, 10).weights;

    expect(highPenaltyWeight).toBeGreaterThan(0);
    expect(highPenaltyWeight).toBeLessThan(lowPenaltyWeight);
  });

  it('applies a separate l2Penalty to each feature', () => {
    const samples = [-2, -1, 1, 2].map(value => ({ features: [value, value], label: value > 0 }));

    const { weights } = fitLogisticRegression(samples, [1, 4]);

    expect(weights[0] / weights[1]).toBeCloseTo(4, 6);
  });

  it('predicts the base rate from a constant feature', () => {
    const samples = [true, true, true, false].map(label => ({ features: [7], label }));

    expect(predictProbability(fitLogisticRegression(samples, 1), [7])).toBeCloseTo(0.75, 6);
  });
});

describe('fitMultinomialRegression', () => {
  it('recovers the class probabilities that generated the sample weights', () => {
    const getProbabilities = (value: number) => computeSoftmax([1 - value, 0.5, 2 * value]);
    const samples = [-2, -1, 0, 1, 2].flatMap(value =>
      getProbabilities(value).map((weight, label) => ({ features: [value], label, weight })),
    );

    const models = fitMultinomialRegression(samples, 3, 0);

    expect(computeSoftmax(models.map(model => applyLinearModel(model, [0.4])))).toEqual(
      getProbabilities(0.4).map(probability => expect.closeTo(probability, 6)),
    );
  });
});
