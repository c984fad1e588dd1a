import { mkdir } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { ImageFileStore } from '../images/ImageFileStore.js';
import { ImageRepository } from '../images/ImageRepository.js';
import { getDatabasePath } from './connection.js';
import { images } from './schema.js';

/**
 * Copies a data directory, which a running server may be using, to the new directory
 * `backupDirectory`. The copy is itself a data directory. Returns the number of images copied.
 */
export async function createBackup(
  dataDirectory: string,
  backupDirectory: string,
): Promise<number> {
  const source = new Sqlite(getDatabasePath(dataDirectory), { readonly: true });
  await mkdir(backupDirectory, { mode: 0o700 });
  source.prepare('VACUUM INTO ?').run(getDatabasePath(backupDirectory));
  source.close();

  const snapshot = drizzle(new Sqlite(getDatabasePath(backupDirectory)));
  snapshot.$client.pragma('secure_delete = ON');
  const sourceFiles = new ImageFileStore(dataDirectory);
  const backupFiles = new ImageFileStore(backupDirectory);
  let imageCount = 0;
  for (const { ownerId, id } of snapshot
    .select({ ownerId: images.ownerId, id: images.id })
    .from(images)
    .all()) {
    const jpeg = await sourceFiles.readImage(ownerId, id);
    if (jpeg) {
      await backupFiles.writeImage(ownerId, id, jpeg);
      imageCount++;
    } else {
      // The image was erased after the snapshot was taken.
      new ImageRepository(snapshot).deleteImage(ownerId, id);
    }
  }
  snapshot.$client.close();
  return imageCount;
}
