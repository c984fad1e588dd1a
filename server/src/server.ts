import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { Mailer } from './accounts/mailer.js';
import { createApp } from './app.js';
import type { ServerConfig } from './config.js';
import { openDatabase } from './database/connection.js';
import { lockDataDirectory } from './database/directoryLock.js';
import { ImageFileStore } from './images/ImageFileStore.js';
import { recoverData, scheduleMaintenance } from './maintenance.js';
import { createServices } from './services.js';
import { WorkerPool } from './workers/WorkerPool.js';

/** Longer than the idle timeout of common proxies, so that the proxy closes a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

/** Longer than the app's 20 s request timeout. */
const DRAIN_TIMEOUT_MS = 25_000;

interface ServerOptions {
  mailer: Mailer;
  logger: Logger;
  validateResponses?: boolean;
}

export type Server = Awaited<ReturnType<typeof createServer>>;

/** Opens the data directory, starts the workers and recovers from the previous exit. */
export async function createServer(
  config: ServerConfig,
  { mailer, logger, validateResponses }: ServerOptions,
) {
  mkdirSync(config.DATA_DIRECTORY, { recursive: true, mode: 0o700 });
  const directoryLock = lockDataDirectory(config.DATA_DIRECTORY);
  const workers = new WorkerPool(config.WORKER_COUNT);
  const database = openDatabase(config.DATA_DIRECTORY);
  const imageFiles = new ImageFileStore(config.DATA_DIRECTORY);
  const services = createServices({ database, imageFiles, workers, mailer, logger });
  const app = createApp(services, { logger, validateResponses, trustProxy: config.TRUST_PROXY });
  const httpServer = createHttpServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);

  const [workerProcessIds] = await Promise.all([workers.getProcessIds(), recoverData(services)]);
  const stopMaintenance = scheduleMaintenance(database, services, logger);

  return {
    database,
    workers,
    services,

    /** Resolves with the bound port. */
    async listen(): Promise<number> {
      await once(httpServer.listen(config.PORT, config.HOST), 'listening');
      const { port } = httpServer.address() as AddressInfo;
      logger.info({ host: config.HOST, port, workerProcessIds }, 'listening');
      return port;
    },

    /** Finishes the requests in progress, then releases every resource. */
    async close(): Promise<void> {
      await drainConnections(httpServer);
      await workers.terminate();
      stopMaintenance();
      database.$client.close();
      directoryLock.release();
    },
  };
}

/** npm forwards a signal that the terminal has already delivered, so repeats are ignored. */
export function closeOnSignal(server: Server): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close();
    });
  }
}

async function drainConnections(httpServer: HttpServer): Promise<void> {
  // `close` leaves a keep-alive connection open when it becomes idle later.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
