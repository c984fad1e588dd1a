import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InverseContext } from '../InverseContext';

export const STATUS_CHIP_HEIGHT = 32;

/** A static capsule: grey with a tick when all is well, white with an alert when not. */
export function StatusChip({ label, isWarning }: { label: string; isWarning: boolean }) {
  return (
    <InverseContext value={isWarning}>
      <View style={[styles.chip, isWarning && styles.warning]}>
        <Icon name={isWarning ? 'triangle-alert' : 'check'} size={14} />
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
      </View>
    </InverseContext>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: STATUS_CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.control,
  },
  warning: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
