import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { mergeFirstPage, upsertOperation } from '../../services/history/offlineHistory';
import { omitMeshes } from '../../services/history/operationContents';
import type { Operation, Schemas } from '../../types/api';
import { sessionEnded } from './sessionSlice';

interface HistoryState {
  /** The newest operations, newest first and without meshes. Shown at launch and offline. */
  operations: Operation[];
}

const initialState: HistoryState = { operations: [] };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    firstPageReceived(state, { payload: page }: PayloadAction<Schemas['OperationPage']>) {
      state.operations = mergeFirstPage(current(state).operations, page);
    },
    operationReceived(state, { payload: operation }: PayloadAction<Operation>) {
      state.operations = upsertOperation(current(state).operations, omitMeshes(operation));
    },
    operationsEvicted(state, { payload: operationIds }: PayloadAction<string[]>) {
      state.operations = current(state).operations.filter(({ id }) => !operationIds.includes(id));
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { firstPageReceived, operationReceived, operationsEvicted } = historySlice.actions;
