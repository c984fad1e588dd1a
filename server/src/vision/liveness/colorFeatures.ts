import { calculateMean } from '../quality.js';
import type { Patch } from './patches.js';

const HIGHLIGHT_QUANTILE = 0.995;
/** Added to 8-bit levels, so that their ratios and logarithms are finite in a uniform patch. */
const LEVEL_EPSILON = 1;

/** Recapture compresses the highlights of skin, and changes contrast and saturation. */
export function extractColorFeatures(face: Patch, context: Patch): number[] {
  return [
    Math.log(calculateHighlightRatio(face.luma)),
    calculateCentralMoment(face.luma, 3) / calculateDeviation(face.luma) ** 3,
    calculateMean(face.blueChroma),
    calculateMean(face.redChroma),
    Math.log(calculateDeviation(context.luma)),
    Math.log(calculateDeviation(context.blueChroma)),
    Math.log(calculateDeviation(context.redChroma)),
  ];
}

function calculateHighlightRatio(luma: Float32Array): number {
  const sorted = luma.toSorted();
  const highlight = sorted[Math.floor(HIGHLIGHT_QUANTILE * sorted.length)];
  const median = sorted[sorted.length / 2];
  return (highlight + LEVEL_EPSILON) / (median + LEVEL_EPSILON);
}

function calculateDeviation(plane: Float32Array): number {
  return Math.sqrt(calculateCentralMoment(plane, 2)) + LEVEL_EPSILON;
}

function calculateCentralMoment(plane: Float32Array, order: number): number {
  const mean = calculateMean(plane);
  return calculateMean(plane.map(value => (value - mean) ** order));
}
