import { exists, readDir, unlink, type ReadDirResItemT } from '@dr.pogodin/react-native-fs';

/** Deletes a file or a directory. A missing `absolutePath` is not an error. */
export async function deleteIfExists(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    // Android reports a missing file with no error code.
    if (await exists(absolutePath)) throw error;
  }
}

/** Lists the files, but not the directories, in `absolutePath`. A missing directory has none. */
export async function listRegularFiles(absolutePath: string): Promise<ReadDirResItemT[]> {
  if (!(await exists(absolutePath))) return [];
  const entries = await readDir(absolutePath);
  return entries.filter(entry => entry.isFile());
}
