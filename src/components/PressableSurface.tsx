import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../config/theme';
import { InverseContext } from './InverseContext';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** A white surface whose text and icons are dark until it is pressed. */
  isInverse?: boolean;
  /** The children cover the background, so the pressed colour is drawn over them. */
  hasPhoto?: boolean;
}

/** The base of every pressable in the app. It shows the one pressed colour while it is held. */
export function PressableSurface({
  label,
  children,
  style,
  isInverse = false,
  hasPhoto = false,
  ...pressableProps
}: PressableSurfaceProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [
        hasPhoto ? styles.photo : styles.bordered,
        style,
        isInverse && styles.inverse,
        pressed && styles.pressed,
      ]}
    >
      {({ pressed }) => (
        <InverseContext value={isInverse && !pressed}>
          {children}
          {pressed && hasPhoto && <View style={styles.photoOverlay} />}
        </InverseContext>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bordered: { borderWidth: 1, borderColor: colors.transparent },
  photo: { overflow: 'hidden' },
  inverse: { backgroundColor: colors.primary, borderColor: colors.primary },
  pressed: { backgroundColor: colors.pressed, borderColor: colors.inputBorder },
  photoOverlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.pressed,
    opacity: 0.6,
    pointerEvents: 'none',
  },
});
