import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layOutPhoto } from '../../services/overlays/photoLayout';
import { FRAME_WIDTH } from '../../services/results/resultPhotos';
import type { Box, ImageSize } from '../../types/api';
import { OverlayPaths } from './OverlayPaths';

interface BoxedPhotoProps {
  uri: string;
  imageSize: ImageSize;
  boxes: Box[];
  isDashed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A local photo with its faces marked, fitted inside the frame that `style` gives it. */
export function BoxedPhoto({ uri, imageSize, boxes, isDashed, style }: BoxedPhotoProps) {
  const scale = FRAME_WIDTH / Math.max(imageSize.width, imageSize.height);
  const layout = layOutPhoto({
    imageSize,
    frameSize: { width: imageSize.width * scale, height: imageSize.height * scale },
    faces: boxes.map(box => ({ box, outline: isDashed ? 'dashed' : 'brackets' })),
  });
  return (
    <View style={style}>
      <Image
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      <OverlayPaths layout={layout} />
    </View>
  );
}
