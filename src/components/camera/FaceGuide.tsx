import { memo, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../config/theme';
import type { Side } from '../../types/api';
import { fitOval, formatArcPath, formatScrimPath } from './ovalGeometry';
import { ProgressRing } from './ProgressRing';
import { TurnArrow } from './TurnArrow';

interface FaceGuideProps {
  /** Draws the outline at full strength. */
  isHighlighted?: boolean;
  /** The filled part of the ring, from 0 to 1. */
  progress?: number;
  /** The side of the screen that the arrow points to. */
  arrowSide?: Side;
}

/** Dims the whole preview around an oval, which fits between the header and the panel. */
export const FaceGuide = memo(function FaceGuide({
  isHighlighted = false,
  progress = 0,
  arrowSide,
}: FaceGuideProps) {
  const [area, setArea] = useState<LayoutRectangle>();
  const oval = area && fitOval(area);

  return (
    <>
      <View
        testID="face-guide"
        style={styles.area}
        onLayout={event => setArea(event.nativeEvent.layout)}
      />
      {oval && (
        <View style={styles.overlay}>
          <Svg aria-hidden width="100%" height="100%">
            <Path
              d={formatScrimPath(oval)}
              fill={colors.background}
              fillOpacity={0.7}
              fillRule="evenodd"
            />
            <Path
              d={formatArcPath(oval, 1)}
              fill="none"
              stroke={colors.primary}
              strokeOpacity={isHighlighted ? 1 : 0.35}
              strokeWidth={3}
            />
          </Svg>
          {progress > 0 && <ProgressRing oval={oval} fraction={progress} />}
          {arrowSide && <TurnArrow key={arrowSide} side={arrowSide} oval={oval} />}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  area: { flex: 1, marginBottom: spacing.lg },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
