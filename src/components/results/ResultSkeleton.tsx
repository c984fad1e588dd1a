import { StyleSheet, View } from 'react-native';
import { typography } from '../../config/theme';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

export function ResultSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label="Loading">
      <Skeleton width="100%" aspectRatio={1.5} />
      <View style={styles.verdict}>
        <Skeleton width="50%" height={typography.display.lineHeight} />
        <Skeleton width="22%" height={typography.display.lineHeight} />
      </View>
      <Skeleton width="100%" height={14} />
      <Skeleton width="80%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', justifyContent: 'space-between' },
});
