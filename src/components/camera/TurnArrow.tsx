import { Animated, StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../config/theme';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import type { Side } from '../../types/api';
import { Icon } from '../Icon';
import { InverseContext } from '../InverseContext';
import type { Oval } from './ovalGeometry';

const DIAMETER = 56;

/** Slides onto the `side` edge of the oval, in the direction that it points. */
export function TurnArrow({ side, oval }: { side: Side; oval: Oval }) {
  const sign = side === 'left' ? -1 : 1;
  const opacity = useEntranceProgress();
  const translateX = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [-sign * spacing.xxl, 0],
  });
  const left = oval.centerX + sign * oval.radiusX - DIAMETER / 2;
  const top = oval.centerY - DIAMETER / 2;

  return (
    <Animated.View
      aria-hidden
      testID={`turn-arrow-${side}`}
      style={[styles.disc, { left, top, opacity, transform: [{ translateX }] }]}
    >
      <InverseContext value>
        <Icon name={`arrow-${side}`} size={28} />
      </InverseContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
