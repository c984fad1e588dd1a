import { formatAuthorization } from '../services/api/createApiClient';
import { sessionEnded } from './slices/sessionSlice';
import type { StoreThunk } from './types';

/** Ends the session on the phone at once. Offline, the server's copy expires when idle. */
export function signOut(): StoreThunk<Promise<unknown>> {
  return (dispatch, getState, { apiClient }) => {
    const session = getState().session.current;
    dispatch(sessionEnded());
    const headers = { Authorization: session && formatAuthorization(session.token) };
    return Promise.allSettled([apiClient.post('/auth/logout', undefined, { headers })]);
  };
}

/** Deletes the files that an earlier run left when the system terminated it. */
export function deleteOrphanedFiles(): StoreThunk<Promise<unknown>> {
  return (_dispatch, getState, { imageCache, platform }) =>
    Promise.allSettled([
      platform.files.deleteAllTemporaryFiles(),
      getState().session.current ? undefined : imageCache.deleteCacheRoot(),
    ]);
}
