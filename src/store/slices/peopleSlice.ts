import { createSlice } from '@reduxjs/toolkit';
import type { Person, Schemas } from '../../types/api';
import { peopleApi } from '../api/peopleApi';
import { isPersonDeletion } from '../deletionMatchers';
import { sessionEnded } from './sessionSlice';

/** The last overview that the server sent. Home shows it at launch and offline. */
interface PeopleState {
  stats: (Schemas['Stats'] & { fetchedAt: number }) | null;
  newestPeople: Person[];
}

const initialState: PeopleState = { stats: null, newestPeople: [] };
const { getTodayStats, listNewestPeople } = peopleApi.endpoints;

export const peopleSlice = createSlice({
  name: 'people',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(getTodayStats.matchFulfilled, (state, { payload, meta }) => {
        state.stats = { ...payload, fetchedAt: meta.fulfilledTimeStamp };
      })
      .addMatcher(listNewestPeople.matchFulfilled, (state, { payload }) => {
        state.newestPeople = payload.items;
      })
      .addMatcher(isPersonDeletion, (state, { meta }) => {
        state.newestPeople = state.newestPeople.filter(({ id }) => id !== meta.arg.originalArgs);
      }),
});
