/** An in-memory @dr.pogodin/react-native-fs with the stricter behaviour of each platform. */
import path from 'node:path';

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const ExternalCachesDirectoryPath = '/external-caches';
export const TemporaryDirectoryPath = '/temporary';

export const MODIFIED_AT = new Date('2027-01-04T09:30:00Z');
export const fileContents = new Map<string, string>();
export const backupExclusions = new Set<string>();
const directories = new Set<string>();

export function resetFileSystem() {
  fileContents.clear();
  backupExclusions.clear();
  directories.clear();
  downloadFile.mockReset();
}

export function addFile(filePath: string, contents = 'contents') {
  addDirectory(path.posix.dirname(filePath));
  fileContents.set(filePath, contents);
}

function addDirectory(directory: string) {
  directories.add(directory);
  if (directory !== '/') addDirectory(path.posix.dirname(directory));
}

export const downloadFile = jest.fn();

export async function exists(target: string) {
  return fileContents.has(target) || directories.has(target);
}

async function assertExists(target: string) {
  if (!(await exists(target))) throw new Error(`${target} does not exist.`);
}

export async function mkdir(
  directory: string,
  options?: { NSURLIsExcludedFromBackupKey: boolean },
) {
  addDirectory(directory);
  if (options?.NSURLIsExcludedFromBackupKey) backupExclusions.add(directory);
}

export async function writeFile(filePath: string, contents: string) {
  await assertExists(path.posix.dirname(filePath));
  fileContents.set(filePath, contents);
}

export async function readFile(filePath: string, encoding: BufferEncoding = 'utf8') {
  await assertExists(filePath);
  return Buffer.from(fileContents.get(filePath) ?? '').toString(encoding);
}

export async function copyFile(source: string, destination: string) {
  if (await exists(destination)) throw new Error(`${destination} already exists.`);
  await writeFile(destination, await readFile(source));
}

export async function moveFile(source: string, destination: string) {
  await copyFile(source, destination);
  await unlink(source);
}

export async function unlink(target: string) {
  await assertExists(target);
  for (const entry of [...fileContents.keys(), ...directories]) {
    if (entry !== target && !entry.startsWith(`${target}/`)) continue;
    fileContents.delete(entry);
    directories.delete(entry);
  }
}

export async function readDir(directory: string) {
  await assertExists(directory);
  return [...fileContents.keys(), ...directories]
    .filter(entry => path.posix.dirname(entry) === directory)
    .map(entry => ({
      name: path.posix.basename(entry),
      path: entry,
      size: fileContents.get(entry)?.length,
      mtime: MODIFIED_AT,
      isFile: () => fileContents.has(entry),
    }));
}
