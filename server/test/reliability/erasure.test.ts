import { hash } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { BUSY_TIMEOUT_MS, getDatabasePath } from '../../src/database/connection.js';
import { vacuumRequests } from '../../src/database/schema.js';
import { FaceRepository } from '../../src/people/FaceRepository.js';
import { createStrangerPhoto } from '../fixtures/photos.js';
import { createForm, PASSWORD } from '../support/ApiClient.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import {
  MINUTE_MS,
  POLLING_TIMEOUT_MS,
  runDuringNextTask,
  startMaintenance,
} from '../support/timing.js';

const { server, it } = await startTestServer();
const { database, services } = server.instance;

const deleteAccount = client => client.delete('/account', { password: PASSWORD });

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

  it.for([
    ['an operation', 1, (client, operation) => client.delete(`/operations/${operation.id}`)],
    ['an account', 2, deleteAccount],
  ])(
    'of %s removes the estimates and the face mesh',
    async ([, strangerIndex, eraseRecord], { client }) => {
      const image = await createStrangerPhoto(strangerIndex);
      const { body: operation } = await client.upload('/analyze', { image });
      const [{ expressions, landmarks }] = operation.resultJson.faces;
      const storedTexts = [expressions, landmarks[0]].map(value => JSON.stringify(value));
      for (const text of storedTexts) expect(server.findFilesContaining(text)).not.toEqual([]);

      await eraseRecord(client, operation);

      for (const text of storedTexts) expect(server.findFilesContaining(text)).toEqual([]);
    },
  );

  it.for([
    ['a face', person => `/faces/${person.faces[0].id}`],
    ['a person', person => `/people/${person.id}`],
    ['an operation', (_, operation) => `/operations/${operation.id}`],
  ])('of %s requests a VACUUM', async ([, getPath], { client }) => {
    const person = await client.enrollPerson('Ana', photos.subject);
    const { body: operation } = await client.upload('/recognize', { image: photos.subject });
    database.delete(vacuumRequests).run();

    await client.delete(getPath(person, operation));

    expect(await database.$count(vacuumRequests)).toBe(1);
  });

  it('during a backup reaches the WAL within a minute of its end', async ({ client }) => {
    const { id } = await client.enrollPerson('Maximiliana');
    const reader = new Sqlite(getDatabasePath(server.dataDirectory), { readonly: true });
    onTestFinished(() => void reader.close());
    const advanceMaintenance = startMaintenance(server);
    reader.exec('BEGIN; SELECT * FROM people');

    expect((await client.delete(`/people/${id}`)).status).toBe(204);
    reader.exec('COMMIT');
    advanceMaintenance(MINUTE_MS);

    expect(server.findFilesContaining('aximiliana')).toEqual([]);
  });

  it("does not wait for a backup's read lock", async ({ client }) => {
    const { id } = await client.enrollPerson('Ana');
    const pragma = vi.spyOn(database.$client, 'pragma');

    await client.delete(`/people/${id}`);

    expect(pragma.mock.calls.flat()).toEqual([
      'busy_timeout = 0',
      'wal_checkpoint(TRUNCATE)',
      `busy_timeout = ${BUSY_TIMEOUT_MS}`,
    ]);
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

    const advanceMaintenance = startMaintenance(server);
    await client.delete(`/people/${id}`);
    advanceMaintenance(60 * MINUTE_MS);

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

    const advanceMaintenance = startMaintenance(server);
    await deleteAccount(client);
    advanceMaintenance(60 * MINUTE_MS);

    for (const text of identifiers) expect(server.findFilesContaining(text)).toEqual([]);
    expect(database.$client.pragma('freelist_count', { simple: true })).toBe(0);
  });

  it('of an account refuses an upload in progress', async ({ client }) => {
    const form = new Response(createForm({ image: photos.subject }));
    const { readable, writable } = new TransformStream();
    const writer = writable.getWriter();
    const resumeSession = vi.spyOn(services.sessions, 'resumeSession');
    const response = fetch(`${server.baseUrl}/recognize`, {
      method: 'POST',
      headers: { ...client.headers, 'Content-Type': form.headers.get('Content-Type') },
      body: readable,
      duplex: 'half',
    });
    await writer.write(Buffer.from(await form.arrayBuffer()));
    await vi.waitFor(() => expect(resumeSession).toHaveBeenCalled(), POLLING_TIMEOUT_MS);

    await deleteAccount(client);
    await writer.close();

    expect((await response).status).toBe(401);
  });

  it('of an account also covers a check in progress', async ({ client, listFiles }) => {
    runDuringNextTask(server, () => deleteAccount(client));
    expect((await client.upload('/recognize', { image: photos.subject })).status).toBe(404);
    expect(listFiles()).toEqual([]);
  });
});
