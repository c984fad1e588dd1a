import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../config/theme';
import { useDragToDismiss } from '../hooks/useDragToDismiss';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { AppText } from './AppText';
import { ModalOverlay, type ModalControlProps } from './ModalOverlay';

const SLIDE_DISTANCE = 160;

interface BottomSheetProps extends ModalControlProps {
  title: string;
  /** Takes the whole height and leaves scrolling to a list among the children. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** Dragging the handle or the title down closes the sheet. Dragging the body scrolls it. */
export function BottomSheet(sheetProps: BottomSheetProps) {
  return (
    <ModalOverlay {...sheetProps} justifyContent="flex-end">
      <SheetPanel {...sheetProps} />
    </ModalOverlay>
  );
}

function SheetPanel({ title, isFullHeight, isOpen, isBusy, onClose, children }: BottomSheetProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const drag = useDragToDismiss(isOpen && !isBusy, onClose);
  const entranceOffsetY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  const translateY = Animated.add(entranceOffsetY, drag.offsetY);

  return (
    <Animated.View
      style={[styles.panel, isFullHeight && styles.fullHeight, { transform: [{ translateY }] }]}
    >
      <GestureDetector gesture={drag.gesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
        </View>
      </GestureDetector>
      {isFullHeight ? (
        <View style={[styles.body, styles.fullHeight, { paddingBottom }]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.body, { paddingBottom }]}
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
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  fullHeight: { flex: 1 },
  header: {
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  body: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
