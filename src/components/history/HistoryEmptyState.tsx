import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { OperationList } from '../../hooks/useOperationList';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { RequestErrorState } from '../RequestErrorState';
import { Skeleton, SkeletonRows } from '../Skeleton';

interface HistoryEmptyStateProps {
  list: OperationList;
  isFiltered: boolean;
  onClearFilters(): void;
}

export function HistoryEmptyState({ list, isFiltered, onClearFilters }: HistoryEmptyStateProps) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();

  if (list.isFetching) {
    return (
      <View style={styles.skeleton}>
        <Skeleton width={56} height={12} />
        <SkeletonRows rowCount={7} thumbnailRadius={radii.image} />
      </View>
    );
  }
  if (list.refreshError) {
    return <RequestErrorState error={list.refreshError} onRetry={list.refreshList} />;
  }
  if (isFiltered) {
    const message = isOnline
      ? 'Try another name, type or date range.'
      : 'Only the entries saved on this phone were searched.';
    return (
      <EmptyState icon="search-x" title="Nothing matches" message={message}>
        <Button variant="secondary" label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        title="Nothing saved on this phone"
        message="Your history will load when you’re back online."
      />
    );
  }
  return (
    <EmptyState
      icon="history"
      title="No operations yet"
      message="Every check you run is kept here, ready to search and export."
    >
      <Button label="Run a check" onPress={() => navigation.navigate('Tabs', { screen: 'Home' })} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md, paddingTop: spacing.md } });
