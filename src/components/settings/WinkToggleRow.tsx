import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, textColors } from '../../config/theme';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../platform/PlatformContext';
import { useUpdateAccountMutation } from '../../store/api/accountApi';
import { showRequestErrorToast } from '../../utils/toasts';
import { SettingsRow } from './SettingsRow';

export function WinkToggleRow() {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { haptics } = usePlatform();
  const [updateAccount, { isLoading, originalArgs: pendingSettings }] = useUpdateAccountMutation();
  const { winkEnabled } = isLoading && pendingSettings ? pendingSettings : account;

  async function toggleWink() {
    haptics.triggerHaptic('selection');
    const { error } = await updateAccount({ winkEnabled: !winkEnabled });
    if (error) {
      showRequestErrorToast(error);
    }
  }

  return (
    <SettingsRow
      role="switch"
      aria-checked={winkEnabled}
      label="Wink capture"
      icon="scan-eye"
      title="Wink capture"
      subtitle="Show the Wink tile on Home"
      onPress={toggleWink}
      isDisabled={!isOnline}
      trailing={
        <View style={[styles.track, winkEnabled && styles.trackOn, !isOnline && styles.disabled]}>
          <View style={[styles.thumb, winkEnabled && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: textColors.secondary },
  thumbOn: { backgroundColor: colors.onPrimary },
});
