import type { GalleryAdapter } from '../../src/platform/types';
import { createTemporaryFile, saveToDownloads } from './temporaryFiles';

export const gallery: GalleryAdapter = {
  pickImage() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? createTemporaryFile(file) : null);
      };
      input.oncancel = () => resolve(null);
      input.click();
    });
  },

  saveImage: async uri => saveToDownloads(uri, 'saved-to-gallery.png'),
};
