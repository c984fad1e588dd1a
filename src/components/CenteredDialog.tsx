import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../config/theme';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { AppText } from './AppText';
import { ModalOverlay, type ModalControlProps } from './ModalOverlay';

const INITIAL_SCALE = 0.92;

export interface CenteredDialogProps extends ModalControlProps {
  title: string;
  message: string;
  children?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer: ReactNode;
}

export function CenteredDialog({
  title,
  message,
  children,
  footer,
  ...modalProps
}: CenteredDialogProps) {
  return (
    <ModalOverlay {...modalProps} justifyContent="center">
      <DialogPanel>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          <View style={styles.texts}>
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText variant="detail" tone="secondary" isCentered>
              {message}
            </AppText>
          </View>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </DialogPanel>
    </ModalOverlay>
  );
}

function DialogPanel({ children }: { children: ReactNode }) {
  const marginBottom = useSafeAreaInsets().bottom + spacing.md;
  const scale = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [INITIAL_SCALE, 1],
  });
  return (
    <Animated.View style={[styles.panel, { marginBottom, transform: [{ scale }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '92%',
    maxWidth: 348,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  body: { gap: spacing.lg, padding: spacing.screen, paddingBottom: spacing.xs },
  footer: { gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.md },
  texts: { gap: spacing.sm, paddingTop: spacing.xs },
});
