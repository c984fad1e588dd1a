import { describe, expect } from 'vitest';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { runDuringNextTask, runInParallel } from '../support/timing.js';

const { server, it } = await startTestServer({ WORKER_COUNT: '2' });

const getPerson = async (client, personId) => (await client.get(`/people/${personId}`)).body;

describe('adding a face', () => {
  it('stores the face and makes it the thumbnail', async ({ client, listFiles }) => {
    const { id } = await client.enrollPerson('Ana Test');
    const { status, body: face } = await client.addFace(id, photos.subject);

    expect(status).toBe(201);
    expect(await getPerson(client, id)).toMatchObject({
      faceCount: 1,
      thumbnailImageId: face.imageRef,
      faces: [face],
    });
    expect(listFiles()).toEqual([face.id]);
  });

  it.for([
    ['NO_FACE', { image: photos.noFace }],
    ['MULTIPLE_FACES', { image: photos.group }],
    ['FACE_TOO_SMALL', { image: photos.smallFace }],
    ['CONSENT_REQUIRED', { consent: false }],
    ['CONSENT_REQUIRED', { consent: [] }],
  ])('stores nothing after %s', async ([errorCode, fields], { client, listFiles }) => {
    const { id } = await client.enrollPerson('Ana');
    expectError(await client.addFace(id, photos.subject, fields), 422, errorCode);

    expect((await getPerson(client, id)).faceCount).toBe(0);
    expect(listFiles()).toEqual([]);
  });

  it('keeps exactly 10 of 20 parallel uploads', async ({ client, listFiles }) => {
    const { id } = await client.enrollPerson('Ana');
    const responses = await runInParallel(20, () => client.addFace(id, photos.subject));

    expect(responses.filter(({ body }) => body.errorCode === 'FACE_LIMIT_EXCEEDED')).toHaveLength(
      10,
    );
    expect((await getPerson(client, id)).faceCount).toBe(10);
    expect(listFiles()).toHaveLength(10);
  });

  it('reports the limit before a mismatch', async ({ client }) => {
    const { id } = await client.enrollPerson('Ana', ...Array(10).fill(photos.subject));
    expectError(await client.addFace(id, photos.stranger), 409, 'FACE_LIMIT_EXCEEDED', {
      message: 'Limit 10 images per person',
    });
  });

  it('stores one face for simultaneous and later retries', async ({ client, listFiles }) => {
    const { id } = await client.enrollPerson('Ana');
    const sendRequest = () => client.withIdempotencyKey('key').addFace(id, photos.subject);
    const responses = [...(await runInParallel(3, sendRequest)), await sendRequest()];

    expect(listFiles()).toHaveLength(1);
    expect(responses.map(response => response.body.id)).toEqual(Array(4).fill(listFiles()[0]));
  });

  it('stores nothing when the person is deleted meanwhile', async ({ client, listFiles }) => {
    const { id } = await client.enrollPerson('Ana');
    runDuringNextTask(server, () => client.delete(`/people/${id}`));

    expectError(await client.addFace(id, photos.subject), 404, 'NOT_FOUND');
    expect(listFiles()).toEqual([]);
  });
});

describe('warnings', () => {
  it('gives none for another photo of the same person', async ({ client }) => {
    const { id } = await client.enrollPerson('Ana', photos.subject);
    expect((await client.addFace(id, photos.secondSubject)).status).toBe(201);
  });

  it("shows the person's own face for a photo of someone else", async ({ client }) => {
    const ana = await client.enrollPerson('Ana', photos.subject);
    expectError(await client.addFace(ana.id, photos.stranger), 409, 'PERSON_MISMATCH', {
      person: { id: ana.id, name: 'Ana', imageRef: ana.faces[0].imageRef },
    });
  });

  it('names the other person whom the photo matches', async ({ client }) => {
    const ana = await client.enrollPerson('Ana', photos.subject);
    const ben = await client.enrollPerson('Ben', photos.stranger);
    expectError(await client.addFace(ben.id, photos.secondSubject), 409, 'POSSIBLE_DUPLICATE', {
      person: { id: ana.id, name: 'Ana', imageRef: ana.faces[0].imageRef },
    });
  });

  it('saves the photo with overrideWarnings', async ({ client }) => {
    const { id } = await client.enrollPerson('Ana', photos.subject);
    expect((await client.addFace(id, photos.stranger, { overrideWarnings: true })).status).toBe(
      201,
    );
  });
});

describe('deleting a face', () => {
  it('promotes the next face to thumbnail', async ({ client }) => {
    const { id, faces } = await client.enrollPerson('Ana', photos.subject, photos.secondSubject);
    await client.delete(`/faces/${faces[0].id}`);
    expect(await getPerson(client, id)).toMatchObject({
      faceCount: 1,
      thumbnailImageId: faces[1].id,
    });
  });

  it('keeps a person whose last face is deleted', async ({ client }) => {
    const { id, faces } = await client.enrollPerson('Ana', photos.subject);
    await client.delete(`/faces/${faces[0].id}`);
    expect(await getPerson(client, id)).toMatchObject({ faceCount: 0, thumbnailImageId: null });
  });
});
