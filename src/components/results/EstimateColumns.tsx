import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { EstimatesBlock } from '../../services/results/types';
import { AppText } from '../AppText';

export function EstimateColumns({ estimates }: EstimatesBlock) {
  return (
    <View style={styles.row}>
      {estimates.map(({ label, value, caption }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}, ${caption}`}
          style={styles.column}
        >
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          <AppText variant="title">{value}</AppText>
          <AppText variant="micro" tone="secondary">
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  column: { flexGrow: 1, minWidth: '30%' },
});
