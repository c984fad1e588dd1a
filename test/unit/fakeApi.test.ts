import { readFileSync } from 'node:fs';
import axios from 'axios';
import { createFakes } from '../createFakes';
import { buildRecognizedFace, buildRecognizeOperation, buildVerifyOperation } from '../factories';
import type { FakeAccount, FakeApi } from '../fakeApi';
import { routes } from '../fakeApi/router';
import { parse } from 'yaml';

function createClient(api: FakeApi, account: FakeAccount) {
  const headers = { Authorization: `Bearer ${api.createSession(account).token}` };
  return axios.create({ baseURL: api.baseUrl, headers, validateStatus: () => true });
}

function setUpApi() {
  const { api, account } = createFakes();
  return { api, account, client: createClient(api, account) };
}

describe('the fake API', () => {
  it('has exactly the routes of openapi.yaml', () => {
    const { paths } = parse(readFileSync(`${__dirname}/../../server/openapi.yaml`, 'utf8'));
    const expectedRoutes = Object.keys(paths).flatMap(path =>
      Object.keys(paths[path])
        .filter(key => key !== 'parameters')
        .map(
          method =>
            `${paths[path][method].operationId} ${method.toUpperCase()} ${path.replace(/{\w+}/, ':id')}`,
        ),
    );

    const actualRoutes = Object.entries(routes).map(([name, route]) => `${name} ${route.endpoint}`);

    expect(actualRoutes.sort()).toEqual(expectedRoutes.sort());
  });

  it("answers 404 for another account's person", async () => {
    const { api, client } = setUpApi();
    const person = api.addAccount({ email: 'other@example.com' }).addPerson();

    expect((await client.get(`/people/${person.id}`)).status).toBe(404);
  });

  it('refuses an 11th image', async () => {
    const { account, client } = setUpApi();
    const person = account.addPerson({ faceCount: 10 });

    const response = await client.postForm(`/people/${person.id}/faces`, {
      image: 'face.jpg',
      consent: true,
    });

    expect(response).toMatchObject({ status: 409, data: { errorCode: 'FACE_LIMIT_EXCEEDED' } });
    expect(person.faceCount).toBe(10);
  });

  it.each(['failNext', 'timeOutNext'] as const)(
    'logs one operation for a check that is retried after %s',
    async fault => {
      const { api, account, client } = setUpApi();
      const sendCheck = () =>
        client.postForm(
          '/analyze',
          { image: 'face.jpg' },
          { headers: { 'Idempotency-Key': 'key' } },
        );
      api[fault]('analyzeFaces');

      await Promise.allSettled([sendCheck()]);
      await sendCheck();

      expect(account.operations).toMatchObject([{ type: 'analyze', status: 'done' }]);
    },
  );

  it('pages operations newest first', async () => {
    const { account, client } = setUpApi();
    const older = account.addOperation(buildVerifyOperation());
    const newer = account.addOperation(buildVerifyOperation());

    const firstPage = await client.get('/operations', { params: { limit: 1 } });
    const secondPage = await client.get('/operations', {
      params: { limit: 1, cursor: firstPage.data.nextCursor },
    });

    expect(firstPage.data.items).toEqual([newer]);
    expect(secondPage.data).toEqual({ items: [older], nextCursor: null });
  });

  it('searches operations by the start of any word of a name', async () => {
    const { account, client } = setUpApi();
    for (const name of ['Ana Test', 'Ben Attest']) {
      account.addOperation(buildRecognizeOperation({ faces: [buildRecognizedFace({ name })] }));
    }

    const response = await client.get('/operations', { params: { search: 'TES' } });

    expect(response.data.items).toMatchObject([{ matchedNames: ['Ana Test'] }]);
  });
});
