import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

interface FakeModalProps {
  visible?: boolean;
  onShow?(): void;
  onDismiss?(): void;
  children: ReactNode;
}

/** Calls `onShow` and `onDismiss` as iOS does; React Native's own mock calls neither. */
export function FakeModal({ visible = true, onShow, onDismiss, children }: FakeModalProps) {
  const wasVisibleRef = useRef(false);
  const reportChange = useEffectEvent(() => (visible ? onShow?.() : onDismiss?.()));

  useEffect(() => {
    if (visible !== wasVisibleRef.current) {
      wasVisibleRef.current = visible;
      reportChange();
    }
  }, [visible]);

  return visible ? <View testID="modal">{children}</View> : null;
}
