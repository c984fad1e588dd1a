import { calculateMean } from '../quality.js';
import type { Patch } from './patches.js';

const HIGHLIGHT_QUANTILE = 0.995;
/** Only red chroma above this level counts, so that a pale or monochrome print gains nothing. */
const BASELINE_RED_CHROMA = 12;
/** Added to 8-bit levels, so that their ratios are finite in a uniform or black patch. */
const LEVEL_EPSILON = 0.1;

/**
 * Returns the log highlight ratio, the skewness of luma, the correlation of luma with red chroma
 * and the excess red chroma. Recapture flattens the highlights of skin and oversaturates it.
 */
export function extractColorFeatures({ luma, redChroma }: Patch): number[] {
  const lumaScores = standardizePlane(luma);
  const chromaScores = standardizePlane(redChroma);
  return [
    Math.log(calculateHighlightRatio(luma)),
    calculateMean(lumaScores.map(value => value ** 3)),
    calculateMean(lumaScores.map((value, index) => value * chromaScores[index])),
    Math.max(calculateMean(redChroma) - BASELINE_RED_CHROMA, 0),
  ];
}

function calculateHighlightRatio(luma: Float32Array): number {
  const sortedLuma = luma.toSorted();
  const highlight = sortedLuma[Math.floor(HIGHLIGHT_QUANTILE * luma.length)];
  const median = sortedLuma[Math.floor(luma.length / 2)];
  return (highlight + LEVEL_EPSILON) / (median + LEVEL_EPSILON);
}

function standardizePlane(plane: Float32Array): Float32Array {
  const mean = calculateMean(plane);
  const deviation = Math.sqrt(calculateMean(plane.map(value => (value - mean) ** 2)));
  return plane.map(value => (value - mean) / (deviation + LEVEL_EPSILON));
}
