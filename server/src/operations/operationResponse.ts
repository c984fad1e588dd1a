import type { Schemas } from '../http/types.js';
import { getMeshTriangles } from '../vision/meshTriangles.js';
import type { OperationRow } from './OperationRepository.js';
import type { CheckResult, NamedMatch } from './types.js';

const DELETED_PERSON_NAME = 'Deleted person';

interface RelatedRecords {
  inputImageRefs: string[];
  matches: NamedMatch[];
  landmarksByFace?: number[][][];
}

export function toOperationResponse(
  operation: OperationRow,
  related: RelatedRecords,
): Schemas['Operation'] {
  const matchedPeople = getMatchedPeople(related.matches);
  const commonFields = {
    id: operation.id,
    createdAt: operation.createdAt.toISOString(),
    matchedPersonIds: matchedPeople.flatMap(match => match.personId ?? []),
    matchedNames: matchedPeople.map(match => match.name ?? DELETED_PERSON_NAME),
    inputImageRefs: related.inputImageRefs,
  };

  if (operation.result) {
    const { confidence, distance } = getSummaryMetrics(operation.result);
    return {
      ...commonFields,
      status: 'done',
      confidence,
      distance,
      ...expandResult(operation.result, related),
    };
  }
  return {
    ...commonFields,
    type: operation.type,
    status: operation.status === 'pending' ? 'pending' : 'failed',
    errorCode: operation.errorCode ?? undefined,
    resultJson: { imageIndex: operation.refusedImageIndex ?? undefined },
  };
}

/** Returns one match for each person. Deleted people cannot be told apart, so each one is kept. */
function getMatchedPeople(matches: NamedMatch[]): NamedMatch[] {
  const bestMatches = matches.filter(match => !match.isAlternative);
  return [
    ...new Map(bestMatches.map(match => [match.personId ?? match.faceIndex, match])).values(),
  ];
}

/** A recognition is summarised by its most confident face, and an analysis by its largest. */
function getSummaryMetrics({ type, resultJson }: CheckResult): {
  confidence: number;
  distance?: number;
} {
  switch (type) {
    case 'recognize':
      return resultJson.faces.reduce((best, face) =>
        face.confidence > best.confidence ? face : best,
      );
    case 'analyze':
      return resultJson.faces[0];
    default:
      return resultJson;
  }
}

/** Adds the current names and the mesh to a stored result. */
function expandResult(
  { type, resultJson }: CheckResult,
  { matches, landmarksByFace }: RelatedRecords,
): CheckResult {
  switch (type) {
    case 'verify': {
      const faces = resultJson.faces.map((face, index) => ({
        ...face,
        ...getPersonFields(matches, index),
      }));
      return { type, resultJson: { ...resultJson, faces } };
    }
    case 'recognize': {
      const faces = resultJson.faces.map(({ alternative, ...face }, index) => ({
        ...face,
        ...getPersonFields(matches, index),
        alternative: alternative && {
          ...alternative,
          ...getPersonFields(matches, index, { isAlternative: true }),
        },
      }));
      return { type, resultJson: { ...resultJson, faces } };
    }
    case 'analyze': {
      const faces = resultJson.faces.map((face, index) =>
        landmarksByFace
          ? { ...face, landmarks: landmarksByFace[index], meshTriangles: getMeshTriangles() }
          : face,
      );
      return { type, resultJson: { ...resultJson, faces } };
    }
    case 'liveness': {
      const identity = resultJson.identity && {
        ...resultJson.identity,
        ...getPersonFields(matches, 0),
      };
      return { type, resultJson: { ...resultJson, identity } };
    }
    case 'wink':
      return { type, resultJson };
  }
}

function getPersonFields(matches: NamedMatch[], faceIndex: number, { isAlternative = false } = {}) {
  const match = matches.find(
    match => match.faceIndex === faceIndex && match.isAlternative === isAlternative,
  );
  if (!match) return undefined;
  return {
    personId: match.personId ?? undefined,
    name: match.name ?? DELETED_PERSON_NAME,
    enrolledImageRef: match.faceId ?? undefined,
  };
}
