import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { TASK_TIMEOUT_MS } from '../../src/workers/WorkerPool.js';
import { photos } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { POLLING_TIMEOUT_MS, runInParallel, waitForOperationCount } from '../support/timing.js';

const { server, it } = await startTestServer({ WORKER_COUNT: '1' });

describe('a worker that exceeds the task timeout', () => {
  it('fails that task and is replaced', async () => {
    const { workers } = server.instance;
    const [processId] = await workers.getProcessIds();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());

    // A bcrypt cost of 31 takes days.
    const task = workers.runTask('verifySecret', 'secret', `$2b$31$${'a'.repeat(53)}`);
    while (vi.getTimerCount() === 0) await sleep(10);
    vi.advanceTimersByTime(TASK_TIMEOUT_MS);

    await expect(task).rejects.toThrow('SIGKILL');
    expect(await workers.runTask('getProcessId')).not.toBe(processId);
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
    await vi.waitFor(
      () => expect(() => process.kill(processId, 0)).toThrow('ESRCH'),
      POLLING_TIMEOUT_MS,
    );

    await server.restart();

    expect((await server.createClient().get('/health')).status).toBe(200);
  });
});
