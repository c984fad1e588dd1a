import {
  buildAnalyzeOperation,
  buildDetection,
  buildLivenessOperation,
  buildRecognizedFace,
  buildRecognizeOperation,
  buildTrackedFrame,
  buildUnknownFace,
  buildVerifyOperation,
  buildVerifyResult,
  buildWinkOperation,
  createId,
  type Schemas,
} from '../factories';
import { findById, HttpError } from './errors';
import type { Route } from './types';

function getIdentityFields(person: Schemas['PersonDetail']) {
  return { personId: person.id, name: person.name, enrolledImageRef: person.faces[0]?.imageRef };
}

export const checkRoutes = {
  detectFaces: {
    endpoint: 'POST /detect',
    handleRequest: ({ api }) => api.takeResult('detectFaces') ?? buildDetection(),
  },

  trackFace: {
    endpoint: 'POST /track',
    handleRequest: ({ api }) => api.takeResult('trackFace') ?? buildTrackedFrame(),
  },

  verifyFaces: {
    endpoint: 'POST /verify',
    operationType: 'verify',
    handleRequest({ api, account, body }) {
      const result = buildVerifyResult(api.takeResult('verifyFaces'));
      if (typeof body.personId !== 'string') {
        return buildVerifyOperation(result);
      }
      const person = findById(account.people, body.personId);
      if (person.faceCount === 0) {
        throw new HttpError('NO_FACE', { imageIndex: 1 });
      }
      Object.assign(result.faces[1], getIdentityFields(person));
      return buildVerifyOperation(result, { inputImageRefs: [createId('image')] });
    },
  },

  recognizeFaces: {
    endpoint: 'POST /recognize',
    operationType: 'recognize',
    handleRequest({ api, account }) {
      const person = account.people.find(({ faceCount }) => faceCount > 0);
      const face = person
        ? buildRecognizedFace(getIdentityFields(person))
        : buildUnknownFace({ distance: undefined, confidence: 0 });
      return buildRecognizeOperation({ faces: [face], ...api.takeResult('recognizeFaces') });
    },
  },

  analyzeFaces: {
    endpoint: 'POST /analyze',
    operationType: 'analyze',
    handleRequest: ({ api }) => buildAnalyzeOperation(api.takeResult('analyzeFaces')),
  },

  checkLiveness: {
    endpoint: 'POST /liveness',
    operationType: 'liveness',
    handleRequest: ({ api, body }) =>
      buildLivenessOperation({
        challengePassed: body.challengeDirections ? true : null,
        ...api.takeResult('checkLiveness'),
      }),
  },

  confirmWink: {
    endpoint: 'POST /wink',
    operationType: 'wink',
    handleRequest: ({ api }) => buildWinkOperation(api.takeResult('confirmWink')),
  },
} satisfies Record<string, Route>;
