import { isAnyOf } from '@reduxjs/toolkit';
import { openAnalysisFiles } from '../../services/history/analysisFiles';
import { hasPerson, isAnalysis, listImageRefs } from '../../services/history/operationContents';
import type { Operation } from '../../types/api';
import { operationsApi } from '../api/operationsApi';
import { peopleApi } from '../api/peopleApi';
import { isOperationDeletion, isPersonDeletion } from '../deletionMatchers';
import {
  selectAccountId,
  selectHasPendingList,
  selectListedFilters,
  selectListedOperations,
  selectOfflineOperations,
  selectOperationDetails,
} from '../historySelectors';
import { firstPageReceived, operationReceived, operationsEvicted } from '../slices/historySlice';
import type { StartListening, StoreThunk } from '../types';

/** Deletes the images and analyses that `operations` use and the offline history does not. */
function deleteUnusedFiles(operations: Operation[]): StoreThunk<Promise<void>> {
  return async (_dispatch, getState, { imageCache, platform }) => {
    const accountId = selectAccountId(getState());
    if (!accountId) {
      return;
    }
    const retainedOperations = selectOfflineOperations(getState());
    const retainedIds = new Set(retainedOperations.map(({ id }) => id));
    const retainedImageRefs = new Set(retainedOperations.flatMap(listImageRefs));
    const imageRefs = operations.flatMap(listImageRefs).filter(ref => !retainedImageRefs.has(ref));
    const analyses = operations.filter(isAnalysis).filter(({ id }) => !retainedIds.has(id));
    const { deleteAnalysis } = openAnalysisFiles(platform.files, accountId);
    await Promise.all([
      imageRefs.length > 0 && imageCache.deleteImages([...new Set(imageRefs)]),
      ...analyses.map(({ id }) => deleteAnalysis(id)),
    ]);
  };
}

/** Removes operations from the offline history and the loaded pages, and returns them. */
function evictOperations(isEvicted: (operation: Operation) => boolean): StoreThunk<Operation[]> {
  return (dispatch, getState) => {
    const state = getState();
    const operations = [
      ...selectOfflineOperations(state),
      ...selectListedOperations(state),
      ...selectOperationDetails(state),
    ].filter(isEvicted);
    const ids = new Set(operations.map(({ id }) => id));
    dispatch(operationsEvicted([...ids]));
    for (const filter of selectListedFilters(state)) {
      dispatch(
        operationsApi.util.updateQueryData('listOperations', filter, ({ pages }) => {
          for (const page of pages) {
            page.items = page.items.filter(({ id }) => !ids.has(id));
          }
        }),
      );
    }
    return operations;
  };
}

export function addHistoryEvictionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(firstPageReceived, operationReceived),
    effect: (_action, { dispatch, getOriginalState }) =>
      dispatch(deleteUnusedFiles(selectOfflineOperations(getOriginalState()))),
  });

  startListening({
    matcher: isOperationDeletion,
    effect: async ({ meta }, { dispatch, getState }) => {
      // The response to a request that preceded the deletion restores the entry.
      if (selectHasPendingList(getState())) {
        dispatch(operationsApi.util.invalidateTags(['Operations']));
      }
      const { operationId } = meta.arg.originalArgs;
      const operations = dispatch(evictOperations(({ id }) => id === operationId));
      await dispatch(deleteUnusedFiles(operations));
    },
  });

  // The old name leaves the phone at once. The refetch that follows restores the entries.
  startListening({
    matcher: peopleApi.endpoints.renamePerson.matchFulfilled,
    effect: ({ payload: person }, { dispatch }) => {
      dispatch(evictOperations(operation => hasPerson(operation, person.id)));
    },
  });

  startListening({
    matcher: isPersonDeletion,
    effect: ({ meta }, { dispatch }) => {
      dispatch(evictOperations(operation => hasPerson(operation, meta.arg.originalArgs)));
    },
  });
}
