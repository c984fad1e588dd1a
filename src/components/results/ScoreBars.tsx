import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, spacing } from '../../config/theme';
import type { BarsBlock } from '../../services/results/types';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

const LABEL_WIDTH = 72;
const VALUE_WIDTH = 40;

export function ScoreBars({ bars }: BarsBlock) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.list}>
      {bars.map(({ label, value, fraction, isMuted }) => {
        const tone = isMuted ? 'secondary' : 'primary';
        return (
          <View
            key={label}
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuetext={value}
            style={styles.row}
          >
            <AppText variant="caption" tone={tone} style={{ width: LABEL_WIDTH * fontScale }}>
              {label}
            </AppText>
            <ProgressBar fraction={fraction} isMuted={isMuted} style={styles.bar} />
            <AppText
              variant="caption"
              tone={tone}
              isTabular
              style={[styles.value, { width: VALUE_WIDTH * fontScale }]}
            >
              {value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  value: { textAlign: 'right' },
});
