import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import type { LocalImage } from '../platform/types';
import { prepareUploadImage } from '../services/prepareUploadImage';
import { showRequestErrorToast } from '../utils/toasts';

export type PhotoSlot = ReturnType<typeof usePhotoSlot>;

/** Holds one photo ready for upload, and deletes its file on replacement or unmount. */
export function usePhotoSlot(onChange: () => void) {
  const platform = usePlatform();
  const [photo, setPhoto] = useState<LocalImage>();
  const [isPreparing, setIsPreparing] = useState(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (photo) {
        void platform.files.deleteTemporaryFile(photo.uri);
      }
    };
  }, [platform, photo]);

  async function loadPhoto(sourceUri: string) {
    setIsPreparing(true);
    try {
      const preparedPhoto = await prepareUploadImage(platform, sourceUri);
      if (isMounted.current) {
        setPhoto(preparedPhoto);
        onChange();
      } else {
        await platform.files.deleteTemporaryFile(preparedPhoto.uri);
      }
    } catch {
      showRequestErrorToast({ errorCode: 'INVALID_IMAGE' });
    }
    setIsPreparing(false);
  }

  function removePhoto() {
    setPhoto(undefined);
    onChange();
  }

  return { photo: isPreparing ? undefined : photo, isPreparing, loadPhoto, removePhoto };
}
