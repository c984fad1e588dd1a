import type { Schemas } from '../factories';
import { findById, HttpError } from './errors';
import { compareNewestFirst, getPage, normalizeText, toSearchKey } from './queries';
import type { Route } from './types';

const MAX_NAME_LENGTH = 60;
const MAX_FACE_COUNT = 10;

function validateName(input: unknown, otherPeople: Schemas['Person'][]): string {
  const name = normalizeText(input);
  if (name === '' || [...name].length > MAX_NAME_LENGTH) {
    throw new HttpError('VALIDATION_FAILED');
  }
  if (otherPeople.some(person => person.nameLower === name.toLowerCase())) {
    throw new HttpError('NAME_TAKEN');
  }
  return name;
}

function compareNames(first: Schemas['Person'], second: Schemas['Person']): number {
  return first.nameLower.localeCompare(second.nameLower);
}

function omitFaces(person: Schemas['PersonDetail']) {
  return { ...person, faces: undefined };
}

export const peopleRoutes = {
  listPeople: {
    endpoint: 'GET /people',
    handleRequest({ account, query }) {
      const people = account.people
        .filter(person => toSearchKey(person.name).startsWith(toSearchKey(query.search)))
        .sort(query.sort === 'newest' ? compareNewestFirst : compareNames);
      return getPage(people.map(omitFaces), query);
    },
  },

  createPerson: {
    endpoint: 'POST /people',
    status: 201,
    handleRequest: ({ account, body }) =>
      omitFaces(account.addPerson({ name: validateName(body.name, account.people) })),
  },

  getPerson: {
    endpoint: 'GET /people/:id',
    handleRequest: ({ account, id }) => findById(account.people, id),
  },

  renamePerson: {
    endpoint: 'PATCH /people/:id',
    handleRequest({ account, id, body }) {
      const person = findById(account.people, id);
      const otherPeople = account.people.filter(other => other !== person);
      account.renamePerson(person, validateName(body.name, otherPeople));
      return person;
    },
  },

  deletePerson: {
    endpoint: 'DELETE /people/:id',
    status: 204,
    handleRequest: ({ account, id }) => account.deletePerson(id),
  },

  addFace: {
    endpoint: 'POST /people/:id/faces',
    status: 201,
    handleRequest({ account, id, body }) {
      const person = findById(account.people, id);
      if (body.consent !== 'true') {
        throw new HttpError('CONSENT_REQUIRED');
      }
      if (person.faceCount >= MAX_FACE_COUNT) {
        throw new HttpError('FACE_LIMIT_EXCEEDED');
      }
      return account.addFace(person);
    },
  },

  deleteFace: {
    endpoint: 'DELETE /faces/:id',
    status: 204,
    handleRequest: ({ account, id }) => account.deleteFace(id),
  },

  getImage: {
    endpoint: 'GET /images/:id',
    handleRequest({ account, id, query }) {
      const imageRefs = [
        ...account.faces.map(face => face.imageRef),
        ...account.operations.flatMap(operation => operation.inputImageRefs),
      ];
      if (!imageRefs.includes(id)) {
        throw new HttpError('NOT_FOUND');
      }
      return `JPEG ${id} ${query.size ?? 'full'}`;
    },
  },
} satisfies Record<string, Route>;
