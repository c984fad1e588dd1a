import { describe, expect, onTestFinished, vi } from 'vitest';
import { rateLimits, resetCodes, sessions } from '../../src/database/schema.js';
import { ImageFileStore } from '../../src/images/ImageFileStore.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import {
  advanceClock,
  DAY_MS,
  MINUTE_MS,
  runDuringNextTask,
  startMaintenance,
} from '../support/timing.js';

const { server, it } = await startTestServer();
const { database } = server.instance;

const runMinuteJobs = () => startMaintenance(server)(MINUTE_MS);

describe('maintenance', () => {
  it('fails an operation whose failure could not be written', async ({ client, listFiles }) => {
    runDuringNextTask(server, async () => database.$client.pragma('query_only = ON'));
    expect((await client.upload('/recognize', { image: photos.subject })).status).toBe(500);
    database.$client.pragma('query_only = OFF');

    runMinuteJobs();

    expect((await client.get('/operations')).body.items).toMatchObject([{ status: 'failed' }]);
    expect(listFiles()).toEqual([]);
  });

  it('leaves a running operation pending', async ({ client }) => {
    let operations;
    runDuringNextTask(server, async () => {
      runMinuteJobs();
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
    runMinuteJobs();
    expect(await database.$count(table)).toBeGreaterThan(0);

    database.update(table).set(expiredFields).run();
    runMinuteJobs();

    expect(await database.$count(table)).toBe(0);
  });
});

describe('a write error', () => {
  it('does not fail a read whose session is due for renewal', async ({ client }) => {
    advanceClock(DAY_MS);
    database.$client.pragma('query_only = ON');
    onTestFinished(() => void database.$client.pragma('query_only = OFF'));

    expect((await client.get('/people')).status).toBe(200);
  });

  it('leaves no partly written photo', async ({ client, listFiles }) => {
    const { writeImage } = ImageFileStore.prototype;
    vi.spyOn(ImageFileStore.prototype, 'writeImage').mockImplementationOnce(
      async function (ownerId, imageId, jpeg) {
        await writeImage.call(this, ownerId, imageId, jpeg.subarray(0, 1000));
        throw new Error('ENOSPC: no space left on device');
      },
    );

    const form = { firstImage: photos.subject, secondImage: photos.stranger };
    expect((await client.upload('/verify', form)).status).toBe(500);

    expect(listFiles()).toEqual([]);
  });
});
