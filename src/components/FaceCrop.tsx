import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../config/theme';
import type { Box, ImageSize } from '../types/api';

const CROP_TO_BOX_RATIO = 1.5;

interface FaceCropProps {
  uri: string;
  imageSize: ImageSize;
  box: Box;
  style?: StyleProp<ViewStyle>;
}

/** The square part of a photo around one face, moved inside the photo near its edges. */
export function FaceCrop({ uri, imageSize: { width, height }, box, style }: FaceCropProps) {
  const cropSide = Math.min(Math.max(box.w, box.h) * CROP_TO_BOX_RATIO, width, height);
  const getCropStart = (center: number, imageSide: number) =>
    Math.min(Math.max(center - cropSide / 2, 0), imageSide - cropSide);
  const toPercentage = (pixels: number) => `${(pixels / cropSide) * 100}%` as const;

  const imageLayout = {
    left: toPercentage(-getCropStart(box.x + box.w / 2, width)),
    top: toPercentage(-getCropStart(box.y + box.h / 2, height)),
    width: toPercentage(width),
    height: toPercentage(height),
  };

  return (
    <View style={[styles.frame, style]}>
      <Image source={{ uri }} style={[styles.image, imageLayout]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.control },
  image: { position: 'absolute' },
});
