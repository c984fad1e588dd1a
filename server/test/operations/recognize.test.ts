import { describe, expect, vi } from 'vitest';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { runDuringNextTask, runInParallel } from '../support/timing.js';

const { server, it } = await startTestServer();

const recognizePhoto = async (client, image = photos.secondSubject) =>
  (await client.upload('/recognize', { image })).body;
const listOperations = async client => (await client.get('/operations')).body.items;

describe('recognition', () => {
  it('names the enrolled person and leaves the stranger unknown', async ({ client }) => {
    const ana = await client.enrollPerson('Ana', photos.subject);
    const operation = await recognizePhoto(client, photos.group);

    const [stranger, subject] = operation.resultJson.faces;
    expect(Object.keys(stranger).sort()).toEqual(['box', 'confidence', 'distance']);
    expect(subject).toMatchObject({
      personId: ana.id,
      name: 'Ana',
      enrolledImageRef: ana.faces[0].id,
    });
    expect(operation).toMatchObject({
      matchedPersonIds: [ana.id],
      matchedNames: ['Ana'],
      confidence: subject.confidence,
    });
  });

  it('shows the named face in the thumbnail, not a larger stranger', async ({ client }) => {
    await client.enrollPerson('Ana', photos.subject);
    const [imageRef] = (await recognizePhoto(client, photos.group)).inputImageRefs;
    const thumbnail = (await client.get(`/images/${imageRef}`, { size: 'thumbnail' })).body;
    expect((await recognizePhoto(client, thumbnail)).matchedNames).toEqual(['Ana']);
  });

  it('gives no distance when nobody is enrolled', async ({ client }) => {
    expect((await recognizePhoto(client)).resultJson.faces).toEqual([
      { box: expect.anything(), confidence: 0 },
    ]);
  });

  it('offers a second person within the threshold as the alternative', async ({ client }) => {
    await client.enrollPerson('Twin', photos.subject);
    await client.enrollPerson('Ana', photos.secondSubject, photos.secondSubject);
    expect(await recognizePhoto(client)).toMatchObject({
      matchedNames: ['Ana'],
      resultJson: { faces: [{ name: 'Ana', alternative: { name: 'Twin' } }] },
    });
  });

  it('reflects each enrolment and deletion at once', async ({ client }) => {
    expect((await recognizePhoto(client)).matchedNames).toEqual([]);
    const ana = await client.enrollPerson('Ana', photos.subject);
    expect((await recognizePhoto(client)).matchedNames).toEqual(['Ana']);
    await client.delete(`/faces/${ana.faces[0].id}`);
    expect((await recognizePhoto(client)).matchedNames).toEqual([]);
  });

  it('does not name a person who is deleted during the check', async ({ client }) => {
    const ana = await client.enrollPerson('Ana', photos.subject);
    runDuringNextTask(server, () => client.delete(`/people/${ana.id}`));
    expect(await recognizePhoto(client)).toMatchObject({ status: 'done', matchedNames: [] });
  });

  it('stores nothing when the pending operation is deleted', async ({ client, listFiles }) => {
    runDuringNextTask(server, async () => {
      const [operation] = await listOperations(client);
      expect(operation.status).toBe('pending');
      await client.delete(`/operations/${operation.id}`);
    });
    expect((await recognizePhoto(client)).errorCode).toBe('NOT_FOUND');
    expect(listFiles()).toEqual([]);
  });
});

describe('retries with one idempotency key', () => {
  it('make one operation when simultaneous', async ({ client, listFiles }) => {
    const operations = await runInParallel(5, () =>
      recognizePhoto(client.withIdempotencyKey('key')),
    );

    expect(operations).toEqual(Array(5).fill(operations[0]));
    expect(await listOperations(client)).toEqual([operations[0]]);
    expect(listFiles()).toHaveLength(1);
  });

  it('replay a finished result', async ({ client }) => {
    const operation = await recognizePhoto(client.withIdempotencyKey('key'));
    await client.enrollPerson('Ana', photos.subject);
    expect(await recognizePhoto(client.withIdempotencyKey('key'))).toEqual(operation);
  });

  it('rerun a 500 in the same row', async ({ client }) => {
    vi.spyOn(server.instance.workers, 'runTask').mockRejectedValueOnce(new Error('Worker died'));
    const { operationId } = await recognizePhoto(client.withIdempotencyKey('key'));
    expect(await listOperations(client)).toMatchObject([
      { status: 'failed', errorCode: 'INTERNAL_ERROR' },
    ]);

    await recognizePhoto(client.withIdempotencyKey('key'));
    expect(await listOperations(client)).toMatchObject([{ id: operationId, status: 'done' }]);
  });

  it('are rejected for another type of check', async ({ client }) => {
    await recognizePhoto(client.withIdempotencyKey('key'));
    const response = await client
      .withIdempotencyKey('key')
      .upload('/wink', { image: photos.subject });
    expectError(response, 400, 'VALIDATION_FAILED');
  });

  it('are independent between accounts', async ({ client }) => {
    const clients = [client, (await server.registerAccount()).client];
    const [first, second] = await runInParallel(2, index =>
      recognizePhoto(clients[index].withIdempotencyKey('key')),
    );
    expect([first.status, second.status]).toEqual(['done', 'done']);
    expect(first.id).not.toBe(second.id);
  });
});
