import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { TASK_TIMEOUT_MS, WorkerPool } from '../../src/workers/WorkerPool.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { POLLING_TIMEOUT_MS, runInParallel, waitForOperationCount } from '../support/timing.js';

const { server, it } = await startTestServer({ WORKER_COUNT: '1' });

/** Resolves once a worker has started a task that takes days. Timeouts run on fake timers. */
async function startEndlessTask(workers: WorkerPool) {
  const [processId] = await workers.getProcessIds();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  const hashWithMaxCost = `$2b$31$${'a'.repeat(53)}`;
  const taskError = workers.runTask('verifySecret', 'secret', hashWithMaxCost).catch(String);
  while (vi.getTimerCount() === 0) await sleep(10);
  return { processId, taskError };
}

function waitForExit(processId: number) {
  return vi.waitFor(
    () => expect(() => process.kill(processId, 0)).toThrow('ESRCH'),
    POLLING_TIMEOUT_MS,
  );
}

describe('an unresponsive worker', () => {
  it('fails its task at the timeout and is replaced', async () => {
    const { workers } = server.instance;
    const { processId, taskError } = await startEndlessTask(workers);

    vi.advanceTimersByTime(TASK_TIMEOUT_MS);

    expect(await taskError).toContain('SIGKILL');
    expect(await workers.runTask('getProcessId')).not.toBe(processId);
  });

  it('is killed at shutdown', async () => {
    const workers = new WorkerPool(1);
    const { processId } = await startEndlessTask(workers);
    process.kill(processId, 'SIGSTOP');
    vi.useRealTimers();

    await workers.terminate();

    await waitForExit(processId);
  });
});

describe('a killed worker', () => {
  it('fails one request, and its replacement serves the queue', async ({ client }) => {
    const [processId] = await server.instance.workers.getProcessIds();
    process.kill(processId, 'SIGSTOP');
    const requests = runInParallel(3, () => client.upload('/recognize', { image: photos.subject }));

    await waitForOperationCount(client, 3).finally(() => process.kill(processId, 'SIGKILL'));

    expect((await requests).map(response => response.status).sort()).toEqual([200, 200, 500]);
  });

  it('does not block shutdown when it was idle', async () => {
    const [processId] = await server.instance.workers.getProcessIds();
    process.kill(processId, 'SIGKILL');
    await waitForExit(processId);

    await server.restart();

    expect((await server.createClient().get('/health')).status).toBe(200);
  });
});
