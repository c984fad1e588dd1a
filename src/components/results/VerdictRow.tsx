import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../config/theme';
import type { VerdictBlock } from '../../services/results/types';
import { AppText } from '../AppText';
import { VerdictMark } from '../VerdictMark';

export function VerdictRow({ label, confidence, isPositive }: VerdictBlock) {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${label}, ${confidence} confidence`}
      style={styles.row}
    >
      <View style={styles.verdict}>
        <VerdictMark isPositive={isPositive} size={36} />
        <AppText variant="display" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={styles.confidence}>
        <AppText variant="display">{confidence}</AppText>
        <AppText variant="micro" tone="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          confidence
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  verdict: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
  confidence: { flexGrow: 1, alignItems: 'flex-end' },
});
