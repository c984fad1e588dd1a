import { buildFaceImage, buildPerson, type Schemas } from '../factories';
import { findById } from './errors';
import type { HttpResponse } from './types';

function getIdentities(operation: Schemas['Operation']): Schemas['Identity'][] {
  const result: { faces?: Schemas['Identity'][]; identity?: Schemas['Identity'] } = Object(
    operation.resultJson,
  );
  return result.identity ? [result.identity] : (result.faces ?? []);
}

function setFaces(person: Schemas['PersonDetail'], faces: Schemas['FaceImage'][]): void {
  Object.assign(person, { faces, faceCount: faces.length, thumbnailImageId: faces[0]?.id ?? null });
}

/** One user's records. Route handlers change them, and tests arrange and inspect them. */
export class FakeAccount {
  people: Schemas['PersonDetail'][] = [];
  operations: Schemas['Operation'][] = [];
  /** The code of the last reset email, until it is used. */
  resetCode: string | null = null;
  readonly tokens = new Set<string>();
  readonly responsesByIdempotencyKey = new Map<string, HttpResponse>();
  readonly operationIdsByIdempotencyKey = new Map<string, string>();

  constructor(
    readonly profile: Schemas['Account'],
    public password: string,
  ) {}

  get faces(): Schemas['FaceImage'][] {
    return this.people.flatMap(person => person.faces);
  }

  addPerson({ faceCount = 0, ...overrides }: Partial<Schemas['Person']> = {}) {
    const person: Schemas['PersonDetail'] = { ...buildPerson(overrides), faces: [] };
    this.people.push(person);
    while (person.faceCount < faceCount) {
      this.addFace(person);
    }
    return person;
  }

  renamePerson(person: Schemas['PersonDetail'], name: string): void {
    Object.assign(person, { name, nameLower: name.toLowerCase() });
    this.updateMatches(person.id, { name });
  }

  deletePerson(personId: string): void {
    const person = findById(this.people, personId);
    this.people = this.people.filter(other => other !== person);
    const erasedIdentity = {
      name: 'Deleted person',
      personId: undefined,
      enrolledImageRef: undefined,
    };
    for (const operation of this.updateMatches(personId, erasedIdentity)) {
      operation.inputImageRefs = [];
    }
  }

  addFace(person: Schemas['PersonDetail']): Schemas['FaceImage'] {
    const face = buildFaceImage({ personId: person.id });
    setFaces(person, [...person.faces, face]);
    return face;
  }

  deleteFace(faceId: string): void {
    const person = findById(this.people, findById(this.faces, faceId).personId);
    setFaces(
      person,
      person.faces.filter(face => face.id !== faceId),
    );
    for (const identity of this.operations.flatMap(getIdentities)) {
      if (identity.enrolledImageRef === faceId) {
        delete identity.enrolledImageRef;
      }
    }
  }

  /** Replaces an operation that has the same `id`. */
  addOperation<Operation extends Schemas['Operation']>(operation: Operation): Operation {
    this.operations = [...this.operations.filter(({ id }) => id !== operation.id), operation];
    return operation;
  }

  /** Applies `changes` to the person's identity in history, and returns the changed operations. */
  private updateMatches(personId: string, changes: Partial<Schemas['Identity']>) {
    const operations = this.operations.filter(operation =>
      operation.matchedPersonIds.includes(personId),
    );
    for (const operation of operations) {
      const identities = getIdentities(operation);
      identities
        .filter(identity => identity.personId === personId)
        .forEach(identity => Object.assign(identity, changes));
      operation.matchedPersonIds = identities.flatMap(identity => identity.personId ?? []);
      operation.matchedNames = identities.flatMap(identity => identity.name ?? []);
    }
    return operations;
  }
}
