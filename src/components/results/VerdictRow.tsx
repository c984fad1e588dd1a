import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import type { VerdictBlock } from '../../services/results/types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InverseContext } from '../InverseContext';

const MARK_SIZE = 36;

export function VerdictRow({ label, confidence, isPositive }: VerdictBlock) {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${label}, ${confidence} confidence`}
      style={styles.row}
    >
      <View style={styles.verdict}>
        <View style={[styles.mark, isPositive && styles.filled]}>
          <InverseContext value={isPositive}>
            <Icon name={isPositive ? 'check' : 'x'} size={22} />
          </InverseContext>
        </View>
        <AppText variant="display" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={styles.confidence}>
        <AppText variant="display">{confidence}</AppText>
        <AppText variant="micro" tone="secondary">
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
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filled: { backgroundColor: colors.primary },
  confidence: { alignItems: 'flex-end' },
});
