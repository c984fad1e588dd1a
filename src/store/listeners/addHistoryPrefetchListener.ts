import { openAnalysisFiles } from '../../services/history/analysisFiles';
import {
  isAnalysis,
  listEnrolledImageRefs,
  listImageRefs,
} from '../../services/history/operationContents';
import type { Operation } from '../../types/api';
import { operationsApi } from '../api/operationsApi';
import { selectAccountId, selectOfflineOperations } from '../historySelectors';
import { firstPageReceived } from '../slices/historySlice';
import type { StartListening, StoreThunk } from '../types';

const PREFETCHED_RESULT_COUNT = 50;

/** Downloads what the history row and the Result of `operation` need, unless it is cached. */
function prefetchResult(accountId: string, operation: Operation): StoreThunk<Promise<unknown>> {
  return (dispatch, _getState, { imageCache, platform }) => {
    const { id: operationId, inputImageRefs } = operation;
    const thumbnailRefs = [...inputImageRefs.slice(0, 1), ...listEnrolledImageRefs(operation)];
    const fullImageRefs = operation.type === 'verify' ? listImageRefs(operation) : inputImageRefs;

    async function prefetchAnalysis() {
      if (!(await openAnalysisFiles(platform.files, accountId).hasAnalysis(operationId))) {
        const { initiate } = operationsApi.endpoints.getOperation;
        await dispatch(initiate({ accountId, operationId }, { subscribe: false }));
      }
    }

    return Promise.all([
      ...thumbnailRefs.map(imageRef => imageCache.loadImage(imageRef, 'thumbnail')),
      ...fullImageRefs.map(imageRef => imageCache.loadImage(imageRef, 'full')),
      isAnalysis(operation) && prefetchAnalysis(),
    ]);
  };
}

/** Prefetches one result at a time, which leaves the connection free for the operator's checks. */
export function addHistoryPrefetchListener(startListening: StartListening): void {
  startListening({
    actionCreator: firstPageReceived,
    effect: async (_action, { cancelActiveListeners, dispatch, getState, pause }) => {
      cancelActiveListeners();
      for (const { id } of selectOfflineOperations(getState()).slice(0, PREFETCHED_RESULT_COUNT)) {
        // A deletion or a sign-out can remove the entry while earlier ones download.
        const state = getState();
        const accountId = selectAccountId(state);
        const operation = selectOfflineOperations(state).find(entry => entry.id === id);
        if (accountId && operation && state.connectivity.isOnline) {
          await pause(dispatch(prefetchResult(accountId, operation)));
        }
      }
    },
  });
}
