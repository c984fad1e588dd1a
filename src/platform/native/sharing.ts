import { copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharingAdapter } from '../types';
import { deleteIfExists } from './fileSystem';
import { toFilePath, toFileUri } from './fileUri';
import { SHARE_DIRECTORY } from './temporaryFiles';

/**
 * Shares a copy that lasts until the next share or clean-up, because an Android app may read the
 * file after `Share.open` has resolved. The recipient sees the copy's name.
 */
export const sharing: SharingAdapter = {
  async shareFile({ uri, fileName, mimeType }) {
    const copyPath = `${SHARE_DIRECTORY}/${fileName}`;
    await deleteIfExists(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    await copyFile(toFilePath(uri), copyPath);
    await Share.open({ url: toFileUri(copyPath), type: mimeType, failOnCancel: false });
  },
  deleteSharedCopy: () => deleteIfExists(SHARE_DIRECTORY),
};
