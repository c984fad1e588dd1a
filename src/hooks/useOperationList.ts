import { useMemo } from 'react';
import { filterOperations, type OperationFilter } from '../services/history/operationFilter';
import {
  HISTORY_PAGE_SIZE,
  OFFLINE_HISTORY_TAG,
  operationsApi,
  useListOperationsInfiniteQuery,
} from '../store/api/operationsApi';
import { loadNextPage } from '../store/api/paging';
import { selectOfflineOperations } from '../store/historySelectors';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import { useIsOnline } from './useIsOnline';

export type OperationList = ReturnType<typeof useOperationList>;

/** The operations that match `filter`: the cached ones at once and offline, else the server's. */
export function useOperationList(filter: OperationFilter) {
  const dispatch = useStoreDispatch();
  const isOnline = useIsOnline();
  const offlineOperations = useStoreSelector(selectOfflineOperations);
  const query = useListOperationsInfiniteQuery(filter);
  const pages = query.currentData?.pages;
  const isServerUnavailable = !isOnline || (query.isError && !query.isFetchNextPageError);
  const error = isOnline && query.isError ? query.error : undefined;

  const operations = useMemo(() => {
    const loaded = pages?.flatMap(page => page.items);
    if (loaded && !isServerUnavailable) {
      return loaded;
    }
    const cached = filterOperations(offlineOperations, filter);
    if (!isServerUnavailable) {
      return cached.slice(0, HISTORY_PAGE_SIZE);
    }
    return loaded && loaded.length > cached.length ? loaded : cached;
  }, [pages, isServerUnavailable, offlineOperations, filter]);

  function refreshList() {
    dispatch(operationsApi.util.invalidateTags([OFFLINE_HISTORY_TAG]));
    return query.refetch();
  }

  return {
    operations,
    isServerUnavailable,
    isFetching: isOnline && query.isFetching,
    refreshError: query.isFetchNextPageError ? undefined : error,
    nextPageError: query.isFetchNextPageError ? error : undefined,
    refreshList,
    loadNextPage: isOnline ? () => loadNextPage(query) : undefined,
    retryNextPage: query.fetchNextPage,
  };
}
