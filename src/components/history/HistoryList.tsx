import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { spacing } from '../../config/theme';
import type { OperationList } from '../../hooks/useOperationList';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { useToday } from '../../hooks/useToday';
import { HISTORY_PAGE_SIZE } from '../../store/api/operationsApi';
import type { Operation } from '../../types/api';
import { formatRelativeDay } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { PagedList } from '../PagedList';
import { PagingFooter } from '../PagingFooter';
import { RetryNotice } from '../RetryNotice';
import { OperationRow } from './OperationRow';

export function HistoryList({
  list,
  emptyState,
}: {
  list: OperationList;
  emptyState: ReactElement;
}) {
  const { operations, refreshError } = list;
  const today = useToday();
  const { contentPaddingBottom } = useTabBarLayout();

  function renderEntry({ item: operation, index }: ListRenderItemInfo<Operation>) {
    const previous = operations[index - 1];
    const isFirstOfDay = !previous || !isSameDay(previous.createdAt, operation.createdAt);
    return (
      <View style={styles.entry}>
        {isFirstOfDay && (
          <AppText role="heading" variant="label" tone="secondary" style={styles.day}>
            {formatRelativeDay(operation.createdAt, today)}
          </AppText>
        )}
        <OperationRow operation={operation} />
      </View>
    );
  }

  return (
    <PagedList
      testID="history-list"
      data={operations}
      renderItem={renderEntry}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <RetryNotice error={operations.length > 0 && refreshError} onRetry={list.refreshList} />
      }
      ListFooterComponent={
        <PagingFooter
          isLoading={list.isFetching && operations.length >= HISTORY_PAGE_SIZE}
          error={list.nextPageError}
          onRetry={list.retryNextPage}
        />
      }
      onEndReached={list.loadNextPage}
      onRefresh={list.refreshList}
      contentContainerStyle={[styles.content, { paddingBottom: contentPaddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  entry: { paddingBottom: spacing.sm },
  day: { paddingVertical: spacing.sm },
});
