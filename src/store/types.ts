import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/ServicesContext';
import type { createRootReducer } from './createRootReducer';

export type StoreState = ReturnType<ReturnType<typeof createRootReducer>>;
export type StoreDispatch = ThunkDispatch<StoreState, Services, UnknownAction>;
export type StoreThunk<Result = void> = ThunkAction<Result, StoreState, Services, UnknownAction>;
export type StartListening = TypedStartListening<StoreState, StoreDispatch, Services>;
