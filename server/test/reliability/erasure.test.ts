import { hash } from 'node:crypto';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { rateLimits, resetCodes, sessions } from '../../src/database/schema.js';
import { createLogger } from '../../src/logger.js';
import { scheduleMaintenance } from '../../src/maintenance.js';
import { FaceRepository } from '../../src/people/FaceRepository.js';
import { createStrangerPhoto } from '../fixtures/photos.js';
import { PASSWORD } from '../support/ApiClient.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { MINUTE_MS, runDuringNextTask } from '../support/timing.js';

const { server, it } = await startTestServer();
const { database, services } = server.instance;

const deleteAccount = client => client.delete('/account', { password: PASSWORD });

function runMaintenanceFor(durationMs: number): void {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(scheduleMaintenance(database, services, createLogger('error')));
  vi.advanceTimersByTime(durationMs);
  vi.useRealTimers();
}

describe('erasure', () => {
  // Each case has its own stranger, so that no other record holds the same bytes.
  it.for([
    ['a face', 1, (client, person) => client.delete(`/faces/${person.faces[0].id}`)],
    ['a person', 2, (client, person) => client.delete(`/people/${person.id}`)],
    ['an account', 3, deleteAccount],
  ])(
    'of %s removes the embedding and the photo',
    async ([, strangerIndex, eraseRecord], { session, client }) => {
      const ownerId = session.account.id;
      const person = await client.enrollPerson('Ana', await createStrangerPhoto(strangerIndex));
      const [face] = new FaceRepository(database).listEmbeddings(ownerId);
      const jpeg = (await client.get(`/images/${face.faceId}`)).body;
      const storedBytes = [Buffer.from(face.embedding.buffer, 0, 32), jpeg];
      for (const bytes of storedBytes) expect(server.findFilesContaining(bytes)).not.toEqual([]);

      expect((await eraseRecord(client, person)).status).toBe(204);

      for (const bytes of storedBytes) expect(server.findFilesContaining(bytes)).toEqual([]);
      const [comparison] = await services.galleries.compareFaces(ownerId, [face]);
      expect(comparison.findNearestFace()).toBeUndefined();
    },
  );

  it('of an operation removes its row and photos', async ({ client, listFiles }) => {
    const form = { firstImage: photos.subject, secondImage: photos.stranger };
    const { id, inputImageRefs } = (await client.upload('/verify', form)).body;
    await client.get(`/images/${inputImageRefs[0]}`, { size: 'thumbnail' });
    expect(listFiles()).toHaveLength(2);

    await client.delete(`/operations/${id}`);

    expect((await client.get(`/operations/${id}`)).status).toBe(404);
    expect(listFiles()).toEqual([]);
  });

  it('of a person keeps only the photos that did not match them', async ({ client, listFiles }) => {
    const { id } = await client.enrollPerson('Ana', photos.subject);
    await client.upload('/recognize', { image: photos.group });
    const { body: unrelated } = await client.upload('/recognize', { image: photos.stranger });

    await client.delete(`/people/${id}`);

    expect(listFiles()).toEqual(unrelated.inputImageRefs);
  });

  it('of a person takes effect when the WAL checkpoint fails', async ({ client, listFiles }) => {
    const { id } = await client.enrollPerson('Ana', photos.subject);
    vi.spyOn(database.$client, 'pragma').mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });

    expect((await client.delete(`/people/${id}`)).status).toBe(500);

    expect(listFiles()).toEqual([]);
    const { body } = await client.upload('/recognize', { image: photos.subject });
    expect(body).toMatchObject({ status: 'done', matchedNames: [] });
  });

  it('of a person leaves no byte of their name within an hour', async ({ client }) => {
    const { id } = await client.enrollPerson('Bartholomew', photos.subject);
    await client.upload('/recognize', { image: photos.subject });

    await client.delete(`/people/${id}`);
    runMaintenanceFor(60 * MINUTE_MS);

    expect(server.findFilesContaining('artholomew')).toEqual([]);
  });

  it('of an account leaves no byte of its id, email or names within an hour', async ({
    session: { client, email, account },
  }) => {
    await client.post('/auth/login', { email, password: 'wrong' });
    await client.post('/auth/reset', { email });
    await client.enrollPerson('Wilhelmina', photos.subject);
    await client.upload('/recognize', { image: photos.subject });
    // Enough names to split index pages, which leaves copies that secure_delete does not reach.
    database.transaction(() => {
      for (let index = 0; index < 500; index++) {
        services.people.createPerson({ ownerId: account.id }, `Wilhelmina ${index}`);
      }
    });
    const identifiers = [account.id, email, hash('sha256', email), 'ilhelmina'];
    for (const text of identifiers) expect(server.findFilesContaining(text)).not.toEqual([]);

    await deleteAccount(client);
    runMaintenanceFor(60 * MINUTE_MS);

    for (const text of identifiers) expect(server.findFilesContaining(text)).toEqual([]);
    expect(database.$client.pragma('freelist_count', { simple: true })).toBe(0);
  });

  it('of an account also covers a check in progress', async ({ client, listFiles }) => {
    runDuringNextTask(server, () => deleteAccount(client));
    expect((await client.upload('/recognize', { image: photos.subject })).status).toBe(404);
    expect(listFiles()).toEqual([]);
  });
});

describe('maintenance', () => {
  it('fails an operation whose failure could not be written', async ({ client, listFiles }) => {
    runDuringNextTask(server, async () => database.$client.pragma('query_only = ON'));
    expect((await client.upload('/recognize', { image: photos.subject })).status).toBe(500);
    database.$client.pragma('query_only = OFF');

    runMaintenanceFor(MINUTE_MS);

    expect((await client.get('/operations')).body.items).toMatchObject([{ status: 'failed' }]);
    expect(listFiles()).toEqual([]);
  });

  it('leaves a running operation pending', async ({ client }) => {
    let operations;
    runDuringNextTask(server, async () => {
      runMaintenanceFor(MINUTE_MS);
      operations = (await client.get('/operations')).body.items;
    });
    await client.upload('/recognize', { image: photos.subject });
    expect(operations).toMatchObject([{ status: 'pending' }]);
  });

  it.for([
    ['sessions', sessions, { lastUsedAt: new Date(0) }],
    ['reset codes', resetCodes, { expiresAt: new Date(0) }],
    ['attempt counters', rateLimits, { expire: 0 }],
  ])('deletes %s only once they expire', async ([, table, expiredFields], { session }) => {
    await session.client.post('/auth/reset', { email: session.email });
    runMaintenanceFor(MINUTE_MS);
    expect(await database.$count(table)).toBeGreaterThan(0);

    database.update(table).set(expiredFields).run();
    runMaintenanceFor(MINUTE_MS);

    expect(await database.$count(table)).toBe(0);
  });
});
