import { BUSY_TIMEOUT_MS, type Database } from './connection.js';
import { vacuumRequests } from './schema.js';

/**
 * Must follow every erasure. `secure_delete` zeroes deleted rows in the database file, and this
 * checkpoint discards the older page copies in the WAL. It has no effect while a backup reads.
 */
export function truncateWal({ $client: connection }: Database): void {
  // Waiting for the backup would block the main thread.
  connection.pragma('busy_timeout = 0');
  try {
    connection.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    connection.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}

/** Page splits leave copies of rows and index keys that only VACUUM removes. */
export function requestVacuum(database: Database): void {
  database.insert(vacuumRequests).values({ requestedAt: new Date() }).run();
}

/** VACUUM rewrites the file and blocks other queries, so requests are batched. */
export function runRequestedVacuum(database: Database): void {
  if (database.select().from(vacuumRequests).get()) {
    database.$client.exec('VACUUM');
    database.delete(vacuumRequests).run();
  }
  truncateWal(database);
}
