import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../config/theme';
import { toPercentagePosition } from '../services/overlays/boxGeometry';
import { layOutPhoto } from '../services/overlays/photoLayout';
import type { Box, ImageSize } from '../types/api';

const SQUARE_CROP = { frameSize: { width: 1, height: 1 }, maxCropRatio: 1.5 };

interface FaceCropProps {
  uri: string;
  imageSize: ImageSize;
  box: Box;
  style?: StyleProp<ViewStyle>;
}

/** The square part of a local photo around one face. */
export function FaceCrop({ uri, imageSize, box, style }: FaceCropProps) {
  const { imageBox, frameSize } = layOutPhoto({ ...SQUARE_CROP, imageSize, faces: [{ box }] });
  return (
    <View style={[styles.frame, style]}>
      <Image source={{ uri }} style={[styles.image, toPercentagePosition(imageBox, frameSize)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.control },
  image: { position: 'absolute' },
});
