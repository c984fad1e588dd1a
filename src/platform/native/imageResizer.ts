import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizerAdapter } from '../types';

/** The library applies the EXIF orientation itself. */
const EXTRA_ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageResizer: ImageResizerAdapter = {
  async resizeImage(sourceUri, { maxSide, quality }) {
    const { uri, width, height } = await ImageResizer.createResizedImage(
      sourceUri,
      maxSide,
      maxSide,
      'JPEG',
      quality,
      EXTRA_ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height };
  },
};
