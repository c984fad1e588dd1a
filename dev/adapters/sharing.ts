import type { SharingAdapter } from '../../src/platform/types';
import { saveToDownloads } from './temporaryFiles';

export const sharing: SharingAdapter = {
  shareFile: async ({ uri, fileName }) => saveToDownloads(uri, fileName),
  // A download leaves no copy in the page.
  deleteSharedCopy: () => Promise.resolve(),
};
