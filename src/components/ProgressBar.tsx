import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, textColors } from '../config/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: print the value beside it. */
export function ProgressBar({ fraction, isMuted, style }: ProgressBarProps) {
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, isMuted && styles.muted, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  muted: { backgroundColor: textColors.tertiary },
});
