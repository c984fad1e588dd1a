import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import type { ResultPhoto } from '../../services/results/types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { AnnotatedPhoto } from './AnnotatedPhoto';

const BADGE_SIZE = 18;

interface FaceThumbnailProps {
  photo: ResultPhoto;
  ordinal: number | undefined;
  size: number;
  borderRadius: number;
}

const renderPlaceholder = () => <Icon name="user-round" tone="tertiary" />;

export function FaceThumbnail({ photo, ordinal, size, borderRadius }: FaceThumbnailProps) {
  return (
    <View aria-hidden>
      <AnnotatedPhoto
        photo={photo}
        renderFallback={renderPlaceholder}
        style={{ width: size, borderRadius }}
      />
      {ordinal !== undefined && (
        <View style={styles.badge}>
          <AppText variant="micro" allowFontScaling={false}>
            {ordinal}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
});
