import type { Box, ImageSize } from '../../types/api';
import { clampValue } from '../../utils/clampValue';
import type { FaceAnnotation } from '../overlays/types';
import type { MissingImageStatus } from '../storage/createImageCache';
import type { ResultPhoto } from './types';

/** The content width of a result card on a 360 pt screen. */
export const FRAME_WIDTH = 286;

/** A taller frame would move the verdict off a small screen. */
const MIN_ASPECT_RATIO = 1.15;
const MAX_ASPECT_RATIO = 2;
const THUMBNAIL_SIZE = { width: 1, height: 1 };
const THUMBNAIL_CROP_RATIO = 1.4;

export const MISSING_PHOTO_MESSAGES: Record<MissingImageStatus, string> = {
  removed: 'Photo removed',
  offline: 'Photo not available offline',
  failed: 'Couldn’t load the photo',
};

export function createFullWidthPhoto(
  imageRef: string | undefined,
  imageSize: ImageSize,
  faces: FaceAnnotation[],
): ResultPhoto {
  const aspectRatio = clampValue(
    imageSize.width / imageSize.height,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );
  const frameSize = { width: FRAME_WIDTH, height: FRAME_WIDTH / aspectRatio };
  return { imageRef, variant: 'full', imageSize, frameSize, faces };
}

export function createFaceCrop(
  { imageRef, variant, imageSize }: ResultPhoto,
  box: Box,
): ResultPhoto {
  return {
    imageRef,
    variant,
    imageSize,
    frameSize: THUMBNAIL_SIZE,
    maxCropRatio: THUMBNAIL_CROP_RATIO,
    faces: [{ box }],
  };
}

export function createEnrolledThumbnail(imageRef: string | undefined): ResultPhoto {
  return {
    imageRef,
    variant: 'thumbnail',
    imageSize: THUMBNAIL_SIZE,
    frameSize: THUMBNAIL_SIZE,
    faces: [],
  };
}
