import { isAnyOf } from '@reduxjs/toolkit';
import { hasErrorCode } from '../services/api/apiError';
import { operationsApi } from './api/operationsApi';
import { peopleApi } from './api/peopleApi';

const { deleteFace, deletePerson, getPerson } = peopleApi.endpoints;
const { deleteOperation, getOperation } = operationsApi.endpoints;

/** Matches a query whose record was deleted, possibly on another phone. */
function matchNotFound<Action extends { payload: unknown }>(
  isRejected: (action: unknown) => action is Action,
) {
  return (action: unknown): action is Action =>
    isRejected(action) && hasErrorCode(action.payload, 'NOT_FOUND');
}

export const isPersonNotFound = matchNotFound(getPerson.matchRejected);

// A rejected deletion matches too, because the server can commit before a timeout or a 5xx. If it
// did not commit, the refetch that follows restores the cached data.

export const isFaceDeletion = isAnyOf(deleteFace.matchFulfilled, deleteFace.matchRejected);

export const isPersonDeletion = isAnyOf(
  deletePerson.matchFulfilled,
  deletePerson.matchRejected,
  isPersonNotFound,
);

export const isOperationDeletion = isAnyOf(
  deleteOperation.matchFulfilled,
  deleteOperation.matchRejected,
  matchNotFound(getOperation.matchRejected),
);
