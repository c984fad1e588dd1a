import { MAX_IMAGE_SIDE } from '../config/limits';
import type { LocalImage, PlatformAdapters } from '../platform/types';

/** At this quality a 1280 px JPEG stays under the server's 5 MB limit, even for pure noise. */
const JPEG_QUALITY = 90;

/** Re-encodes a camera or gallery file as an upright JPEG of at most 1280 px, and deletes it. */
export async function prepareUploadImage(
  { imageResizer, files }: PlatformAdapters,
  sourceUri: string,
): Promise<LocalImage> {
  try {
    return await imageResizer.resizeImage(sourceUri, {
      maxSide: MAX_IMAGE_SIDE,
      quality: JPEG_QUALITY,
    });
  } finally {
    await files.deleteTemporaryFile(sourceUri);
  }
}
