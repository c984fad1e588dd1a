import { isAnyOf } from '@reduxjs/toolkit';
import { accountApi } from '../api/accountApi';
import { baseApi } from '../api/baseApi';
import { DELETED_PERSON_TAGS } from '../api/peopleApi';
import {
  isFaceDeletion,
  isOperationDeletion,
  isPersonDeletion,
  isPersonNotFound,
} from '../deletionMatchers';
import { sessionEnded } from '../slices/sessionSlice';
import type { StartListening } from '../types';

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
    matcher: isFaceDeletion,
    effect: ({ meta }, { extra }) =>
      extra.imageCache.deleteImages([meta.arg.originalArgs.imageRef]),
  });

  // Only the server knows which operation photos matched the person, so every image is deleted.
  startListening({
    matcher: isPersonDeletion,
    effect: (_action, { extra }) => extra.imageCache.deleteAllImages(),
  });

  startListening({
    matcher: isPersonNotFound,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags([...DELETED_PERSON_TAGS]));
    },
  });

  // The last export can hold the deleted name or photo.
  startListening({
    matcher: isAnyOf(isFaceDeletion, isPersonDeletion, isOperationDeletion),
    effect: (_action, { extra }) => extra.platform.sharing.deleteSharedCopy(),
  });
}
