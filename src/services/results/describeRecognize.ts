import type { Schemas } from '../../types/api';
import { formatMatchConfidence } from './formatMetrics';
import type { FaceAnnotation } from '../overlays/types';
import {
  createIdentityBlock,
  createNotes,
  getSkippedFacesNote,
  isolateName,
  MATCH_RULE_NOTE,
  UNKNOWN_NAME,
} from './resultBlocks';
import { createFaceCrop, createFullWidthPhoto } from './resultPhotos';
import type { DescriptionContext, ResultBlock, ResultDescription } from './types';

type RecognizedFace = Schemas['RecognizedFace'];

/** The names of this many faces always fit on the photo. */
const MAX_UNNUMBERED_FACE_COUNT = 2;

function annotateFace({ box, name, confidence }: RecognizedFace, ordinal?: number): FaceAnnotation {
  if (name === undefined) {
    return { box, outline: 'dashed', label: { ordinal, name: UNKNOWN_NAME, isInverse: false } };
  }
  const label = { ordinal, name, confidence: formatMatchConfidence(confidence), isInverse: true };
  return { box, outline: 'brackets', label };
}

function formatOutcome(matches: RecognizedFace[], faceCount: number): string {
  if (matches.length === 0) {
    return faceCount === 1 ? UNKNOWN_NAME : `${faceCount} unknown faces`;
  }
  const names = matches.map(({ name, alternative }) =>
    alternative ? `${isolateName(name)} or ${isolateName(alternative.name)}` : isolateName(name),
  );
  const unknownCount = faceCount - matches.length;
  return [...new Set(names), ...(unknownCount > 0 ? [`${unknownCount} unknown`] : [])].join(', ');
}

function formatHeading(matchCount: number, faceCount: number): string {
  if (faceCount === 1) {
    return matchCount === 1 ? 'Face recognized' : 'Face not recognized';
  }
  return `${matchCount} of ${faceCount} faces recognized`;
}

export function describeRecognize(
  { faces: facesBySize, imageSize, skippedFaceCount }: Schemas['RecognizeResult'],
  { imageRefs, thresholds }: DescriptionContext,
): ResultDescription {
  // The best match comes first, because the outcome is printed with its confidence.
  const matches = facesBySize
    .filter(face => face.name !== undefined)
    .sort((first, second) => second.confidence - first.confidence);
  const faces = [...matches, ...facesBySize.filter(face => face.name === undefined)];
  const getOrdinal = (index: number) =>
    faces.length > MAX_UNNUMBERED_FACE_COUNT ? index + 1 : undefined;
  const annotations = faces.map((face, index) => annotateFace(face, getOrdinal(index)));
  const photo = createFullWidthPhoto(imageRefs[0], imageSize, annotations);

  function createFaceBlocks(face: RecognizedFace, index: number): ResultBlock[] {
    const crop = createFaceCrop(photo, face.box);
    const block = { ...createIdentityBlock(face, crop, thresholds), ordinal: getOrdinal(index) };
    if (!face.alternative) {
      return [block];
    }
    return [
      block,
      ...createNotes('This face could be either of these two people. Check before you decide.'),
      { ...block, ...createIdentityBlock(face.alternative, crop, thresholds), isAlternative: true },
    ];
  }

  return {
    outcome: formatOutcome(matches, faces.length),
    confidenceLabel: formatMatchConfidence(Math.max(...faces.map(face => face.confidence))),
    isPositive: matches.length > 0,
    photos: [photo],
    blocks: [
      { kind: 'heading', text: formatHeading(matches.length, faces.length) },
      ...faces.flatMap(createFaceBlocks),
      ...createNotes(getSkippedFacesNote(skippedFaceCount), MATCH_RULE_NOTE),
    ],
  };
}
