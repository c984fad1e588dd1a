import { StyleSheet, View } from 'react-native';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../config/theme';
import type { ScaleBlock } from '../../services/results/types';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

const KNOB_SIZE = 20;

/** At a larger scale the three captions do not fit on one line. */
const captionProps = {
  variant: 'micro',
  tone: 'secondary',
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

export function ThresholdScale({ fraction, captions: [start, center, end] }: ScaleBlock) {
  return (
    <View accessible role="meter" aria-label={center} style={styles.scale}>
      <View style={styles.track}>
        <ProgressBar fraction={fraction} isMuted />
        <View style={styles.markers}>
          <View style={[styles.knob, { left: `${fraction * 100}%` }]} />
          <View style={styles.threshold} />
        </View>
      </View>
      <View style={styles.captions}>
        <AppText {...captionProps} style={styles.startCaption}>
          {start}
        </AppText>
        <AppText {...captionProps}>{center}</AppText>
        <AppText {...captionProps} style={styles.endCaption}>
          {end}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.xs, marginTop: -spacing.xs },
  track: { height: KNOB_SIZE, justifyContent: 'center' },
  markers: { position: 'absolute', top: 0, bottom: 0, left: KNOB_SIZE / 4, right: KNOB_SIZE / 4 },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginLeft: -KNOB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  threshold: { width: 2, height: KNOB_SIZE, alignSelf: 'center', backgroundColor: colors.primary },
  captions: { flexDirection: 'row' },
  startCaption: { flex: 1 },
  endCaption: { flex: 1, textAlign: 'right' },
});
