import { rmSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { ApiClient } from './ApiClient.js';
import { createTemporaryDirectory, startServerProcess } from './serverProcess.js';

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
  const server = await startServerProcess(command, {
    DATA_DIRECTORY: dataDirectory,
    WORKER_COUNT: '1',
    ...environment,
  });
  onTestFinished(async () => void (await server.stop()));
  return { ...server, client: new ApiClient(server.baseUrl) };
}
