import { describe, expect } from 'vitest';
import { faces } from '../../src/database/schema.js';
import { ImageFileStore } from '../../src/images/ImageFileStore.js';
import { FaceRepository } from '../../src/people/FaceRepository.js';
import { EMBEDDING_VERSION } from '../../src/vision/matching.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

const { server, it } = await startTestServer();

describe('start-up after the embedding version changes', async () => {
  const { client, token, account } = await server.registerAccount();
  const ben = await client.enrollPerson('Ben', photos.stranger);
  const [{ embedding }] = new FaceRepository(server.instance.database).listEmbeddings(account.id);
  await client.enrollPerson('Ana', photos.subject);

  // Both rows get Ben's embedding under the old version, and Ben's photo no longer shows a face.
  server.instance.database
    .update(faces)
    .set({ embedding, embeddingVersion: EMBEDDING_VERSION - 1 })
    .run();
  await new ImageFileStore(server.dataDirectory).writeImage(
    account.id,
    ben.faces[0].id,
    photos.noFace,
  );
  await server.restart();

  const recognizeNames = async image =>
    (await server.createClient().withToken(token).upload('/recognize', { image })).body
      .matchedNames;

  it('re-embeds a face from its stored photo', async () => {
    expect(await recognizeNames(photos.secondSubject)).toEqual(['Ana']);
  });

  it('excludes a face that cannot be re-embedded from matching', async () => {
    expect(await recognizeNames(photos.stranger)).toEqual([]);
  });

  it('logs a face that cannot be re-embedded', () => {
    expect(server.logLines.join()).toContain(`"faceId":"${ben.faces[0].id}"`);
  });
});
