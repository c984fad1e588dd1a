import { isSameDay } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useToday } from '../../hooks/useToday';
import {
  operationsApi,
  RECENT_OPERATION_COUNT,
  useListRecentOperationsQuery,
} from '../../store/api/operationsApi';
import { selectOfflineOperations } from '../../store/historySelectors';
import { useStoreSelector } from '../../store/hooks';
import { formatRelativeDay } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { SkeletonRows } from '../Skeleton';
import { OperationRow } from './OperationRow';

export function RecentOperations() {
  // Both queries update the offline history. Home is always mounted, so it owns the subscriptions.
  const { isLoading, isError } = useListRecentOperationsQuery(undefined, { refetchOnFocus: true });
  operationsApi.endpoints.listOfflineOperations.useQuerySubscription();
  const operations = useStoreSelector(selectOfflineOperations).slice(0, RECENT_OPERATION_COUNT);
  const today = useToday();

  function renderEmptyList() {
    if (isLoading) {
      return <SkeletonRows rowCount={2} thumbnailRadius={radii.image} />;
    }
    return (
      <ListRow
        leading={<IconBadge name={isError ? 'cloud-off' : 'history'} tone="secondary" />}
        title={isError ? 'Recent checks didn’t load' : 'No checks yet'}
        subtitle={isError ? 'Pull down to try again.' : 'Your latest results will appear here.'}
      />
    );
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        Recent
      </AppText>
      {operations.length === 0 && renderEmptyList()}
      {operations.map(operation => (
        <OperationRow
          key={operation.id}
          operation={operation}
          dayLabel={
            isSameDay(operation.createdAt, today)
              ? undefined
              : formatRelativeDay(operation.createdAt, today)
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.sm } });
