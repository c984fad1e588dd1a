import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { Schemas } from '../../types/api';
import { accountApi } from '../api/accountApi';

interface SessionState {
  current: Schemas['Session'] | null;
}

const initialState: SessionState = { current: null };
const { logIn, registerAccount, getAccount, updateAccount } = accountApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Every slice that holds account data resets on this action. */
    sessionEnded: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        isAnyOf(logIn.matchFulfilled, registerAccount.matchFulfilled),
        (state, action) => {
          state.current = action.payload;
        },
      )
      .addMatcher(
        isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
        (state, action) => {
          if (state.current?.account.id === action.payload.id) {
            state.current.account = action.payload;
          }
        },
      ),
});

export const { sessionEnded } = sessionSlice.actions;
