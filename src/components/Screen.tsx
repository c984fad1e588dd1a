import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../config/theme';
import { EdgeScrim } from './EdgeScrim';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen except the cameras: safe areas, keyboard and offline banner. */
export function Screen({ header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner />
      <View style={styles.body}>
        {children}
        {footer && <EdgeScrim edge="bottom" height={spacing.screen} />}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
});
