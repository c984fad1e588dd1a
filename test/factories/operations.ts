import {
  buildAnalyzeResult,
  buildLivenessResult,
  buildRecognizeResult,
  buildVerifyResult,
  buildWinkResult,
} from './results';
import { createId, type Schemas } from './schemas';

type OperationFields = Partial<Schemas['OperationFields']>;

function buildCompletedFields(confidence: number, identities: Schemas['Identity'][] = []) {
  return {
    id: createId('operation'),
    createdAt: new Date().toISOString(),
    status: 'done' as const,
    confidence,
    matchedPersonIds: identities.flatMap(identity => identity.personId ?? []),
    matchedNames: identities.flatMap(identity => identity.name ?? []),
    inputImageRefs: [createId('image')],
  };
}

export function buildVerifyOperation(
  result?: Partial<Schemas['VerifyResult']>,
  fields?: OperationFields,
) {
  const resultJson = buildVerifyResult(result);
  return {
    ...buildCompletedFields(resultJson.confidence, resultJson.faces),
    type: 'verify' as const,
    distance: resultJson.distance,
    inputImageRefs: [createId('image'), createId('image')],
    resultJson,
    ...fields,
  };
}

export function buildRecognizeOperation(
  result?: Partial<Schemas['RecognizeResult']>,
  fields?: OperationFields,
) {
  const resultJson = buildRecognizeResult(result);
  const confidence = Math.max(...resultJson.faces.map(face => face.confidence));
  return {
    ...buildCompletedFields(confidence, resultJson.faces),
    type: 'recognize' as const,
    resultJson,
    ...fields,
  };
}

export function buildAnalyzeOperation(
  result?: Partial<Schemas['AnalyzeResult']>,
  fields?: OperationFields,
) {
  const resultJson = buildAnalyzeResult(result);
  return {
    ...buildCompletedFields(resultJson.faces[0].confidence),
    type: 'analyze' as const,
    resultJson,
    ...fields,
  };
}

export function buildLivenessOperation(
  result?: Partial<Schemas['LivenessResult']>,
  fields?: OperationFields,
) {
  const resultJson = buildLivenessResult(result);
  const identities = resultJson.identity ? [resultJson.identity] : [];
  return {
    ...buildCompletedFields(resultJson.confidence, identities),
    type: 'liveness' as const,
    resultJson,
    ...fields,
  };
}

export function buildWinkOperation(
  result?: Partial<Schemas['WinkResult']>,
  fields?: OperationFields,
) {
  const resultJson = buildWinkResult(result);
  return {
    ...buildCompletedFields(resultJson.confidence),
    type: 'wink' as const,
    resultJson,
    ...fields,
  };
}

export function buildFailedOperation(
  overrides: Partial<Schemas['IncompleteOperation']> = {},
): Schemas['IncompleteOperation'] {
  return {
    id: createId('operation'),
    createdAt: new Date().toISOString(),
    type: 'verify',
    status: 'failed',
    errorCode: 'NO_FACE',
    matchedPersonIds: [],
    matchedNames: [],
    inputImageRefs: [],
    resultJson: {},
    ...overrides,
  };
}
