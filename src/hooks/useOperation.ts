import { useState } from 'react';
import { hasErrorCode } from '../services/api/apiError';
import { useGetOperationQuery } from '../store/api/operationsApi';
import { selectCachedOperation } from '../store/historySelectors';
import { useStoreSelector } from '../store/hooks';
import { useAccount } from './useAccount';

const PENDING_POLL_INTERVAL_MS = 2000;

/** An operation: its cached history entry at once, then the whole result. */
export function useOperation(operationId: string) {
  const accountId = useAccount().id;
  const cachedOperation = useStoreSelector(state => selectCachedOperation(state, operationId));
  const { currentData, error, isFetching, refetch } = useGetOperationQuery(
    { accountId, operationId },
    { pollingInterval: cachedOperation?.status === 'pending' ? PENDING_POLL_INTERVAL_MS : 0 },
  );

  // A deletion evicts the entry, but the screen's dialog has to stay mounted until it has closed.
  const [lastCachedOperation, setLastCachedOperation] = useState(cachedOperation);
  if (cachedOperation && cachedOperation !== lastCachedOperation) {
    setLastCachedOperation(cachedOperation);
  }

  return {
    operation: hasErrorCode(error, 'NOT_FOUND') ? undefined : (currentData ?? lastCachedOperation),
    error: isFetching ? undefined : error,
    refetch,
  };
}
