import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

interface ListeningLog {
  port: number;
  workerProcessIds: number[];
}

export function createTemporaryDirectory(): string {
  return mkdtempSync(join(tmpdir(), 'likeness-'));
}

/** Runs `command`, which starts the production entry point. */
export function spawnServerProcess(command: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(command[0], command.slice(1), {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      // A caller that requests a reset passes the address of its own SMTP server.
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'likeness@example.com',
      ...environment,
    },
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  const listeningLog = new Promise<ListeningLog>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line));
    });
    exitCode.then(code => reject(new Error(`The server exited with code ${code}`)), reject);
  });

  return {
    async waitUntilListening() {
      const { port, workerProcessIds } = await listeningLog;
      return {
        baseUrl: `http://127.0.0.1:${port}`,
        processId: Number(child.pid),
        workerProcessIds,
      };
    },

    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
