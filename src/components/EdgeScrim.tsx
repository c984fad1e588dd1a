import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../config/theme';

/** Samples of a smoothstep. A linear fade shows a band at each end. */
const FADE_OPACITIES = [0, 0.1, 0.35, 0.65, 0.9, 1];

interface EdgeScrimProps {
  edge: 'top' | 'bottom';
  height: number;
  /** The part of `height`, furthest from the edge, over which the scrim fades out. */
  fadeHeight?: number;
  opacity?: number;
}

/** Fades the content at one edge of its parent into the background colour. */
export function EdgeScrim({ edge, height, fadeHeight = height, opacity = 1 }: EdgeScrimProps) {
  const gradientId = useId();
  const edgeY = edge === 'top' ? 0 : 1;
  const stopInterval = fadeHeight / height / (FADE_OPACITIES.length - 1);
  return (
    <View aria-hidden style={[styles.scrim, { [edge]: 0 }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={1 - edgeY} x2={0} y2={edgeY}>
            {FADE_OPACITIES.map((fadeOpacity, index) => (
              <Stop
                key={index}
                offset={index * stopInterval}
                stopColor={colors.background}
                stopOpacity={fadeOpacity * opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
