import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import type { LocalImage } from '../platform/types';
import { prepareUploadImage } from '../services/prepareUploadImage';
import { showRequestErrorToast } from '../utils/toasts';
import { useStateWithFiles } from './useStateWithFiles';

export type PhotoSlot = ReturnType<typeof usePhotoSlot>;

const listPhotoFiles = (photo: LocalImage | undefined) => (photo ? [photo.uri] : []);

/** Holds one photo ready for upload, and deletes its file on replacement or unmount. */
export function usePhotoSlot(onChange: () => void) {
  const platform = usePlatform();
  const [photo, updatePhoto] = useStateWithFiles<LocalImage | undefined>(undefined, listPhotoFiles);
  const [isPreparing, setIsPreparing] = useState(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function loadPhoto(sourceUri: string) {
    setIsPreparing(true);
    try {
      const preparedPhoto = await prepareUploadImage(platform, sourceUri);
      updatePhoto(() => (isMounted.current ? preparedPhoto : undefined), preparedPhoto.uri);
      onChange();
    } catch {
      showRequestErrorToast({ errorCode: 'INVALID_IMAGE' });
    }
    setIsPreparing(false);
  }

  function removePhoto() {
    updatePhoto(() => undefined);
    onChange();
  }

  return { photo: isPreparing ? undefined : photo, isPreparing, loadPhoto, removePhoto };
}
