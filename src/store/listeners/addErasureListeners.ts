import { isAnyOf } from '@reduxjs/toolkit';
import { hasErrorCode } from '../../services/api/apiError';
import { accountApi } from '../api/accountApi';
import { baseApi } from '../api/baseApi';
import { operationsApi } from '../api/operationsApi';
import { DELETED_PERSON_TAGS, peopleApi } from '../api/peopleApi';
import { sessionEnded } from '../slices/sessionSlice';
import type { StartListening } from '../types';

const { deleteFace, deletePerson, getPerson } = peopleApi.endpoints;
const { deleteOperation } = operationsApi.endpoints;

/** Removes from the phone whatever a sign-out or a deletion on the server leaves behind. */
export function addErasureListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch, extra: { imageCache, platform } }) => {
      dispatch(baseApi.util.resetApiState());
      await Promise.all([imageCache.deleteCacheRoot(), platform.files.deleteAllTemporaryFiles()]);
    },
  });

  startListening({
    matcher: accountApi.endpoints.deleteAccount.matchFulfilled,
    effect: (_action, { dispatch }) => {
      dispatch(sessionEnded());
    },
  });

  startListening({
    matcher: deleteFace.matchFulfilled,
    effect: ({ meta }, { extra }) =>
      extra.imageCache.deleteImages([meta.arg.originalArgs.imageRef]),
  });

  // Only the server knows which operation photos matched the person, so every image is deleted.
  startListening({
    matcher: deletePerson.matchFulfilled,
    effect: (_action, { extra }) => extra.imageCache.deleteAllImages(),
  });

  // The person was deleted on another phone.
  startListening({
    matcher: getPerson.matchRejected,
    effect: async ({ payload }, { dispatch, extra }) => {
      if (hasErrorCode(payload, 'NOT_FOUND')) {
        dispatch(baseApi.util.invalidateTags([...DELETED_PERSON_TAGS]));
        await extra.imageCache.deleteAllImages();
      }
    },
  });

  // The last export can hold the deleted name or photo.
  startListening({
    matcher: isAnyOf(
      deleteFace.matchFulfilled,
      deletePerson.matchFulfilled,
      deleteOperation.matchFulfilled,
    ),
    effect: (_action, { extra }) => extra.platform.sharing.deleteSharedCopy(),
  });
}
