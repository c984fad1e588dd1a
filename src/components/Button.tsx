import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Spinner } from './Spinner';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'link';
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows progress in the button and ignores presses. */
  isLoading?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isDisabled = false,
  isLoading = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: ButtonProps) {
  // A disabled link has no fill, so it reads as text and needs the contrast of text.
  const disabledTone = variant === 'link' ? 'tertiary' : 'disabled';
  const tone = isDisabled ? disabledTone : 'primary';
  return (
    <PressableSurface
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      isInverse={variant === 'primary' && !isDisabled}
      style={[
        styles.button,
        variant !== 'link' && styles.filled,
        isCompact && styles.compact,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 16 : 18} tone={tone} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        tone={tone}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.control },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
