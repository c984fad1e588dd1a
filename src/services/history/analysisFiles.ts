import type { FileAdapter } from '../../platform/types';
import type { Operation } from '../../types/api';
import { getCacheDirectory, trimDirectory } from '../storage/cacheDirectories';

const MAX_CACHE_BYTES = 20 * 1024 * 1024;

/** Stores whole analyses, one file each: their meshes are too large for the history slice. */
export function openAnalysisFiles(files: FileAdapter, accountId: string) {
  const directory = getCacheDirectory(accountId, 'analyses');
  const getPath = (operationId: string) => `${directory}/${encodeURIComponent(operationId)}.json`;

  return {
    hasAnalysis: async (operationId: string) =>
      (await files.getFileUri(getPath(operationId))) !== null,

    /** Resolves to null when the file is missing, or truncated by an interrupted write. */
    readAnalysis: (operationId: string): Promise<Operation | null> =>
      files
        .readText(getPath(operationId))
        .then(text => (text === null ? null : JSON.parse(text)))
        .catch(() => null),

    async writeAnalysis(operation: Operation) {
      await files.writeText(getPath(operation.id), JSON.stringify(operation));
      await trimDirectory(files, directory, MAX_CACHE_BYTES);
    },

    deleteAnalysis: (operationId: string) => files.deletePath(getPath(operationId)),
  };
}
