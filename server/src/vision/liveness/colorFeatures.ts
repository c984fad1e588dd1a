import { clampValue } from '../geometry.js';
import { calculateMean } from '../quality.js';
import type { Patch } from './patches.js';

const HIGHLIGHT_QUANTILE = 0.995;
/** These bounds limit what a monochrome print gains and what a face in warm light loses. */
const MIN_RED_CHROMA = 12;
const MAX_RED_CHROMA = 32;
/** The chroma of a darker face is scaled to this luma, so that dimming a screen does not lower it. */
const REFERENCE_LUMA = 128;
/** Added to 8-bit levels, so that their ratios are finite in a uniform or black patch. */
const LEVEL_EPSILON = 0.1;

/**
 * Returns the log highlight ratio, the skewness of luma, the correlation of luma with red chroma
 * and the mean red chroma. Recapture flattens the highlights of skin and oversaturates it.
 */
export function extractColorFeatures({ luma, redChroma }: Patch): number[] {
  const lumaScores = standardizePlane(luma);
  const chromaScores = standardizePlane(redChroma);
  const exposureGain = Math.max(REFERENCE_LUMA / (calculateMean(luma) + LEVEL_EPSILON), 1);
  return [
    Math.log(calculateHighlightRatio(luma)),
    calculateMean(lumaScores.map(value => value ** 3)),
    calculateMean(lumaScores.map((value, index) => value * chromaScores[index])),
    clampValue(calculateMean(redChroma) * exposureGain, MIN_RED_CHROMA, MAX_RED_CHROMA),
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
