import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../config/theme';

export interface ModalControlProps {
  isOpen: boolean;
  /** Ignores requests to close, while a request that it started is running. */
  isBusy?: boolean;
  /** It is on the screen. Android opens the keyboard only for an input focused after this. */
  onOpened?(): void;
  /** The user asked to close it: the backdrop, Cancel, a drag or Android's back button. */
  onClose(): void;
  /** It has left the screen. iOS can present a picker or another modal only after this. */
  onClosed?(): void;
}

interface ModalOverlayProps extends ModalControlProps {
  justifyContent: 'center' | 'flex-end';
  children: ReactNode;
}

export function ModalOverlay({
  isOpen,
  isBusy,
  onOpened,
  onClose,
  onClosed,
  justifyContent,
  children,
}: ModalOverlayProps) {
  const insets = useSafeAreaInsets();
  const wasOpen = useRef(isOpen);

  // Android never calls `onDismiss`, and removes the modal as soon as it is hidden.
  useEffect(() => {
    if (Platform.OS === 'android' && wasOpen.current && !isOpen) {
      onClosed?.();
    }
    wasOpen.current = isOpen;
  }, [isOpen, onClosed]);

  function requestClose() {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onShow={onOpened}
      onRequestClose={requestClose}
      onDismiss={onClosed}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={requestClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={requestClose}
          style={[styles.content, { justifyContent, paddingTop: insets.top + spacing.md }]}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
