import { onTestFinished, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { scheduleMaintenance } from '../../src/maintenance.js';
import type { ApiClient } from './ApiClient.js';
import type { TestServer } from './testServer.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const POLLING_TIMEOUT_MS = MINUTE_MS;

/** Moves `Date` forward until the end of the test. Timers keep running in real time. */
export function advanceClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
}

/** Schedules the periodic jobs on fake timers, and returns the function that advances them. */
export function startMaintenance({ instance }: TestServer): (durationMs: number) => void {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const stopMaintenance = scheduleMaintenance(
    instance.database,
    instance.services,
    createLogger('error'),
  );
  onTestFinished(() => {
    vi.useRealTimers();
    stopMaintenance();
  });
  return vi.advanceTimersByTime;
}

export function runInParallel<Result>(count: number, action: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

export async function waitForOperationCount(
  client: ApiClient,
  expectedCount: number,
): Promise<void> {
  await vi.waitUntil(
    async () => (await client.get('/stats')).body.operationCount === expectedCount,
    POLLING_TIMEOUT_MS,
  );
}

/** Runs `action` after the next worker task finishes and before its caller receives the result. */
export function runDuringNextTask(server: TestServer, action: () => Promise<unknown>): void {
  const { workers } = server.instance;
  const runTask = workers.runTask.bind(workers);
  vi.spyOn(workers, 'runTask').mockImplementationOnce(async (...parameters) => {
    const result = await runTask(...parameters);
    await action();
    return result;
  });
}
