import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createBackup } from '../../src/database/backup.js';
import { openDatabase } from '../../src/database/connection.js';
import { faces, vacuumRequests } from '../../src/database/schema.js';
import { ImageFileStore } from '../../src/images/ImageFileStore.js';
import { PASSWORD } from '../support/ApiClient.js';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import {
  createTestDirectory,
  PRODUCTION_COMMAND,
  startProductionServer,
} from '../support/productionServer.js';
import { listImageFiles } from '../support/testServer.js';
import { POLLING_TIMEOUT_MS, runInParallel, waitForOperationCount } from '../support/timing.js';

const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

const recognizePhoto = client => client.upload('/recognize', { image: photos.secondSubject });

/** Starts a server with one account that has enrolled Ana. */
async function startSeededServer(options?) {
  const dataDirectory = createTestDirectory();
  const server = await startProductionServer(dataDirectory, options);
  const session = await server.client.registerAccount();
  await session.client.enrollPerson('Ana', photos.subject);
  return { dataDirectory, server, session, client: session.client };
}

/** Starts a server on `dataDirectory` and checks its records and files against each other. */
async function expectIntactData(dataDirectory: string, session, acknowledgedOperations) {
  const client = (await startProductionServer(dataDirectory)).client.withToken(session.token);
  const operations = (await client.get('/operations', { limit: 500 })).body.items;
  expect(acknowledgedOperations).not.toEqual([]);
  expect(operations).toEqual(expect.arrayContaining(acknowledgedOperations));
  expect(operations.map(operation => operation.status)).not.toContain('pending');

  const [{ thumbnailImageId }] = (await client.get('/people')).body.items;
  const imageRefs = [
    thumbnailImageId,
    ...operations.flatMap(operation => operation.inputImageRefs),
  ];
  expect(listImageFiles(dataDirectory, session.account.id)).toEqual(imageRefs.sort());
  for (const imageRef of imageRefs) {
    expect((await client.get(`/images/${imageRef}`)).body.subarray(-2)).toEqual(JPEG_END_MARKER);
  }
  expect((await recognizePhoto(client)).body.matchedNames).toEqual(['Ana']);
}

describe('durability', () => {
  it('finishes the requests in progress on SIGTERM', async () => {
    const { server, client } = await startSeededServer();
    const [workerProcessId] = server.workerProcessIds;
    process.kill(workerProcessId, 'SIGSTOP');
    const requests = runInParallel(6, () => recognizePhoto(client));
    await waitForOperationCount(client, 6).finally(() => process.kill(workerProcessId, 'SIGCONT'));

    expect(await server.stop('SIGTERM')).toBe(0);

    expect((await requests).map(response => response.status)).toEqual(Array(6).fill(200));
  });

  it.for(['SIGINT', 'SIGTERM'])(
    'finishes a request when %s also reaches the workers',
    async signal => {
      const { server, client } = await startSeededServer();
      const [workerProcessId] = server.workerProcessIds;
      process.kill(workerProcessId, 'SIGSTOP');
      const request = recognizePhoto(client);
      await waitForOperationCount(client, 1).finally(() => {
        process.kill(workerProcessId, signal);
        process.kill(workerProcessId, 'SIGCONT');
      });

      expect(await server.stop(signal)).toBe(0);

      expect((await request).status).toBe(200);
    },
  );

  it('recovers from SIGKILL under load', async () => {
    const { dataDirectory, server, session, client } = await startSeededServer();
    const acknowledgedOperations = [];
    const sendUntilFailure = async () => {
      for (;;) acknowledgedOperations.push((await recognizePhoto(client)).body);
    };
    const requestLoops = Promise.allSettled(Array.from({ length: 20 }, sendUntilFailure));
    await vi.waitUntil(() => acknowledgedOperations.length >= 3, POLLING_TIMEOUT_MS);

    await server.stop('SIGKILL');
    await requestLoops;
    // The state that a kill between a file write and its commit leaves.
    await new ImageFileStore(dataDirectory).writeImage(
      session.account.id,
      randomUUID(),
      photos.subject,
    );

    await expectIntactData(dataDirectory, session, acknowledgedOperations);
  });

  it.for(['SIGTERM', 'SIGKILL'])('runs the deferred VACUUM despite %s', async signal => {
    const { dataDirectory, server, client } = await startSeededServer();
    await client.delete('/account', { password: PASSWORD });
    const database = openDatabase(dataDirectory);
    onTestFinished(() => void database.$client.close());
    expect(await database.$count(vacuumRequests)).toBe(1);

    await server.stop(signal);
    if (signal === 'SIGKILL') await startProductionServer(dataDirectory);

    expect(await database.$count(vacuumRequests)).toBe(0);
  });

  it('recovers from a full disk', async () => {
    // A file size limit makes the kernel refuse writes as a full disk does, and needs no mount.
    const command = ['sh', '-c', 'ulimit -f 2000 && exec "$@"', 'sh', ...PRODUCTION_COMMAND];
    const { dataDirectory, server, session, client } = await startSeededServer({ command });

    const acknowledgedOperations = [];
    let response = await recognizePhoto(client);
    while (response.status === 200) {
      acknowledgedOperations.push(response.body);
      response = await recognizePhoto(client);
    }

    expectError(response, 500, 'INTERNAL_ERROR');
    expect((await client.get('/people')).status).toBe(200);
    await server.stop();
    await expectIntactData(dataDirectory, session, acknowledgedOperations);
  });

  it('restores a backup of a running server', async () => {
    const { dataDirectory, session, client } = await startSeededServer();
    const { body: operation } = await recognizePhoto(client);
    const backupDirectory = join(createTestDirectory(), 'backup');

    execFileSync(process.execPath, ['src/backup.ts', dataDirectory, backupDirectory]);
    await client.delete(`/people/${operation.matchedPersonIds[0]}`);

    await expectIntactData(backupDirectory, session, [operation]);
  });

  it('omits from a backup a face that is erased after the snapshot', async () => {
    const { dataDirectory, session } = await startSeededServer();
    const backupDirectory = join(createTestDirectory(), 'backup');
    await new ImageFileStore(dataDirectory).deleteOwnerDirectory(session.account.id);

    await createBackup(dataDirectory, backupDirectory);

    const backup = openDatabase(backupDirectory);
    onTestFinished(() => void backup.$client.close());
    expect(await backup.$count(faces)).toBe(0);
  });

  it('refuses to write a backup into an existing directory', async () => {
    const dataDirectory = createTestDirectory();
    openDatabase(dataDirectory).$client.close();
    await expect(createBackup(dataDirectory, createTestDirectory())).rejects.toThrow('EEXIST');
  });
});
