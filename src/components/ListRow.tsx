import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

interface ListRowProps extends Partial<
  Pick<PressableSurfaceProps, 'label' | 'role' | 'aria-checked'>
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Without it the row is static. */
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" tone={isDisabled ? 'tertiary' : 'primary'} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={listRowStyles.row}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      label={subtitle ? `${title}, ${subtitle}` : title}
      {...accessibilityProps}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={listRowStyles.row}
    >
      {content}
    </PressableSurface>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
});

const styles = StyleSheet.create({ texts: { flex: 1 } });
