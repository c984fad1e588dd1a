import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { IconName } from '../components/Icon';
import { usePlatform } from '../platform/PlatformContext';
import { pickGalleryImage } from '../services/pickGalleryImage';
import type { PhotoRouteName, StackScreenProps } from '../types/navigation';

type PhotoScreenProps = StackScreenProps<PhotoRouteName>;

export interface PhotoSource {
  icon: IconName;
  label: string;
  onSelect(): void;
}

/** The camera and the gallery. `onPhoto` receives a temporary file from either, and owns it. */
export function usePhotoSources(onPhoto: (uri: string) => void): PhotoSource[] {
  const navigation = useNavigation<PhotoScreenProps['navigation']>();
  const route = useRoute<PhotoScreenProps['route']>();
  const { gallery } = usePlatform();
  const capturedUri = route.params?.photoUri;
  const handleCapture = useEffectEvent(onPhoto);

  useEffect(() => {
    if (capturedUri) {
      navigation.setParams({ photoUri: undefined });
      handleCapture(capturedUri);
    }
  }, [navigation, capturedUri]);

  async function pickFromGallery() {
    const uri = await pickGalleryImage(gallery);
    if (uri) {
      onPhoto(uri);
    }
  }

  return [
    {
      icon: 'camera',
      label: 'Camera',
      onSelect: () => navigation.navigate('Camera', { returnRouteName: route.name }),
    },
    { icon: 'image', label: 'Gallery', onSelect: pickFromGallery },
  ];
}
