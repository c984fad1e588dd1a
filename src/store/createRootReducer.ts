import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { StorageAdapter } from '../platform/types';
import { baseApi } from './api/baseApi';
import { cameraSlice } from './slices/cameraSlice';
import { connectivitySlice } from './slices/connectivitySlice';
import { historySlice } from './slices/historySlice';
import { peopleSlice } from './slices/peopleSlice';
import { sessionSlice } from './slices/sessionSlice';

/** Raise this, and add a redux-persist migration, when a persisted slice changes shape. */
const PERSISTED_STATE_VERSION = 1;

export function createRootReducer(storage: StorageAdapter) {
  function persistSlice<State>({ name, reducer }: { name: string; reducer: Reducer<State> }) {
    // With the default timeout, a slow read would overwrite the stored state with the initial one.
    return persistReducer(
      { key: name, storage, version: PERSISTED_STATE_VERSION, timeout: 0 },
      reducer,
    );
  }

  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    camera: cameraSlice.reducer,
    connectivity: connectivitySlice.reducer,
    session: persistSlice(sessionSlice),
    people: persistSlice(peopleSlice),
    history: persistSlice(historySlice),
  });
}
