import { StyleSheet, Text, type TextProps } from 'react-native';
import { getMaxFontScale, typography, type TextTone, type TextVariant } from '../config/theme';
import { useToneColor } from './InverseContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
  /** Equal-width digits, for numbers that change or align in a column. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const color = useToneColor(tone);
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        typography[variant],
        { color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
