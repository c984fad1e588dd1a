import { PermissionDeniedError } from '../../src/platform/PermissionDeniedError';
import type { GalleryAdapter } from '../../src/platform/types';
import type { FakeFileSystem } from './fileSystem';

interface FakeGalleryState {
  /** The file name of the photo that the user picks; null cancels the picker. */
  selection: string | null;
  canSave: boolean;
  savedUris: string[];
}

export function createFakeGallery(fileSystem: FakeFileSystem) {
  const state: FakeGalleryState = { selection: 'gallery.jpg', canSave: true, savedUris: [] };

  const adapter: GalleryAdapter = {
    pickImage: async () => state.selection && fileSystem.createTemporaryFile(state.selection),
    async saveImage(uri) {
      if (!state.canSave) {
        throw new PermissionDeniedError('The photo library denied write access.');
      }
      fileSystem.assertTemporaryFileExists(uri);
      state.savedUris.push(uri);
    },
  };

  return { adapter, state };
}
