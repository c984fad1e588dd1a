import { clampValue } from './geometry.js';

/** Identifies the model, alignment and calibration. Only embeddings of one version are comparable. */
export const EMBEDDING_VERSION = 1;
export const EMBEDDING_LENGTH = 512;

/** Two faces match at this distance or less. */
export const MAX_MATCH_DISTANCE = 0.4;

/** A new face farther than this from all of a person's faces is probably someone else. */
export const MAX_SAME_PERSON_DISTANCE = 0.54;

const ZERO_CONFIDENCE_DISTANCE = 0.8;

/** Returns the cosine distance, from 0 to 2, between two embeddings of unit length. */
export function calculateDistance(first: Float32Array, second: Float32Array): number {
  let dotProduct = 0;
  for (let index = 0; index < first.length; index++) dotProduct += first[index] * second[index];
  return clampValue(1 - dotProduct, 0, 2);
}

/** Returns a confidence from 0 to 100. */
export function calculateMatchConfidence(distance: number): number {
  return clampValue((1 - distance / ZERO_CONFIDENCE_DISTANCE) * 100, 0, 100);
}
