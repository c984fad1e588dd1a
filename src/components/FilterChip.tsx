import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
}

export function FilterChip({ label, isSelected, onPress, icon }: FilterChipProps) {
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={() => onPress()}
      isInverse={isSelected}
      style={styles.chip}
    >
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="label">{label}</AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // At this width the screen's edge cuts a chip of History's row, which shows that it scrolls.
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
