import type { Schemas } from '../http/types.js';
import type { FaceRow } from '../people/FaceRepository.js';
import type { GalleryComparison, NearestFace } from '../people/Gallery.js';
import {
  calculateDistance,
  calculateMatchConfidence,
  MAX_MATCH_DISTANCE,
} from '../vision/matching.js';
import type {
  AnalyzedFace,
  EmbeddedFace,
  LivenessFace,
  ProcessedImage,
  WinkFace,
} from '../vision/types.js';
import type { CheckOutcome, Match } from './types.js';

type EmbeddedImage = ProcessedImage<EmbeddedFace>;
type ComparedFace = Omit<Schemas['VerifiedFace'], 'confidence'>;

export function decidePhotoVerification(first: EmbeddedImage, second: EmbeddedImage): CheckOutcome {
  const distance = calculateDistance(first.faces[0].embedding, second.faces[0].embedding);
  return decideVerification([first, second].map(describeLargestFace), distance);
}

/** Records the person whether or not they match, because the check is about that person. */
export function decidePersonVerification(
  input: EmbeddedImage,
  enrolledFace: FaceRow,
  distance: number,
): CheckOutcome {
  const { id: faceId, personId, box, imageSize } = enrolledFace;
  const faces = [describeLargestFace(input), { box, imageSize, skippedFaceCount: 0, distance }];
  return {
    ...decideVerification(faces, distance),
    matches: [{ faceIndex: 1, isAlternative: false, personId, faceId }],
  };
}

export function decideRecognition(
  input: EmbeddedImage,
  comparisons: GalleryComparison[],
): CheckOutcome {
  const faces: Schemas['RecognizedFace'][] = [];
  const matches: Match[] = [];

  for (const [faceIndex, comparison] of comparisons.entries()) {
    const nearest = comparison.findNearestFace();
    const alternative = isMatch(nearest)
      ? comparison.findNearestFace(personId => personId !== nearest.personId)
      : undefined;
    faces.push({
      box: input.faces[faceIndex].box,
      ...describeIdentity(nearest),
      alternative: isMatch(alternative) ? describeIdentity(alternative) : undefined,
    });
    if (isMatch(nearest)) matches.push({ ...nearest, faceIndex, isAlternative: false });
    if (isMatch(alternative)) matches.push({ ...alternative, faceIndex, isAlternative: true });
  }
  return {
    result: { type: 'recognize', resultJson: { ...describeImage(input), faces } },
    matches,
    thumbnailBox: matches.length > 0 ? faces[matches[0].faceIndex].box : undefined,
  };
}

export function decideAnalysis(input: ProcessedImage<AnalyzedFace>): CheckOutcome {
  const faces = input.faces.map(face => ({ ...face, landmarks: undefined }));
  return {
    result: { type: 'analyze', resultJson: { ...describeImage(input), faces } },
    landmarksByFace: input.faces.map(face => face.landmarks),
  };
}

/** A spoof names nobody: the person in a printed photo was not there. */
export function decideLiveness(
  input: ProcessedImage<LivenessFace>,
  comparison: GalleryComparison,
): CheckOutcome {
  const { box, score, confidence, verdict, subScores, challengePassed } = input.faces[0];
  const assessment = { box, score, confidence, verdict, subScores, challengePassed };
  const resultJson = { ...describeImage(input), ...assessment };
  if (verdict === 'spoof') return { result: { type: 'liveness', resultJson } };

  const nearest = comparison.findNearestFace();
  return {
    result: {
      type: 'liveness',
      resultJson: { ...resultJson, identity: describeIdentity(nearest) },
    },
    matches: isMatch(nearest) ? [{ ...nearest, faceIndex: 0, isAlternative: false }] : [],
  };
}

export function decideWink(input: ProcessedImage<WinkFace>): CheckOutcome {
  return { result: { type: 'wink', resultJson: { ...describeImage(input), ...input.faces[0] } } };
}

function decideVerification(comparedFaces: ComparedFace[], distance: number): CheckOutcome {
  const confidence = calculateMatchConfidence(distance);
  const faces = comparedFaces.map(face => ({ ...face, confidence }));
  const resultJson = { isMatch: distance <= MAX_MATCH_DISTANCE, distance, confidence, faces };
  return { result: { type: 'verify', resultJson } };
}

function isMatch(face: NearestFace | undefined): face is NearestFace {
  return face !== undefined && face.distance <= MAX_MATCH_DISTANCE;
}

function describeIdentity(face: NearestFace | undefined): Schemas['Identity'] {
  if (!face) return { confidence: 0 };
  return { distance: face.distance, confidence: calculateMatchConfidence(face.distance) };
}

function describeImage({
  image,
  skippedFaceCount,
}: ProcessedImage<unknown>): Schemas['ImageResult'] {
  return { imageSize: { width: image.width, height: image.height }, skippedFaceCount };
}

function describeLargestFace(input: EmbeddedImage): ComparedFace {
  return { ...describeImage(input), box: input.faces[0].box };
}
