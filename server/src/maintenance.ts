import type { Logger } from 'pino';
import type { Database } from './database/connection.js';
import { runRequestedVacuum, truncateWal } from './database/erasure.js';
import type { Services } from './services.js';

const MINUTE_MS = 60_000;

/** Repairs what an unclean exit or an upgrade left behind. Runs before the server listens. */
export async function recoverData(services: Services): Promise<void> {
  await services.images.deleteOrphanFiles();
  services.operationRunner.failInterruptedOperations();
  await services.embeddingMigrator.migrateOutdatedFaces();
}

/** Starts the periodic jobs, and returns the function that stops them. */
export function scheduleMaintenance(
  database: Database,
  services: Services,
  logger: Logger,
): () => void {
  const runJob = (job: () => void) => {
    try {
      job();
    } catch (error) {
      logger.error({ err: error }, 'maintenance job failed');
    }
  };
  const cleanUpRows = () => {
    services.operationRunner.failInterruptedOperations();
    services.sessions.deleteExpiredSessions();
    services.passwordResets.deleteExpiredCodes();
    services.attemptLimiter.deleteExpiredCounters();
    truncateWal(database);
  };
  const vacuumDatabase = () => runRequestedVacuum(database);

  // After a crash, a request from the previous run can be waiting.
  runJob(vacuumDatabase);
  const timers = [
    setInterval(runJob, MINUTE_MS, cleanUpRows),
    setInterval(runJob, 60 * MINUTE_MS, vacuumDatabase),
  ];
  return () => {
    timers.forEach(clearInterval);
    runJob(vacuumDatabase);
  };
}
