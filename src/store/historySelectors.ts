import type { Operation } from '../types/api';
import { operationsApi } from './api/operationsApi';
import type { StoreState } from './types';

export function selectAccountId(state: StoreState): string | undefined {
  return state.session.current?.account.id;
}

export function selectOfflineOperations(state: StoreState): Operation[] {
  return state.history.operations;
}

export function selectListedFilters(state: StoreState) {
  return operationsApi.util.selectCachedArgsForQuery(state, 'listOperations');
}

function selectListQueries(state: StoreState) {
  return selectListedFilters(state).map(filter =>
    operationsApi.endpoints.listOperations.select(filter)(state),
  );
}

export function selectHasPendingList(state: StoreState): boolean {
  return selectListQueries(state).some(query => query.isLoading);
}

/** The entries of every History page in memory, which can be older than the offline ones. */
export function selectListedOperations(state: StoreState): Operation[] {
  return selectListQueries(state)
    .flatMap(query => query.data?.pages ?? [])
    .flatMap(page => page.items);
}

/** The results of `getOperation` in memory. An open one can outlast its History page. */
export function selectOperationDetails(state: StoreState): Operation[] {
  return operationsApi.util
    .selectCachedArgsForQuery(state, 'getOperation')
    .flatMap(arg => operationsApi.endpoints.getOperation.select(arg)(state).data ?? []);
}

export function selectCachedOperation(
  state: StoreState,
  operationId: string,
): Operation | undefined {
  const hasId = ({ id }: Operation) => id === operationId;
  return selectOfflineOperations(state).find(hasId) ?? selectListedOperations(state).find(hasId);
}
