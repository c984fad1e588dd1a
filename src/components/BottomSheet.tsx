import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../config/theme';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { AppText } from './AppText';
import { ModalOverlay, type ModalControlProps } from './ModalOverlay';

const SLIDE_DISTANCE = 160;

interface SheetPanelProps {
  title: string;
  /** Takes the whole height and leaves scrolling to a list among the children. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  title,
  isFullHeight,
  children,
  ...modalProps
}: ModalControlProps & SheetPanelProps) {
  return (
    <ModalOverlay {...modalProps} justifyContent="flex-end">
      <SheetPanel title={title} isFullHeight={isFullHeight}>
        {children}
      </SheetPanel>
    </ModalOverlay>
  );
}

function SheetPanel({ title, isFullHeight, children }: SheetPanelProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const translateY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });

  return (
    <Animated.View
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { paddingBottom, transform: [{ translateY }] },
      ]}
    >
      <View style={styles.handle} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {isFullHeight ? (
        <View style={[styles.body, styles.fullHeight]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  fullHeight: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  body: { gap: spacing.md },
});
