import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { MISSING_PHOTO_MESSAGES } from '../../services/results/resultPhotos';
import type { MissingImageStatus } from '../../services/storage/createImageCache';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ServerButton } from '../ServerButton';

interface MissingPhotoProps {
  status: MissingImageStatus;
  onRetry?(): void;
}

export function MissingPhoto({ status, onRetry }: MissingPhotoProps) {
  const isRetryable = status === 'failed' && onRetry !== undefined;
  return (
    <View style={styles.container}>
      {!isRetryable && <Icon name="image-off" size={28} tone="tertiary" />}
      <AppText variant="caption" tone="secondary" isCentered>
        {MISSING_PHOTO_MESSAGES[status]}
      </AppText>
      {isRetryable && <ServerButton isCompact label="Retry" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
