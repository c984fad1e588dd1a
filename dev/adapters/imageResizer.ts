import type { ImageResizerAdapter, LocalImage, ResizeOptions } from '../../src/platform/types';
import { createTemporaryFile, readTemporaryFile } from './temporaryFiles';

export async function writeResizedJpeg(
  source: ImageBitmapSource,
  { maxSide, quality }: ResizeOptions,
): Promise<LocalImage> {
  const bitmap = await createImageBitmap(source, { imageOrientation: 'from-image' });
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`A ${width}×${height} canvas has no 2D context.`);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return { uri: createTemporaryFile(jpeg), width, height };
}

export const imageResizer: ImageResizerAdapter = {
  resizeImage: async (uri, options) => writeResizedJpeg(readTemporaryFile(uri), options),
};
