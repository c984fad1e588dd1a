import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { PlatformAdapters } from '../platform/types';
import { createApiClient } from '../services/api/createApiClient';
import type { Services } from '../services/ServicesContext';
import { createImageCache } from '../services/storage/createImageCache';
import type { Schemas } from '../types/api';
import { showRequestErrorToast } from '../utils/toasts';
import { baseApi } from './api/baseApi';
import { createRootReducer } from './createRootReducer';
import { addErasureListeners } from './listeners/addErasureListeners';
import { addHistoryListeners } from './listeners/addHistoryListeners';
import { deleteOrphanedData } from './sessionThunks';
import { sessionEnded } from './slices/sessionSlice';
import type { StoreDispatch, StoreState } from './types';

export function createAppStore(platform: PlatformAdapters, baseUrl: string) {
  const getSession = (): Schemas['Session'] | null => store.getState().session.current;
  const isOnline = (): boolean => store.getState().connectivity.isOnline;

  function endRejectedSession(): void {
    store.dispatch(sessionEnded());
    showRequestErrorToast({ errorCode: 'UNAUTHENTICATED' });
  }

  const services: Services = {
    platform,
    imageCache: createImageCache({
      files: platform.files,
      baseUrl,
      getSession,
      isOnline,
      onUnauthorized: endRejectedSession,
    }),
    apiClient: createApiClient({
      baseUrl,
      getToken: () => getSession()?.token ?? null,
      onUnauthorized: endRejectedSession,
    }),
  };

  const listeners = createListenerMiddleware<StoreState, StoreDispatch, Services>({
    extra: services,
  });
  addErasureListeners(listeners.startListening);
  addHistoryListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(platform.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole state, meshes included, on every action.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  const persistor = persistStore(store, null, () => store.dispatch(deleteOrphanedData()));

  return { store, persistor, services };
}
