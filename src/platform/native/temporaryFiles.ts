import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { deleteIfExists, listRegularFiles } from './fileSystem';
import { toFilePath } from './fileUri';

/** On Android, react-native-share's FileProvider serves the internal cache directory. */
export const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/** Other subdirectories belong to the system and to React Native's own caches. */
const TEMPORARY_DIRECTORIES = new Set(
  [
    TemporaryDirectoryPath, // Camera, picker and PDF. On Android it equals CachesDirectoryPath.
    CachesDirectoryPath, // Resizer.
    `${TemporaryDirectoryPath}/ReactNative`, // View captures on iOS.
    ExternalCachesDirectoryPath, // View captures on Android. Empty on iOS.
    SHARE_DIRECTORY,
  ].filter(Boolean),
);

export async function deleteTemporaryFile(uri: string): Promise<void> {
  try {
    await deleteIfExists(toFilePath(uri));
  } catch {
    // The next deleteAllTemporaryFiles call retries.
  }
}

export async function deleteAllTemporaryFiles(): Promise<void> {
  const listings = await Promise.all([...TEMPORARY_DIRECTORIES].map(listRegularFiles));
  await Promise.all(listings.flat().map(file => deleteIfExists(file.path)));
}
