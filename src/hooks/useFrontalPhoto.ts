import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { prepareUploadImage } from '../services/prepareUploadImage';
import type { CameraSession } from './useCameraSession';

/**
 * Takes and resizes a photo when `isRequested` becomes true. `onPhoto` becomes the owner of its
 * file. The photo is discarded if `isRequested` becomes false first.
 */
export function useFrontalPhoto(
  { handle, reportFailure }: CameraSession,
  isRequested: boolean,
  onPhoto: (uri: string) => void,
): void {
  const platform = usePlatform();
  const handlePhoto = useEffectEvent(onPhoto);

  useEffect(() => {
    if (!isRequested || !handle) {
      return;
    }
    let isCancelled = false;
    handle
      .takePhoto()
      .then(uri => prepareUploadImage(platform, uri))
      .then(({ uri }) => (isCancelled ? platform.files.deleteTemporaryFile(uri) : handlePhoto(uri)))
      .catch(() => isCancelled || reportFailure());
    return () => {
      isCancelled = true;
    };
  }, [isRequested, handle, platform, reportFailure]);
}
