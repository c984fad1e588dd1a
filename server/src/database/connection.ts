import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** How long a statement waits for a lock that another process holds. */
export const BUSY_TIMEOUT_MS = 5000;

export type Database = ReturnType<typeof openDatabase>;

export function getDatabasePath(dataDirectory: string): string {
  return join(dataDirectory, 'likeness.sqlite');
}

export function openDatabase(dataDirectory: string) {
  const connection = new Sqlite(getDatabasePath(dataDirectory), { timeout: BUSY_TIMEOUT_MS });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  // 64 MB holds the name search index of 100,000 operations. A negative value is in KiB.
  connection.pragma('cache_size = -64000');
  const database = drizzle(connection);

  // With foreign keys on, a migration that rebuilds a table would cascade-delete its child rows.
  connection.pragma('foreign_keys = OFF');
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  connection.pragma('foreign_keys = ON');
  return database;
}
