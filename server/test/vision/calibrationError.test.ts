import { describe, expect, it } from 'vitest';
import { calculateCalibrationError } from '../../benchmarks/accuracy/calibrationError.js';

function createPredictions(confidence: number, outcomes: boolean[]) {
  return outcomes.map(isCorrect => ({ confidence, isCorrect }));
}

describe('calculateCalibrationError', () => {
  it('is 0 when the confidence equals the accuracy', () => {
    expect(calculateCalibrationError(createPredictions(75, [true, true, true, false]))).toBe(0);
  });

  it('does not let an overconfident bin cancel an underconfident bin', () => {
    const predictions = [
      ...createPredictions(100, [true, false]),
      ...createPredictions(50, [true, true]),
    ];

    expect(calculateCalibrationError(predictions)).toBe(0.5);
  });
});
