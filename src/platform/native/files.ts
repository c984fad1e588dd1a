import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  writeFile,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import type { DownloadRequest, FileAdapter } from '../types';
import { deleteIfExists, listRegularFiles } from './fileSystem';
import { toFileUri } from './fileUri';
import { deleteAllTemporaryFiles, deleteTemporaryFile } from './temporaryFiles';

const PRIVATE_DIRECTORY = `${DocumentDirectoryPath}/private`;

function resolvePath(path: string): string {
  return `${PRIVATE_DIRECTORY}/${path}`;
}

/** The backup flag is for iOS. Android's manifest excludes the whole app from backups. */
function createParentDirectory(absolutePath: string): Promise<void> {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  return mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
}

function downloadToPath(request: DownloadRequest, absolutePath: string): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: request.url,
      toFile: absolutePath,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: request.timeoutMs,
      readTimeout: request.timeoutMs,
      // iOS leaves `promise` pending when it could resume an interrupted download.
      resumable: () => reject(new Error(`The download to ${request.path} was interrupted.`)),
    }).promise.then(resolve, reject);
  });
}

export const files: FileAdapter = {
  async downloadFile(request) {
    const destinationPath = resolvePath(request.path);
    const partialPath = `${destinationPath}.${nanoid()}.partial`;
    await createParentDirectory(destinationPath);
    try {
      const { statusCode } = await downloadToPath(request, partialPath);
      if (statusCode === 200) {
        await deleteIfExists(destinationPath); // moveFile does not overwrite on iOS.
        await moveFile(partialPath, destinationPath);
      }
      return statusCode;
    } finally {
      await deleteIfExists(partialPath);
    }
  },

  async getFileUri(path) {
    return (await exists(resolvePath(path))) ? toFileUri(resolvePath(path)) : null;
  },

  readBase64: path => readFile(resolvePath(path), 'base64'),

  async readText(path) {
    return (await exists(resolvePath(path))) ? readFile(resolvePath(path), 'utf8') : null;
  },

  async writeText(path, text) {
    await createParentDirectory(resolvePath(path));
    await writeFile(resolvePath(path), text, 'utf8');
  },

  async listFiles(directory) {
    const entries = await listRegularFiles(resolvePath(directory));
    return entries.map(({ name, size, mtime }) => ({
      path: `${directory}/${name}`,
      byteCount: size,
      modifiedAt: mtime?.getTime() ?? 0,
    }));
  },

  deletePath: path => deleteIfExists(resolvePath(path)),

  async appendImagePart(formData, fieldName, uri) {
    formData.append(fieldName, { uri, name: `${fieldName}.jpg`, type: 'image/jpeg' });
  },

  deleteTemporaryFile,
  deleteAllTemporaryFiles,
};
