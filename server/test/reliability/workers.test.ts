import { getPriority } from 'node:os';
import { describe, expect, onTestFinished } from 'vitest';
import { MAX_QUEUED_TASKS_PER_WORKER } from '../../src/workers/TaskQueue.js';
import { expectError } from '../support/assertions.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { runInParallel } from '../support/timing.js';

const WORKER_COUNT = 2;

const { server, it } = await startTestServer({ WORKER_COUNT: String(WORKER_COUNT) });
const { workers } = server.instance;

const runTrivialTask = () => workers.runTask('getProcessId');
const runFrameTask = () => workers.runTask('trackFace', photos.subject);

/** Suspends the worker processes, so that tasks stay where the test puts them. */
async function suspendWorkers() {
  const processIds = await workers.getProcessIds();
  for (const processId of processIds) process.kill(processId, 'SIGSTOP');
  const resumeWorkers = () => processIds.forEach(processId => process.kill(processId, 'SIGCONT'));
  onTestFinished(resumeWorkers);
  return resumeWorkers;
}

describe('worker pool', () => {
  it('gives the workers a higher nice value than the main process', async () => {
    for (const processId of await workers.getProcessIds()) {
      expect(getPriority(processId)).toBeGreaterThan(getPriority());
    }
  });

  it('gives parallel requests from two accounts their serial results', async ({ client }) => {
    const { client: otherClient } = await server.registerAccount();
    await client.enrollPerson('Ana', photos.subject);
    await otherClient.enrollPerson('Ben', photos.stranger);
    const requests = [photos.group, photos.secondSubject, photos.stranger].flatMap(image =>
      [client, otherClient].map(
        sender => async () => (await sender.upload('/recognize', { image })).body.resultJson.faces,
      ),
    );

    const serialResults = [];
    for (const sendRequest of requests) serialResults.push(await sendRequest());

    expect(await Promise.all(requests.map(sendRequest => sendRequest()))).toEqual(serialResults);
  });

  it('answers 503 without waiting for a worker when the queue is full', async ({ client }) => {
    const resumeWorkers = await suspendWorkers();
    const backlog = runInParallel(WORKER_COUNT * (1 + MAX_QUEUED_TASKS_PER_WORKER), runTrivialTask);

    const response = await client.upload('/recognize', { image: photos.subject });

    expectError(response, 503, 'SERVER_BUSY');
    expect(response.headers.get('Retry-After')).toBe('1');
    expect((await client.get('/health')).status).toBe(200);
    resumeWorkers();
    await backlog;
  });

  it('sheds a camera frame while other tasks wait', async ({ client }) => {
    const resumeWorkers = await suspendWorkers();
    const backlog = runInParallel(WORKER_COUNT + 1, runTrivialTask);

    expectError(await client.upload('/track', { image: photos.subject }), 503, 'SERVER_BUSY');
    resumeWorkers();
    await backlog;
  });

  it('sheds a waiting camera frame when another task arrives', async () => {
    const tasks = [runInParallel(WORKER_COUNT, runTrivialTask), runFrameTask(), runTrivialTask()];
    expect(await Promise.allSettled(tasks)).toMatchObject([
      { status: 'fulfilled' },
      { reason: { errorCode: 'SERVER_BUSY' } },
      { status: 'fulfilled' },
    ]);
  });

  it('lets three camera frames wait for each worker', async () => {
    const results = await Promise.allSettled(Array.from({ length: 12 }, runFrameTask));
    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(
      WORKER_COUNT * (1 + 3),
    );
  });
});
