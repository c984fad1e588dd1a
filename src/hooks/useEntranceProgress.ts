import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { MOTION_DURATION_MS } from '../config/theme';

/** A value that moves from 0 to 1 after mounting, and jumps there under Reduce Motion. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : MOTION_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
    return () => progress.stopAnimation();
  }, [progress]);

  return progress;
}
