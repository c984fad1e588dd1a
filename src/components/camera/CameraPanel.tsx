import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../config/theme';

/** Without the bottom safe area. */
export const MIN_PANEL_HEIGHT = 136;

/** The rounded bottom panel. With large text it scrolls, and leaves room for the face. */
export function CameraPanel({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '60%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: {
    minHeight: MIN_PANEL_HEIGHT,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.screen,
    paddingBottom: spacing.lg,
  },
});
