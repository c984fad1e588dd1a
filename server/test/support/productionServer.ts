import { rmSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { ApiClient } from './ApiClient.js';
import { createTemporaryDirectory, spawnServerProcess } from './serverProcess.js';

export const PRODUCTION_COMMAND = [process.execPath, 'src/main.ts'];

/** Returns a directory that is removed after the test. */
export function createTestDirectory(): string {
  const directory = createTemporaryDirectory();
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the production entry point as a child process until the test ends. */
export async function startProductionServer(
  dataDirectory: string,
  { command = PRODUCTION_COMMAND, environment = {} } = {},
) {
  const { waitUntilListening, stop } = spawnServerProcess(command, {
    DATA_DIRECTORY: dataDirectory,
    WORKER_COUNT: '1',
    ...environment,
  });
  onTestFinished(async () => void (await stop()));
  const server = await waitUntilListening();
  return { ...server, stop, client: new ApiClient(server.baseUrl) };
}
