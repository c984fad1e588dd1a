import { readFileSync } from 'node:fs';
import { describe, expect } from 'vitest';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/http/validation.js';
import { createForm } from '../support/ApiClient.js';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

const { server, it } = await startTestServer();

const routes = Object.entries(parse(readFileSync(OPENAPI_PATH, 'utf8')).paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem)
      .filter(([key]) => key !== 'parameters')
      .map(([method, operation]) => ({ ...operation, method: method.toUpperCase(), path })),
);
const isPublic = route => route.security?.length === 0;
const protectedRoutes = routes.filter(route => !isPublic(route));
const PATH_PARAMETER = /{\w+}/;

const VALID_BODIES = {
  renamePerson: { name: 'Mia' },
  addFace: createForm({ image: photos.subject, consent: true }),
};

/** Returns the id of a new record for each first path segment. */
async function createRecords(client) {
  const { id, faces } = await client.enrollPerson('Ana', photos.subject);
  const operation = (await client.upload('/recognize', { image: photos.subject })).body;
  return { people: id, faces: faces[0].id, images: faces[0].imageRef, operations: operation.id };
}

const { client: otherClient } = await server.registerAccount();

describe('every route of openapi.yaml', () => {
  it('is protected, except health and sign-in', () => {
    expect(routes.filter(isPublic).map(route => route.path)).toEqual([
      '/health',
      '/auth/register',
      '/auth/login',
      '/auth/reset',
      '/auth/reset/confirm',
    ]);
  });

  it.for(protectedRoutes)(
    '$method $path answers 401 without a valid token',
    async ({ method, path }) => {
      const url = path.replace(PATH_PARAMETER, 'id');
      const client = server.createClient();
      expectError(await client.send(method, url), 401, 'UNAUTHENTICATED');
      expectError(await client.withToken('unknown').send(method, url), 401, 'UNAUTHENTICATED');
    },
  );

  it.for(routes.filter(route => PATH_PARAMETER.test(route.path)))(
    "$method $path answers 404 for another account's id",
    async ({ method, path, operationId }, { client }) => {
      const ids = await createRecords(client);
      const url = path.replace(PATH_PARAMETER, ids[path.split('/')[1]]);

      expectError(await otherClient.send(method, url, VALID_BODIES[operationId]), 404, 'NOT_FOUND');
      expect((await client.send(method, url, VALID_BODIES[operationId])).status).toBeLessThan(300);
    },
  );
});

describe("another account's records", async () => {
  const owner = await server.registerAccount();
  const ownerId = owner.account.id;
  const ids = await createRecords(owner.client);

  it('are absent from lists, searches and counts, even with its ownerId', async ({ client }) => {
    expect((await client.get('/people', { ownerId })).body.items).toEqual([]);
    expect((await client.get('/operations', { ownerId })).body.items).toEqual([]);
    expect((await client.get('/operations', { ownerId, search: 'ana' })).body.items).toEqual([]);
    expect(Object.values((await client.get('/stats', { ownerId })).body)).toEqual([0, 0, 0]);
  });

  it('are never recognised', async ({ client }) => {
    const { body } = await client.upload('/recognize', { image: photos.subject, ownerId });
    expect(body).toMatchObject({ status: 'done', matchedNames: [], confidence: 0 });
  });

  it('cannot be verified against', async ({ client }) => {
    const response = await client.upload('/verify', {
      firstImage: photos.subject,
      personId: ids.people,
    });
    expectError(response, 404, 'NOT_FOUND');
  });

  it('are unaffected by a person created with its ownerId', async ({ client }) => {
    expect((await client.post('/people', { name: 'Ana', ownerId })).status).toBe(201);
    expect((await owner.client.get('/stats')).body.personCount).toBe(1);
  });
});
