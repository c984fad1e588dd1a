import { useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../config/theme';
import { useCachedImage } from '../../hooks/useCachedImage';
import { toPercentagePosition } from '../../services/overlays/boxGeometry';
import { layOutPhoto } from '../../services/overlays/photoLayout';
import type { ResultPhoto } from '../../services/results/types';
import type { MissingImageStatus } from '../../services/storage/createImageCache';
import { FaceLabel } from './FaceLabel';
import { OverlayPaths } from './OverlayPaths';
import { PendingImagesContext } from './PendingImagesContext';

interface PhotoProps {
  photo: ResultPhoto;
  renderFallback(status: MissingImageStatus): ReactNode;
}

/** A stored photo, cropped to its frame, under its overlays. `style` sets the frame's width. */
export function AnnotatedPhoto({
  photo,
  renderFallback,
  style,
}: PhotoProps & { style: StyleProp<ViewStyle> }) {
  const { imageRef, frameSize } = photo;
  return (
    <View style={[styles.frame, { aspectRatio: frameSize.width / frameSize.height }, style]}>
      {imageRef === undefined ? (
        renderFallback('removed')
      ) : (
        <PhotoLayers
          key={imageRef}
          imageRef={imageRef}
          photo={photo}
          renderFallback={renderFallback}
        />
      )}
    </View>
  );
}

function PhotoLayers({ imageRef, photo, renderFallback }: PhotoProps & { imageRef: string }) {
  const image = useCachedImage(imageRef, photo.variant);
  const layout = useMemo(() => layOutPhoto(photo), [photo]);
  const [isDecoded, setIsDecoded] = useState(false);
  const addPendingImage = useContext(PendingImagesContext);
  const isPending = !image || (image.status === 'ready' && !isDecoded);

  useEffect(() => (isPending ? addPendingImage?.() : undefined), [isPending, addPendingImage]);

  if (image?.status !== 'ready') {
    return image && renderFallback(image.status);
  }
  return (
    <View accessible role="img" aria-label="Checked photo" style={StyleSheet.absoluteFill}>
      <Image
        testID="result-photo"
        source={{ uri: image.uri }}
        fadeDuration={0}
        onLoadEnd={() => setIsDecoded(true)}
        style={[styles.image, toPercentagePosition(layout.imageBox, layout.frameSize)]}
      />
      <OverlayPaths layout={layout} />
      {layout.labels.map((label, index) => (
        <FaceLabel key={index} label={label} frameSize={layout.frameSize} />
      ))}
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
  image: { position: 'absolute' },
});
