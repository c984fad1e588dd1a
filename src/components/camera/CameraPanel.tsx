import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../config/theme';

/** Without the bottom safe area. */
export const MIN_PANEL_HEIGHT = 136;

interface CameraPanelProps {
  children: ReactNode;
  /** Buttons that stay in view below the scrolling content. */
  actions?: ReactNode;
}

/** The rounded bottom panel. With large text it scrolls, and leaves room for the face. */
export function CameraPanel({ children, actions }: CameraPanelProps) {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View style={[styles.panel, { paddingBottom, minHeight: paddingBottom + MIN_PANEL_HEIGHT }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {actions && <View style={styles.actions}>{actions}</View>}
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
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.screen,
    paddingBottom: spacing.lg,
  },
  actions: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
