import type { Operation, Schemas } from '../../types/api';

function listIdentities(operation: Operation): Schemas['Identity'][] {
  if (operation.status !== 'done') {
    return [];
  }
  switch (operation.type) {
    case 'verify':
      return operation.resultJson.faces;
    case 'recognize':
      return operation.resultJson.faces.flatMap(face =>
        face.alternative ? [face, face.alternative] : [face],
      );
    case 'liveness':
      return operation.resultJson.identity ? [operation.resultJson.identity] : [];
    case 'analyze':
    case 'wink':
      return [];
  }
}

export function hasPerson(operation: Operation, personId: string): boolean {
  return listIdentities(operation).some(identity => identity.personId === personId);
}

export function listEnrolledImageRefs(operation: Operation): string[] {
  return listIdentities(operation).flatMap(identity => identity.enrolledImageRef ?? []);
}

export function listImageRefs(operation: Operation): string[] {
  return [...operation.inputImageRefs, ...listEnrolledImageRefs(operation)];
}

/** An analysis is the only operation whose list entry lacks a part of its result: the meshes. */
export function isAnalysis(operation: Operation) {
  return operation.status === 'done' && operation.type === 'analyze';
}

export function hasMeshes(operation: Operation): boolean {
  return isAnalysis(operation) && operation.resultJson.faces.every(face => face.landmarks);
}

export function omitMeshes(operation: Operation): Operation {
  if (!isAnalysis(operation)) {
    return operation;
  }
  const faces = operation.resultJson.faces.map(face => ({
    ...face,
    landmarks: undefined,
    meshTriangles: undefined,
  }));
  return { ...operation, resultJson: { ...operation.resultJson, faces } };
}
