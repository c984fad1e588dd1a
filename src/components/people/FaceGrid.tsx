import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { radii, spacing } from '../../config/theme';
import { usePlatform } from '../../platform/PlatformContext';
import type { FaceImage } from '../../types/api';
import { CachedImage } from '../CachedImage';
import { PressableSurface } from '../PressableSurface';
import { Skeleton } from '../Skeleton';

const COLUMN_COUNT = 3;
const TILE_ASPECT_RATIO = 6 / 7;

interface FaceGridProps {
  faces: FaceImage[];
  onOpen(face: FaceImage): void;
  onDelete(face: FaceImage): void;
}

export function FaceGrid({ faces, onOpen, onDelete }: FaceGridProps) {
  return (
    <View style={styles.grid}>
      {faces.map((face, index) => (
        <FaceTile
          key={face.id}
          label={`Photo ${index + 1} of ${faces.length}`}
          imageRef={face.imageRef}
          onOpen={() => onOpen(face)}
          onDelete={() => onDelete(face)}
        />
      ))}
    </View>
  );
}

export function FaceGridSkeleton() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton aspectRatio={TILE_ASPECT_RATIO} />
        </View>
      ))}
    </View>
  );
}

interface FaceTileProps {
  label: string;
  imageRef: string;
  onOpen(): void;
  onDelete(): void;
}

function FaceTile({ label, imageRef, onOpen, onDelete }: FaceTileProps) {
  const { haptics } = usePlatform();
  // The release that ends a long press must not also count as a tap.
  const wasLongPressed = useRef(false);
  const longPress = useLongPressGesture({
    runOnJS: true,
    onActivate: () => {
      wasLongPressed.current = true;
      haptics.triggerHaptic('selection');
      onDelete();
    },
  });

  return (
    <View style={styles.cell}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false}>
          <PressableSurface
            hasPhoto
            label={label}
            onPressIn={() => (wasLongPressed.current = false)}
            onPress={() => !wasLongPressed.current && onOpen()}
            accessibilityActions={[{ name: 'delete', label: 'Delete photo' }]}
            onAccessibilityAction={onDelete}
            style={styles.tile}
          >
            <CachedImage imageRef={imageRef} variant="thumbnail" style={StyleSheet.absoluteFill} />
          </PressableSurface>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { aspectRatio: TILE_ASPECT_RATIO, borderRadius: radii.image },
});
