import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createBackup } from '../../src/database/backup.js';
import { openDatabase } from '../../src/database/connection.js';
import { ImageFileStore } from '../../src/images/ImageFileStore.js';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import {
  createTestDirectory,
  PRODUCTION_COMMAND,
  startProductionServer,
} from '../support/productionServer.js';
import { listImageFiles } from '../support/testServer.js';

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

/** Resolves once `requestCount` checks are pending and the worker has begun on them. */
async function startPendingChecks(server, client, requestCount: number) {
  const [workerProcessId] = server.workerProcessIds;
  process.kill(workerProcessId, 'SIGSTOP');
  const requests = Array.from({ length: requestCount }, () => recognizePhoto(client));
  try {
    await vi.waitUntil(
      async () => (await client.get('/stats')).body.operationCount === requestCount,
      20_000,
    );
  } finally {
    process.kill(workerProcessId, 'SIGCONT');
  }
  return requests;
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
    const requests = await startPendingChecks(server, client, 6);

    expect(await server.stop('SIGTERM')).toBe(0);

    expect((await Promise.all(requests)).map(response => response.status)).toEqual(
      Array(6).fill(200),
    );
  });

  it('recovers from SIGKILL under load', async () => {
    const { dataDirectory, server, session, client } = await startSeededServer();
    const requests = await startPendingChecks(server, client, 20);
    const settledRequests = Promise.allSettled(requests);
    await Promise.race(requests);

    await server.stop('SIGKILL');
    // The state that a kill between a file write and its commit leaves.
    await new ImageFileStore(dataDirectory).writeImage(
      session.account.id,
      randomUUID(),
      photos.subject,
    );

    const acknowledgedOperations = (await settledRequests).flatMap(
      result => result.value?.body ?? [],
    );
    expect(acknowledgedOperations.length).toBeLessThan(requests.length);
    await expectIntactData(dataDirectory, session, acknowledgedOperations);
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

  it('refuses to write a backup into an existing directory', async () => {
    const dataDirectory = createTestDirectory();
    openDatabase(dataDirectory).$client.close();
    await expect(createBackup(dataDirectory, createTestDirectory())).rejects.toThrow('EEXIST');
  });
});
