import { openAnalysisFiles } from '../../services/history/analysisFiles';
import { hasMeshes } from '../../services/history/operationContents';
import type { Operation } from '../../types/api';
import { checksApi } from '../api/checksApi';
import { operationsApi } from '../api/operationsApi';
import {
  selectAccountId,
  selectCachedOperation,
  selectListedOperations,
} from '../historySelectors';
import { firstPageReceived, operationReceived } from '../slices/historySlice';
import type { StartListening, StoreThunk } from '../types';

const { runCheck } = checksApi.endpoints;
const { getOperation, listOperations, listRecentOperations, listOfflineOperations } =
  operationsApi.endpoints;

function cacheOperation(accountId: string, operation: Operation): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    dispatch(operationReceived(operation));
    if (hasMeshes(operation)) {
      const analysisFiles = openAnalysisFiles(platform.files, accountId);
      await analysisFiles.writeAnalysis(operation);
      // A sign-out or a deletion during the write would not have found the file.
      if (!selectCachedOperation(getState(), operation.id)) {
        await analysisFiles.deleteAnalysis(operation.id);
      }
    }
  };
}

/** Reloads History when it lists `operation` with an earlier status, such as pending. */
function refetchOutdatedLists(operation: Operation): StoreThunk {
  return (dispatch, getState) => {
    const isOutdated = selectListedOperations(getState()).some(
      ({ id, status }) => id === operation.id && status !== operation.status,
    );
    if (isOutdated) {
      dispatch(operationsApi.util.invalidateTags(['Operations']));
    }
  };
}

/**
 * Caches the operations of each response. The effects read the response from the API state and not
 * from the action, because that state ignores a response that arrives after a sign-out.
 */
export function addHistoryCacheListeners(startListening: StartListening): void {
  for (const endpoint of [listRecentOperations, listOfflineOperations]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: (_action, { dispatch, getState }) => {
        const { data: page } = endpoint.select()(getState());
        if (page) {
          dispatch(firstPageReceived(page));
        }
      },
    });
  }

  startListening({
    matcher: listOperations.matchFulfilled,
    effect: ({ meta }, { dispatch, getState }) => {
      const unfilteredList = listOperations.select({})(getState());
      const [firstPage, secondPage] = unfilteredList.data?.pages ?? [];
      if (unfilteredList.requestId === meta.requestId && firstPage && !secondPage) {
        dispatch(firstPageReceived(firstPage));
      }
    },
  });

  startListening({
    matcher: getOperation.matchFulfilled,
    effect: async ({ meta }, { dispatch, getState }) => {
      const { data: operation } = getOperation.select(meta.arg.originalArgs)(getState());
      if (operation) {
        dispatch(refetchOutdatedLists(operation));
        await dispatch(cacheOperation(meta.arg.originalArgs.accountId, operation));
      }
    },
  });

  startListening({
    matcher: runCheck.matchFulfilled,
    effect: async ({ meta }, { dispatch, getState }) => {
      const { data: operation } = runCheck.select(meta.requestId)(getState());
      const accountId = selectAccountId(getState());
      if (operation && accountId) {
        // With this entry the Result screen opens without a request.
        const arg = { accountId, operationId: operation.id };
        const entry = { endpointName: 'getOperation', arg, value: operation } as const;
        dispatch(operationsApi.util.upsertQueryEntries([entry]));
        await dispatch(cacheOperation(accountId, operation));
      }
    },
  });
}
