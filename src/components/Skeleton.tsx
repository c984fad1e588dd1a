import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { listRowStyles } from './ListRow';

type SkeletonProps = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>;

/** A grey block that holds the layout of content that is still loading. */
export function Skeleton(dimensions: SkeletonProps) {
  return <View style={[styles.block, dimensions]} />;
}

interface SkeletonRowsProps {
  rowCount: number;
  thumbnailRadius?: number;
}

export function SkeletonRows({ rowCount, thumbnailRadius = radii.pill }: SkeletonRowsProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={listRowStyles.row}>
          <Skeleton width={sizes.avatar} height={sizes.avatar} borderRadius={thumbnailRadius} />
          <View style={styles.stack}>
            <Skeleton width={148} height={14} />
            <Skeleton width={84} height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.image, backgroundColor: colors.control },
  stack: { gap: spacing.sm },
});
