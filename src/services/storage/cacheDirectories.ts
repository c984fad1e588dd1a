import type { FileAdapter } from '../../platform/types';

/** Holds every cached file. Sign-out deletes it. */
export const CACHE_ROOT_DIRECTORY = 'accounts';

export function getCacheDirectory(accountId: string, cacheName: string): string {
  return `${CACHE_ROOT_DIRECTORY}/${accountId}/${cacheName}`;
}

/** Deletes the oldest files of `directory` until the rest fit, and returns the deleted paths. */
export async function trimDirectory(
  files: FileAdapter,
  directory: string,
  maxByteCount: number,
): Promise<string[]> {
  const entries = await files.listFiles(directory);
  entries.sort((first, second) => second.modifiedAt - first.modifiedAt);

  const excessPaths: string[] = [];
  let totalByteCount = 0;
  for (const { path, byteCount } of entries) {
    totalByteCount += byteCount;
    if (totalByteCount > maxByteCount) {
      excessPaths.push(path);
    }
  }
  await Promise.all(excessPaths.map(path => files.deletePath(path)));
  return excessPaths;
}
