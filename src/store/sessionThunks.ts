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

/** Deletes the data that an earlier run left when the system terminated it. */
export function deleteOrphanedData(): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    if (getState().session.current) {
      await Promise.allSettled([platform.files.deleteAllTemporaryFiles()]);
    } else {
      dispatch(sessionEnded());
    }
  };
}
