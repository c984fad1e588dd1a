import { accountApi } from '../api/accountApi';
import { baseApi } from '../api/baseApi';
import { peopleApi } from '../api/peopleApi';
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
    matcher: peopleApi.endpoints.deleteFace.matchFulfilled,
    effect: ({ meta }, { extra }) =>
      extra.imageCache.deleteImages([meta.arg.originalArgs.imageRef]),
  });

  // Only the server knows every operation photo that matched the person, so all images go.
  startListening({
    matcher: peopleApi.endpoints.deletePerson.matchFulfilled,
    effect: (_action, { extra }) => extra.imageCache.deleteAllImages(),
  });
}
