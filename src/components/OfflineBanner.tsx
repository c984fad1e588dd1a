import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InverseContext } from './InverseContext';

export const OFFLINE_MESSAGE = 'No connection';

/** `isInline` omits the screen margins, inside a dialog or a sheet. */
export function OfflineBanner({ isInline }: { isInline?: boolean }) {
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <InverseContext value>
      <View accessible role="alert" style={[styles.banner, !isInline && styles.margins]}>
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
    paddingHorizontal: spacing.lg,
    borderRadius: radii.image,
    backgroundColor: colors.primary,
  },
  margins: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
