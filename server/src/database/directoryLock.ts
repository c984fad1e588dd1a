import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { ConfigurationError } from '../config.js';

/**
 * Admits one server to a data directory, because the embedding cache and start-up recovery assume
 * a single writer. The operating system releases SQLite's file lock when the process dies.
 */
export function lockDataDirectory(dataDirectory: string): { release: () => void } {
  const connection = new Sqlite(join(dataDirectory, 'server.lock'), { timeout: 0 });
  try {
    connection.pragma('journal_mode = MEMORY');
    connection.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    connection.close();
    throw error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY'
      ? new ConfigurationError(`Another server is using DATA_DIRECTORY ${dataDirectory}.`)
      : error;
  }
  return { release: () => connection.close() };
}
