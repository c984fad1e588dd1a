import { describe, expect } from 'vitest';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

const { it } = await startTestServer({ WORKER_COUNT: '2' });

const verifyPhotos = (client, firstImage, secondImage) =>
  client.upload('/verify', { firstImage, secondImage });
const verifyPerson = (client, firstImage, personId) =>
  client.upload('/verify', { firstImage, personId });

describe('verifying two photos', () => {
  it('matches two photos of one person and logs the operation', async ({ client }) => {
    const { body } = await verifyPhotos(client, photos.subject, photos.secondSubject);

    expect(body).toMatchObject({ type: 'verify', status: 'done', resultJson: { isMatch: true } });
    expect(body.distance).toBeLessThanOrEqual(0.4);
    expect(body.confidence).toBeCloseTo((1 - body.distance / 0.8) * 100);
    expect((await client.get('/operations')).body.items).toEqual([body]);
  });

  it('does not match two people', async ({ client }) => {
    const { body } = await verifyPhotos(client, photos.subject, photos.stranger);
    expect(body.resultJson.isMatch).toBe(false);
    expect(body.distance).toBeGreaterThan(0.4);
  });

  it('uses the largest face of a group', async ({ client }) => {
    const { body } = await verifyPhotos(client, photos.group, photos.stranger);
    expect(body.resultJson).toMatchObject({
      isMatch: true,
      faces: [{ skippedFaceCount: 1 }, { skippedFaceCount: 0 }],
    });
  });

  it('logs a refusal as failed and stores no photo', async ({ client, listFiles }) => {
    const response = await verifyPhotos(client, photos.subject, photos.noFace);

    expectError(response, 422, 'NO_FACE', { imageIndex: 1 });
    expect((await client.get(`/operations/${response.body.operationId}`)).body).toMatchObject({
      status: 'failed',
      errorCode: 'NO_FACE',
      inputImageRefs: [],
      resultJson: { imageIndex: 1 },
    });
    expect(listFiles()).toEqual([]);
  });

  it('reports the first image when both are refused', async ({ client }) => {
    const response = await verifyPhotos(client, photos.smallFace, Buffer.from('not an image'));
    expectError(response, 422, 'FACE_TOO_SMALL', { imageIndex: 0 });
  });

  it.for([
    ['neither', {}],
    ['both', { secondImage: photos.subject, personId: 'person' }],
  ])('rejects %s of secondImage and personId', async ([, fields], { client }) => {
    const response = await client.upload('/verify', { firstImage: photos.subject, ...fields });
    expectError(response, 400, 'VALIDATION_FAILED');
  });
});

describe('verifying against a person', () => {
  it('refers to their nearest face without copying it', async ({ client }) => {
    const ana = await client.enrollPerson('Ana', photos.stranger, photos.subject);
    const { body } = await verifyPerson(client, photos.secondSubject, ana.id);

    const { imageRef, box } = ana.faces[1];
    expect(body.resultJson.isMatch).toBe(true);
    expect(body.resultJson.faces[1]).toMatchObject({
      name: 'Ana',
      enrolledImageRef: imageRef,
      box,
    });
    expect(body.inputImageRefs).toHaveLength(1);
  });

  it('records the chosen person when the face belongs to another', async ({ client }) => {
    const ana = await client.enrollPerson('Ana', photos.subject);
    await client.enrollPerson('Ben', photos.stranger);
    const { body } = await verifyPerson(client, photos.stranger, ana.id);

    expect(body).toMatchObject({ matchedNames: ['Ana'], resultJson: { isMatch: false } });
    expect((await client.get('/operations', { search: 'ana' })).body.items).toEqual([body]);
  });

  it('refuses a person with no faces', async ({ client, listFiles }) => {
    const ana = await client.enrollPerson('Ana');
    expectError(await verifyPerson(client, photos.subject, ana.id), 422, 'NO_FACE', {
      imageIndex: 1,
    });
    expect(listFiles()).toEqual([]);
  });
});
