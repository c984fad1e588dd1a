import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import type { FetchProgress } from '../../services/history/fetchAllOperations';
import { formatInteger } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

export function ExportProgress({ loadedCount, totalCount }: FetchProgress) {
  const isLoaded = loadedCount >= totalCount;
  return (
    <Card accessible role="progressbar" style={styles.card}>
      <AppText variant="label" isTabular>
        {isLoaded
          ? 'Creating the PDF…'
          : `Loaded ${formatInteger(loadedCount)} of ${formatInteger(totalCount)} entries`}
      </AppText>
      <ProgressBar fraction={isLoaded ? 1 : loadedCount / totalCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
