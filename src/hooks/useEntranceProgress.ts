import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { animateValue } from '../utils/animateValue';

/** A value that moves from 0 to 1 after mounting. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    animateValue(progress, 1);
    return () => progress.stopAnimation();
  }, [progress]);

  return progress;
}
