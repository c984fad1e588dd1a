import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../config/theme';
import { useCachedImage } from '../hooks/useCachedImage';
import type { ImageVariant } from '../services/storage/createImageCache';
import { Icon } from './Icon';

interface CachedImageProps {
  imageRef: string;
  /** A thumbnail covers the frame, and a full image fits inside it. */
  variant: ImageVariant;
  /** Shown when the image was removed or cannot be downloaded. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function CachedImage({
  imageRef,
  variant,
  fallback = <Icon name="image-off" tone="tertiary" />,
  style,
}: CachedImageProps) {
  const image = useCachedImage(imageRef, variant);
  return (
    <View style={[styles.frame, style]}>
      {image?.status === 'ready' ? (
        <Image
          source={{ uri: image.uri }}
          resizeMode={variant === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        image && fallback
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
});
