import {
  formatDistance,
  formatEar,
  formatMatchConfidence,
} from '../../../src/services/results/formatMetrics';
import { buildAccount } from '../../factories';

const { thresholds } = buildAccount();

test.each([
  [0.194, '0.19'],
  [0.3996, '0.40'],
  [0.4, '0.40'],
  [0.4004, '0.41'],
])('distance %d prints as %s, on its own side of the match threshold', (distance, expected) => {
  expect(formatDistance(distance, thresholds)).toBe(expected);
});

test.each([
  [0, '0%'],
  [49.95, '49%'],
  [50, '50%'],
  [75.5, '76%'],
])('match confidence %d prints as %s, on its own side of 50', (confidence, expected) => {
  expect(formatMatchConfidence(confidence)).toBe(expected);
});

test.each([
  [0.199, '0.19'],
  [0.2, '0.20'],
  [0.25, '0.25'],
  [0.2504, '0.26'],
])('eye aspect ratio %d prints as %s, in its own eye state', (ear, expected) => {
  expect(formatEar(ear, thresholds)).toBe(expected);
});
