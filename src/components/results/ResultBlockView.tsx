import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { ResultBlock } from '../../services/results/types';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { EstimateColumns } from './EstimateColumns';
import { FaceRow } from './FaceRow';
import { ScoreBars } from './ScoreBars';
import { ThresholdScale } from './ThresholdScale';
import { VerdictRow } from './VerdictRow';

export function ResultBlockView({ block }: { block: ResultBlock }) {
  switch (block.kind) {
    case 'verdict':
      return <VerdictRow {...block} />;
    case 'scale':
      return <ThresholdScale {...block} />;
    case 'bars':
      return <ScoreBars {...block} />;
    case 'estimates':
      return <EstimateColumns {...block} />;
    case 'face':
      return <FaceRow {...block} />;
    case 'status':
      return (
        <EmptyState
          icon={block.isPending ? 'hourglass' : 'triangle-alert'}
          title={block.title}
          message={block.message}
        />
      );
    case 'metric':
      return (
        <View accessible style={styles.metric}>
          <AppText variant="detail" tone="secondary" style={styles.metricLabel}>
            {block.label}
          </AppText>
          <AppText variant="label">{block.value}</AppText>
        </View>
      );
    case 'heading':
      return (
        <AppText role="heading" variant="title">
          {block.text}
        </AppText>
      );
    case 'note':
      return (
        <AppText variant="caption" tone="secondary">
          {block.text}
        </AppText>
      );
  }
}

const styles = StyleSheet.create({
  metric: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  metricLabel: { flexShrink: 1 },
});
