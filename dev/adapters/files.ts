import { delMany, entries, get, keys, set } from 'idb-keyval';
import type { FileAdapter } from '../../src/platform/types';
import { deleteAllTemporaryFiles, deleteTemporaryFile, readTemporaryFile } from './temporaryFiles';

function writeFile(path: string, content: Blob): Promise<void> {
  return set(path, new File([content], path, { type: content.type }));
}

function readDataUri(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Stores each file in IndexedDB under its path, so that it survives a reload. */
export const files: FileAdapter = {
  async downloadFile({ url, headers, path, timeoutMs }) {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (response.status === 200) {
      await writeFile(path, await response.blob());
    }
    return response.status;
  },

  async getFileUri(path) {
    const file = await get<File>(path);
    return file ? readDataUri(file) : null;
  },

  async readBase64(path) {
    const dataUri = await files.getFileUri(path);
    if (dataUri === null) {
      throw new Error(`File ${path} does not exist.`);
    }
    return dataUri.slice(dataUri.indexOf(',') + 1);
  },

  async readText(path) {
    const file = await get<File>(path);
    return file ? file.text() : null;
  },

  writeText: (path, text) => writeFile(path, new Blob([text])),

  async listFiles(directory) {
    const allFiles = await entries<string, File>();
    return allFiles
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
      .map(([path, file]) => ({ path, byteCount: file.size, modifiedAt: file.lastModified }));
  },

  async deletePath(path) {
    const allPaths = await keys<string>();
    await delMany(allPaths.filter(key => key === path || key.startsWith(`${path}/`)));
  },

  async appendImagePart(formData, fieldName, uri) {
    formData.append(fieldName, readTemporaryFile(uri), `${fieldName}.jpg`);
  },

  deleteTemporaryFile,
  deleteAllTemporaryFiles,
};
