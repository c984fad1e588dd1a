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

/** The entries of every History page in memory, which can be older than the offline ones. */
export function selectListedOperations(state: StoreState): Operation[] {
  return selectListedFilters(state)
    .flatMap(
      filter => operationsApi.endpoints.listOperations.select(filter)(state).data?.pages ?? [],
    )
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
