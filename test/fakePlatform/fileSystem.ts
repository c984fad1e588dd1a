import { posix } from 'node:path';
import type { FileAdapter } from '../../src/platform/types';
import { createId } from '../factories';
import type { FakeApi } from '../fakeApi';

export function createFakeFileSystem(api: FakeApi) {
  const storedFiles = new Map<string, { content: string; modifiedAt: number }>();
  const temporaryFiles = new Set<string>();

  function createTemporaryFile(fileName: string): string {
    const uri = `file:///temporary/${createId('file')}/${fileName}`;
    temporaryFiles.add(uri);
    return uri;
  }

  function assertTemporaryFileExists(uri: string): void {
    if (!temporaryFiles.has(uri)) {
      throw new Error(`Temporary file ${uri} does not exist.`);
    }
  }

  const adapter: FileAdapter = {
    async downloadFile({ url, headers, path, timeoutMs }) {
      const request = { method: 'GET', url, headers: new Headers(headers), body: {}, timeoutMs };
      const { status, body } = await api.sendRequest(request);
      if (status === 200) {
        storedFiles.set(path, { content: body, modifiedAt: Date.now() });
      }
      return status;
    },
    getFileUri: async path => (storedFiles.has(path) ? `file:///private/${path}` : null),
    async readBase64(path) {
      const file = storedFiles.get(path);
      if (!file) {
        throw new Error(`File ${path} does not exist.`);
      }
      return Buffer.from(file.content).toString('base64');
    },
    readText: async path => storedFiles.get(path)?.content ?? null,
    async writeText(path, content) {
      storedFiles.set(path, { content, modifiedAt: Date.now() });
    },
    listFiles: async directory =>
      [...storedFiles]
        .filter(([path]) => posix.dirname(path) === directory)
        .map(([path, { content, modifiedAt }]) => ({
          path,
          byteCount: Buffer.byteLength(content),
          modifiedAt,
        })),
    async deletePath(path) {
      [...storedFiles.keys()]
        .filter(storedPath => storedPath === path || storedPath.startsWith(`${path}/`))
        .forEach(storedPath => storedFiles.delete(storedPath));
    },
    async appendImagePart(formData, fieldName, uri) {
      assertTemporaryFileExists(uri);
      formData.append(fieldName, uri);
    },
    async deleteTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
    deleteAllTemporaryFiles: async () => temporaryFiles.clear(),
  };

  return { adapter, storedFiles, temporaryFiles, createTemporaryFile, assertTemporaryFileExists };
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;
