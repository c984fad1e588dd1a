import type { Schemas } from '../http/types.js';
import type { FaceRow } from './FaceRepository.js';
import type { PersonRow } from './PersonRepository.js';

export function toPersonResponse(person: PersonRow): Schemas['Person'] {
  return {
    id: person.id,
    name: person.name,
    nameLower: person.name.toLowerCase(),
    faceCount: person.faceCount,
    thumbnailImageId: person.thumbnailImageId,
    createdAt: person.createdAt.toISOString(),
    updatedAt: person.updatedAt.toISOString(),
  };
}

export function toFaceResponse(face: FaceRow): Schemas['FaceImage'] {
  return {
    id: face.id,
    personId: face.personId,
    imageRef: face.id,
    box: face.box,
    consent: face.consent,
    createdAt: face.createdAt.toISOString(),
  };
}
