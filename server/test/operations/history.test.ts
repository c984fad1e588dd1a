import { describe, expect } from 'vitest';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { advanceClock, runInParallel } from '../support/timing.js';

const { server, it } = await startTestServer();

const runCheck = async (client, path, fields) => (await client.upload(path, fields)).body;

async function listIds(client, query): Promise<string[]> {
  const { items, nextCursor } = (await client.get('/operations', query)).body;
  const laterIds = nextCursor ? await listIds(client, { ...query, cursor: nextCursor }) : [];
  return [...items.map(operation => operation.id), ...laterIds];
}

describe('filters', async () => {
  const { client } = await server.registerAccount();
  const zoe = await client.enrollPerson('Zoë Smith-Jones', photos.subject);
  await client.enrollPerson('Ben Smith “Tiny” (Reception)', photos.stranger);
  const zoeVerified = await runCheck(client, '/verify', {
    firstImage: photos.subject,
    personId: zoe.id,
  });
  const bothRecognized = await runCheck(client, '/recognize', { image: photos.group });
  const benRecognized = await runCheck(client, '/recognize', { image: photos.stranger });
  const wink = await runCheck(client, '/wink', { image: photos.subject });

  describe.for([
    [{}, [wink, benRecognized, bothRecognized, zoeVerified]],
    [{ type: 'recognize' }, [benRecognized, bothRecognized]],
    [{ from: bothRecognized.createdAt, to: wink.createdAt }, [benRecognized, bothRecognized]],
    [{ search: 'ZOË' }, [bothRecognized, zoeVerified]],
    [{ search: 'smi' }, [benRecognized, bothRecognized, zoeVerified]],
    [{ search: 'jones', type: 'verify' }, [zoeVerified]],
    [{ search: 'ben s', to: benRecognized.createdAt }, [bothRecognized]],
    [{ search: 'rec' }, [benRecognized, bothRecognized]],
    [{ search: '"tiny"' }, [benRecognized, bothRecognized]],
    [{ search: 'mith' }, []],
    [{ search: '%' }, []],
  ])('filter %#', ([filter, expectedOperations]) => {
    const query = { ...filter, limit: 1 };
    const expectedIds = expectedOperations.map(operation => operation.id);

    it('pages through the matching operations', async () => {
      expect(await listIds(client, query)).toEqual(expectedIds);
    });

    it.for([1, 50])('counts the matching operations with a limit of %i', async limit => {
      const { body } = await client.get('/operations', {
        ...query,
        limit,
        includeTotalCount: true,
      });
      expect(body.totalCount).toBe(expectedIds.length);
    });
  });

  it('counts people, faces and the operations of an interval', async () => {
    const { body } = await client.get('/stats', {
      from: benRecognized.createdAt.replace('Z', '+00:00'),
    });
    expect(body).toEqual({ personCount: 2, faceCount: 2, operationCount: 2 });
  });

  it.for([{ from: 'today' }, { to: '2016-12-31T23:59:60Z' }, { limit: 501 }, { type: 'detect' }])(
    'rejects %j',
    async query => {
      expectError(await client.get('/operations', query), 400, 'VALIDATION_FAILED');
    },
  );
});

describe('history', () => {
  it('pages through operations of the same millisecond', async ({ client }) => {
    advanceClock(0);
    await runInParallel(5, () => runCheck(client, '/wink', { image: Buffer.from('not an image') }));
    const ids = await listIds(client, { limit: 2 });
    expect(ids).toHaveLength(5);
    expect(ids).toEqual(await listIds(client, {}));
  });

  it('shows and finds a person by their current name', async ({ client }) => {
    const ana = await client.enrollPerson('Ana', photos.subject);
    await runCheck(client, '/recognize', { image: photos.subject });
    await client.patch(`/people/${ana.id}`, { name: 'Mia' });

    expect((await client.get('/operations', { search: 'mia' })).body.items).toMatchObject([
      { matchedNames: ['Mia'], resultJson: { faces: [{ name: 'Mia' }] } },
    ]);
    expect(await listIds(client, { search: 'ana' })).toEqual([]);
  });

  it("removes a deleted person's name and the photos that matched them", async ({ client }) => {
    const ana = await client.enrollPerson('Ana', photos.subject);
    const ben = await client.enrollPerson('Ben', photos.stranger);
    const { id } = await runCheck(client, '/recognize', { image: photos.group });
    await client.delete(`/people/${ana.id}`);

    const { body } = await client.get(`/operations/${id}`);
    expect(body).toMatchObject({
      matchedNames: ['Ben', 'Deleted person'],
      matchedPersonIds: [ben.id],
      inputImageRefs: [],
      resultJson: { faces: [{ name: 'Ben' }, { name: 'Deleted person' }] },
    });
    expect(JSON.stringify(body)).not.toContain(ana.id);
  });

  it('removes the name of a deleted alternative', async ({ client }) => {
    await client.enrollPerson('Ana', photos.subject);
    const twin = await client.enrollPerson('Twin', photos.secondSubject);
    const { id } = await runCheck(client, '/recognize', { image: photos.subject });
    await client.delete(`/people/${twin.id}`);

    expect((await client.get(`/operations/${id}`)).body).toMatchObject({
      inputImageRefs: [],
      resultJson: { faces: [{ name: 'Ana', alternative: { name: 'Deleted person' } }] },
    });
  });

  it('keeps the name when only the matched face is deleted', async ({ client }) => {
    const ana = await client.enrollPerson('Ana', photos.subject);
    const { id } = await runCheck(client, '/recognize', { image: photos.subject });
    await client.delete(`/faces/${ana.faces[0].id}`);

    const [face] = (await client.get(`/operations/${id}`)).body.resultJson.faces;
    expect(face.name).toBe('Ana');
    expect(face).not.toHaveProperty('enrolledImageRef');
  });
});
