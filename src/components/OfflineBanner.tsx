import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InverseContext } from './InverseContext';

export const OFFLINE_MESSAGE = 'No connection';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <InverseContext value>
      <View accessible role="alert" style={styles.banner}>
        <Icon name="wifi-off" size={18} />
        <AppText variant="label">{OFFLINE_MESSAGE}</AppText>
      </View>
    </InverseContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.image,
    backgroundColor: colors.primary,
  },
});
