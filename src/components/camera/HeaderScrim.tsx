import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, sizes } from '../../config/theme';

const FADE_HEIGHT = 56;

/** Darkens the top of the preview, so that the status bar and the title show on a white wall. */
export function HeaderScrim() {
  const textBottom = useSafeAreaInsets().top + sizes.touchTarget;
  const height = textBottom + FADE_HEIGHT;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="headerScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.8} />
            <Stop offset={textBottom / height} stopColor={colors.background} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#headerScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
