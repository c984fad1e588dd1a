import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { MOTION_DURATION_MS } from '../config/theme';

/** Eases `value` to `toValue` on the UI thread, or jumps there under Reduce Motion. */
export function animateValue(value: Animated.Value, toValue: number): void {
  void AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
    Animated.timing(value, {
      toValue,
      duration: isReduced ? 0 : MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(),
  );
}
