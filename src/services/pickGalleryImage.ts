import type { GalleryAdapter } from '../platform/types';
import { showFailureToast } from '../utils/toasts';

/** Resolves to null on cancellation, and on a failure, which it reports in a toast. */
export async function pickGalleryImage(gallery: GalleryAdapter): Promise<string | null> {
  try {
    return await gallery.pickImage();
  } catch {
    showFailureToast('Can’t open that photo', 'Choose another, or use the camera.');
    return null;
  }
}
