import type { Schemas, Thresholds } from '../../types/api';
import { formatDistance, formatMatchConfidence, MIN_MATCH_CONFIDENCE } from './formatMetrics';
import { createEnrolledThumbnail } from './resultPhotos';
import type { FaceBlock, ResultBlock, ResultDescription, ResultPhoto } from './types';

export const UNKNOWN_NAME = 'Unknown';
export const MATCH_RULE_NOTE = `Faces match at ${MIN_MATCH_CONFIDENCE}% confidence or more. This is an estimate.`;

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\u202b\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a right-to-left name from reordering the words and numbers around it. */
export function isolateName(name = ''): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? `\u2068${name}\u2069` : name;
}

/** Makes a block of each text, and skips the falsy values of conditional notes. */
export function createNotes(...texts: (string | false)[]): ResultBlock[] {
  return texts.flatMap(text => (text ? [{ kind: 'note', text }] : []));
}

export function getLargestFaceNote(skippedFaceCount: number, photoName = 'photo'): string | false {
  return (
    skippedFaceCount > 0 &&
    `The ${photoName} shows ${skippedFaceCount + 1} faces. The largest face was used.`
  );
}

export function getSkippedFacesNote(skippedFaceCount: number): string | false {
  const subject =
    skippedFaceCount === 1 ? '1 more face was' : `${skippedFaceCount} more faces were`;
  return skippedFaceCount > 0 && `${subject} skipped: too small, or not among the 10 largest.`;
}

/** A match shows the enrolled face, and an unknown face shows `faceCrop`. */
export function createIdentityBlock(
  { name, personId, enrolledImageRef, distance, confidence }: Schemas['Identity'],
  faceCrop: ResultPhoto,
  thresholds: Thresholds,
): FaceBlock {
  const block = { kind: 'face', confidence: formatMatchConfidence(confidence) } as const;
  if (name === undefined) {
    const subtitle = distance === undefined ? 'Nobody was enrolled' : 'No enrolled person matches';
    return { ...block, thumbnail: faceCrop, title: UNKNOWN_NAME, subtitle };
  }
  return {
    ...block,
    thumbnail: createEnrolledThumbnail(enrolledImageRef),
    title: name,
    subtitle: distance === undefined ? 'Match' : `Distance ${formatDistance(distance, thresholds)}`,
    personId,
  };
}

/** The blocks of an export, which holds every face. */
export function listAllBlocks({ faceSections = [], blocks }: ResultDescription): ResultBlock[] {
  return [...faceSections.flatMap(section => [section.header, ...section.blocks]), ...blocks];
}
