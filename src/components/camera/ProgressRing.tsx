import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../config/theme';
import { formatArcPath, type Oval } from './ovalGeometry';

const STROKE_WIDTH = 6;

/** Has its own small `Svg`, because Android redraws a whole `Svg` when any child changes. */
export function ProgressRing({ oval, fraction }: { oval: Oval; fraction: number }) {
  const centerX = oval.radiusX + STROKE_WIDTH;
  const centerY = oval.radiusY + STROKE_WIDTH;
  const position = { left: oval.centerX - centerX, top: oval.centerY - centerY };
  return (
    <Svg aria-hidden width={2 * centerX} height={2 * centerY} style={[styles.ring, position]}>
      <Path
        d={formatArcPath({ ...oval, centerX, centerY }, fraction)}
        fill="none"
        stroke={colors.primary}
        strokeLinecap="round"
        strokeWidth={STROKE_WIDTH}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
