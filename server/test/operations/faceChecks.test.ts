import { describe, expect } from 'vitest';
import { createEyeFrame } from '../fixtures/wink.js';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

const { server, it } = await startTestServer();

const leftWink = await createEyeFrame(['left']);

describe('detection and tracking', () => {
  it('detects every face', async ({ client }) => {
    const { body } = await client.upload('/detect', { image: photos.group });
    expect(body.faces).toMatchObject([{ isTooSmall: false }, { isTooSmall: false }]);
  });

  it('tracks both eyes', async ({ client }) => {
    const { face } = (await client.upload('/track', { image: leftWink })).body;
    expect(face.earLeft).toBeLessThan(0.2);
    expect(face.earRight).toBeGreaterThan(0.25);
  });

  it('tracks a frame with no face as null', async ({ client }) => {
    expect((await client.upload('/track', { image: photos.noFace })).body.face).toBeNull();
  });

  it.for(['/detect', '/track'])(
    '%s stores and logs nothing',
    async (path, { client, listFiles }) => {
      expect((await client.upload(path, { image: photos.subject })).status).toBe(200);
      expect((await client.get('/operations')).body.items).toEqual([]);
      expect(listFiles()).toEqual([]);
    },
  );
});

describe('analysis', async () => {
  const { client } = await server.registerAccount();
  const { body: operation } = await client.upload('/analyze', { image: photos.group });

  it('returns a mesh for each face', () => {
    expect(operation.resultJson.faces).toHaveLength(2);
    for (const { landmarks, meshTriangles } of operation.resultJson.faces) {
      expect(landmarks).toHaveLength(468);
      expect(Math.max(...meshTriangles.flat())).toBe(467);
    }
  });

  it('returns the same result from history', async () => {
    expect((await client.get(`/operations/${operation.id}`)).body).toEqual(operation);
  });

  it('omits the mesh from lists', async () => {
    const [{ resultJson }] = (await client.get('/operations')).body.items;
    expect(resultJson.faces[0]).toEqual({
      ...operation.resultJson.faces[0],
      landmarks: undefined,
      meshTriangles: undefined,
    });
  });
});

describe('wink confirmation', () => {
  it('confirms a wink and names the eye', async ({ client }) => {
    const { body } = await client.upload('/wink', { image: leftWink });
    expect(body.resultJson).toMatchObject({
      confirmed: true,
      eye: 'left',
      confidence: body.confidence,
    });
  });

  it('logs open eyes as done and not confirmed', async ({ client }) => {
    const { body } = await client.upload('/wink', { image: await createEyeFrame([]) });
    expect(body).toMatchObject({ status: 'done', resultJson: { confirmed: false } });
  });
});

describe('refusals', () => {
  it.for(['recognize', 'analyze', 'liveness', 'wink'])(
    'logs a refused %s as failed',
    async (type, { client }) => {
      expectError(await client.upload(`/${type}`, { image: photos.noFace }), 422, 'NO_FACE');
      expect((await client.get('/operations')).body.items).toMatchObject([
        { type, status: 'failed', errorCode: 'NO_FACE' },
      ]);
    },
  );
});
