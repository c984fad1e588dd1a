import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { pickGalleryImage } from '../services/pickGalleryImage';
import type { PhotoRouteName, PhotoRoutes } from '../types/navigation';
import { showFailureToast } from '../utils/toasts';
import type { CameraSession } from './useCameraSession';

function reportCaptureFailure(): null {
  showFailureToast('Couldn’t take the photo', 'Try again.');
  return null;
}

/** Gets a photo from the camera or the gallery, and returns its file to `returnRouteName`. */
export function useCameraPhoto({ handle }: CameraSession, returnRouteName: PhotoRouteName) {
  const navigation = useNavigation<NativeStackNavigationProp<PhotoRoutes>>();
  const { files, gallery, haptics } = usePlatform();
  const [isBusy, setIsBusy] = useState(false);

  async function returnPhoto(pendingUri: Promise<string | null>): Promise<void> {
    setIsBusy(true);
    const photoUri = await pendingUri;
    if (!photoUri) {
      setIsBusy(false);
    } else if (navigation.isFocused()) {
      navigation.popTo(returnRouteName, { photoUri }, { merge: true });
    } else {
      await files.deleteTemporaryFile(photoUri);
    }
  }

  function takePhoto(): void {
    if (handle) {
      haptics.triggerHaptic('selection');
      void returnPhoto(handle.takePhoto().catch(reportCaptureFailure));
    }
  }

  return { isBusy, takePhoto, pickPhoto: () => void returnPhoto(pickGalleryImage(gallery)) };
}
