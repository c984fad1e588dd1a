import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';

export function Card({ style, ...viewProps }: ComponentProps<typeof View>) {
  return <View {...viewProps} style={[cardStyles.card, style]} />;
}

export const cardStyles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
