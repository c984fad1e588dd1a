import type { Image } from 'react-native-nitro-image';
import { HybridFrameConverter, type Frame } from 'react-native-vision-camera';
import { toFileUri } from '../fileUri';

const MAX_FRAME_SIDE = 640;
const FRAME_JPEG_QUALITY = 85;

/** Copies `frame` to an upright image. The camera may deliver larger frames than were requested. */
export function copyFrameToImage(frame: Frame): Image {
  'worklet';
  const image = HybridFrameConverter.convertFrameToImage(frame);
  const scale = MAX_FRAME_SIDE / Math.max(image.width, image.height);
  if (scale >= 1) return image;
  try {
    return image.resize(Math.round(image.width * scale), Math.round(image.height * scale));
  } finally {
    image.dispose();
  }
}

/** Resolves to the URI of a temporary JPEG, and disposes of `image`. */
export async function saveFrameImage(image: Image): Promise<string> {
  try {
    return toFileUri(await image.saveToTemporaryFileAsync('jpg', FRAME_JPEG_QUALITY));
  } finally {
    image.dispose();
  }
}
