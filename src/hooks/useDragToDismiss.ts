import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { animateValue } from '../utils/animateValue';

const MIN_DISMISS_DISTANCE = 100;
const EXIT_DISTANCE = 240;
/** The release velocity is extrapolated over this time, so that a short flick also dismisses. */
const PROJECTION_SECONDS = 0.15;

/** A pan that moves `offsetY` down with the finger, then calls `onDismiss` or returns it to 0. */
export function useDragToDismiss(isEnabled: boolean, onDismiss: () => void) {
  const [offsetY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isEnabled) {
      offsetY.setValue(0);
    }
  }, [isEnabled, offsetY]);

  const gesture = usePanGesture({
    testID: 'drag-to-dismiss',
    enabled: isEnabled,
    runOnJS: true,
    onUpdate: ({ translationY }) => offsetY.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const projectedDistance = translationY + velocityY * PROJECTION_SECONDS;
      if (!canceled && projectedDistance >= MIN_DISMISS_DISTANCE) {
        animateValue(offsetY, Math.max(0, translationY) + EXIT_DISTANCE);
        onDismiss();
      } else {
        animateValue(offsetY, 0);
      }
    },
  });

  return { gesture, offsetY };
}
